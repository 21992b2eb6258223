import { buildCard, buildDeckEntry } from "../testing";
import { assignCommanders, selectCommander } from "./command-zone";
import { canHavePartner } from "./commander";

const buildLegend = (name, rulesText = "") =>
  buildCard({ name, rulesText, typeLine: "Legendary Creature — Elf" });
const [ada, bo] = [buildLegend("Ada"), buildLegend("Bo")];

test("takes a new commander from the sideboard and moves the old one to the main deck", () => {
  const entries = [buildDeckEntry(ada, 1, "commander"), buildDeckEntry(bo, 1, "side")];

  expect(assignCommanders(entries, [bo])).toEqual([
    buildDeckEntry(ada),
    buildDeckEntry(bo, 1, "commander"),
  ]);
});

test("adds a commander that the deck does not contain", () => {
  expect(assignCommanders([], [ada])).toEqual([buildDeckEntry(ada, 1, "commander")]);
});

test("a chosen card replaces a commander that it cannot pair with", () => {
  expect(selectCommander([ada], bo)).toEqual([bo]);
});

test("a chosen card joins its partner", () => {
  const partners = [buildLegend("Ada", "Partner"), buildLegend("Bo", "Partner")];

  expect(selectCommander([partners[0]], partners[1])).toEqual(partners);
});

test.each([
  ["Partner (You can have two commanders if both have partner.)", true],
  ["Partner with Bo", true],
  ["Partner—Survivors", true],
  ["Choose a Background", true],
  ["Doctor's companion", true],
  ["Flying", false],
])("canHavePartner for a legend with %j is %j", (rulesText, expected) => {
  expect(canHavePartner(buildLegend("Ada", rulesText))).toBe(expected);
});
