import { FREE_DECK_LIMIT } from "@cardloft/rules/access";
import { buildCard, buildDeckEntry } from "@cardloft/rules/testing";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";
import { openAppDatabase } from "../../database";
import { CardRow } from "../card-search/card-row";
import { countDecks, getDeck, insertDeck } from "./deck-queries";

jest.mock("../card-search/card-row", () => ({
  CardRow: jest.fn(jest.requireActual("../card-search/card-row").CardRow),
}));

const cards = Array.from({ length: 100 }, (_, index) =>
  buildCard({ name: `Bear ${String(index).padStart(2, "0")}`, collectorNo: String(index) }),
);
const [firstCard] = cards;
let services;
let database;

async function storeDeck(overrides = {}) {
  await insertDeck(database, {
    id: "deck",
    game: "mtg",
    name: "Bears",
    format: "standard",
    sourceDraftId: null,
    updatedAt: 1,
    entries: [buildDeckEntry(firstCard)],
    ...overrides,
  });
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}
const pressButton = (name) => pressControl("button", name);
const getStoredCounts = async () =>
  (await getDeck(database, "deck")).entries.map(({ zone, count }) => [zone, count]);

beforeEach(async () => {
  services = createTestServices({ cards });
  database = await openAppDatabase(
    await services.openConnection(),
    await services.catalogStorage.prepareCatalogFile(),
  );
});

test("a stepper tap on a 100-card deck renders no other row", async () => {
  await storeDeck({ entries: cards.map((card) => buildDeckEntry(card)) });
  renderApp(services, "/decks/deck");
  await screen.findByText("Bear 02");
  await act(() => jest.advanceTimersByTimeAsync(1000));
  CardRow.mockClear();

  await pressButton("Increase Bear 01");

  expect(screen.getByRole("tab", { name: "Main 101" })).toBeOnTheScreen();
  expect(CardRow.mock.calls.map(([props]) => props.card.name)).toEqual(["Bear 01"]);
});

test("a stepper tap reads nothing from the database", async () => {
  await storeDeck();
  const connection = await services.openConnection();
  renderApp(services, "/decks/deck");
  await screen.findByRole("button", { name: "1 card to get" });
  const executeSql = jest.spyOn(connection, "executeSql");

  await pressButton("Increase Bear 00");

  const verbs = executeSql.mock.calls.map(([sql]) => sql.trim().split(" ")[0]);
  expect(verbs).toEqual(["begin", "delete", "insert", "update", "commit"]);
});

test("removing the last copy can be undone", async () => {
  await storeDeck();
  renderApp(services, "/decks/deck");

  await pressButton("Decrease Bear 00");
  expect(await getStoredCounts()).toEqual([]);
  await pressButton("Undo");

  expect(await getStoredCounts()).toEqual([["main", 1]]);
});

test("a double tap on Import creates one deck", async () => {
  services.clipboard.getString.mockResolvedValue("4 Bear 01");
  renderApp(services, "/decks/import");
  await pressButton(/Paste from the clipboard/);
  const importButton = await screen.findByRole("button", { name: "Import 4 cards" });

  fireEvent.press(importButton);
  fireEvent.press(importButton);

  await screen.findByRole("tab", { name: "Main 4" });
  expect(await countDecks(database)).toBe(1);
});

test("the cards to get are copied as a list", async () => {
  await storeDeck({ entries: [buildDeckEntry(firstCard, 3)] });
  renderApp(services, "/decks/deck");

  await pressButton("3 cards to get");
  await pressButton("Copy list");

  expect(services.clipboard.setString).toHaveBeenCalledWith("3 Bear 00");
});

test("the banner lists errors and warnings on separate lines", async () => {
  const missingEntry = { cardId: "removed", card: null, zone: "main", count: 1 };
  await storeDeck({ entries: [buildDeckEntry(firstCard, 5), missingEntry] });
  renderApp(services, "/decks/deck");

  expect(await screen.findByText("6/60 cards · Too many copies")).toBeOnTheScreen();
  expect(screen.getByText("1 unavailable")).toBeOnTheScreen();
});

test("a draft pool is grouped by colour", async () => {
  const entries = [buildDeckEntry(firstCard, 1, "side")];
  await storeDeck({ format: "limited", sourceDraftId: "draft", entries });
  renderApp(services, "/decks/deck");

  expect(await screen.findByRole("heading", { name: "Green" })).toBeOnTheScreen();
});

test("a change of format is stored and shown in the list", async () => {
  await storeDeck();
  renderApp(services, "/decks");
  await screen.findByText("Standard · 1 card");

  await pressButton("Options for Bears");
  await pressButton("Rename or change format");
  await pressControl("tab", "Limited");
  await pressButton("Save");

  expect(await screen.findByText("Limited · 1 card")).toBeOnTheScreen();
  expect((await getDeck(database, "deck")).format).toBe("limited");
});

test("a long deck list can be searched by name", async () => {
  for (const name of ["Bears", "Elves", "Goblins", "Knights", "Rats", "Slivers", "Zombies"]) {
    await storeDeck({ id: name, name });
  }
  renderApp(services, "/decks");

  fireEvent.changeText(await screen.findByLabelText("Search your decks"), "zomb");

  expect(await screen.findByText("Zombies")).toBeOnTheScreen();
  expect(screen.queryByText("Bears")).toBeNull();
});

test("a link to a missing deck says so", async () => {
  renderApp(services, "/decks/unknown");

  expect(await screen.findByText("This deck is gone")).toBeOnTheScreen();
});

describe("with the Sideboard and Export flags off", () => {
  beforeEach(() =>
    services.keyValueStorage.setItem(
      "featureFlags",
      JSON.stringify({ sideboard: false, export: false, betaModules: true }),
    ),
  );

  test("the sideboard is coming soon and keeps its cards through an edit", async () => {
    await storeDeck({ entries: [buildDeckEntry(firstCard), buildDeckEntry(cards[1], 2, "side")] });
    renderApp(services, "/decks/deck");

    await pressButton("Increase Bear 00");
    await pressControl("tab", "Sideboard 2");

    expect(screen.getByText("Coming soon")).toBeOnTheScreen();
    expect(await getStoredCounts()).toContainEqual(["side", 2]);
  });

  test("a draft pool stays usable", async () => {
    await storeDeck({
      format: "limited",
      sourceDraftId: "draft",
      entries: [buildDeckEntry(firstCard, 1, "side")],
    });
    renderApp(services, "/decks/deck");

    await pressButton("Add Bear 00 to the main deck");

    expect(await getStoredCounts()).toEqual([["main", 1]]);
  });

  test("the cards to get cannot be copied", async () => {
    await storeDeck();
    renderApp(services, "/decks/deck");

    await pressButton("1 card to get");

    expect(screen.getByRole("button", { name: "Copy list: coming soon" })).toBeDisabled();
  });

  test("export is coming soon", async () => {
    await storeDeck();
    renderApp(services, "/decks/deck");

    await pressButton("Export");

    expect(screen.getByText("Coming soon")).toBeOnTheScreen();
  });
});

describe("at the free deck limit", () => {
  beforeEach(async () => {
    for (let index = 0; index < FREE_DECK_LIMIT; index += 1) {
      await storeDeck({ id: `deck${index}`, name: `Deck ${index}` });
    }
  });

  test("duplicating asks for the unlock and creates nothing", async () => {
    renderApp(services, "/decks");

    await pressButton("Options for Deck 0");
    await pressButton("Duplicate");

    expect(await screen.findByText("Unlock unlimited decks")).toBeOnTheScreen();
    expect(await countDecks(database)).toBe(FREE_DECK_LIMIT);
  });

  test("an import continues after an ad unlocks it", async () => {
    services.clipboard.getString.mockResolvedValue("4 Bear 01");
    renderApp(services, "/decks/import");
    await pressButton(/Paste from the clipboard/);
    await pressButton("Import 4 cards");
    expect(await countDecks(database)).toBe(FREE_DECK_LIMIT);

    await pressButton(/Watch an ad/);

    expect(await screen.findByRole("tab", { name: "Main 4" })).toBeOnTheScreen();
    expect(await countDecks(database)).toBe(FREE_DECK_LIMIT + 1);
  });
});
