import { addDays } from "date-fns";

import {
  BEAR,
  BEAR_REPRINT,
  BOLT,
  createCollection,
  MAGIC_FILTERS,
  NOW,
  UNPRICED_WALL,
} from "../../../../test/collection-fixture";
import { getOwnedQuantities, listDecksUsingCard } from "./ownership-queries";
import { getSetCompletion, listSetProgress, listTopSets } from "./progress-queries";
import { getValueBreakdown, listMostValuableItems } from "./value-queries";

let collection;
beforeEach(async () => {
  collection = await createCollection();
});

const storeBearPrice = (priceCents, priceDate) =>
  collection.database
    .insertInto("cardPrices")
    .values({ cardId: BEAR.id, variant: "nonfoil", priceCents, priceDate })
    .execute();

describe("value", () => {
  test("uses the price of each entry's variant", async () => {
    await collection.addCard(BEAR, { quantity: 3 });
    await collection.addCard(BEAR, { variant: "foil" });
    expect(await collection.getSummary()).toMatchObject({ quantity: 4, valueCents: 1160 });
  });

  test("counts a variant without a price as unpriced", async () => {
    await collection.addCard(BOLT, { variant: "foil", quantity: 2 });
    expect(await collection.getSummary()).toMatchObject({
      valueCents: 0,
      unpricedQuantity: 2,
      priceDate: null,
    });
  });

  test("a proxy is worth nothing and is not unpriced", async () => {
    await collection.addCard(BEAR, { isProxy: true });
    await collection.addCard(UNPRICED_WALL, { isProxy: true });
    expect(await collection.getSummary()).toMatchObject({
      quantity: 2,
      valueCents: 0,
      unpricedQuantity: 0,
    });
  });

  test.each([
    ["exclude", 0],
    ["include", 200],
  ])("with virtual cards set to %s, one is worth %d", async (virtual, valueCents) => {
    await collection.addCard(BEAR, { isVirtual: true });
    expect(await collection.getSummary({ virtual })).toMatchObject({ valueCents });
  });

  test.each([
    ["2027-01-10", 300],
    ["2027-01-08", 200],
  ])("with a refreshed price of %s, the later price applies", async (priceDate, valueCents) => {
    await collection.addCard(BEAR);
    await collection.getSummary();
    await storeBearPrice(300, priceDate);
    expect(await collection.getSummary()).toMatchObject({ valueCents });
  });

  test.each([
    [7, 0],
    [8, 1],
  ])("%d days after the price date, %d copies are stale", async (dayCount, staleQuantity) => {
    await collection.addCard(BEAR);
    const now = addDays(new Date(2027, 0, 9, 12), dayCount).getTime();
    expect(await collection.getSummary({}, now)).toMatchObject({ staleQuantity });
  });

  test("the breakdown ranks sets and rarities", async () => {
    await collection.addCard(BEAR);
    await collection.addCard(BEAR_REPRINT, { quantity: 5 });
    await collection.addCard(BOLT, { isProxy: true });
    expect(await getValueBreakdown(collection.database, MAGIC_FILTERS)).toMatchObject({
      setValues: [
        { setName: "Second Set", valueCents: 250 },
        { setName: "Test Set", valueCents: 200 },
      ],
      rarityValues: [
        { rarity: "common", valueCents: 450 },
        { rarity: "rare", valueCents: 0 },
      ],
    });
  });

  test("the most valuable cards rank by price per copy, without proxies", async () => {
    await collection.addCard(BEAR);
    await collection.addCard(BEAR_REPRINT, { quantity: 5 });
    await collection.addCard(BOLT, { isProxy: true });
    expect(await listMostValuableItems(collection.database, MAGIC_FILTERS)).toMatchObject([
      { cardId: BEAR.id },
      { cardId: BEAR_REPRINT.id },
    ]);
  });
});

describe("set progress", () => {
  const getTestSetProgress = async (virtual) =>
    (await listSetProgress(collection.database, { game: "mtg", virtual })).find(
      (set) => set.id === BEAR.setId,
    );

  test("counts a collector number once", async () => {
    await collection.addCard(BEAR, { quantity: 4 });
    await collection.addCard(BEAR, { variant: "foil" });
    expect(await getTestSetProgress("exclude")).toMatchObject({ ownedCount: 1, cardCount: 3 });
  });

  test.each([
    ["exclude", 0],
    ["include", 1],
  ])("with virtual cards set to %s, one counts as %d", async (virtual, ownedCount) => {
    await collection.addCard(BEAR, { isVirtual: true });
    expect(await getTestSetProgress(virtual)).toMatchObject({ ownedCount });
  });

  test("the top sets are those with the most owned cards", async () => {
    await collection.addCard(BEAR_REPRINT, { quantity: 9 });
    await collection.addCard(BEAR);
    await collection.addCard(BOLT);
    expect(await listTopSets(collection.database, MAGIC_FILTERS, 1)).toMatchObject([
      { id: BEAR.setId, ownedCount: 2 },
    ]);
  });

  test("an empty collection has top sets to start", async () => {
    expect(await listTopSets(collection.database, MAGIC_FILTERS, 1)).toMatchObject([
      { ownedCount: 0 },
    ]);
  });

  test("the cost to complete sums the cheapest variant of each missing card", async () => {
    await collection.addCard(BOLT);
    expect(await getSetCompletion(collection.database, BEAR.setId, "exclude")).toEqual({
      missingCount: 2,
      costCents: 200,
      unpricedCount: 1,
    });
  });
});

describe("decks", () => {
  test("a real copy of any printing counts as owned, and a virtual one does not", async () => {
    await collection.addCard(BEAR_REPRINT);
    await collection.addCard(BOLT, { isVirtual: true });

    expect(await getOwnedQuantities(collection.database, [BEAR.oracleId, BOLT.oracleId])).toEqual(
      new Map([[BEAR.oracleId, 1]]),
    );
  });

  test("lists the live decks that use any printing of a card", async () => {
    const { database } = collection;
    for (const [id, deleted] of [
      ["Live", 0],
      ["Deleted", 1],
    ]) {
      await database
        .insertInto("decks")
        .values({ id, name: id, game: "mtg", format: "standard", updatedAt: NOW, deleted })
        .execute();
      await database
        .insertInto("deckCards")
        .values({ deckId: id, cardId: BEAR_REPRINT.id, zone: "main", count: 2 })
        .execute();
    }
    expect(await listDecksUsingCard(database, BEAR.oracleId)).toEqual([
      { deckId: "Live", deckName: "Live", count: 2 },
    ]);
  });
});
