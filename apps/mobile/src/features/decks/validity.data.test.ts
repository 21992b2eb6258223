import { readFileSync } from "node:fs";

import { getCardDataPath, openRealCatalog } from "@cardloft/catalog/testing";
import { readCsv } from "@cardloft/formats/csv";
import { validateDeck } from "@cardloft/rules/deck";

import { buildEntries } from "./import/import-plan";
import { getLineProblem, resolveDecklist } from "./import/resolve-decklist";

const edgeCaseRows = [
  ...readCsv(readFileSync(getCardDataPath("bulk", "edge-cases-index.csv"), "utf8"), () => true)
    .rows,
];
const listEdgeCases = (label) =>
  edgeCaseRows
    .filter(({ cells }) => cells[4].split(/[;| ]/).includes(label))
    .map(({ cells }) => cells[1]);
let catalog;

/** Returns the kinds of problem of the list `text`, apart from its size. */
async function getProblemKinds(format, text) {
  const { lines } = await resolveDecklist(catalog, text);
  expect(lines.filter(getLineProblem)).toEqual([]);
  return validateDeck(format, buildEntries(lines))
    .map(({ kind }) => kind)
    .filter((kind) => kind !== "tooFewCards");
}
const checkCommanders = (names) => getProblemKinds("commander", `Commander\n${names.join("\n")}`);

beforeAll(async () => {
  catalog = await openRealCatalog("full");
}, 600_000);
afterAll(() => catalog.destroy());

test.each([
  ...listEdgeCases("can_be_your_commander"),
  ...listEdgeCases("legendary_vehicle_or_spacecraft"),
  "Grist, the Hunger Tide",
  "Faceless One",
  "Esika, God of the Tree",
])("%s can be a commander", async (name) => {
  expect(await checkCommanders([name])).toEqual([]);
});

test("a card that is a legendary creature only on its back face cannot be a commander", async () => {
  expect(await checkCommanders(["Westvale Abbey"])).toEqual(["ineligibleCommander"]);
});

test.each([
  ["Tymna the Weaver", "Tevesh Szat, Doom of Fools"],
  ["Pir, Imaginative Rascal", "Toothy, Imaginary Friend"],
  ["Will Kenrith", "Rowan Kenrith"],
  ["Ellie, Brick Master", "Abby, Merciless Soldier"],
  ["Atreus, Impulsive Son", "Kratos, Stoic Father"],
  ["Bjorna, Nightfall Alchemist", "Wernog, Rider's Chaplain"],
  ["Donatello, the Brains", "Raphael, the Muscle"],
  ["Karlach, Fury of Avernus", "Agent of the Iron Throne"],
  ["K-9, Mark I", "The Thirteenth Doctor"],
])("%s pairs with %s", async (...names) => {
  expect(await checkCommanders(names)).toEqual([]);
});

test.each([
  ["Tymna the Weaver", "Pir, Imaginative Rascal"],
  ["Tymna the Weaver", "Ellie, Brick Master"],
  ["Ellie, Brick Master", "Kratos, Stoic Father"],
  ["Pir, Imaginative Rascal", "Will Kenrith"],
  ["Karlach, Fury of Avernus", "Jaheira, Friend of the Forest"],
  ["K-9, Mark I", "Barbara Wright"],
  ["The Second Doctor", "The Thirteenth Doctor"],
])("%s does not pair with %s", async (...names) => {
  expect(await checkCommanders(names)).toEqual(["invalidCommanderPair"]);
});

test.each([
  ["Daretti, Scrap Savant", "Westvale Abbey", ["outsideIdentity"]],
  ["Daretti, Scrap Savant", "Dismember", ["outsideIdentity"]],
  ["Daretti, Scrap Savant", "Forest", ["outsideIdentity"]],
  ["Tevesh Szat, Doom of Fools", "Crypt Ghast", []],
  ["Esika, God of the Tree", "Transguild Courier", []],
  ["Freyalise, Llanowar's Fury", "Esika, God of the Tree", ["outsideIdentity"]],
  ["The Prismatic Piper", "Forest", []],
])("checks the colour identity of %s against %s", async (commanderName, name, expectedKinds) => {
  const text = `Commander\n${commanderName}\n\nDeck\n${name}`;

  expect(await getProblemKinds("commander", text)).toEqual(expectedKinds);
});

test.each([...listEdgeCases("any_number"), "Wastes", "Snow-Covered Wastes", "Snow-Covered Island"])(
  "a deck can have 30 copies of %s",
  async (name) => {
    expect(await getProblemKinds("standard", `30 ${name}`)).not.toContain("tooManyCopies");
  },
);

test.each([
  ["Seven Dwarves", 7],
  ["Nazgûl", 9],
  ["Once More with Feeling", 1],
  ["Vazal, the Compleat", 1],
])("the copy limit of %s is %i", async (name, limit) => {
  expect(await getProblemKinds("standard", `${limit} ${name}`)).not.toContain("tooManyCopies");
  expect(await getProblemKinds("standard", `${limit + 1} ${name}`)).toContain("tooManyCopies");
});

test.each([
  ...listEdgeCases("commander_banned").map((name) => [name, "commander"]),
  ...listEdgeCases("standard_banned").map((name) => [name, "standard"]),
])("%s is banned in %s", async (name, format) => {
  expect(await getProblemKinds(format, `1 ${name}`)).toContain("banned");
});

test("a rotated card is not legal in Standard", async () => {
  expect(await getProblemKinds("standard", "1 Bonecrusher Giant")).toEqual(["notLegal"]);
});
