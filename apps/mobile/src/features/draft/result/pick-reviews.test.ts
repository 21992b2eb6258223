import { buildCard } from "@cardloft/rules/testing";

import { chooseAlternativeCard } from "./pick-reviews";

const [best, second, worst] = [9, 5, 1].map((draftRating) =>
  buildCard({ name: `Rated ${draftRating}`, draftRating }),
);

test("the alternative to a weaker pick is the best card", () => {
  const review = { pack: [worst, second, best], pool: [], pickedCard: worst };
  expect(chooseAlternativeCard(review)).toBe(best);
});

test("the alternative to the best card is the second best", () => {
  const review = { pack: [worst, second, best], pool: [], pickedCard: best };
  expect(chooseAlternativeCard(review)).toBe(second);
});

test("the last card of a pack has no alternative", () => {
  expect(chooseAlternativeCard({ pack: [worst], pool: [], pickedCard: worst })).toBeNull();
});
