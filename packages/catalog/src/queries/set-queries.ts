import type { BoosterSlot, CardSet, GameCode } from "@cardloft/rules/cards";

import type { CardSetsTable, CatalogInfoTable } from "../schema";
import { getCatalogTables, type CatalogDatabase } from "./catalog-database";

function toCardSet(row: CardSetsTable): CardSet {
  return {
    ...row,
    boosterSlots:
      row.boosterSlots === null ? null : (JSON.parse(row.boosterSlots) as BoosterSlot[]),
    isDraftable: row.isDraftable === 1,
    isSample: row.isSample === 1,
  };
}

/** Returns the sets of `game`, newest first. */
export async function listSets(database: CatalogDatabase, game: GameCode): Promise<CardSet[]> {
  const rows = await getCatalogTables(database)
    .selectFrom("cardSets")
    .selectAll()
    .where("game", "=", game)
    .orderBy("releaseDate", "desc")
    .orderBy("name")
    .execute();
  return rows.map(toCardSet);
}

export async function getSet(database: CatalogDatabase, setId: string): Promise<CardSet | null> {
  const row = await getCatalogTables(database)
    .selectFrom("cardSets")
    .selectAll()
    .where("id", "=", setId)
    .executeTakeFirst();
  return row ? toCardSet(row) : null;
}

export function getCatalogInfo(database: CatalogDatabase): Promise<CatalogInfoTable> {
  return getCatalogTables(database).selectFrom("catalogInfo").selectAll().executeTakeFirstOrThrow();
}
