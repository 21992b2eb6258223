import type { CardSet } from "@cardloft/rules/cards";
import { sql } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import { queryEntryIndex, queryEntryIndexRow } from "./entry-index";
import { matchVirtual, type TotalsScope, type VirtualFilter } from "./filters";
import { selectVariantPrices } from "./price-queries";

export interface SetProgress extends Pick<
  CardSet,
  "id" | "game" | "code" | "name" | "releaseDate" | "cardCount"
> {
  /** Distinct collector numbers with at least one copy. Never above `cardCount`. */
  ownedCount: number;
}

const SET_COLUMNS = sql`id, cardSets.game, code, name, releaseDate, cardCount`;

/** Returns the progress of the sets of a game, newest first: all of them, or the first `limit`. */
export function listSetProgress(
  database: AppDatabase,
  { game, virtual }: TotalsScope,
  limit = -1,
): Promise<SetProgress[]> {
  return queryEntryIndex(
    database,
    sql<SetProgress>`
      select ${SET_COLUMNS}, coalesce(ownedCount, 0) as ownedCount
      from cardSets left join setTotals
        on setTotals.game = cardSets.game and virtualFilter = ${virtual} and setId = id
      where cardSets.game = ${game}
      order by releaseDate desc, name limit ${limit}`,
  );
}

/** Returns the `limit` sets with the most owned cards, or the newest sets when none is started. */
export async function listTopSets(
  database: AppDatabase,
  scope: TotalsScope,
  limit: number,
): Promise<SetProgress[]> {
  const startedSets = await queryEntryIndex(
    database,
    sql<SetProgress>`
      select ${SET_COLUMNS}, ownedCount
      from setTotals cross join cardSets on id = setId
      where setTotals.game = ${scope.game} and virtualFilter = ${scope.virtual} and ownedCount > 0
      order by ownedCount desc, releaseDate desc, name limit ${limit}`,
  );
  return startedSets.length > 0 ? startedSets : listSetProgress(database, scope, limit);
}

export interface SetCompletion {
  missingCount: number;
  /** The sum of the cheapest variant of each missing collector number. */
  costCents: number;
  /** Missing collector numbers without any price. */
  unpricedCount: number;
}

export function getSetCompletion(
  database: AppDatabase,
  setId: string,
  virtual: VirtualFilter,
): Promise<SetCompletion> {
  const isMissing = sql`setId = ${setId} and collectorIndex not in (
    select collectorIndex from indexedEntries where setId = ${setId} and ${matchVirtual(virtual)})`;
  return queryEntryIndexRow(
    database,
    sql<SetCompletion>`
      select count(*) as missingCount, coalesce(sum(priceCents), 0) as costCents,
        count(*) - count(priceCents) as unpricedCount
      from (select min(priceCents) as priceCents from ${selectVariantPrices(isMissing)} group by collectorIndex)`,
  );
}
