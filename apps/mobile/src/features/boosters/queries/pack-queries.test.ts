import { getSet } from "@cardloft/catalog/queries";
import { createSeededRandom } from "@cardloft/rules/random";
import { buildCard } from "@cardloft/rules/testing";
import { sql } from "kysely";

import { createTestDatabase } from "../../../../test/test-database";
import { getPackHistory, RECENT_PACK_COUNT } from "./history-queries";
import {
  addPackToCollection,
  discardPack,
  getPack,
  openPack,
  restorePack,
  saveRevealedCount,
} from "./pack-queries";

const PRICED = { priceDate: "2027-01-01" };
const CARDS = [
  buildCard({ name: "Rare", rarity: "rare", priceCentsByVariant: { nonfoil: 500 }, ...PRICED }),
  buildCard({
    name: "Foil",
    rarity: "uncommon",
    priceCentsByVariant: { nonfoil: 10, foil: 80 },
    ...PRICED,
  }),
  buildCard({ name: "Unpriced", rarity: "common" }),
];
/** Every pack of this table holds all of `CARDS`. */
const SLOTS = [
  { name: "Rare", cardCount: 1, rarityWeights: { rare: 1 } },
  { name: "Foil", cardCount: 1, rarityWeights: { uncommon: 1 }, variant: "foil" },
  { name: "Common", cardCount: 1, rarityWeights: { common: 1 } },
];

let database;
let context;

beforeEach(async () => {
  database = await createTestDatabase({
    cards: CARDS,
    sets: [{ id: "mtg:tst", boosterSlots: SLOTS }],
  });
  let counter = 0;
  context = {
    now: () => (counter += 1),
    createId: () => `id-${(counter += 1)}`,
    random: createSeededRandom(1),
  };
});
afterEach(() => database.destroy());

const openTestPack = async () =>
  openPack(database, { set: await getSet(database, "mtg:tst"), boosterCards: CARDS }, context);
const listEntries = () =>
  database
    .selectFrom("collectionEntries")
    .select(["cardName", "variant", "quantity", "virtual"])
    .orderBy("cardName")
    .execute();
const listQuantities = async () => (await listEntries()).map((entry) => entry.quantity);
const listNewFlags = async (pack) =>
  (await getPack(database, pack.id)).pulls.map((pull) => pull.isNew);
const listBestPullNames = async () =>
  (await getPackHistory(database, "mtg")).bestPulls.map((pull) => pull.card.name);

describe("an opened pack", () => {
  test("has its rare last and the price of each card's variant", async () => {
    const { pulls } = await openTestPack();
    expect(pulls.map((pull) => [pull.card.name, pull.priceCents])).toEqual([
      ["Unpriced", null],
      ["Foil", 80],
      ["Rare", 500],
    ]);
  });

  test("is read back as it was opened", async () => {
    const pack = await openTestPack();
    const storedPack = await getPack(database, pack.id);
    const listFields = ({ pulls }) => pulls.map((pull) => ({ ...pull, card: pull.card.id }));
    expect(listFields(storedPack)).toEqual(listFields(pack));
  });

  test("uses a refreshed price", async () => {
    await database
      .insertInto("cardPrices")
      .values({ cardId: "id:Rare", variant: "nonfoil", priceCents: 650, priceDate: "2027-01-09" })
      .execute();
    const { pulls } = await openTestPack();
    expect(pulls.at(-1).priceCents).toBe(650);
  });

  test("keeps its cards marked as new after they are added", async () => {
    const pack = await openTestPack();
    await addPackToCollection(database, pack, context);
    expect(await listNewFlags(pack)).toEqual([true, true, true]);
  });

  test("does not mark a card as new when a virtual copy is owned", async () => {
    await addPackToCollection(database, await openTestPack(), context);
    expect(await listNewFlags(await openTestPack())).toEqual([false, false, false]);
  });

  test("leaves out a card that the catalog no longer has", async () => {
    const pack = await openTestPack();
    await database
      .updateTable("openedPackCards")
      .set({ cardId: "gone" })
      .where("revealIndex", "=", 0)
      .execute();
    expect((await getPack(database, pack.id)).pulls).toHaveLength(2);
  });

  test("is null for an unknown id", async () => {
    expect(await getPack(database, "unknown")).toBeNull();
  });
});

describe("adding a pack to the collection", () => {
  test("creates one virtual entry per card, in its variant", async () => {
    await addPackToCollection(database, await openTestPack(), context);
    expect(await listEntries()).toEqual([
      { cardName: "Foil", variant: "foil", quantity: 1, virtual: 1 },
      { cardName: "Rare", variant: "nonfoil", quantity: 1, virtual: 1 },
      { cardName: "Unpriced", variant: "nonfoil", quantity: 1, virtual: 1 },
    ]);
  });

  test("twice at once adds it once", async () => {
    const pack = await openTestPack();
    await Promise.all([1, 2].map(() => addPackToCollection(database, pack, context)));
    expect(await listQuantities()).toEqual([1, 1, 1]);
  });

  test("cannot be repeated by discarding and restoring it", async () => {
    const pack = await openTestPack();
    await addPackToCollection(database, pack, context);
    await discardPack(database, pack.id);
    await restorePack(database, pack.id);
    await addPackToCollection(database, pack, context);
    expect(await listQuantities()).toEqual([1, 1, 1]);
  });

  test("does nothing after a discard", async () => {
    const pack = await openTestPack();
    await discardPack(database, pack.id);
    await addPackToCollection(database, pack, context);
    expect(await listEntries()).toEqual([]);
  });

  test("works after a discard is undone", async () => {
    const pack = await openTestPack();
    await discardPack(database, pack.id);
    await restorePack(database, pack.id);
    await addPackToCollection(database, pack, context);
    expect(await listQuantities()).toEqual([1, 1, 1]);
  });

  test("leaves the pack undecided when the write fails", async () => {
    const pack = await openTestPack();
    await sql`create trigger failInsert before insert on collectionEntries begin select raise(abort, 'disk full'); end`.execute(
      database,
    );
    await expect(addPackToCollection(database, pack, context)).rejects.toThrow("disk full");
    expect((await getPack(database, pack.id)).outcome).toBeNull();
  });
});

describe("the pack history", () => {
  test("shows no card that is still face down", async () => {
    await saveRevealedCount(database, (await openTestPack()).id, 2);
    expect(await listBestPullNames()).toEqual(["Foil", "Unpriced"]);
  });

  test("shows a card that was pulled twice once", async () => {
    await saveRevealedCount(database, (await openTestPack()).id, 3);
    await saveRevealedCount(database, (await openTestPack()).id, 3);
    expect(await listBestPullNames()).toEqual(["Rare", "Foil", "Unpriced"]);
  });

  test("takes its best pulls from recent packs only", async () => {
    await saveRevealedCount(database, (await openTestPack()).id, 3);
    for (let packIndex = 0; packIndex < RECENT_PACK_COUNT; packIndex += 1) {
      await openTestPack();
    }
    expect(await listBestPullNames()).toEqual([]);
  });

  test("offers the latest undecided pack", async () => {
    await openTestPack();
    const undecidedPack = await openTestPack();
    await discardPack(database, (await openTestPack()).id);
    expect(await getPackHistory(database, "mtg")).toMatchObject({
      packCount: 3,
      undecidedPack: { id: undecidedPack.id, setName: "Test Set" },
    });
  });

  test("leaves out the packs of other games", async () => {
    await saveRevealedCount(database, (await openTestPack()).id, 3);
    expect(await getPackHistory(database, "pokemon")).toEqual({
      packCount: 0,
      bestPulls: [],
      undecidedPack: null,
    });
  });
});
