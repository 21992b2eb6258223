import { buildCard } from "@cardloft/rules/testing";

import { countSpellsByColor, groupByColor, groupByCurve } from "./pool-groups";

const land = buildCard({ manaCost: "", typeLine: "Land" });
const buildSpells = (manaCosts) => manaCosts.map((manaCost) => buildCard({ manaCost }));

test("groupByColor puts the largest colour first and lands last", () => {
  const pool = [land, land, land, ...buildSpells(["{W}", "{R}", "{R}", "{W}{R}", "{2}"])];
  expect(groupByColor(pool).map(({ key }) => key)).toEqual(["R", "W", "multicolor", "C", "lands"]);
});

test("groupByCurve keeps empty columns", () => {
  const columns = groupByCurve(buildSpells(["", "{2}", "{4}", "{5}", "{9}"]));
  expect(columns.map(({ cards }) => cards.length)).toEqual([2, 0, 1, 2]);
});

test("countSpellsByColor counts a gold card for each colour", () => {
  expect(countSpellsByColor(buildSpells(["{W}{R}", "{R}"]))).toEqual([
    { color: "R", count: 2 },
    { color: "W", count: 1 },
  ]);
});
