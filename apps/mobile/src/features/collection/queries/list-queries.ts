import { getCardsByIds } from "@cardloft/catalog/queries";
import type { Card, GameCode, Variant } from "@cardloft/rules/cards";
import { sql } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import { queryEntryIndex } from "./entry-index";
import { listEntries } from "./entry-queries";
import {
  joinConditions,
  matchEntries,
  matchCards,
  matchCopies,
  matchVirtual,
  selectMatchingOracleKeys,
  selectOracleKeysByPrefix,
  type GameFilters,
} from "./filters";
import { selectPricedPrintings } from "./price-queries";

export const PAGE_SIZE = 30;
/** Ranking sorts every match instead of stopping after one page, and shorter text matches too many. */
const MIN_RANKED_TEXT_LENGTH = 3;

export type Ownership = "owned" | "missing" | "all";
export const SORT_FIELDS = ["name", "price", "number", "addedAt"] as const;
type SortField = (typeof SORT_FIELDS)[number];

export interface CollectionSort {
  field: SortField;
  isDescending: boolean;
}

export const DEFAULT_SORT: CollectionSort = { field: "name", isDescending: false };

export interface CollectionSearch extends GameFilters {
  ownership: Ownership;
  sort: CollectionSort;
}

interface ItemRow {
  cardId: string;
  variant: Variant;
  /** Owned copies, which is 0 for a missing card. */
  quantity: number;
  /** The price of one real copy. */
  priceCents: number | null;
  /** The parts of `quantity` that are virtual and proxies. Listed for owned cards only. */
  virtualQuantity: number;
  proxyQuantity: number;
}

export interface CollectionItem extends ItemRow {
  /** Null when the catalog lacks the card. */
  card: Card | null;
  name: string;
}

interface Page {
  offset: number;
  pageSize: number;
}

/**
 * `nameColumns` give the name order and break ties in every other order. In ascending name order,
 * the names that start with `text` come first.
 */
function buildOrder({ field, isDescending }: CollectionSort, text: string, nameColumns: string[]) {
  const direction = isDescending ? sql`desc` : sql`asc`;
  if (field === "name") {
    const isRanked = !isDescending && text.trim().length >= MIN_RANKED_TEXT_LENGTH;
    return sql.join([
      ...(isRanked ? [sql`oracleKey not in ${selectOracleKeysByPrefix(text)}`] : []),
      ...nameColumns.map((column) => sql`${sql.ref(column)} ${direction}`),
    ]);
  }
  const sortKeys = {
    price: [sql`priceCents`],
    number: [sql`setId`, sql`collectorIndex`],
    addedAt: [sql`max(addedAt)`],
  }[field];
  return sql.join([
    ...sortKeys.map((key) => sql`${key} ${direction} nulls last`),
    ...nameColumns.map(sql.ref),
  ]);
}

/** One row for each printing and variant that has matching entries. */
function selectOwnedRows(search: CollectionSearch, { offset, pageSize }: Page) {
  const keyColumns = ["oracleKey", "cardId", "variant"];
  const key = sql.join(keyColumns.map(sql.ref));
  const order = buildOrder(search.sort, search.text, keyColumns);
  // The outer statement sums the copies of one page only.
  return sql<ItemRow>`
    select cardId, variant, priceCents, sum(quantity) as quantity,
      sum(quantity * virtual) as virtualQuantity, sum(quantity * proxy) as proxyQuantity
    from (
      select ${key} from indexedEntries where ${matchEntries(search)}
      group by ${key} order by ${order} limit ${pageSize} offset ${offset}
    ) cross join indexedEntries using (${key})
    where game = ${search.game} and ${matchCopies(search)}
    group by ${key} order by ${order}`;
}

/** One row for each printing of the filtered set, or else for the default printing of each card. */
function selectCatalogRows(search: CollectionSearch, { offset, pageSize }: Page) {
  const { text, setId } = search;
  const source =
    setId === null ? sql`indexedCards` : sql`(${selectPricedPrintings(sql`setId = ${setId}`)})`;
  const ownedCopies = sql`indexedEntries where ${joinConditions([
    sql`game = card.game and oracleKey = card.oracleKey`,
    setId !== null && sql`cardId = card.cardId`,
    matchVirtual(search.virtual),
  ])}`;
  const condition = joinConditions([
    matchCards(search, "card"),
    text.trim() !== "" && sql`oracleKey in ${selectMatchingOracleKeys(text)}`,
    search.ownership === "missing" && sql`not exists (select 1 from ${ownedCopies})`,
  ]);
  const order = buildOrder(
    search.sort.field === "addedAt" ? DEFAULT_SORT : search.sort,
    text,
    setId === null ? ["oracleKey"] : ["oracleKey", "collectorIndex", "cardId"],
  );
  // The outer statement sums the copies of one page only.
  return sql<ItemRow>`
    select cardId, variant, priceCents, 0 as virtualQuantity, 0 as proxyQuantity,
      (select coalesce(sum(quantity), 0) from ${ownedCopies}) as quantity
    from (
      select * from ${source} as card where ${condition}
      order by ${order} limit ${pageSize} offset ${offset}
    ) as card
    order by ${order}`;
}

/** Returns up to `pageSize` items from `offset`. Condition, binder and date added apply to `owned` only. */
export async function listCollectionItems(
  database: AppDatabase,
  search: CollectionSearch,
  { offset = 0, pageSize = PAGE_SIZE } = {},
): Promise<CollectionItem[]> {
  const selectRows = search.ownership === "owned" ? selectOwnedRows : selectCatalogRows;
  const rows = await queryEntryIndex(database, selectRows(search, { offset, pageSize }));
  const cardIds = rows.map((row) => row.cardId);
  const cardById = await getCardsByIds(database, cardIds);
  const unavailableIds = cardIds.filter((cardId) => !cardById.has(cardId));
  const unavailableEntries =
    unavailableIds.length > 0 ? await listEntries(database, unavailableIds) : [];
  return rows.map((row) => {
    const card = cardById.get(row.cardId) ?? null;
    const storedName = unavailableEntries.find((entry) => entry.cardId === row.cardId)?.cardName;
    return { ...row, card, name: card?.name ?? storedName ?? "" };
  });
}

/** Returns the names of the binders that hold cards of `game`, in alphabetical order. */
export async function listBinders(database: AppDatabase, game: GameCode): Promise<string[]> {
  const rows = await queryEntryIndex(
    database,
    sql<{ binder: string }>`
      select distinct binder from indexedEntries where game = ${game} and binder <> ''
      order by binder collate nocase`,
  );
  return rows.map((row) => row.binder);
}
