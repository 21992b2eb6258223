import { formatPercent, sortSets } from "./set-order";

test.each([
  [0, "0%"],
  [1, "<1%"],
  [299, "99%"],
  [300, "100%"],
])("formats %d of 300 as %s", (ownedCount, expected) => {
  expect(formatPercent({ ownedCount, cardCount: 300 })).toBe(expected);
});

test("sorts by the completed share, not by the count", () => {
  const sets = [
    { name: "Large", ownedCount: 50, cardCount: 300 },
    { name: "Small", ownedCount: 5, cardCount: 10 },
  ];
  expect(sortSets(sets, "progress").map((set) => set.name)).toEqual(["Small", "Large"]);
});
