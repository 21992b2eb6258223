import { buildCard, buildDeckEntry } from "../testing";
import { groupEntriesByColor, groupEntriesByType } from "./entry-groups";

const buildEntry = (manaCost, typeLine = "Instant") =>
  buildDeckEntry(buildCard({ name: manaCost, manaCost, typeLine }));
const listKeys = (groups) => groups.map(({ groupKey }) => groupKey);

test("groups an artifact creature with creatures and an artifact land with lands", () => {
  const entries = [buildEntry("", "Artifact Land"), buildEntry("{2}", "Artifact Creature — Golem")];

  expect(listKeys(groupEntriesByType(entries))).toEqual(["Creature", "Land"]);
});

test("colour groups are in WUBRG order, before multicoloured cards, colourless cards and lands", () => {
  const entries = [
    buildEntry("", "Land"),
    buildEntry("{2}"),
    buildEntry("{W}{G}"),
    buildEntry("{G}"),
    buildEntry("{W}"),
  ];

  expect(listKeys(groupEntriesByColor(entries))).toEqual([
    "W",
    "G",
    "multicolor",
    "colorless",
    "Land",
  ]);
});

test("a group is sorted by mana value", () => {
  const entries = [buildEntry("{4}{R}"), buildEntry("{R}")];

  expect(groupEntriesByColor(entries)[0].entries).toEqual([entries[1], entries[0]]);
});
