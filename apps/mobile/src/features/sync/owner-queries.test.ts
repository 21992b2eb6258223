import { createDevice, createTestServer } from "../../../test/sync-device";
import { getOutboxCounts } from "./outbox-queries";
import { getOwner, releaseDatabase, sealOwnedRows, switchOwner } from "./owner-queries";

let server, device, ana, ben;

function getCloudRowKeys({ user }) {
  return [...server.state.accountByEmail.get(user.email).rowByKey.keys()].sort();
}

async function switchToBen(choice) {
  await device.signIn(ben);
  await switchOwner(device.database, { userId: ben.user.id, email: ben.user.email }, choice);
  await device.sync();
}

beforeEach(async () => {
  server = createTestServer();
  ana = await server.createSession("ana@example.com");
  ben = await server.createSession("ben@example.com");
  device = await createDevice(server);
  await device.saveEntry({ quantity: 3 });
  await device.saveDeck({ cards: [{ cardId: "card-1" }] });
  await device.signIn(ana);
  await device.sync();
});

describe("the first sign-in", () => {
  it("uploads the rows without a user", () => {
    expect(getCloudRowKeys(ana)).toEqual(["collectionEntries:entry-1", "decks:deck-1"]);
  });
});

describe("a sign-in to the same account", () => {
  it("uploads the edits made while signed out", async () => {
    await sealOwnedRows(device.database, ana.user.id);
    await device.saveEntry({ id: "entry-2" });
    expect(await device.signIn(ana)).toBeNull();
    await device.sync();
    expect(getCloudRowKeys(ana)).toContain("collectionEntries:entry-2");
  });
});

describe("a new account with the email of one that was deleted on another device", () => {
  it("adopts the local rows without a choice", async () => {
    server.state.accountByEmail.delete(ana.user.email);
    const recreatedSession = await server.createSession(ana.user.email);
    expect(await device.signIn(recreatedSession)).toBeNull();
    await device.sync();
    expect(getCloudRowKeys(recreatedSession)).toHaveLength(2);
  });
});

describe("a sign-in to another account", () => {
  it("describes the previous account's data and its unsynced edits", async () => {
    await device.saveDeck({ name: "Renamed" });
    expect(await device.signIn(ben)).toEqual({
      email: "ana@example.com",
      cardCount: 3,
      deckCount: 1,
      unsyncedRowCount: 1,
    });
  });

  it("uploads nothing before the user has chosen", async () => {
    await device.saveEntry({ notes: "pending" });
    await device.signIn(ben);
    await expect(device.sync()).rejects.toThrow("syncOwner.userId differs");
    expect(getCloudRowKeys(ben)).toEqual([]);
  });

  it("copies live rows, but no tombstones", async () => {
    await device.saveDeck({ deleted: 1 });
    await switchToBen("copy");
    expect(getCloudRowKeys(ben)).toEqual(["collectionEntries:entry-1"]);
  });

  it("removes the rows from the device and keeps them in the previous account", async () => {
    await switchToBen("remove");
    for (const tableName of ["collectionEntries", "decks", "deckCards"]) {
      expect(await device.getRows(tableName)).toEqual([]);
    }
    expect(getCloudRowKeys(ana)).toHaveLength(2);
  });

  it("adopts the rows made after the sign-out, but not those made before it", async () => {
    await device.saveEntry({ id: "before" });
    await sealOwnedRows(device.database, ana.user.id);
    await device.saveEntry({ id: "after" });
    await switchToBen("remove");
    expect(getCloudRowKeys(ben)).toEqual(["collectionEntries:after"]);
  });

  it("needs no choice when the previous account left no cards or decks", async () => {
    await device.saveEntry({ quantity: 0, deleted: 1 });
    await device.saveDeck({ deleted: 1 });
    await device.sync();
    expect(await device.signIn(ben)).toBeNull();
  });
});

describe("releaseDatabase", () => {
  it("keeps local rows as rows without a user", async () => {
    await releaseDatabase(device.database, ana.user.id);
    expect(await device.getRows("collectionEntries")).toMatchObject([{ userId: null }]);
    expect((await getOutboxCounts(device.database)).pendingCount).toBe(0);
  });

  it("ignores the deletion of an account that is not the owner", async () => {
    await releaseDatabase(device.database, ben.user.id);
    expect((await getOwner(device.database)).userId).toBe(ana.user.id);
  });
});
