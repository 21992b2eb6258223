import { createDevice, createTestServer } from "../../../test/sync-device";
import { createApiClient } from "../../api";
import { refreshPrices } from "./price-refresh";

let server, device, client;

function buildPrice(cardId, priceCentsByVariant, priceUpdatedAt = "2027-01-09") {
  return { cardId, priceEur: null, priceUpdatedAt, priceCentsByVariant };
}

function getStoredPrices() {
  return device.database.selectFrom("cardPrices").selectAll().execute();
}

beforeEach(async () => {
  server = createTestServer();
  device = await createDevice(server);
  client = createApiClient({ baseUrl: "", adapter: server.adapter });
  await device.saveEntry({ cardId: "owned" });
});

describe("refreshPrices", () => {
  it("stores each variant's price with its date", async () => {
    server.state.prices = [buildPrice("owned", { foil: 560, nonfoil: 200 })];
    await refreshPrices(device.database, client);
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
    await refreshPrices(device.database, client);
    expect((await getStoredPrices()).map(({ cardId }) => cardId)).toEqual(["owned", "played"]);
  });

  it("splits more than 200 cards into batches", async () => {
    const cardIds = Array.from({ length: 450 }, (_, index) => `card-${index}`);
    await device.saveDeck({ cards: cardIds.map((cardId) => ({ cardId })) });
    server.state.prices = cardIds.map((cardId) => buildPrice(cardId, { nonfoil: 1 }));
    await refreshPrices(device.database, client);
    expect(await getStoredPrices()).toHaveLength(450);
  });

  describe("with a cached price", () => {
    const CACHED_PRICES = [
      { cardId: "owned", variant: "foil", priceCents: 560, priceDate: "2027-01-09" },
    ];

    beforeEach(() => device.database.insertInto("cardPrices").values(CACHED_PRICES).execute());

    it("keeps it when the request fails", async () => {
      const offlineClient = createApiClient({ baseUrl: "", adapter: () => Promise.reject() });
      await expect(refreshPrices(device.database, offlineClient)).rejects.toThrow("network_error");
      expect(await getStoredPrices()).toEqual(CACHED_PRICES);
    });

    it("keeps it when the server's price is older", async () => {
      server.state.prices = [buildPrice("owned", { foil: 1 }, "2027-01-01")];
      await refreshPrices(device.database, client);
      expect(await getStoredPrices()).toEqual(CACHED_PRICES);
    });

    it("does not write it again when it is unchanged", async () => {
      await device.database.deleteFrom("staleCards").execute();
      server.state.prices = [buildPrice("owned", { foil: 560 })];
      await refreshPrices(device.database, client);
      expect(await device.database.selectFrom("staleCards").selectAll().execute()).toEqual([]);
    });

    it("replaces it with a newer one", async () => {
      server.state.prices = [buildPrice("owned", { foil: 600 }, "2027-01-10")];
      await refreshPrices(device.database, client);
      expect(await getStoredPrices()).toMatchObject([{ priceCents: 600, priceDate: "2027-01-10" }]);
    });
  });
});
