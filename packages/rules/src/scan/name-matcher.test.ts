import fc from "fast-check";

import { getNameKey } from "../text";
import { isConfidentMatch, matchNames, NameIndex } from ".";

const NAMES = [
  "Gravebloom",
  "Gravebloom Shambler",
  "Veyra, Dawn Tyrant",
  "Dune Sentinel",
  "Dune Serpent",
  "Éowyn's Horn",
  "Zap",
  "Sparkit",
  "Sparkitten",
];

const index = new NameIndex();
index.addNameKeys(NAMES.map(getNameKey));

const findNameKeys = (...lines) => matchNames(index, lines).map((match) => match.nameKey);

test.each([
  ["misread letters", "Veyra, Davvn Tyranl", "Veyra, Dawn Tyrant"],
  ["lost spaces", "‘DuneSentinel", "Dune Sentinel"],
  ["invented spaces", "Du ne Sen tinel", "Dune Sentinel"],
  ["mana symbols after the name", "Gravebloom 1 @Se", "Gravebloom"],
  ["letters hidden by glare", "Gravebl Shambler", "Gravebloom Shambler"],
  ["a lost start", "ra, Dawn Tyrant 38", "Veyra, Dawn Tyrant"],
  ["no accents", "Eowyns Horn", "Éowyn's Horn"],
  ["a short name", "Zap 1", "Zap"],
  ["a stage and hit points", "BASIC Sparkit HP 60", "Sparkit"],
])("reads a line with %s", (_, line, expectedName) => {
  expect(findNameKeys(line)[0]).toBe(getNameKey(expectedName));
});

test("prefers the line that is a name to a line that mentions one", () => {
  expect(findNameKeys("Evolves from Sparkitten", "Sparkit")[0]).toBe("sparkit");
});

test("offers both names that an ambiguous line can be", () => {
  expect(findNameKeys("Dune Se nt").sort()).toEqual(["dunesentinel", "duneserpent"]);
});

test.each(["", "|| =@ ..", "ii ee", "qwertyuiop", "Please recycle this box"])(
  "finds nothing in %j",
  (line) => {
    expect(findNameKeys(line)).toEqual([]);
  },
);

test("only a nearly complete reading is confident", () => {
  expect(isConfidentMatch(matchNames(index, ["Dune Sentinel 3"])[0])).toBe(true);
  expect(isConfidentMatch(matchNames(index, ["Dune Se nt"])[0])).toBe(false);
});

test("any text gives distinct names in descending order of score", () => {
  const line = fc.tuple(fc.constantFrom("", ...NAMES), fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(fc.array(line.map((parts) => parts.join(" "))), (lines) => {
      const matches = matchNames(index, lines);
      expect(new Set(matches.map((match) => match.nameKey)).size).toBe(matches.length);
      expect(matches).toEqual([...matches].sort((first, second) => second.score - first.score));
    }),
  );
});
