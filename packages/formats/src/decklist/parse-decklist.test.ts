import fc from "fast-check";

import { DecklistError, MAX_DECKLIST_BYTE_COUNT, MAX_DECKLIST_LINE_COUNT } from "./decklist";
import { parseDecklist } from "./parse-decklist";

const parseZones = (text) => parseDecklist(text).lines.map(({ zone }) => zone);
const summarizeLines = (text) =>
  parseDecklist(text).lines.map((line) => [
    line.lineNumber,
    line.quantity,
    line.reference.name,
    line.zone,
  ]);

describe("text", () => {
  test.each([
    "Sideboard",
    "SIDEBOARD:",
    "// Sideboard (15)",
    "[sideboard]",
    "15 Sideboard",
    "~~Side~~",
  ])("reads %s as the sideboard heading", (heading) => {
    expect(parseZones(`1 A\n${heading}\n1 B`)).toEqual(["main", "side"]);
  });

  test("reads Arena's name, companion and commander", () => {
    const text = "About\nName Sea & Sky\n\nCommander\n1 A\n\nCompanion\n1 B\n\nDeck\n1 C";

    expect(parseDecklist(text).name).toBe("Sea & Sky");
    expect(parseZones(text)).toEqual(["commander", "companion", "main"]);
  });

  test("ends the commander section at a blank line", () => {
    expect(parseZones("// Commander\n1 A\n\n1 B")).toEqual(["commander", "main"]);
  });

  test("ends the maybeboard at the next category", () => {
    expect(parseZones("Maybeboard\n1 A\n\nRamp\n1 B")).toEqual(["excluded", "main", "main"]);
  });

  test("keeps type headings inside the sideboard", () => {
    expect(parseZones("Sideboard\nCreatures\n1 A\n\nLands (1)\n1 B")).toEqual(["side", "side"]);
  });

  test.each([
    ["a sideboard", [60, 15], ["main", "side"]],
    ["a Limited pool's rest", [40, 20], ["main", "side"]],
    ["a commander listed first", [1, 99], ["main", "main"]],
    ["spells and lands", [36, 24], ["main", "main"]],
    ["type groups", [20, 16, 24], ["main", "main", "main"]],
    ["type groups and a sideboard", [36, 24, 15], ["main", "main", "side"]],
    ["a sideboard and a commander", [99, 5, 1], ["main", "side", "side"]],
  ])("reads blank lines that separate %s", (_, blockSizes, expectedZones) => {
    expect(parseZones(blockSizes.map((size) => `${size} A`).join("\n\n"))).toEqual(expectedZones);
  });

  test("does not take a title for the main deck", () => {
    expect(parseZones("My deck\n\n4 A\n4 B")).toEqual(["main", "main", "main"]);
  });

  test("numbers lines from 1 across a byte order mark, comments and mixed line breaks", () => {
    expect(summarizeLines("\uFEFF// note\r\n  4\u00A0A\r2\tB\n")).toEqual([
      [2, 4, "A", "main"],
      [3, 2, "B", "main"],
    ]);
  });
});

describe("XML", () => {
  test("reads an MTGO deck", () => {
    const text = `\uFEFF<?xml version="1.0"?>\n<Deck>
      <Cards CatID="7" Quantity="4" Sideboard="false" Name="Ada&apos;s Elk" />
      <Cards CatID="8" Quantity="1" Sideboard="true" Name="B" /></Deck>`;

    expect(summarizeLines(text)).toEqual([
      [3, 4, "Ada's Elk", "main"],
      [4, 1, "B", "side"],
    ]);
  });

  test("reads a Cockatrice deck", () => {
    const text = `<cockatrice_deck><deckname>2026</deckname>
      <zone name="side"><card number="3" name="A"/></zone></cockatrice_deck>`;

    expect(parseDecklist(text).name).toBe("2026");
    expect(summarizeLines(text)).toEqual([[2, 3, "A", "side"]]);
  });
});

describe("CSV", () => {
  test("maps columns by name below a title row", () => {
    const text = 'My deck\nBoard;Card Name;QTY\nSideboard;"A; the First";2\n;;\nMain;B;1';

    expect(summarizeLines(text)).toEqual([
      [3, 2, "A; the First", "side"],
      [5, 1, "B", "main"],
    ]);
  });

  test("reads a sideboard flag column", () => {
    expect(parseZones("Name,Count,Sideboard\nA,1,No\nB,1,Yes")).toEqual(["main", "side"]);
  });
});

test.each([
  ["tooLarge", "é".repeat(MAX_DECKLIST_BYTE_COUNT / 2 + 1)],
  ["tooManyLines", "1 A\n".repeat(MAX_DECKLIST_LINE_COUNT + 1)],
  ["notText", "1\0 \0A\0"],
  ["malformedXml", '<Deck>\n<Cards Name="A"'],
  ["unclosedQuote", 'Name,Count\n"A,1\nB,1'],
  ["empty", "Deck\n\n// nothing"],
])("refuses input with the error %s", (code, text) => {
  expect(() => parseDecklist(text)).toThrow(expect.objectContaining({ code }));
});

test("throws only DecklistError, whatever the input", () => {
  const fragment = fc.oneof(
    fc.string(),
    fc.constantFrom("\n", "<Deck>", "</Deck>", "Name,Count", "4 ", '"'),
  );

  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      try {
        return parseDecklist(fragments.join("")).lines.length > 0;
      } catch (error) {
        return error instanceof DecklistError;
      }
    }),
  );
});
