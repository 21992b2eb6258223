import { UNLOCK_DURATION_MS } from "@cardloft/rules/access";
import { sql } from "kysely";

import { createSignedInDevices, START_TIME, syncInOrder } from "../../../test/sync-device";
import { getOutboxCounts, getRejectedRows } from "./outbox-queries";

const DAY_MS = 24 * 60 * 60 * 1000;

let server, phone, tablet;

async function setUpDevices(skewsMs) {
  ({
    server,
    devices: [phone, tablet],
  } = await createSignedInDevices(skewsMs));
}

/** Runs `operation` after the server has handled the device's next push. */
function interceptNextPush(device, operation) {
  device.transport.intercept = async (send, config) => {
    const response = await send();
    if (config.method === "post") {
      device.transport.intercept = (sendLater) => sendLater();
      await operation();
    }
    return response;
  };
}

async function getNotes(device) {
  return (await device.getRows("collectionEntries")).map(({ notes }) => notes);
}

async function insertEntries(device, entryCount, notes = "") {
  await sql`insert into collectionEntries
    select 'entry-' || key, null, 'mtg', 'card-1', 'Test Bear', 'nonfoil', 'NM', 'en', '', ${notes},
      1, 0, 0, ${START_TIME}, ${START_TIME}, 0
    from json_each(${JSON.stringify(Array(entryCount).fill(0))})`.execute(device.database);
}

beforeEach(() => setUpDevices([0, 0]));

describe("synchronizeDatabase", () => {
  it("copies every column of an entry", async () => {
    await phone.saveEntry({ notes: '["Æther"]\n\\ 🂡', binder: "007", virtual: 1, proxy: 1 });
    await syncInOrder(phone, tablet);
    expect(await tablet.getRows("collectionEntries")).toEqual(
      await phone.getRows("collectionEntries"),
    );
  });

  it("keeps the later of two offline edits, even when it arrives first", async () => {
    await phone.saveEntry({ notes: "earlier" });
    server.time.now += 1000;
    await tablet.saveEntry({ notes: "later" });
    await syncInOrder(tablet, phone, tablet);
    expect([await getNotes(phone), await getNotes(tablet)]).toEqual([["later"], ["later"]]);
  });

  it("resolves a tie identically on both devices", async () => {
    await syncInOrder(phone, tablet);
    await phone.saveEntry({ notes: "a" });
    await tablet.saveEntry({ notes: "b" });
    await syncInOrder(tablet, phone, tablet);
    expect([await getNotes(phone), await getNotes(tablet)]).toEqual([["b"], ["b"]]);
  });

  it("replaces a deck's cards as one unit", async () => {
    await phone.saveDeck({ cards: [{ cardId: "removed" }, { cardId: "kept" }] });
    await syncInOrder(phone, tablet);
    await phone.saveDeck({ cards: [{ cardId: "kept", zone: "side", count: 4 }] });
    await syncInOrder(phone, tablet);
    expect(await tablet.getRows("deckCards")).toEqual([
      { deckId: "deck-1", cardId: "kept", zone: "side", count: 4 },
    ]);
  });

  it("propagates a deletion as a tombstone", async () => {
    await phone.saveEntry();
    await syncInOrder(phone, tablet);
    await tablet.saveEntry({ quantity: 0, deleted: 1 });
    await syncInOrder(tablet, phone);
    expect(await phone.getRows("collectionEntries")).toMatchObject([{ deleted: 1 }]);
  });

  it("adopts the server's cap on an unlock", async () => {
    await phone.saveUnlock({ feature: "hardBots", until: START_TIME + 9 * DAY_MS });
    await phone.sync();
    expect(await phone.getRows("unlocks")).toMatchObject([
      { until: START_TIME + UNLOCK_DURATION_MS },
    ]);
  });

  it("sends one request when nothing has changed", async () => {
    await phone.saveEntry();
    await phone.sync();
    phone.transport.requests.length = 0;
    await phone.sync();
    expect(phone.transport.requests).toEqual(["get /sync"]);
  });

  it("does not push pulled rows back", async () => {
    await phone.saveEntry();
    await syncInOrder(phone, tablet);
    expect(tablet.transport.requests).not.toContain("post /sync");
  });

  it("pushes an edit that was made during a push", async () => {
    await phone.saveEntry({ notes: "before" });
    interceptNextPush(phone, () => phone.saveEntry({ notes: "during" }));
    await syncInOrder(phone, tablet);
    expect(await getNotes(tablet)).toEqual(["during"]);
  });

  it("keeps a row pending when the response is lost", async () => {
    await phone.saveEntry();
    interceptNextPush(phone, () => Promise.reject(new Error("Connection reset")));
    await expect(phone.sync()).rejects.toMatchObject({ code: "network_error" });
    expect(await getOutboxCounts(phone.database)).toEqual({ pendingCount: 1, rejectedCount: 0 });
  });

  it("reports an invalid row and syncs the others", async () => {
    await phone.saveEntry({ id: "invalid", cardName: "Gravebloom", notes: "x".repeat(2001) });
    await phone.saveEntry({ id: "valid", notes: "valid" });
    await syncInOrder(phone, tablet);
    expect(await getNotes(tablet)).toEqual(["valid"]);
    expect(await getRejectedRows(phone.database, 5)).toEqual([
      {
        tableName: "collectionEntries",
        recordId: "invalid",
        cardId: "card-1",
        name: "Gravebloom",
        rejection: "invalid_row",
      },
    ]);
  });

  it("pushes a refused row again after it is edited", async () => {
    await phone.saveEntry({ notes: "x".repeat(2001) });
    await phone.sync();
    await phone.saveEntry({ notes: "shortened" });
    await syncInOrder(phone, tablet);
    expect(await getNotes(tablet)).toEqual(["shortened"]);
  });

  it("pages through more rows than one request holds", async () => {
    await insertEntries(phone, 5001);
    await syncInOrder(phone, tablet);
    expect(await getNotes(tablet)).toHaveLength(5001);
  });

  it("keeps each push under the body size limit", async () => {
    await insertEntries(phone, 800, "語".repeat(2000));
    const byteCounts = [];
    phone.transport.intercept = (send, config) => {
      byteCounts.push(Buffer.byteLength(config.data ?? ""));
      return send();
    };
    await phone.sync();
    expect(Math.max(...byteCounts)).toBeLessThan(4 * 1024 * 1024);
  });

  it("uploads everything again after the server is restored from a backup", async () => {
    await phone.saveEntry({ notes: "survives" });
    await phone.sync();
    Object.assign(server.state.accountByEmail.get("ana@example.com"), {
      rowByKey: new Map(),
      lastSequence: 0,
    });
    await syncInOrder(phone, tablet);
    expect(await getNotes(tablet)).toEqual(["survives"]);
  });
});

describe("pushPendingUnlocks", () => {
  beforeEach(async () => {
    await setUpDevices();
    await phone.saveEntry();
    await phone.saveUnlock({ feature: "hardBots", until: START_TIME + UNLOCK_DURATION_MS });
    await phone.pushUnlocks();
  });

  it("uploads the unlocks ahead of the other rows", async () => {
    await tablet.sync();
    expect(await tablet.getRows("unlocks")).toHaveLength(1);
    expect(await tablet.getRows("collectionEntries")).toEqual([]);
  });

  it("leaves the acknowledgement to the next sync", async () => {
    await phone.sync();
    expect(await getOutboxCounts(phone.database)).toEqual({ pendingCount: 0, rejectedCount: 0 });
  });
});

describe("synchronizeDatabase with a skewed clock", () => {
  it("dates a row from a fast clock again in server time", async () => {
    await setUpDevices([DAY_MS, 0]);
    await phone.saveEntry();
    await syncInOrder(phone, tablet);
    expect(await tablet.getRows("collectionEntries")).toMatchObject([{ updatedAt: START_TIME }]);
  });

  it("dates a refused row after a server version that is itself slightly ahead", async () => {
    await setUpDevices([DAY_MS, 4 * 60 * 1000]);
    await tablet.saveEntry({ notes: "earlier" });
    await phone.saveEntry({ notes: "later" });
    await syncInOrder(tablet, phone, tablet);
    expect(await getNotes(tablet)).toEqual(["later"]);
  });

  it("lets a later edit from a slow clock win", async () => {
    await setUpDevices([-DAY_MS, 0]);
    await phone.sync();
    await tablet.saveEntry({ notes: "earlier" });
    server.time.now += 1000;
    await phone.saveEntry({ notes: "later" });
    await syncInOrder(tablet, phone, tablet);
    expect(await getNotes(tablet)).toEqual(["later"]);
  });

  it("does not mistake a delayed response for skew", async () => {
    phone.transport.intercept = async (send) => {
      const response = await send();
      server.time.now += DAY_MS;
      return response;
    };
    await phone.sync();
    expect(phone.clock.getOffsetMs()).toBe(0);
  });
});
