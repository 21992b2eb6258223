import { createSeededRandom } from "../random";
import { buildCard } from "../testing";
import {
  BOT_DIFFICULTIES,
  chooseBotPick,
  chooseTopCard,
  computeDraftRatings,
  createCardScorer,
  estimateDraftRating,
  getColorRequirements,
} from ".";

const greenCard = buildCard({ name: "Green", manaCost: "{1}{G}", draftRating: 6 });
const strongRedCard = buildCard({ name: "Red", manaCost: "{1}{R}", draftRating: 9 });
const forest = buildCard({
  name: "Forest",
  manaCost: "",
  typeLine: "Basic Land — Forest",
  colorIdentity: ["G"],
});

function buildPack(ratings) {
  return ratings.map((draftRating) => buildCard({ name: `Rated ${draftRating}`, draftRating }));
}

function collectPickedRatings(pack, difficulty) {
  const random = createSeededRandom(1);
  const picks = Array.from({ length: 500 }, () =>
    chooseBotPick({ pack, pool: [] }, difficulty, random),
  );
  return new Set(picks.map((card) => card.draftRating));
}

describe("chooseBotPick", () => {
  test("easy picks among the top five", () => {
    const pack = buildPack([1, 2, 3, 4, 5, 6, 7, 8]);
    expect(collectPickedRatings(pack, "easy")).toEqual(new Set([4, 5, 6, 7, 8]));
  });

  test("medium picks only cards that 20% noise can lift to the top", () => {
    expect(collectPickedRatings(buildPack([6.6, 9, 10]), "medium")).toEqual(new Set([9, 10]));
  });

  test("hard always picks the top card", () => {
    expect(collectPickedRatings(buildPack([9, 10, 9.9]), "hard")).toEqual(new Set([10]));
  });

  test.each(BOT_DIFFICULTIES)("%s takes a basic land last", (difficulty) => {
    expect(collectPickedRatings([forest, ...buildPack([0])], difficulty)).toEqual(new Set([0]));
  });

  test.each([
    ["easy", 1],
    ["medium", 3],
    ["hard", 0],
  ])("%s consumes %i random numbers on three cards", (difficulty, expectedCount) => {
    const random = jest.fn(() => 0.5);
    chooseBotPick({ pack: buildPack([1, 2, 3]), pool: [] }, difficulty, random);
    expect(random).toHaveBeenCalledTimes(expectedCount);
  });
});

describe("colour commitment", () => {
  const pack = [strongRedCard, greenCard];

  test("does not apply at pick 5", () => {
    expect(chooseTopCard({ pack, pool: Array(4).fill(greenCard) })).toBe(strongRedCard);
  });

  test("applies from pick 6", () => {
    expect(chooseTopCard({ pack, pool: Array(5).fill(greenCard) })).toBe(greenCard);
  });

  test("counts hybrid mana as its better colour", () => {
    const scoreCard = createCardScorer(Array(10).fill(greenCard));
    expect(scoreCard(buildCard({ manaCost: "{R/G}", draftRating: 6 }))).toBe(scoreCard(greenCard));
  });

  test("is defined for a pool without coloured cards", () => {
    const scoreCard = createCardScorer(Array(10).fill(buildCard({ manaCost: "{3}" })));
    expect(scoreCard(greenCard)).toBe(6);
  });
});

test.each([
  ["{1}{W}{W}{U/B}", [["W"], ["U", "B"]]],
  ["{2/W}{G/P}{X}{C}", []],
])("getColorRequirements reads %s", (manaCost, expected) => {
  expect(getColorRequirements(buildCard({ manaCost }))).toEqual(expected);
});

describe("computeDraftRatings", () => {
  test("spans about 15 to 0 from the first pick to the last", () => {
    const [first, last] = computeDraftRatings([
      { averagePick: 1, winRate: null },
      { averagePick: 15, winRate: null },
    ]);
    expect(first).toBeCloseTo(15, 0);
    expect(last).toBe(0);
  });

  test("ranks equal average picks by win rate, with an unknown one as average", () => {
    const [low, unknown, high] = computeDraftRatings(
      [0.5, null, 0.6].map((winRate) => ({ averagePick: 5, winRate })),
    );
    expect(low).toBeLessThan(unknown);
    expect(unknown).toBeLessThan(high);
  });
});

describe("estimateDraftRating", () => {
  const estimateSpell = (rulesText) =>
    estimateDraftRating(buildCard({ typeLine: "Instant", rulesText }));

  test.each(["Destroy target creature.", "Shock deals 2 damage to any target."])(
    "rates removal above life gain: %s",
    (rulesText) => {
      expect(estimateSpell(rulesText)).toBeGreaterThan(estimateSpell("You gain 3 life."));
    },
  );

  test("ignores reminder text", () => {
    expect(estimateSpell("Cycling {2} ({2}, Discard this card: Draw a card.)")).toBe(
      estimateSpell(""),
    );
  });

  test("treats variable power as average", () => {
    expect(estimateDraftRating(buildCard({ power: "*", toughness: "*" }))).toBe(
      estimateDraftRating(buildCard({ power: "2", toughness: "2" })),
    );
  });
});
