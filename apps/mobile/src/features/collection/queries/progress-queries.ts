import type { CardSet, GameCode } from "@cardloft/rules/cards";
import { sql } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import { queryEntryIndex } from "./entry-index";
import { matchVirtual, type VirtualFilter } from "./filters";
import { selectVariantPrices } from "./price-queries";

export interface SetProgress extends Pick<
  CardSet,
  "id" | "code" | "name" | "releaseDate" | "cardCount"
> {
  /** Distinct collector numbers with at least one copy. Never above `cardCount`. */
  ownedCount: number;
}

/** Returns the progress of every set of `game`, newest set first. */
export function listSetProgress(
  database: AppDatabase,
  game: GameCode,
  virtual: VirtualFilter,
): Promise<SetProgress[]> {
  return queryEntryIndex(
    database,
    sql<SetProgress>`
      select id, code, name, releaseDate, cardCount, coalesce(ownedCount, 0) as ownedCount
      from cardSets left join (
        select setId, count(distinct collectorIndex) as ownedCount from indexedEntries
        where game = ${game} and ${matchVirtual(virtual)} group by setId
      ) on setId = cardSets.id
      where game = ${game}
      order by releaseDate desc, name`,
  );
}

export interface SetCompletion {
  missingCount: number;
  /** The sum of the cheapest variant of each missing collector number. */
  costCents: number;
  /** Missing collector numbers without any price. */
  unpricedCount: number;
}

export async function getSetCompletion(
  database: AppDatabase,
  setId: string,
  virtual: VirtualFilter,
): Promise<SetCompletion> {
  const isMissing = sql`setId = ${setId} and collectorIndex not in (
    select collectorIndex from indexedEntries
    where cardId in (select id from printings where setId = ${setId}) and ${matchVirtual(virtual)})`;
  const [completion] = await queryEntryIndex(
    database,
    sql<SetCompletion>`
      select count(*) as missingCount, coalesce(sum(priceCents), 0) as costCents,
        count(*) - count(priceCents) as unpricedCount
      from (select min(priceCents) as priceCents from ${selectVariantPrices(isMissing)} group by collectorIndex)`,
  );
  if (!completion) {
    throw new Error(`The completion query for setId ${setId} returned no row`);
  }
  return completion;
}
