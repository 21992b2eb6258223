import { getSet } from "@cardloft/catalog/queries";
import { generateBooster } from "@cardloft/rules/booster";
import type { Card, CardSet } from "@cardloft/rules/cards";
import type { RandomSource } from "@cardloft/rules/random";

import type { AppDatabase } from "../../../database";
import type { OpenedPackCardTable, PackOutcome } from "../../../database/tables/boosters";
import { addCopies, getOwnedQuantities, type WriteContext } from "../../collection/queries";
import { sortForReveal, type OpenedPack, type Pull } from "../pack";
import { addCards, addPrices } from "./pull-queries";

/** Generates and stores a pack of `set`. */
export async function openPack(
  database: AppDatabase,
  { set, boosterCards }: { set: CardSet; boosterCards: readonly Card[] },
  context: WriteContext & { random: RandomSource },
): Promise<OpenedPack> {
  if (set.boosterSlots === null) {
    throw new Error(`Set ${set.id} has no boosterSlots`);
  }
  const booster = generateBooster(boosterCards, set.boosterSlots, context.random);
  const ownedQuantities = await getOwnedQuantities(
    database,
    booster.map(({ card }) => card.oracleId),
    "include",
  );
  const unpricedPulls = booster.map(({ card, variant }) => ({
    card,
    variant,
    isNew: !ownedQuantities.has(card.oracleId),
  }));
  const pulls = sortForReveal(await addPrices(database, unpricedPulls));
  const packId = context.createId();
  const cardRows = pulls.map(({ card, variant, isNew }, revealIndex): OpenedPackCardTable => ({
    packId,
    revealIndex,
    cardId: card.id,
    variant,
    isNew: isNew ? 1 : 0,
  }));
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto("openedPacks")
      .values({
        id: packId,
        game: set.game,
        setId: set.id,
        openedAt: context.now(),
        revealedCount: 0,
      })
      .execute();
    await transaction.insertInto("openedPackCards").values(cardRows).execute();
  });
  return { id: packId, set, pulls, revealedCount: 0, outcome: null };
}

async function listPackPulls(database: AppDatabase, packId: string): Promise<Pull[]> {
  const rows = await database
    .selectFrom("openedPackCards")
    .selectAll()
    .where("packId", "=", packId)
    .orderBy("revealIndex")
    .execute();
  const unpricedPulls = (await addCards(database, rows)).map(({ card, variant, isNew }) => ({
    card,
    variant,
    isNew: isNew === 1,
  }));
  return addPrices(database, unpricedPulls);
}

/** Returns null when there is no such pack, or when the catalog no longer has its set. */
export async function getPack(database: AppDatabase, packId: string): Promise<OpenedPack | null> {
  const row = await database
    .selectFrom("openedPacks")
    .selectAll()
    .where("id", "=", packId)
    .executeTakeFirst();
  const set = row && (await getSet(database, row.setId));
  if (!row || !set) {
    return null;
  }
  const pulls = await listPackPulls(database, packId);
  return { id: packId, set, pulls, revealedCount: row.revealedCount, outcome: row.outcome };
}

export async function saveRevealedCount(
  database: AppDatabase,
  packId: string,
  revealedCount: number,
): Promise<void> {
  await database
    .updateTable("openedPacks")
    .set({ revealedCount })
    .where("id", "=", packId)
    .execute();
}

/** Sets the outcome only while it is `from`, and returns whether it did. */
async function changeOutcome(
  database: AppDatabase,
  packId: string,
  { from, to }: { from: PackOutcome | null; to: PackOutcome | null },
): Promise<boolean> {
  const changedRows = await database
    .updateTable("openedPacks")
    .set({ outcome: to })
    .where("id", "=", packId)
    .where("outcome", "is", from)
    .returning("id")
    .execute();
  return changedRows.length > 0;
}

/** Adds the cards of an undecided pack as virtual entries. Returns false for any other pack. */
export function addPackToCollection(
  database: AppDatabase,
  { id, pulls }: Pick<OpenedPack, "id" | "pulls">,
  context: WriteContext,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const isChanged = await changeOutcome(transaction, id, { from: null, to: "added" });
    if (isChanged) {
      const copies = pulls.map(({ card, variant }) => ({ card, variant, isVirtual: true }));
      await addCopies(transaction, copies, context);
    }
    return isChanged;
  });
}

/** Discards an undecided pack. Returns false for any other pack. */
export function discardPack(database: AppDatabase, packId: string): Promise<boolean> {
  return changeOutcome(database, packId, { from: null, to: "discarded" });
}

/** Makes a discarded pack undecided again. Returns false for any other pack. */
export function restorePack(database: AppDatabase, packId: string): Promise<boolean> {
  return changeOutcome(database, packId, { from: "discarded", to: null });
}
