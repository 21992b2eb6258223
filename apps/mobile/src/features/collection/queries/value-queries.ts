import type { Rarity } from "@cardloft/rules/cards";
import { format, subDays } from "date-fns";
import { sql } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import { queryEntryIndex, queryEntryIndexRow } from "./entry-index";
import {
  DEFAULT_FILTERS,
  matchEntries,
  matchVirtual,
  type GameFilters,
  type TotalsScope,
} from "./filters";
import { listCollectionItems } from "./list-queries";

const MAX_FRESH_PRICE_AGE_DAYS = 7;
const TOP_ITEM_COUNT = 10;

/** Returns the `YYYY-MM-DD` date before which a price is stale. `now` is epoch milliseconds. */
export function getOldestFreshDate(now: number): string {
  return format(subDays(now, MAX_FRESH_PRICE_AGE_DAYS), "yyyy-MM-dd");
}

interface ValueTotal {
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
  /** The game's virtual copies, whether or not the other fields count them. */
  virtualQuantity: number;
}

/** Reads stored totals, so its duration does not depend on the number of entries. */
export function getValueSummary(
  database: AppDatabase,
  { game, virtual }: TotalsScope,
  now: number,
): Promise<ValueSummary> {
  const isStale = sql`priceDate <> '' and priceDate < ${getOldestFreshDate(now)}`;
  return queryEntryIndexRow(
    database,
    sql<ValueSummary>`
      select total(quantity) as quantity, total(valueCents) as valueCents,
        total(unpricedQuantity) as unpricedQuantity,
        total(quantity) filter (where ${isStale}) as staleQuantity,
        nullif(max(priceDate), '') as priceDate,
        (select total(quantity) from valueTotals where game = ${game} and virtual) as virtualQuantity
      from valueTotals where game = ${game} and ${matchVirtual(virtual)}`,
  );
}

/** Sums the entries that pass `filters`, which reads each of them. */
export function getFilteredTotal(database: AppDatabase, filters: GameFilters): Promise<ValueTotal> {
  return queryEntryIndexRow(
    database,
    sql<ValueTotal>`
      select total(quantity) as quantity,
        total(quantity * priceCents) filter (where not proxy) as valueCents
      from indexedEntries where ${matchEntries(filters)}`,
  );
}

export interface SetValue extends ValueTotal {
  setId: string;
  setName: string;
}

/** Returns the value of each set with entries, highest first. */
function listValuesBySet(database: AppDatabase, { game, virtual }: TotalsScope) {
  return queryEntryIndex(
    database,
    sql<SetValue>`
      select setId, cardSets.name as setName, quantity, valueCents
      from setTotals join cardSets on cardSets.id = setId
      where setTotals.game = ${game} and virtualFilter = ${virtual} and quantity > 0
      order by valueCents desc, setName`,
  );
}

export interface RarityValue extends ValueTotal {
  rarity: Rarity;
}

/** Returns the value of each rarity with entries, highest first. */
function listValuesByRarity(database: AppDatabase, { game, virtual }: TotalsScope) {
  return queryEntryIndex(
    database,
    sql<RarityValue>`
      select rarity, sum(quantity) as quantity, sum(valueCents) as valueCents from valueTotals
      where game = ${game} and ${matchVirtual(virtual)} and rarity <> ''
      group by rarity order by valueCents desc`,
  );
}

export async function getValueBreakdown(database: AppDatabase, scope: TotalsScope) {
  return {
    rarityValues: await listValuesByRarity(database, scope),
    setValues: await listValuesBySet(database, scope),
  };
}

/** Returns the owned printings with the highest price per copy, without proxies. */
export async function listMostValuableItems(database: AppDatabase, scope: TotalsScope) {
  const items = await listCollectionItems(
    database,
    {
      ...DEFAULT_FILTERS,
      ...scope,
      excludesProxies: true,
      ownership: "owned",
      sort: { field: "price", isDescending: true },
    },
    { pageSize: TOP_ITEM_COUNT },
  );
  return items.filter((item) => item.priceCents !== null);
}
