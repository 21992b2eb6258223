import { buildCard } from "@cardloft/rules/testing";
import { sql } from "kysely";

import {
  BEAR,
  BEAR_REPRINT,
  BOLT,
  createCollection,
  NOW,
  SPARKMOUSE,
  UNPRICED_WALL,
} from "../../../../test/collection-fixture";
import { addCopies } from "./entry-queries";
import { listBinders } from "./list-queries";

let collection;
beforeEach(async () => {
  collection = await createCollection();
});

describe("owned cards", () => {
  beforeEach(async () => {
    await collection.addCard(BEAR, { binder: "Trade" });
    await collection.addCard(BOLT, { condition: "LP" });
    await addCopies(collection.database, [{ card: UNPRICED_WALL }], {
      ...collection.context,
      now: () => NOW + 1,
    });
    await collection.addCard(BEAR_REPRINT, { isVirtual: true });
    await collection.addCard(SPARKMOUSE);
  });

  test.each([
    [{ text: "AETHER" }, [BOLT]],
    [{ text: "ea" }, [BEAR]],
    [{ text: "b" }, [BEAR]],
    [{ text: "%" }, []],
    [{ setId: "mtg:two" }, []],
    [{ colors: ["R", "G"] }, [BOLT, BEAR]],
    [{ colors: ["C"] }, [UNPRICED_WALL]],
    [{ types: ["Instant"] }, [BOLT]],
    [{ rarities: ["rare"] }, [BOLT]],
    [{ conditions: ["LP"] }, [BOLT]],
    [{ binder: "Trade" }, [BEAR]],
    [{ binder: "" }, [BOLT, UNPRICED_WALL]],
    [{ virtual: "only" }, [BEAR_REPRINT]],
    [{ game: "pokemon" }, [SPARKMOUSE]],
    [{ sort: { field: "name", isDescending: true } }, [UNPRICED_WALL, BEAR, BOLT]],
    [{ sort: { field: "price", isDescending: true } }, [BOLT, BEAR, UNPRICED_WALL]],
    [{ sort: { field: "price", isDescending: false } }, [BEAR, BOLT, UNPRICED_WALL]],
    [{ sort: { field: "number", isDescending: false } }, [UNPRICED_WALL, BEAR, BOLT]],
    [{ sort: { field: "addedAt", isDescending: true } }, [UNPRICED_WALL, BOLT, BEAR]],
  ])("lists %j", async (search, expectedCards) => {
    const items = await collection.listItems(search);
    expect(items.map((item) => item.cardId)).toEqual(expectedCards.map((card) => card.id));
  });

  test("sums the entries of a printing by variant", async () => {
    await collection.addCard(BEAR, { condition: "HP", quantity: 2, isProxy: true });
    await collection.addCard(BEAR, { variant: "foil" });
    expect(await collection.listItems({ text: "bear" })).toMatchObject([
      { variant: "foil", quantity: 1, priceCents: 560 },
      { variant: "nonfoil", quantity: 3, proxyQuantity: 2, priceCents: 200 },
    ]);
  });

  test("continues a page where the previous one ended", async () => {
    expect(await collection.listItems({}, { offset: 2, pageSize: 2 })).toMatchObject([
      { name: "Wall" },
    ]);
  });

  test("lists the binders of a game", async () => {
    expect(await listBinders(collection.database, "mtg")).toEqual(["Trade"]);
  });
});

describe("catalog cards", () => {
  beforeEach(() => collection.addCard(BEAR_REPRINT, { quantity: 2 }));

  test("lists each card once, with the copies of all its printings", async () => {
    expect(await collection.listItems({ ownership: "all" })).toMatchObject([
      { name: "Æther Bolt", quantity: 0 },
      { name: "Bear", quantity: 2 },
      { name: "Wall", quantity: 0 },
    ]);
  });

  test("a card is not missing when any printing is owned", async () => {
    expect(await collection.listNames({ ownership: "missing" })).toEqual(["Æther Bolt", "Wall"]);
  });

  test("a set misses its own printings, in the order 2, 10, 10a", async () => {
    const items = await collection.listItems({
      ownership: "missing",
      setId: BEAR.setId,
      sort: { field: "number", isDescending: false },
    });
    expect(items.map((item) => item.card.collectorNo)).toEqual(["2", "10", "10a"]);
  });

  test("sorts by the refreshed price", async () => {
    await collection.listItems();
    await collection.database
      .insertInto("cardPrices")
      .values({ cardId: BEAR.id, variant: "nonfoil", priceCents: 5000, priceDate: "2027-01-10" })
      .execute();
    expect(
      await collection.listNames({
        ownership: "all",
        sort: { field: "price", isDescending: true },
      }),
    ).toEqual(["Bear", "Æther Bolt", "Wall"]);
  });
});

describe("after a catalog update that drops a printing", () => {
  beforeEach(async () => {
    await collection.addCard(BOLT, { quantity: 2 });
    await collection.listItems();
    await sql`delete from printings where id = ${BOLT.id}`.execute(collection.database);
    await sql`update catalogInfo set contentVersion = 'next'`.execute(collection.database);
  });

  test("the entry is listed as unavailable and found by its stored name", async () => {
    expect(await collection.listItems({ text: "bolt" })).toMatchObject([
      { card: null, name: "Æther Bolt", quantity: 2, priceCents: null },
    ]);
  });

  test("the card is no longer listed among all cards", async () => {
    expect(await collection.listNames({ ownership: "all" })).toEqual(["Bear", "Wall"]);
  });
});

test.each(["owned", "all"])("lists %s names that start with the text first", async (ownership) => {
  const cards = ["Adopt", "Opt", "Optimist"].map((name) =>
    buildCard({ name, printedName: `Optimal ${name}` }),
  );
  const optCollection = await createCollection(cards);
  for (const card of cards) {
    await optCollection.addCard(card);
  }
  expect(await optCollection.listNames({ text: "opt", ownership })).toEqual([
    "Opt",
    "Optimist",
    "Adopt",
  ]);
});
