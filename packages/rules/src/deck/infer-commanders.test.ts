import { buildCard, buildDeckEntry } from "../testing";
import { inferCommanders, resemblesCommanderDeck } from "./infer-commanders";

const buildLegend = (name, overrides = {}, zone = "main") =>
  buildDeckEntry(buildCard({ name, typeLine: "Legendary Creature — Elf", ...overrides }), 1, zone);
const buildSpells = (entryCount, count = 1) =>
  Array.from({ length: entryCount }, (_, index) =>
    buildDeckEntry(buildCard({ name: `Spell ${index}` }), count),
  );

test("infers an unlabelled first line", () => {
  const legend = buildLegend("Elder");

  expect(inferCommanders([legend, ...buildSpells(99)])).toEqual([legend]);
});

test("infers two partners on the first lines", () => {
  const partners = ["A", "B"].map((name) => buildLegend(name, { rulesText: "Partner" }));

  expect(inferCommanders([...partners, ...buildSpells(98)])).toEqual(partners);
});

test("prefers the sideboard's legend when the main deck is one card short", () => {
  const legend = buildLegend("Elder", {}, "side");

  expect(inferCommanders([buildLegend("First"), ...buildSpells(98), legend])).toEqual([legend]);
});

test("infers nothing when the first line's identity does not cover the deck", () => {
  expect(inferCommanders([buildLegend("Red", { manaCost: "{R}" }), ...buildSpells(99)])).toEqual(
    [],
  );
});

test("100 cards in playsets do not resemble a Commander deck", () => {
  expect(resemblesCommanderDeck(buildSpells(25, 4))).toBe(false);
});
