import { statSync } from "node:fs";

import { isBasicLand } from "@cardloft/rules/cards";

import {
  getCard,
  getCatalogInfo,
  getDraftRatings,
  getSet,
  listBoosterCards,
  resolveCardReferences,
  searchCards,
} from "../queries";
import { getCardDataPath, getRealCatalogFile, openRealCatalog } from "../testing";
import { createBuildWorkspace } from "../testing/build-workspace";

const BUILD_TIMEOUT_MS = 300_000;

let catalog;

beforeAll(async () => {
  catalog = await openRealCatalog("full");
}, BUILD_TIMEOUT_MS);

afterAll(() => catalog.destroy());

async function findCard(reference) {
  const [result] = await resolveCardReferences(catalog, [reference]);
  return getCard(catalog, result.card.id);
}

test("the full catalog has every paper printing, dated by the bulk file's name", async () => {
  expect(await getCatalogInfo(catalog)).toMatchObject({
    printingCount: 104_134,
    priceDate: "2026-07-21",
  });
});

test("the full catalog is at most 50 MB", async () => {
  expect(statSync(await getRealCatalogFile("full")).size).toBeLessThanOrEqual(50_000_000);
});

test.each(["lea", "dsk", "fdn", "tdm", "tmt", "sos", "msh"])(
  "%s is draftable with basic lands",
  async (code) => {
    expect((await getSet(catalog, `mtg:${code}`)).isDraftable).toBe(true);
    expect((await listBoosterCards(catalog, `mtg:${code}`)).some(isBasicLand)).toBe(true);
  },
);

test.each(["tktk", "big", "hob", "c21"])("%s has no packs", async (code) => {
  expect((await getSet(catalog, `mtg:${code}`)).boosterSlots).toBeNull();
});

test("a set missing from the set list is described by its cards", async () => {
  expect(await getSet(catalog, "mtg:mbc")).toMatchObject({
    releaseDate: "2026-10-01",
    cardCount: 2,
  });
});

test("a meld result is not in packs", async () => {
  const cards = await listBoosterCards(catalog, "mtg:fin");
  expect(cards.map((card) => card.collectorNo)).not.toContain("99b");
});

test("a drafted set rates cards printed in other sets", async () => {
  const guestCard = await findCard({ name: "Damnation" });
  expect((await getDraftRatings(catalog, "mtg:dsk")).has(guestCard.oracleId)).toBe(true);
});

test.each([
  [{ name: "Little Girl" }, { manaValue: 0.5 }],
  [{ name: "Gleemax" }, { manaValue: 1_000_000 }],
  [
    { name: "Kefka Palazzo" },
    { name: "Purphoros, God of the Forge", printedName: "Kefka Palazzo" },
  ],
  [{ name: "Wear/Tear" }, { name: "Wear // Tear", layout: "split" }],
  [{ name: "Who" }, { faces: expect.objectContaining({ length: 5 }) }],
  [{ name: "Delver of Secrets" }, { colors: ["U"], imageCount: 2 }],
  [{ name: "Magmatic Hellkite // Magmatic Hellkite" }, { name: "Magmatic Hellkite", manaValue: 4 }],
  [{ name: "Llanowar Elves" }, { isDeckCard: true }],
  [{ name: "Llanowar Elves Token" }, { isDeckCard: false }],
])("%j is %j", async (reference, expectedCard) => {
  expect(await findCard(reference)).toMatchObject(expectedCard);
});

test.each([
  ["eowyn", /^Éowyn/],
  ["urzas", /^Urza's/],
  ["lim dul", /^Lim-Dûl/],
  ["lightning bolt", /^Lightning Bolt$/],
])("searching %j finds %s first", async (text, expectedName) => {
  const { cards } = await searchCards(catalog, { game: "mtg", text });
  expect(cards[0].name).toMatch(expectedName);
});

test("six cards named Everythingamajig are one search result", async () => {
  const { cards } = await searchCards(catalog, { game: "mtg", text: "Everythingamajig" });
  expect(cards).toHaveLength(1);
});

test("a 17Lands draft file rates its set", async () => {
  const workspace = createBuildWorkspace();
  const report = await workspace.runBuild({
    sources: [
      getCardDataPath("catalog", "mtg", "tdm.json.gz"),
      getCardDataPath("drafts", "draft_data_public.TDM.sample.csv.gz"),
    ],
  });
  workspace.removeDirectories();
  expect(report.sources[1]).toMatchObject({ rowCount: 999, badRowCount: 0 });
  expect(report.ratingCount).toBeGreaterThan(200);
});
