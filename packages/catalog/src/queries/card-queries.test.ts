import { buildCard } from "@cardloft/rules/testing";

import { createTestCatalog } from "../testing";
import {
  getCard,
  getCardsByIds,
  getCatalogInfo,
  getDraftRatings,
  getSet,
  listBasicLands,
  listBoosterCards,
  listPrintings,
  listSetCards,
  listSets,
} from ".";

const NEW_SET = { setId: "mtg:new", setCode: "new", setName: "New Set" };
const bear = buildCard({
  collectorNo: "10",
  power: "2",
  toughness: "2",
  priceCentsByVariant: { nonfoil: 0, foil: 250 },
  priceDate: "2026-07-21",
});
const buildLand = (name, overrides) =>
  buildCard({ name, manaCost: "", typeLine: `Basic Land — ${name}`, ...overrides });

let catalog;

beforeAll(async () => {
  catalog = await createTestCatalog({
    cards: [
      bear,
      buildLand("Forest", { collectorNo: "10a" }),
      buildLand("Plains", { collectorNo: "2" }),
      buildCard({ name: "Wolf", collectorNo: "T1", isDeckCard: false }),
      buildCard({ id: "new-bear", ...NEW_SET }),
      buildLand("Forest", { id: "new-forest", collectorNo: "2", ...NEW_SET }),
    ],
    sets: [{ id: "mtg:new", releaseDate: "2026-06-01" }],
    ratings: [{ setId: "mtg:new", oracleId: "oracle:Plains", draftRating: 1.5 }],
  });
});

const getIds = (items) => items.map((item) => item.id);

test("getCard returns the card as it was written", async () => {
  expect(await getCard(catalog, bear.id)).toEqual(bear);
});

test("getCardsByIds omits unknown ids", async () => {
  expect([...(await getCardsByIds(catalog, ["unknown", bear.id])).keys()]).toEqual([bear.id]);
});

test("listPrintings returns the newest set first", async () => {
  expect(getIds(await listPrintings(catalog, bear.oracleId))).toEqual(["new-bear", bear.id]);
});

test("listSetCards sorts collector numbers numerically", async () => {
  const cards = await listSetCards(catalog, "mtg:tst");
  expect(cards.map((card) => card.collectorNo)).toEqual(["2", "10", "10a", "T1"]);
});

test("listBoosterCards omits other cards", async () => {
  expect(getIds(await listBoosterCards(catalog, "mtg:tst"))).not.toContain("id:Wolf");
});

test("listBasicLands prefers the given set and falls back to the default printing", async () => {
  expect(getIds(await listBasicLands(catalog, "mtg:new"))).toEqual(["id:Plains", "new-forest"]);
});

test("getDraftRatings rates a card that the drafted set does not contain", async () => {
  expect(await getDraftRatings(catalog, "mtg:new")).toEqual(new Map([["oracle:Plains", 1.5]]));
});

test("listSets returns the newest set first", async () => {
  expect(getIds(await listSets(catalog, "mtg"))).toEqual(["mtg:new", "mtg:tst"]);
});

test("getSet counts the collector numbers", async () => {
  expect(await getSet(catalog, "mtg:tst")).toMatchObject({ cardCount: 4, isDraftable: false });
});

test("getCatalogInfo has the latest price date", async () => {
  expect(await getCatalogInfo(catalog)).toMatchObject({
    priceDate: "2026-07-21",
    printingCount: 6,
  });
});
