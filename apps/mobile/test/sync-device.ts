import { randomUUID } from "node:crypto";

import { createMemoryServer } from "../dev/server";
import { createApiClient, signUp } from "../src/api";
import { claimDatabase } from "../src/features/sync/owner-queries";
import { pushPendingUnlocks, synchronizeDatabase } from "../src/features/sync/sync-engine";
import { createClock } from "../src/services/clock";
import { createTestDatabase } from "./test-database";

export const START_TIME = Date.UTC(2027, 0, 10);

/** An in-memory server whose time advances only through `time.now`. */
export function createTestServer() {
  const time = { now: START_TIME };
  const server = createMemoryServer({ now: () => time.now, createId: randomUUID });
  const client = createApiClient({ baseUrl: "", adapter: server.adapter });
  const createSession = (email = "ana@example.com") =>
    signUp(client, { email, password: "long enough" });
  return { ...server, time, createSession };
}

export function buildEntry(overrides = {}) {
  return {
    id: "entry-1",
    game: "mtg",
    cardId: "card-1",
    cardName: "Test Bear",
    variant: "nonfoil",
    condition: "NM",
    language: "en",
    binder: "",
    notes: "",
    quantity: 1,
    proxy: 0,
    virtual: 0,
    addedAt: START_TIME,
    updatedAt: START_TIME,
    deleted: 0,
    ...overrides,
  };
}

/**
 * A user database with its own clock and connection to `server`. `transport.intercept` wraps every
 * request, so that a test can lose a response or edit during one.
 */
export async function createDevice(server, { skewMs = 0 } = {}) {
  const database = await createTestDatabase();
  const clock = createClock(() => server.time.now + skewMs);
  const transport = { requests: [], intercept: (send) => send() };
  const adapter = (config) => {
    transport.requests.push(`${config.method} ${config.url}`);
    return transport.intercept(() => server.adapter(config), config);
  };
  let context;

  /** Writes like a feature does: without a user, and with a strictly rising `updatedAt`. */
  async function upsertRow(tableName, values) {
    const stored = await database
      .selectFrom(tableName)
      .select("updatedAt")
      .where("id", "=", values.id)
      .executeTakeFirst();
    const row = { ...values, updatedAt: Math.max(clock.now(), (stored?.updatedAt ?? 0) + 1) };
    await database
      .insertInto(tableName)
      .values(row)
      .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
      .execute();
  }

  return {
    database,
    clock,
    transport,
    signIn({ token, user }) {
      const client = createApiClient({ baseUrl: "", token, adapter });
      context = { database, client, clock, userId: user.id };
      return claimDatabase(database, { userId: user.id, email: user.email });
    },
    sync: () => synchronizeDatabase(context),
    pushUnlocks: () => pushPendingUnlocks(context),
    saveEntry: (overrides) => upsertRow("collectionEntries", buildEntry(overrides)),
    saveUnlock: (values) => upsertRow("unlocks", { id: "unlock-1", deleted: 0, ...values }),
    async saveDeck({ id = "deck-1", name = "Burn", deleted = 0, cards = [] } = {}) {
      await upsertRow("decks", { id, game: "mtg", name, format: "standard", deleted });
      await database.deleteFrom("deckCards").where("deckId", "=", id).execute();
      for (const card of cards) {
        await database
          .insertInto("deckCards")
          .values({ deckId: id, zone: "main", count: 1, ...card })
          .execute();
      }
    },
    getRows: (tableName) =>
      database
        .selectFrom(tableName)
        .selectAll()
        .$call((query) =>
          tableName === "deckCards"
            ? query.orderBy("deckId").orderBy("cardId")
            : query.orderBy("id"),
        )
        .execute(),
  };
}

/** Creates one account and a signed-in device for each of `skewsMs`. */
export async function createSignedInDevices(skewsMs = [0, 0]) {
  const server = createTestServer();
  const session = await server.createSession();
  const devices = [];
  for (const skewMs of skewsMs) {
    const device = await createDevice(server, { skewMs });
    await device.signIn(session);
    devices.push(device);
  }
  return { server, session, devices };
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}
