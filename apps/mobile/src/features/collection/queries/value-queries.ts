import type { GameCode, Rarity } from "@cardloft/rules/cards";
import { format, subDays } from "date-fns";
import { sql } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import { queryEntryIndex } from "./entry-index";
import { matchEntries, type GameFilters } from "./filters";
import { listCollectionItems } from "./list-queries";

const MAX_FRESH_PRICE_AGE_DAYS = 7;
const TOP_ITEM_COUNT = 10;

function getOldestFreshDate(now: number): string {
  return format(subDays(now, MAX_FRESH_PRICE_AGE_DAYS), "yyyy-MM-dd");
}

/** `priceDate` is `YYYY-MM-DD`; `now` is epoch milliseconds. */
export function isPriceStale(priceDate: string, now: number): boolean {
  return priceDate < getOldestFreshDate(now);
}

export interface ValueTotal {
  quantity: number;
  /** Proxies and unpriced copies add nothing. */
  valueCents: number;
}

export interface ValueSummary extends ValueTotal {
  /** Copies without a price. Proxies are not among them. */
  unpricedQuantity: number;
  /** Priced copies whose price is stale. */
  staleQuantity: number;
  /** The latest date of the prices in `valueCents`. */
  priceDate: string | null;
}

const totalColumns = sql`
  coalesce(sum(quantity), 0) as quantity,
  coalesce(sum(quantity * priceCents) filter (where not proxy), 0) as valueCents`;

/** Sums the entries that pass `filters`. */
export async function getValueSummary(
  database: AppDatabase,
  filters: GameFilters,
  now: number,
): Promise<ValueSummary> {
  const isPriced = sql`not proxy and priceCents is not null`;
  const [summary] = await queryEntryIndex(
    database,
    sql<ValueSummary>`
      select ${totalColumns},
        coalesce(sum(quantity) filter (where not proxy and priceCents is null), 0) as unpricedQuantity,
        coalesce(sum(quantity) filter (where ${isPriced} and priceDate < ${getOldestFreshDate(now)}), 0) as staleQuantity,
        max(priceDate) filter (where ${isPriced}) as priceDate
      from indexedEntries where ${matchEntries(filters)}`,
  );
  if (!summary) {
    throw new Error("The value summary query returned no row");
  }
  return summary;
}

export async function countVirtualCopies(database: AppDatabase, game: GameCode): Promise<number> {
  const [row] = await queryEntryIndex(
    database,
    sql<ValueTotal>`select ${totalColumns} from indexedEntries where game = ${game} and virtual = 1`,
  );
  return row?.quantity ?? 0;
}

export interface SetValue extends ValueTotal {
  setId: string;
  setName: string;
}

/** Returns the value of each set with entries that pass `filters`, highest first. */
function listValuesBySet(database: AppDatabase, filters: GameFilters): Promise<SetValue[]> {
  return queryEntryIndex(
    database,
    sql<SetValue>`
      select setId, cardSets.name as setName, quantity, valueCents
      from (select setId, ${totalColumns} from indexedEntries where ${matchEntries(filters)} group by setId)
        join cardSets on cardSets.id = setId
      order by valueCents desc, setName`,
  );
}

export interface RarityValue extends ValueTotal {
  rarity: Rarity;
}

/** Returns the value of each rarity with entries that pass `filters`, highest first. */
function listValuesByRarity(database: AppDatabase, filters: GameFilters): Promise<RarityValue[]> {
  return queryEntryIndex(
    database,
    sql<RarityValue>`
      select rarity, ${totalColumns} from indexedEntries
      where ${matchEntries(filters)} and rarity is not null
      group by rarity order by valueCents desc`,
  );
}

export async function getValueOverview(database: AppDatabase, filters: GameFilters, now: number) {
  const itemsByPrice = await listCollectionItems(
    database,
    {
      ...filters,
      excludesProxies: true,
      ownership: "owned",
      sort: { field: "price", isDescending: true },
    },
    { pageSize: TOP_ITEM_COUNT },
  );
  return {
    summary: await getValueSummary(database, filters, now),
    rarityValues: await listValuesByRarity(database, filters),
    setValues: await listValuesBySet(database, filters),
    topItems: itemsByPrice.filter((item) => item.priceCents !== null),
  };
}
