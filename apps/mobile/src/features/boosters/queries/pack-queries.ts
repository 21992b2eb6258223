import { getCardsByIds, getSet } from "@cardloft/catalog/queries";
import { generateBooster } from "@cardloft/rules/booster";
import type { Card, CardSet, Variant } from "@cardloft/rules/cards";
import type { RandomSource } from "@cardloft/rules/random";

import type { AppDatabase } from "../../../database";
import type { OpenedPackCardTable, PackOutcome } from "../../../database/tables/boosters";
import {
  addCopies,
  getOwnedQuantities,
  listCurrentPrices,
  type WriteContext,
} from "../../collection/queries";
import { sortForReveal, type OpenedPack, type Pull } from "../pack";

async function addPrices<Item extends { card: Card; variant: Variant }>(
  database: AppDatabase,
  items: Item[],
) {
  const prices = await listCurrentPrices(
    database,
    items.map(({ card }) => card.id),
  );
  const centsByKey = new Map(
    prices.map((price) => [`${price.cardId} ${price.variant}`, price.priceCents]),
  );
  return items.map((item) => ({
    ...item,
    priceCents: centsByKey.get(`${item.card.id} ${item.variant}`) ?? null,
  }));
}

/** Joins `rows` with their cards and current prices, leaving out cards that the catalog lacks. */
export async function loadPulls(
  database: AppDatabase,
  rows: OpenedPackCardTable[],
): Promise<Pull[]> {
  const cardById = await getCardsByIds(
    database,
    rows.map((row) => row.cardId),
  );
  const items = rows.flatMap(({ cardId, variant, isNew }) => {
    const card = cardById.get(cardId);
    return card ? [{ card, variant, isNew: isNew === 1 }] : [];
  });
  return addPrices(database, items);
}

/** Generates and stores a pack of `set`, and returns its id. */
export async function openPack(
  database: AppDatabase,
  { set, boosterCards }: { set: CardSet; boosterCards: readonly Card[] },
  context: WriteContext & { random: RandomSource },
): Promise<string> {
  if (set.boosterSlots === null) {
    throw new Error(`Set ${set.id} has no boosterSlots`);
  }
  const booster = generateBooster(boosterCards, set.boosterSlots, context.random);
  const ownedQuantities = await getOwnedQuantities(
    database,
    booster.map(({ card }) => card.oracleId),
    "include",
  );
  const packId = context.createId();
  const cardRows = sortForReveal(await addPrices(database, booster)).map(
    ({ card, variant }, revealIndex): OpenedPackCardTable => ({
      packId,
      revealIndex,
      cardId: card.id,
      variant,
      isNew: ownedQuantities.has(card.oracleId) ? 0 : 1,
    }),
  );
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
  return packId;
}

async function listPackPulls(database: AppDatabase, packId: string): Promise<Pull[]> {
  const rows = await database
    .selectFrom("openedPackCards")
    .selectAll()
    .where("packId", "=", packId)
    .orderBy("revealIndex")
    .execute();
  return loadPulls(database, rows);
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

/** Adds the cards of an undecided pack as virtual entries. Does nothing for any other pack. */
export function addPackToCollection(
  database: AppDatabase,
  packId: string,
  context: WriteContext,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if (!(await changeOutcome(transaction, packId, { from: null, to: "added" }))) {
      return;
    }
    const pulls = await listPackPulls(transaction, packId);
    const copies = pulls.map(({ card, variant }) => ({ card, variant, isVirtual: true }));
    await addCopies(transaction, copies, context);
  });
}

export async function discardPack(database: AppDatabase, packId: string): Promise<void> {
  await changeOutcome(database, packId, { from: null, to: "discarded" });
}

/** Makes a discarded pack undecided again. */
export async function restorePack(database: AppDatabase, packId: string): Promise<void> {
  await changeOutcome(database, packId, { from: "discarded", to: null });
}
