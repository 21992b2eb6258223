import { DECK_FORMATS, DECK_ZONES, mergeEntries } from "@cardloft/rules/deck";
import { buildCard, buildDeckEntry } from "@cardloft/rules/testing";
import fc from "fast-check";

import { parseDecklist } from "./parse-decklist";
import { writeDecklist } from "./write-decklist";

function buildTwoFacedCard(layout, backRulesText = "") {
  const [front] = buildCard({ name: "Front" }).faces;
  const faces = [front, { ...front, name: "Back", rulesText: backRulesText }];
  return buildCard({ name: "Front // Back", layout, faces });
}
const buildDeck = (entries, name = "Test") => ({ name, format: "standard", entries });

test.each([
  ["text", "transform", "", "Front // Back"],
  ["arena", "transform", "", "Front"],
  ["arena", "adventure", "", "Front"],
  ["arena", "split", "", "Front // Back"],
  ["arena", "split", "Aftermath (Cast from your graveyard.)", "Front /// Back"],
  ["mtgo", "modal_dfc", "", "Front"],
  ["mtgo", "split", "", "Front/Back"],
  ["csv", "adventure", "", "Front // Back"],
])(
  "%s names a %s card %s as its target expects",
  (exportFormat, layout, backText, expectedName) => {
    const deck = buildDeck([buildDeckEntry(buildTwoFacedCard(layout, backText))]);

    expect(parseDecklist(writeDecklist(deck, exportFormat)).lines[0].reference.name).toBe(
      expectedName,
    );
  },
);

test("MTGO text has the commander after a blank line", () => {
  const deck = buildDeck([
    buildDeckEntry(buildCard({ name: "Elder" }), 1, "commander"),
    buildDeckEntry(buildCard({ name: "Forest" }), 99),
  ]);

  expect(writeDecklist(deck, "mtgo")).toBe("99 Forest\n\n1 Elder\n");
});

test("CSV cells cannot run as formulas", () => {
  const deck = buildDeck([buildDeckEntry(buildCard({ name: "+2 Mace" }))], "=1+1");

  expect(writeDecklist(deck, "csv")).toMatch(/,"'\+2 Mace",.*,"'=1\+1",/);
});

describe("an export parses back", () => {
  const cardArbitrary = fc
    .constantFrom("Ada, the Bold", "+2 Mace", "Lim-Dûl's Vault", '"Run!"', "Suit (Used)")
    .map((name) => buildCard({ name }));
  const buildDeckArbitrary = (zones) =>
    fc.record({
      name: fc.string({ minLength: 1 }).map((name) => name.replace(/\s+/g, " ").trim() || "Deck"),
      format: fc.constantFrom(...DECK_FORMATS),
      entries: fc
        .array(
          fc.tuple(cardArbitrary, fc.integer({ min: 1, max: 60 }), fc.constantFrom(...zones)),
          { minLength: 1 },
        )
        .map((tuples) => mergeEntries(tuples.map((values) => buildDeckEntry(...values)))),
    });

  test.each([
    ["text", DECK_ZONES],
    ["arena", DECK_ZONES],
    ["csv", DECK_ZONES],
    ["mtgo", ["main", "side"]],
  ])("with the same cards from %s", (exportFormat, zones) => {
    fc.assert(
      fc.property(buildDeckArbitrary(zones), (deck) => {
        const { lines } = parseDecklist(writeDecklist(deck, exportFormat));

        expect(lines.map((line) => [line.zone, line.reference.name, line.quantity]).sort()).toEqual(
          deck.entries.map((entry) => [entry.zone, entry.card.name, entry.count]).sort(),
        );
      }),
    );
  });

  test.each(["text", "csv"])("with the same name and format from %s", (exportFormat) => {
    fc.assert(
      fc.property(buildDeckArbitrary(DECK_ZONES), (deck) => {
        const { name, format } = parseDecklist(writeDecklist(deck, exportFormat));

        expect({ name, format }).toEqual({ name: deck.name, format: deck.format });
      }),
    );
  });
});
