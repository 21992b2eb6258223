import { computeDraftRatings } from "@cardloft/rules/bots";

import { createBuildWorkspace } from "../testing/build-workspace";
import { buildScryfallCard, toJsonLines } from "../testing/scryfall-fixtures";

let workspace;

beforeEach(() => {
  workspace = createBuildWorkspace();
});

afterEach(() => workspace.removeDirectories());

function buildSetCards(cardCount, overrides = {}) {
  return Array.from({ length: cardCount }, (_, index) =>
    buildScryfallCard({
      name: `Card ${index + 1}`,
      collector_number: `${index + 1}`,
      ...overrides,
    }),
  );
}

async function buildFromCards(cards) {
  workspace.writeSource("cards.jsonl", toJsonLines(cards));
  return workspace.runBuild();
}

const findCard = (id) => workspace.readExport("card").find((card) => card.id === id);

test("leaves out digital-only and art cards", async () => {
  const report = await buildFromCards([
    buildScryfallCard(),
    buildScryfallCard({ name: "Digital", digital: true }),
    buildScryfallCard({ name: "Art", layout: "art_series" }),
  ]);
  expect(report).toMatchObject({ printingCount: 1, sources: [{ leftOutRowCount: 2 }] });
});

test("equal sources give an equal content version", async () => {
  await buildFromCards(buildSetCards(3));
  const [{ contentVersion }] = workspace.readExport("catalog");
  await buildFromCards(buildSetCards(3).reverse());
  expect(workspace.readExport("catalog")).toMatchObject([{ contentVersion, cardCount: 3 }]);
});

describe("sets", () => {
  test("a set takes the earliest release date of its cards", async () => {
    await buildFromCards([
      buildScryfallCard({ name: "Late", released_at: "2026-05-01" }),
      ...buildSetCards(1),
    ]);
    expect(workspace.readExport("set")).toMatchObject([{ releaseDate: "2026-01-01" }]);
  });

  test("the set list overrides the cards and marks samples", async () => {
    const set = {
      object: "set",
      code: "tst",
      name: "Listed",
      released_at: "2025-12-01",
      set_type: "sample",
    };
    workspace.writeSource("a-sets.json", JSON.stringify({ data: [set, { ...set, code: "nil" }] }));
    await buildFromCards(buildSetCards(2));
    expect(workspace.readExport("set")).toMatchObject([
      { name: "Listed", releaseDate: "2025-12-01", isSample: true, cardCount: 2 },
    ]);
  });

  test.each([
    [5, { boosterSlots: null, isDraftable: false }],
    [30, { boosterSlots: expect.any(Array), isDraftable: false }],
    [100, { boosterSlots: expect.any(Array), isDraftable: true }],
  ])("a set of %i booster cards has %o", async (cardCount, expectedSet) => {
    await buildFromCards(buildSetCards(cardCount));
    expect(workspace.readExport("set")).toMatchObject([expectedSet]);
  });

  test("an expansion without booster flags has the first printing of each name in packs", async () => {
    const showcase = buildScryfallCard({
      id: "showcase",
      name: "Card 20",
      collector_number: "101",
      booster: false,
    });
    await buildFromCards([showcase, ...buildSetCards(100, { booster: false })]);
    expect(findCard("id:Card 20").isBoosterCard).toBe(true);
    expect(findCard("showcase").isBoosterCard).toBe(false);
  });

  test("a deck product without booster flags has no packs", async () => {
    await buildFromCards(buildSetCards(100, { booster: false, set_type: "commander" }));
    expect(workspace.readExport("set")).toMatchObject([{ boosterSlots: null }]);
  });

  test("an expansion's unflagged basic lands are in its packs", async () => {
    const forest = buildScryfallCard({
      name: "Forest",
      type_line: "Basic Land — Forest",
      booster: false,
    });
    await buildFromCards([forest, ...buildSetCards(30)]);
    expect(findCard("id:Forest").isBoosterCard).toBe(true);
  });
});

describe("ratings", () => {
  const rateAveragePick = (averagePick) => computeDraftRatings([{ averagePick, winRate: null }])[0];

  test.each([
    ["commas", "set,name,averagePick,winRate\ntst,Card 1,2.5,\n"],
    ["a spreadsheet's layout", "My ratings\r\n\r\nName;SET;Average pick\r\ncard 1;TST;2,5\r\n"],
    [
      "17Lands picks",
      "expansion,pack_number,pick_number,pick,pack_card_Card 1\nTST,0,0,Card 1,1\nTST,1,3,Card 1,1\n",
    ],
  ])("reads a file with %s", async (_, content) => {
    workspace.writeSource("ratings.csv", content);
    await buildFromCards(buildSetCards(1));
    expect(findCard("id:Card 1").draftRating).toBeCloseTo(rateAveragePick(2.5), 1);
  });

  test("reports the line of a bad row after many batches", async () => {
    const rows = "TST,0,Card 1\n".repeat(12_000);
    workspace.writeSource("picks.csv", `Title\nexpansion,pick_number,pick\n${rows}TST,x,Card 1\n`);
    const { sources } = await buildFromCards(buildSetCards(1));
    expect(sources[1]).toMatchObject({
      rowCount: 12_001,
      badRowMessages: [expect.stringMatching(/^line 12003: picknumber/)],
    });
  });

  test("counts rows for unknown sets and names as unused", async () => {
    workspace.writeSource("ratings.csv", "set,name,averagePick\ntst,Unknown,2\nnil,Card 1,2\n");
    const report = await buildFromCards(buildSetCards(1));
    expect(report).toMatchObject({
      ratingCount: 0,
      unusedRatingCount: 2,
      unknownRatingNames: ["Unknown (mtg:tst)"],
    });
  });

  test("estimates the rating of an unrated card from its attributes", async () => {
    await buildFromCards([
      buildScryfallCard({ name: "Bomb", rarity: "mythic" }),
      ...buildSetCards(1),
    ]);
    expect(findCard("id:Bomb").draftRating).toBeGreaterThan(findCard("id:Card 1").draftRating);
  });
});
