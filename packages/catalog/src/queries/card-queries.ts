import type { Card } from "@cardloft/rules/cards";
import { getNameKey } from "@cardloft/rules/text";
import { sql } from "kysely";

import { NAME_KIND } from "../schema";
import { selectCardRows, toCard } from "./card-rows";
import { getCatalogTables, type CatalogDatabase } from "./catalog-database";
import { selectJsonValues } from "./expressions";

const BASIC_LAND_NAMES = ["Plains", "Island", "Swamp", "Mountain", "Forest"];

/** Returns the cards by id. An id that the catalog lacks has no entry. */
export async function getCardsByIds(
  database: CatalogDatabase,
  cardIds: readonly string[],
): Promise<Map<string, Card>> {
  const rows = await selectCardRows(database)
    .where("printings.id", "in", selectJsonValues(cardIds))
    .execute();
  return new Map(rows.map((row) => [row.id, toCard(row)]));
}

/** Returns the cards in the order of `cardIds`, skipping ids that the catalog lacks. */
export async function listCardsByIds(
  database: CatalogDatabase,
  cardIds: readonly string[],
): Promise<Card[]> {
  const cardById = await getCardsByIds(database, cardIds);
  return cardIds.flatMap((cardId) => cardById.get(cardId) ?? []);
}

export async function getCard(database: CatalogDatabase, cardId: string): Promise<Card | null> {
  return (await getCardsByIds(database, [cardId])).get(cardId) ?? null;
}

/** Returns every printing of a card, newest set first. */
export async function listPrintings(database: CatalogDatabase, oracleId: string): Promise<Card[]> {
  const rows = await selectCardRows(database)
    .where("oracleId", "=", oracleId)
    .orderBy("cardSets.releaseDate", "desc")
    .orderBy("printings.setId")
    .orderBy("collectorIndex")
    .execute();
  return rows.map(toCard);
}

function selectSetCardRows(database: CatalogDatabase, setId: string) {
  return selectCardRows(database)
    .where("printings.setId", "=", setId)
    .orderBy("collectorIndex")
    .orderBy("printings.id");
}

/** Returns every printing of a set in collector number order. */
export async function listSetCards(database: CatalogDatabase, setId: string): Promise<Card[]> {
  return (await selectSetCardRows(database, setId).execute()).map(toCard);
}

/** Returns the printings that a set's packs can contain, in collector number order. */
export async function listBoosterCards(database: CatalogDatabase, setId: string): Promise<Card[]> {
  const rows = await selectSetCardRows(database, setId).where("isBoosterCard", "=", 1).execute();
  return rows.map(toCard);
}

/**
 * Returns one printing of each of the five basic lands, in WUBRG order: that of `preferredSetId`
 * where it has one, otherwise the default. A land that the catalog lacks is left out.
 */
export async function listBasicLands(
  database: CatalogDatabase,
  preferredSetId: string | null = null,
): Promise<Card[]> {
  const rows = await getCatalogTables(database)
    .selectFrom("cardNames")
    .innerJoin("oracleCards", "oracleCards.oracleKey", "cardNames.oracleKey")
    .select(["name", selectPrintingIdInSet(preferredSetId).as("cardId")])
    .where("nameKey", "in", BASIC_LAND_NAMES.map(getNameKey))
    .where("kind", "=", NAME_KIND.full)
    .where("game", "=", "mtg")
    .where("isPrimaryForName", "=", 1)
    .execute();
  const cardIds = BASIC_LAND_NAMES.flatMap(
    (name) => rows.find((row) => row.name === name)?.cardId ?? [],
  );
  return listCardsByIds(database, cardIds);
}

/** The id of the first printing in `setId` of the row in `oracleCards`, or else its default. */
function selectPrintingIdInSet(setId: string | null) {
  return sql<string>`coalesce(
    (select id from printings
      where printings.oracleKey = oracleCards.oracleKey and setId = ${setId}
      order by collectorIndex limit 1),
    oracleCards.defaultPrintingId)`;
}

/**
 * Returns by oracle id the ratings that come from the picks of the drafted set `setId`. They
 * include cards printed in other sets, whose own `draftRating` applies to those sets.
 */
export async function getDraftRatings(
  database: CatalogDatabase,
  setId: string,
): Promise<Map<string, number>> {
  const rows = await getCatalogTables(database)
    .selectFrom("draftRatings")
    .innerJoin("oracleCards", "oracleCards.oracleKey", "draftRatings.oracleKey")
    .select(["oracleId", "draftRating"])
    .where("setId", "=", setId)
    .execute();
  return new Map(rows.map((row) => [row.oracleId, row.draftRating]));
}
