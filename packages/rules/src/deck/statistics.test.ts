import { buildCard, buildDeckEntry } from "../testing";
import { countManaSymbols, getDeckColors, getManaCurve } from "./statistics";

const buildEntry = (manaCost, count = 1, typeLine = "Instant") =>
  buildDeckEntry(buildCard({ name: manaCost, manaCost, typeLine }), count);

test("the curve clamps mana values to its first and last bucket and ignores lands", () => {
  const entries = [
    buildEntry("", 1),
    buildEntry("{3}", 4),
    buildEntry("{9}", 2),
    buildEntry("", 20, "Land"),
  ];

  expect(getManaCurve(entries)).toEqual([1, 0, 4, 0, 0, 2]);
});

test("a hybrid symbol counts for both of its colours", () => {
  expect(countManaSymbols([buildEntry("{W/U}{U}", 2)])).toEqual({ W: 2, U: 4, B: 0, R: 0, G: 0 });
});

test("the sideboard does not add to the deck's colours", () => {
  expect(getDeckColors([buildEntry("{R}"), { ...buildEntry("{U}"), zone: "side" }])).toEqual(["R"]);
});
