import { UNLOCK_DURATION_MS, type GatedFeature, type Unlock } from "@cardloft/rules/access";

import type { AppDatabase } from "../../database";

/** Returns the latest unlock of each feature, expired or not. */
export function getLatestUnlocks(database: AppDatabase): Promise<Unlock[]> {
  return database
    .selectFrom("unlocks")
    .select(({ fn }) => ["feature", fn.max("until").as("until")])
    .where("deleted", "=", 0)
    .groupBy("feature")
    .execute();
}

export async function saveUnlock(
  database: AppDatabase,
  { id, feature, now }: { id: string; feature: GatedFeature; now: number },
): Promise<void> {
  const until = now + UNLOCK_DURATION_MS;
  await database
    .insertInto("unlocks")
    .values({ id, userId: null, feature, until, updatedAt: now, deleted: 0 })
    .execute();
}
