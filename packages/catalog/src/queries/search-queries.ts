import type { Card } from "@cardloft/rules/cards";
import { getNameKey, normalizeSearchText } from "@cardloft/rules/text";
import { sql, type RawBuilder } from "kysely";

import { NAME_KIND } from "../schema";
import { listCardsByIds } from "./card-queries";
import { getCatalogTables, type CatalogDatabase } from "./catalog-database";
import {
  buildNameScan,
  matchAllWords,
  matchNamePrefix,
  selectOracleKeysByName,
} from "./expressions";
import { matchCardFilters, selectResultPrintingId, type CardFilters } from "./search-filters";

export { MAX_MANA_VALUE_FILTER, type CardFilters } from "./search-filters";

const DEFAULT_PAGE_SIZE = 30;
/** The position of the type line tier in a search of all fields. */
const FIRST_TEXT_TIER_INDEX = 3;
/** Longer than every card name. Characters after this length are ignored. */
const MAX_TEXT_LENGTH = 200;

export interface CardSearch extends CardFilters {
  /** Empty text lists every card that passes the filters, in name order. */
  text: string;
  /** `all` lists name matches first, then type line and rules text matches. Defaults to `name`. */
  field?: "name" | "type" | "rulesText" | "all";
}

/** A position in the results: an offset into one of the tiers, which are listed in order. */
export interface CardSearchCursor {
  tierIndex: number;
  offset: number;
}

export interface CardSearchPage {
  cards: Card[];
  /** Null on the last page. */
  nextCursor: CardSearchCursor | null;
}

interface PageOptions {
  cursor?: CardSearchCursor | null;
  pageSize?: number;
  /** Checked before each statement, so that a superseded search does not delay the next one. */
  signal?: { aborted: boolean };
}

/** The part of a statement from `from` to `order by`. No card is in two tiers of one search. */
type Tier = RawBuilder<unknown>;

function buildNameTiers(text: string, passesFilters: RawBuilder<unknown>): Tier[] {
  const prefixTier = sql`from cardNames cross join oracleCards using (oracleKey)
    where ${matchNamePrefix(text)} and ${passesFilters}
    group by oracleKey
    order by max(nameKey = ${getNameKey(text)}) desc, min(kind) > ${NAME_KIND.frontFace}, oracleKey`;
  if (normalizeSearchText(text) === "") {
    return [prefixTier];
  }
  // The scan yields rows in this order, so it needs no sort and stops when the page is full.
  const remainder = sql`oracleKey not in (select oracleKey from cardNames where ${matchNamePrefix(text)})
    and ${passesFilters} order by firstOracleKey, oracleKey`;
  const matchesWordStarts = matchAllWords("oracleCards.searchNames", text, " ");
  return [
    prefixTier,
    sql`${buildNameScan(text, " ")} and ${remainder}`,
    sql`${buildNameScan(text, "")} and not ${matchesWordStarts} and ${remainder}`,
  ];
}

type TextColumn = "searchType" | "searchText";

function matchPhrase(column: TextColumn, text: string): RawBuilder<unknown> {
  return sql`${sql.ref(column)} like ${`%${normalizeSearchText(text)}%`}`;
}

/** True when `column` has `text` as one phrase, or else each word at the start of a word. */
function matchText(column: TextColumn, text: string): RawBuilder<unknown> {
  const matchesWordStarts = matchAllWords(sql`(' ' || ${sql.ref(column)})`, text, " ");
  // The first condition is implied by the second, but rejects most rows faster.
  return sql`(${matchAllWords(column, text)} and (${matchPhrase(column, text)} or ${matchesWordStarts}))`;
}

/** Cards whose `column` matches `text`; those with the words as one phrase come first. */
function buildTextTier(column: TextColumn, text: string, condition: RawBuilder<unknown>): Tier {
  return sql`from oracleTexts cross join oracleCards using (oracleKey)
    where ${matchText(column, text)} and ${condition}
    order by ${matchPhrase(column, text)} desc, oracleKey`;
}

function buildTiers(search: CardSearch): Tier[] {
  const text = search.text.trim().slice(0, MAX_TEXT_LENGTH);
  const passesFilters = matchCardFilters(search);
  if (text === "") {
    return [sql`from oracleCards where ${passesFilters} order by oracleKey`];
  }
  const { field = "name" } = search;
  const nameTiers = field === "name" || field === "all" ? buildNameTiers(text, passesFilters) : [];
  if (field === "name" || normalizeSearchText(text) === "") {
    return nameTiers;
  }
  if (field === "all") {
    const isRemaining = sql`${passesFilters} and oracleKey not in ${selectOracleKeysByName(text)}`;
    const matchesType = matchText("searchType", text);
    return [
      ...nameTiers,
      buildTextTier("searchType", text, isRemaining),
      buildTextTier("searchText", text, sql`not ${matchesType} and ${isRemaining}`),
    ];
  }
  return [buildTextTier(field === "type" ? "searchType" : "searchText", text, passesFilters)];
}

/**
 * Returns one page of the cards that match `search`, ignoring case, accents and punctuation. Names
 * rank as exact match, prefix, word start, then substring; ties are in name order. A page ends
 * after the last name match, because scanning the texts takes several times as long.
 */
export async function searchCards(
  database: CatalogDatabase,
  search: CardSearch,
  { cursor, pageSize = DEFAULT_PAGE_SIZE, signal }: PageOptions = {},
): Promise<CardSearchPage> {
  const cardIds: string[] = [];
  let nextCursor: CardSearchCursor | null = null;

  for (const [tierIndex, tier] of [...buildTiers(search).entries()].slice(cursor?.tierIndex)) {
    if (signal?.aborted) {
      throw new Error("The card search was aborted by its signal");
    }
    if (tierIndex === FIRST_TEXT_TIER_INDEX && cardIds.length > 0) {
      nextCursor = { tierIndex, offset: 0 };
      break;
    }
    const offset = tierIndex === cursor?.tierIndex ? cursor.offset : 0;
    const remainingCount = pageSize - cardIds.length;
    // One extra row shows whether another page exists.
    const { rows } = await sql<{ cardId: string }>`
      select ${selectResultPrintingId(search)} as cardId ${tier}
      limit ${remainingCount + 1} offset ${offset}`.execute(getCatalogTables(database));
    cardIds.push(...rows.slice(0, remainingCount).map((row) => row.cardId));
    if (rows.length > remainingCount) {
      nextCursor = { tierIndex, offset: offset + remainingCount };
      break;
    }
  }
  return { cards: await listCardsByIds(database, cardIds), nextCursor };
}
