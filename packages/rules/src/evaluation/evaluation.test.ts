import fc from "fast-check";

import { buildBoosterCards, getMeanScore } from "../draft-testing";
import { buildCard } from "../testing";
import { evaluateDraft } from ".";

const boosterCards = buildBoosterCards();

function buildCopies(count, manaCost, overrides = {}) {
  return Array(count).fill(buildCard({ name: manaCost, manaCost, ...overrides }));
}

function evaluatePool(pool) {
  return evaluateDraft(pool.map((pickedCard) => ({ pack: [pickedCard], pickedCard })));
}

test("hard bots average above medium, medium above easy, and easy above random picks", () => {
  const [hard, medium, easy, random] = ["hard", "medium", "easy", "random"].map((strategy) =>
    getMeanScore(boosterCards, strategy, 10),
  );
  expect(hard).toBeGreaterThan(medium);
  expect(medium).toBeGreaterThan(easy);
  expect(easy).toBeGreaterThan(random);
});

test("every score is an integer from 0 to 100", () => {
  const packArbitrary = fc.array(fc.constantFrom(...boosterCards), { minLength: 1, maxLength: 14 });
  fc.assert(
    fc.property(fc.array(packArbitrary, { minLength: 1, maxLength: 42 }), (packs) => {
      const evaluation = evaluateDraft(packs.map((pack) => ({ pack, pickedCard: pack[0] })));
      for (const part of ["score", "pickValue", "colorFocus", "curve"]) {
        expect(Number.isInteger(evaluation[part])).toBe(true);
        expect(evaluation[part]).toBeGreaterThanOrEqual(0);
        expect(evaluation[part]).toBeLessThanOrEqual(100);
      }
    }),
  );
});

test("pick value compares each pick with its pack", () => {
  const pack = [buildCard({ draftRating: 3 }), buildCard({ name: "Weak", draftRating: 1 })];
  expect(evaluateDraft([{ pack, pickedCard: pack[0] }]).pickValue).toBe(100);
  expect(evaluateDraft([{ pack, pickedCard: pack[1] }]).pickValue).toBe(0);
});

test("colour focus counts the coloured spells that the best pair can cast", () => {
  const evaluation = evaluatePool([
    ...buildCopies(16, "{1}{R}"),
    ...buildCopies(14, "{2}{W}"),
    ...buildCopies(1, "{W/U}"),
    ...buildCopies(4, "{R}{G}"),
    ...buildCopies(7, "{3}"),
  ]);
  expect(evaluation.colors).toEqual(["W", "R"]);
  expect(evaluation.notes).toContainEqual({
    kind: "strength",
    text: "31 of your 35 coloured spells are white or red.",
  });
});

test("a deck that meets every curve target scores 100 for curve", () => {
  const pool = [
    ...buildCopies(9, "{1}{G}"),
    ...buildCopies(7, "{2}{G}"),
    ...buildCopies(7, "{3}{G}"),
  ];
  expect(evaluatePool(pool).curve).toBe(100);
});

test("a top-heavy deck gets advice with its count of expensive spells", () => {
  const pool = [
    ...buildCopies(9, "{1}{G}"),
    ...buildCopies(5, "{2}{G}"),
    ...buildCopies(9, "{5}{G}"),
  ];
  expect(evaluatePool(pool).notes).toContainEqual({
    kind: "advice",
    text: "9 spells in your deck cost 5 or more. Keep it to 5.",
  });
});
