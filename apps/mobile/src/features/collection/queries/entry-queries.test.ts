import { groupEqualEntries, MAX_ENTRY_QUANTITY } from "@cardloft/rules/collection";

import {
  BEAR,
  BEAR_REPRINT,
  createCollection,
  NOW,
  SPARKMOUSE,
} from "../../../../test/collection-fixture";
import {
  applyQuantityChanges,
  clearVirtualEntries,
  deleteEntryGroup,
  listEntries,
  negateChanges,
  updateEntryGroup,
} from "./entry-queries";

let collection;
beforeEach(async () => {
  collection = await createCollection();
});

const getBearGroup = async () =>
  groupEqualEntries(await listEntries(collection.database, [BEAR.id]))[0];
const undoChanges = (changes) =>
  applyQuantityChanges(collection.database, negateChanges(changes), NOW);

test("adds equal copies to one entry", async () => {
  await collection.addCard(BEAR);
  await collection.addCard(BEAR, { quantity: 2 });
  expect(await collection.listRows()).toMatchObject([{ quantity: 3 }]);
});

test("starts a new entry when the equal one is full", async () => {
  await collection.addCard(BEAR, { quantity: MAX_ENTRY_QUANTITY });
  await collection.addCard(BEAR);
  expect(await collection.listRows()).toMatchObject([
    { quantity: MAX_ENTRY_QUANTITY },
    { quantity: 1 },
  ]);
});

test("undoing an addition keeps the copies added since", async () => {
  const changes = await collection.addCard(BEAR, { quantity: 2 });
  await collection.addCard(BEAR);
  await undoChanges(changes);
  expect(await collection.listRows()).toMatchObject([{ quantity: 1, deleted: 0 }]);
});

test("quantity 0 leaves a tombstone with a later updatedAt", async () => {
  await undoChanges(await collection.addCard(BEAR));
  expect(await collection.listRows()).toMatchObject([
    { quantity: 0, deleted: 1, updatedAt: NOW + 1 },
  ]);
});

test("undoing a deletion restores the entry with its notes", async () => {
  await collection.addCard(BEAR, { quantity: 3, notes: "Signed" });
  await undoChanges(await deleteEntryGroup(collection.database, await getBearGroup(), NOW));
  expect(await collection.listRows()).toMatchObject([{ quantity: 3, notes: "Signed", deleted: 0 }]);
});

test("an edit moves copies to another printing", async () => {
  await collection.addCard(BEAR);
  await collection.listItems();
  await updateEntryGroup(
    collection.database,
    { ...(await getBearGroup()), cardId: BEAR_REPRINT.id },
    NOW,
  );
  expect(await collection.listItems()).toMatchObject([{ cardId: BEAR_REPRINT.id, priceCents: 50 }]);
});

test("editing the sum of two devices' entries leaves one entry", async () => {
  await collection.addCard(BEAR);
  const [row] = await collection.listRows();
  await collection.database
    .insertInto("collectionEntries")
    .values({ ...row, id: "synced" })
    .execute();
  await updateEntryGroup(collection.database, { ...(await getBearGroup()), condition: "LP" }, NOW);
  expect(await listEntries(collection.database, [BEAR.id])).toMatchObject([
    { quantity: 2, condition: "LP" },
  ]);
});

test("clearing virtual cards keeps real cards and other games", async () => {
  await collection.addCard(BEAR);
  await collection.addCard(BEAR, { isVirtual: true });
  await collection.addCard(SPARKMOUSE, { isVirtual: true });
  await clearVirtualEntries(collection.database, "mtg", NOW);
  expect((await collection.listRows()).map((row) => row.deleted)).toEqual([0, 1, 0]);
});
