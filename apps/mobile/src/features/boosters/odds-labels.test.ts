import { describeFrequency, formatPercent } from "./odds-labels";

test.each([
  [1, "100%"],
  [0.645, "64.5%"],
  [0.0130000001, "1.3%"],
])("%d is formatted as %s", (probability, expectedText) => {
  expect(formatPercent(probability)).toBe(expectedText);
});

test("a frequent rarity is described by its mean count", () => {
  expect(describeFrequency({ expectedCardCount: 3.972, packProbability: 1 })).toBe("4 per pack");
});

test("a scarce rarity is described by the packs that it takes", () => {
  expect(describeFrequency({ expectedCardCount: 0.184, packProbability: 0.178 })).toBe(
    "1 in 5.6 packs",
  );
});
