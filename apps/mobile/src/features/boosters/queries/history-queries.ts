import { groupBy } from "@cardloft/rules/arrays";
import type { GameCode } from "@cardloft/rules/cards";

import type { AppDatabase } from "../../../database";
import { sortBestFirst, type Pull } from "../pack";
import { loadPulls } from "./pack-queries";

export const RECENT_PACK_COUNT = 20;
const BEST_PULL_COUNT = 8;

export interface PackHistory {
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
    .selectAll("openedPackCards")
    .whereRef("revealIndex", "<", "revealedCount")
    .execute();
  const pullsByCardId = groupBy(
    sortBestFirst(await loadPulls(database, rows)),
    (pull) => pull.card.id,
  );
  return [...pullsByCardId.values()].slice(0, BEST_PULL_COUNT).map(([bestPull]) => bestPull);
}

export async function getPackHistory(database: AppDatabase, game: GameCode): Promise<PackHistory> {
  const gamePacks = database.selectFrom("openedPacks").where("openedPacks.game", "=", game);
  const { packCount } = await gamePacks
    .select((builder) => builder.fn.countAll<number>().as("packCount"))
    .executeTakeFirstOrThrow();
  const undecidedPack = await gamePacks
    .innerJoin("cardSets", "cardSets.id", "openedPacks.setId")
    .select(["openedPacks.id", "cardSets.name as setName"])
    .where("outcome", "is", null)
    .orderBy("openedAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return {
    packCount,
    bestPulls: await listBestPulls(database, game),
    undecidedPack: undecidedPack ?? null,
  };
}
