import { buildCard } from "../testing";
import { canBeCommander, canBeSoleCommander, canPairCommanders } from "./commander";

const buildLegend = (rulesText, overrides = {}) =>
  buildCard({ typeLine: "Legendary Creature — Human", rulesText, ...overrides });
const background = buildCard({ typeLine: "Legendary Enchantment — Background" });
const buildDoctor = (subtypes) => buildCard({ typeLine: `Legendary Creature — ${subtypes}` });

test.each([
  ["a legendary creature", { typeLine: "Legendary Creature — Elf" }, true],
  ["a nonlegendary creature", { typeLine: "Creature — Elf" }, false],
  ["a legendary Vehicle", { typeLine: "Legendary Artifact — Vehicle" }, true],
  ["a Spacecraft with power", { typeLine: "Legendary Artifact — Spacecraft", power: "5" }, true],
  ["a Spacecraft without power", { typeLine: "Legendary Artifact — Spacecraft" }, false],
  ["a planeswalker", { typeLine: "Legendary Planeswalker — Ada" }, false],
  [
    "a planeswalker that allows it",
    { typeLine: "Legendary Planeswalker — Ada", rulesText: "Ada can be your commander." },
    true,
  ],
])("canBeCommander for %s", (_, overrides, expected) => {
  expect(canBeCommander(buildCard(overrides))).toBe(expected);
});

test("a Background can be a commander, but not alone", () => {
  expect([canBeCommander(background), canBeSoleCommander(background)]).toEqual([true, false]);
});

test.each([
  ["partner", buildLegend("Flying\nPartner (You can have two.)"), buildLegend("Partner")],
  ["one partner group", buildLegend("Partner—Survivors"), buildLegend("Partner—Survivors")],
  [
    "mutual partner with",
    buildLegend("Partner with Bo, the Bold (Search.)", { name: "Ada" }),
    buildLegend("Partner with Ada", { name: "Bo, the Bold" }),
  ],
  ["a chosen Background", buildLegend("Choose a Background"), background],
  ["a Doctor's companion", buildLegend("Doctor's companion"), buildDoctor("Time Lord Doctor")],
])("accepts %s in either order", (_, first, second) => {
  expect([canPairCommanders(first, second), canPairCommanders(second, first)]).toEqual([
    true,
    true,
  ]);
});

test.each([
  ["partner and no ability", buildLegend("Partner"), buildLegend("")],
  ["partner and a partner group", buildLegend("Partner"), buildLegend("Partner—Survivors")],
  ["two groups", buildLegend("Partner—Friends forever"), buildLegend("Partner—Survivors")],
  [
    "one-sided partner with",
    buildLegend("Partner with Bo"),
    buildLegend("Partner", { name: "Bo" }),
  ],
  ["partner and a Background", buildLegend("Partner"), background],
  [
    "two Background choosers",
    buildLegend("Choose a Background"),
    buildLegend("Choose a Background"),
  ],
  [
    "a Doctor with another type",
    buildLegend("Doctor's companion"),
    buildDoctor("Time Lord Doctor Elf"),
  ],
  ["nonlegendary partners", buildLegend("Partner"), buildCard({ rulesText: "Partner" })],
])("rejects %s", (_, first, second) => {
  expect(canPairCommanders(first, second)).toBe(false);
});
