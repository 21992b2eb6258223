import { buildCard, buildDeckEntry } from "../testing";
import { getDeckValidity } from "./problems";
import { validateDeck } from "./validate-deck";

const bear = buildCard({ name: "Bear" });
const buildBasicLand = (name, typeLine) => buildCard({ name, typeLine, manaCost: "" });
const buildLands = (count) =>
  buildDeckEntry(buildBasicLand("Forest", "Basic Land — Forest"), count);
const buildCommander = (overrides = {}) =>
  buildDeckEntry(
    buildCard({ name: "Elder", typeLine: "Legendary Creature — Elf", ...overrides }),
    1,
    "commander",
  );
const getProblemKinds = (format, entries) => validateDeck(format, entries).map(({ kind }) => kind);

describe("Limited", () => {
  test("needs 40 cards in the main deck", () => {
    const entries = [buildLands(39), buildDeckEntry(bear, 1, "side")];

    expect(validateDeck("limited", entries)).toMatchObject([
      { kind: "tooFewCards", cardCount: 39, requiredCount: 40 },
    ]);
  });

  test("has no copy or sideboard limit", () => {
    const entries = [buildDeckEntry(bear, 41), buildDeckEntry(bear, 30, "side")];

    expect(validateDeck("limited", entries)).toEqual([]);
  });
});

describe("Standard", () => {
  test("accepts 60 cards with four copies and a sideboard of 15", () => {
    const entries = [buildLands(56), buildDeckEntry(bear, 4), { ...buildLands(15), zone: "side" }];

    expect(validateDeck("standard", entries)).toEqual([]);
  });

  test("rejects a sideboard of 16", () => {
    const entries = [buildLands(60), { ...buildLands(16), zone: "side" }];

    expect(getProblemKinds("standard", entries)).toEqual(["sideboardTooLarge"]);
  });

  test("counts copies by name across printings and the sideboard", () => {
    const reprint = { ...bear, id: "reprint" };
    const entries = [buildLands(57), buildDeckEntry(bear, 3), buildDeckEntry(reprint, 2, "side")];

    expect(validateDeck("standard", entries)).toMatchObject([
      { kind: "tooManyCopies", cardName: "Bear", cardCount: 5, limit: 4 },
    ]);
  });

  test.each([
    ["Snow-Covered Island", "Basic Snow Land — Island"],
    ["Wastes", "Basic Land"],
  ])("allows any number of %s", (name, typeLine) => {
    const entries = [buildDeckEntry(buildBasicLand(name, typeLine), 60)];

    expect(validateDeck("standard", entries)).toEqual([]);
  });

  test.each([
    ["any number of cards", 60, []],
    ["up to seven cards", 7, []],
    ["up to seven cards", 8, ["tooManyCopies"]],
    ["only one card", 2, ["tooManyCopies"]],
  ])("applies the card's own limit of %s to %i copies", (limitText, count, expectedKinds) => {
    const card = buildCard({ rulesText: `A deck can have ${limitText} named Test Bear.` });
    const entries = [buildLands(60), buildDeckEntry(card, count)];

    expect(getProblemKinds("standard", entries)).toEqual(expectedKinds);
  });

  test.each([
    ["banned", "banned"],
    ["not_legal", "notLegal"],
  ])("reports a %s card as a warning", (legality, expectedKind) => {
    const card = buildCard({ legalities: { ...bear.legalities, standard: legality } });
    const entry = buildDeckEntry(card);

    const problems = validateDeck("standard", [buildLands(59), entry]);

    expect(problems).toEqual([{ kind: expectedKind, entries: [entry] }]);
    expect(getDeckValidity(problems)).toBe("warning");
  });

  test("counts a card that is missing from the catalog and warns about it", () => {
    const entries = [buildLands(59), { cardId: "removed", card: null, zone: "main", count: 1 }];

    expect(getProblemKinds("standard", entries)).toEqual(["unavailable"]);
  });
});

describe("Commander", () => {
  test.each([
    [98, ["tooFewCards"]],
    [99, []],
    [100, ["tooManyCards"]],
  ])("needs exactly 100 cards, given a commander and %i others", (count, expectedKinds) => {
    expect(getProblemKinds("commander", [buildCommander(), buildLands(count)])).toEqual(
      expectedKinds,
    );
  });

  test("needs a commander", () => {
    expect(getProblemKinds("commander", [buildLands(100)])).toEqual(["missingCommander"]);
  });

  test.each([
    ["Creature — Elf", "ineligibleCommander"],
    ["Legendary Enchantment — Background", "loneBackground"],
  ])("rejects %s as the only commander", (typeLine, expectedKind) => {
    const entries = [buildCommander({ typeLine }), buildLands(99)];

    expect(getProblemKinds("commander", entries)).toEqual([expectedKind]);
  });

  test("rejects two commanders without partner", () => {
    const entries = [buildCommander(), buildCommander({ name: "Other" }), buildLands(98)];

    expect(getProblemKinds("commander", entries)).toEqual(["invalidCommanderPair"]);
  });

  test("rejects three commanders with partner", () => {
    const commanders = ["A", "B", "C"].map((name) =>
      buildCommander({ name, rulesText: "Partner" }),
    );

    expect(getProblemKinds("commander", [...commanders, buildLands(97)])).toEqual([
      "tooManyCommanders",
    ]);
  });

  test("counts the commander towards the singleton rule", () => {
    const entries = [buildCommander(), { ...buildCommander(), zone: "main" }, buildLands(98)];

    expect(getProblemKinds("commander", entries)).toEqual(["tooManyCopies"]);
  });

  test("reports the cards outside the partners' combined identity", () => {
    const redEntry = buildDeckEntry(buildCard({ name: "Red", manaCost: "{R}" }));
    const entries = [
      buildCommander({ rulesText: "Partner" }),
      buildCommander({ name: "Other", manaCost: "{U}", rulesText: "Partner" }),
      buildDeckEntry(buildCard({ name: "Gold", manaCost: "{G}{U}" })),
      redEntry,
      buildLands(96),
    ];

    expect(validateDeck("commander", entries)).toEqual([
      { kind: "outsideIdentity", identity: ["U", "G"], entries: [redEntry] },
    ]);
  });

  test("gives a commander with a chosen colour the colour that most cards need", () => {
    const rulesText = "If Elder is your commander, choose a color before the game begins.";
    const entries = [
      buildCommander({ manaCost: "{5}", rulesText }),
      buildDeckEntry(bear),
      buildLands(98),
    ];

    expect(validateDeck("commander", entries)).toEqual([]);
  });

  test.each([
    ["Companion — Your deck is tidy.", []],
    ["Flying", ["unusedSideboard"]],
  ])("allows only a companion in the sideboard, given %s", (rulesText, expectedKinds) => {
    const sideEntry = buildDeckEntry(buildCard({ rulesText }), 1, "side");

    expect(getProblemKinds("commander", [buildCommander(), buildLands(99), sideEntry])).toEqual(
      expectedKinds,
    );
  });
});
