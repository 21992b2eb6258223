import { formatRollResult, prependRoll } from "./roll-log";

test("the log keeps the last 10 results, newest first", () => {
  const rolls = Array.from({ length: 12 }, (_, index) => ({ kind: "d20", side: index + 1 }));

  const log = rolls.reduce(prependRoll, []);

  expect(log.map((roll) => roll.side)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
});

test.each([
  ["coin", 1, "Heads"],
  ["coin", 2, "Tails"],
  ["d6", 2, "2"],
])("a %s on side %i reads %s", (kind, side, expectedText) => {
  expect(formatRollResult({ kind, side })).toBe(expectedText);
});
