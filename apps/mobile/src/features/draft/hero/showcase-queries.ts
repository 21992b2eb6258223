import { listCardsByIds } from "@cardloft/catalog/queries";
import type { Card } from "@cardloft/rules/cards";

import type { AppDatabase } from "../../../database";

/** Returns the `cardCount` best rated booster cards of `setId` that differ in their colours. */
export async function listShowcaseCards(
  database: AppDatabase,
  setId: string,
  cardCount: number,
): Promise<Card[]> {
  const rows = await database
    .selectFrom("printings")
    .innerJoin("oracleCards", "oracleCards.oracleKey", "printings.oracleKey")
    // SQLite takes `id` from the row that has the maximum.
    .select((builder) => ["id", builder.fn.max("draftRating").as("bestRating")])
    .where("setId", "=", setId)
    .where("isBoosterCard", "=", 1)
    .groupBy("colors")
    .orderBy("bestRating", "desc")
    .limit(cardCount)
    .execute();
  return listCardsByIds(
    database,
    rows.map((row) => row.id),
  );
}
