import { sql } from "kysely";

import { createDevice, createTestServer } from "../../../../test/sync-device";
import { createTestServices } from "../../../../test/test-services";
import { createApiClient } from "../../../api";
import { getDueRefreshCursor, refreshPrices } from "./price-refresh";

const HOUR_MS = 60 * 60 * 1000;

let server, device, context;

function buildPrice(cardId, priceCentsByVariant, priceUpdatedAt = "2027-01-09") {
  return { cardId, priceEur: null, priceUpdatedAt, priceCentsByVariant };
}

function getStoredPrices() {
  return device.database.selectFrom("cardPrices").selectAll().execute();
}

beforeEach(async () => {
  server = createTestServer();
  device = await createDevice(server);
  context = {
    database: device.database,
    client: createApiClient({ baseUrl: "", adapter: server.adapter }),
    keyValueStorage: createTestServices().keyValueStorage,
    now: () => server.time.now,
  };
  await device.saveEntry({ cardId: "owned" });
});

describe("refreshPrices", () => {
  it("stores each variant's price with its date", async () => {
    server.state.prices = [buildPrice("owned", { foil: 560, nonfoil: 200 })];
    await refreshPrices(context);
    expect(await getStoredPrices()).toEqual([
      { cardId: "owned", variant: "foil", priceCents: 560, priceDate: "2027-01-09" },
      { cardId: "owned", variant: "nonfoil", priceCents: 200, priceDate: "2027-01-09" },
    ]);
  });

  it("requests owned and deck cards, but no deleted ones", async () => {
    await device.saveEntry({ id: "entry-2", cardId: "sold", quantity: 0, deleted: 1 });
    await device.saveDeck({ cards: [{ cardId: "played" }] });
    await device.saveDeck({ id: "deck-2", deleted: 1, cards: [{ cardId: "sold" }] });
    server.state.prices = ["owned", "played", "sold"].map((id) => buildPrice(id, { foil: 1 }));
    await refreshPrices(context);
    expect((await getStoredPrices()).map(({ cardId }) => cardId)).toEqual(["owned", "played"]);
  });

  it("splits more than 200 cards into batches", async () => {
    const cardIds = Array.from({ length: 450 }, (_, index) => `card-${index}`);
    await device.saveDeck({ cards: cardIds.map((cardId) => ({ cardId })) });
    server.state.prices = cardIds.map((cardId) => buildPrice(cardId, { nonfoil: 1 }));
    await refreshPrices(context);
    expect(await getStoredPrices()).toHaveLength(450);
  });

  it("skips the cards up to afterCardId", async () => {
    await device.saveDeck({ cards: [{ cardId: "played" }] });
    server.state.prices = ["owned", "played"].map((id) => buildPrice(id, { foil: 1 }));
    await refreshPrices(context, { afterCardId: "owned" });
    expect(await getStoredPrices()).toMatchObject([{ cardId: "played" }]);
  });

  describe("with a cached price", () => {
    const CACHED_PRICES = [
      { cardId: "owned", variant: "foil", priceCents: 560, priceDate: "2027-01-09" },
    ];

    beforeEach(() => device.database.insertInto("cardPrices").values(CACHED_PRICES).execute());

    it("keeps it when the request fails", async () => {
      const offlineClient = createApiClient({ baseUrl: "", adapter: () => Promise.reject() });
      await expect(refreshPrices({ ...context, client: offlineClient })).rejects.toThrow(
        "network_error",
      );
      expect(await getStoredPrices()).toEqual(CACHED_PRICES);
    });

    it("keeps it when the server's price is older", async () => {
      server.state.prices = [buildPrice("owned", { foil: 1 }, "2027-01-01")];
      await refreshPrices(context);
      expect(await getStoredPrices()).toEqual(CACHED_PRICES);
    });

    it("does not write it again when it is unchanged", async () => {
      await sql`create trigger failUpdate before update on cardPrices
        begin select raise(abort, 'cardPrices was updated'); end`.execute(device.database);
      server.state.prices = [buildPrice("owned", { foil: 560 })];
      await expect(refreshPrices(context)).resolves.toBeUndefined();
    });

    it("replaces it with a newer one", async () => {
      server.state.prices = [buildPrice("owned", { foil: 600 }, "2027-01-10")];
      await refreshPrices(context);
      expect(await getStoredPrices()).toMatchObject([{ priceCents: 600, priceDate: "2027-01-10" }]);
    });
  });
});

describe("getDueRefreshCursor", () => {
  it.each([
    [23, null],
    [25, ""],
    [-25, ""],
  ])("%d hours after a complete refresh, returns %p", async (hourCount, expectedCursor) => {
    await refreshPrices(context);
    server.time.now += hourCount * HOUR_MS;
    expect(await getDueRefreshCursor(context)).toBe(expectedCursor);
  });

  it("returns the last saved card of a refresh that failed in its second batch", async () => {
    const cardIds = Array.from({ length: 250 }, (_, index) => `card-${100 + index}`);
    await device.saveDeck({ cards: cardIds.map((cardId) => ({ cardId })) });
    const adapter = jest.fn().mockImplementationOnce(server.adapter).mockRejectedValue(new Error());
    const client = createApiClient({ baseUrl: "", adapter });
    await expect(refreshPrices({ ...context, client })).rejects.toThrow("network_error");
    expect(await getDueRefreshCursor(context)).toBe("card-299");
  });
});
