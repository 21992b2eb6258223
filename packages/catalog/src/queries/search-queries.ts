import type { Card } from "@cardloft/rules/cards";
import { sql } from "kysely";

import { listCardsByIds } from "./card-queries";
import { getCatalogTables, type CatalogDatabase } from "./catalog-database";
import { selectResultPrintingId } from "./search-filters";
import { buildTiers, FIRST_TEXT_TIER_INDEX, type CardSearch } from "./search-tiers";

export { MAX_MANA_VALUE_FILTER, type CardFilters } from "./search-filters";
export type { CardSearch } from "./search-tiers";

export const SEARCH_PAGE_SIZE = 30;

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

/**
 * Returns one page of the cards that match `search`, ignoring case, accents and punctuation. Names
 * rank as exact match, prefix, word start, then substring; ties are in name order. A page ends
 * after the last name match, because scanning the texts takes several times as long.
 */
export async function searchCards(
  database: CatalogDatabase,
  search: CardSearch,
  { cursor, pageSize = SEARCH_PAGE_SIZE, signal }: PageOptions = {},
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
