import { getNameKey, normalizeSearchText } from "@cardloft/rules/text";
import { sql, type RawBuilder } from "kysely";

import { NAME_KIND } from "../schema";
import {
  buildNameScan,
  matchAllWords,
  matchNamePrefix,
  selectOracleKeysByName,
} from "./expressions";
import { matchCardFilters, type CardFilters } from "./search-filters";

/** The position of the type line tier in a search of all fields. */
export const FIRST_TEXT_TIER_INDEX = 3;
/** Longer than every card name. Characters after this length are ignored. */
const MAX_TEXT_LENGTH = 200;

export interface CardSearch extends CardFilters {
  /** Empty text lists every card that passes the filters, in name order. */
  text: string;
  /** `all` lists name matches first, then type line and rules text matches. Defaults to `name`. */
  field?: "name" | "type" | "rulesText" | "all";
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
  return sql`${sql.ref(column)} glob ${`*${normalizeSearchText(text)}*`}`;
}

/** True when `column` has `text` as one phrase, or else each word at the start of a word. */
function matchText(column: TextColumn, text: string): RawBuilder<unknown> {
  const matchesWordStarts = matchAllWords(sql`(' ' || ${sql.ref(column)})`, text, " ");
  // The first condition is implied by the second, but rejects most rows faster.
  return sql`(${matchAllWords(column, text)} and (${matchPhrase(column, text)} or ${matchesWordStarts}))`;
}

function buildTextScan(condition: RawBuilder<unknown>): Tier {
  return sql`from oracleTexts cross join oracleCards using (oracleKey) where ${condition}`;
}

/** Those with the words as one phrase come first. */
function buildTypeTier(text: string, passesFilters: RawBuilder<unknown>): Tier {
  return sql`${buildTextScan(sql`${matchText("searchType", text)} and ${passesFilters}`)}
    order by ${matchPhrase("searchType", text)} desc, oracleKey`;
}

/** The phrase, then scattered words. Neither scan needs a sort, so it stops when the page is full. */
function buildRulesTextTiers(text: string, passesFilters: RawBuilder<unknown>): Tier[] {
  const hasPhrase = matchPhrase("searchText", text);
  const conditions = normalizeSearchText(text).includes(" ")
    ? [hasPhrase, sql`${matchText("searchText", text)} and not ${hasPhrase}`]
    : [hasPhrase];
  return conditions.map(
    (condition) => sql`${buildTextScan(sql`${condition} and ${passesFilters}`)} order by oracleKey`,
  );
}

/** Returns the tiers of `search` in the order of their rank. */
export function buildTiers(search: CardSearch): Tier[] {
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
      buildTypeTier(text, isRemaining),
      ...buildRulesTextTiers(text, sql`not ${matchesType} and ${isRemaining}`),
    ];
  }
  return field === "type"
    ? [buildTypeTier(text, passesFilters)]
    : buildRulesTextTiers(text, passesFilters);
}
