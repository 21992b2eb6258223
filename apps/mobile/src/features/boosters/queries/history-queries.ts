import { groupBy } from "@cardloft/rules/arrays";
import type { GameCode } from "@cardloft/rules/cards";

import type { AppDatabase } from "../../../database";
import { sortBestFirst, type Pull } from "../pack";
import { addCards, addPrices } from "./pull-queries";

export const RECENT_PACK_COUNT = 20;
const BEST_PULL_COUNT = 8;

interface PackHistory {
  packCount: number;
  /** The most valuable revealed cards of the last `RECENT_PACK_COUNT` packs, each printing once. */
  bestPulls: Pull[];
  /** The latest pack that was neither added nor discarded. */
  undecidedPack: { id: string; setName: string } | null;
}

async function listBestPulls(database: AppDatabase, game: GameCode): Promise<Pull[]> {
  const recentPacks = database
    .selectFrom("openedPacks")
    .select(["id", "revealedCount"])
    .where("game", "=", game)
    .orderBy("openedAt", "desc")
    .limit(RECENT_PACK_COUNT);
  const rows = await database
    .selectFrom(recentPacks.as("recentPacks"))
    .innerJoin("openedPackCards", "openedPackCards.packId", "recentPacks.id")
    .innerJoin("printings", "printings.id", "openedPackCards.cardId")
    .select(["cardId", "variant", "rarity"])
    .whereRef("revealIndex", "<", "revealedCount")
    .execute();
  // Only the best of several hundred rows get their full card.
  const pricedRows = await addPrices(
    database,
    rows.map(({ cardId, variant, rarity }) => ({ cardId, variant, card: { id: cardId, rarity } })),
  );
  const bestRows = [...groupBy(sortBestFirst(pricedRows), (row) => row.cardId).values()]
    .slice(0, BEST_PULL_COUNT)
    .map(([{ cardId, variant, priceCents }]) => ({ cardId, variant, priceCents, isNew: false }));
  return addCards(database, bestRows);
}

export async function getPackHistory(database: AppDatabase, game: GameCode): Promise<PackHistory> {
  const gamePacks = database.selectFrom("openedPacks").where("openedPacks.game", "=", game);
  const { packCount } = await gamePacks
    .select((builder) => builder.fn.countAll<number>().as("packCount"))
    .executeTakeFirstOrThrow();
  if (packCount === 0) {
    return { packCount, bestPulls: [], undecidedPack: null };
  }
  const [undecidedPack, bestPulls] = await Promise.all([
    gamePacks
      .innerJoin("cardSets", "cardSets.id", "openedPacks.setId")
      .select(["openedPacks.id", "cardSets.name as setName"])
      .where("outcome", "is", null)
      .orderBy("openedAt", "desc")
      .limit(1)
      .executeTakeFirst(),
    listBestPulls(database, game),
  ]);
  return { packCount, bestPulls, undecidedPack: undecidedPack ?? null };
}
