import fc from "fast-check";

import { isBasicLand, isCreature } from "../cards";
import { buildCard } from "../testing";
import { countCards } from "./deck";
import { suggestDeck } from "./suggest-deck";

const buildLand = (name, colorIdentity, overrides = {}) =>
  buildCard({ name, manaCost: "", typeLine: "Land", colorIdentity, ...overrides });
const BASIC_LANDS = Object.entries({
  Plains: "W",
  Island: "U",
  Swamp: "B",
  Mountain: "R",
  Forest: "G",
}).map(([name, color]) => buildLand(name, [color], { typeLine: `Basic Land — ${name}` }));
const buildSpells = (count, manaCost, overrides = {}) =>
  Array.from({ length: count }, (_, index) =>
    buildCard({ name: `${manaCost} ${overrides.typeLine} ${index}`, manaCost, ...overrides }),
  );
const countByName = (cards) =>
  Object.fromEntries(countCards(cards).map(({ card, count }) => [card.name, count]));

test("plays the two colours with the best rated spells", () => {
  const pool = [
    ...buildSpells(12, "{W}", { draftRating: 9 }),
    ...buildSpells(18, "{U}", { draftRating: 3 }),
    ...buildSpells(12, "{R}", { draftRating: 8 }),
  ];

  expect(suggestDeck(pool, BASIC_LANDS).colors).toEqual(["W", "R"]);
});

test("splits 17 basic lands by mana symbols", () => {
  const pool = [...buildSpells(11, "{G}{G}"), ...buildSpells(12, "{1}{U}")];

  expect(countByName(suggestDeck(pool, BASIC_LANDS).lands)).toEqual({ Forest: 11, Island: 6 });
});

test("counts a drafted dual land as one of the 17 lands and as a source of both colours", () => {
  const pool = [
    ...buildSpells(12, "{G}"),
    ...buildSpells(11, "{U}"),
    buildLand("Dual", ["U", "G"]),
  ];

  expect(countByName(suggestDeck(pool, BASIC_LANDS).lands)).toEqual({
    Dual: 1,
    Forest: 8,
    Island: 8,
  });
});

test("leaves out a dual land that is half off-colour", () => {
  const pool = [
    ...buildSpells(12, "{G}"),
    ...buildSpells(11, "{U}"),
    buildLand("Dual", ["B", "G"]),
  ];

  expect(countByName(suggestDeck(pool, BASIC_LANDS).lands)).not.toHaveProperty("Dual");
});

test("splashes a third colour only for the slots that two colours cannot fill", () => {
  const pool = [
    ...buildSpells(11, "{G}", { draftRating: 8 }),
    ...buildSpells(10, "{U}", { draftRating: 8 }),
    ...buildSpells(6, "{R}", { draftRating: 9 }),
  ];

  const { spells, lands } = suggestDeck(pool, BASIC_LANDS);

  expect(spells.filter((card) => card.colors.includes("R"))).toHaveLength(2);
  expect(countByName(lands)).toEqual({ Forest: 8, Island: 7, Mountain: 2 });
});

test("prefers creatures to slightly better spells until it has 14", () => {
  const pool = [
    ...buildSpells(20, "{G}", { draftRating: 7 }),
    ...buildSpells(20, "{G}", { draftRating: 7.5, typeLine: "Instant" }),
  ];

  expect(suggestDeck(pool, BASIC_LANDS).spells.filter(isCreature)).toHaveLength(14);
});

test("builds 40 cards from any pool, using each drafted copy at most once", () => {
  const cardArbitrary = fc.oneof(
    fc
      .tuple(
        fc.array(fc.constantFrom("{W}", "{U}", "{B}", "{R}", "{G}", "{2}", "{W/B}"), {
          maxLength: 4,
        }),
        fc.integer({ min: 0, max: 15 }),
      )
      .map(([symbols, draftRating]) =>
        buildCard({ name: `${symbols} ${draftRating}`, manaCost: symbols.join(""), draftRating }),
      ),
    fc.constantFrom(...BASIC_LANDS, buildLand("Dual", ["U", "G"]), ...buildSpells(9, "{G}")),
  );

  fc.assert(
    fc.property(fc.array(cardArbitrary, { maxLength: 42, size: "max" }), (pool) => {
      const { spells, lands } = suggestDeck(pool, BASIC_LANDS);
      const deck = [...spells, ...lands];
      const draftedCounts = countByName(pool);
      const usedCounts = countByName(deck.filter((card) => !isBasicLand(card)));

      expect(deck).toHaveLength(40);
      for (const [name, count] of Object.entries(usedCounts)) {
        expect(count).toBeLessThanOrEqual(draftedCounts[name]);
      }
    }),
  );
});
