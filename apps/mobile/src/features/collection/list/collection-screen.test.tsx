import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { sql } from "kysely";

import { BEAR, BEAR_REPRINT, BOLT, UNPRICED_WALL } from "../../../../test/collection-fixture";
import {
  createCollector,
  findButton,
  getButtonTitles,
  pressLast,
} from "../../../../test/collection-screens";
import { pressButton } from "../../../../test/press-button";
import { renderApp } from "../../../../test/render-app";

const ITEM_LABEL = /, (\d+ owned|missing), /;

const expectListedNames = (names) =>
  waitFor(() => expect(getButtonTitles(ITEM_LABEL)).toEqual(names));
const searchCards = (text) => fireEvent.changeText(screen.getByLabelText("Search cards"), text);

test("one tap adds a search result to the value", async () => {
  renderApp((await createCollector()).services, "/collection");
  await screen.findByText("No cards yet – search or scan to add.");
  searchCards("bear");
  await pressButton("Add Bear");
  expect(await screen.findByText(/^1 card · prices of/)).toBeOnTheScreen();
});

describe("with cards", () => {
  let services, database;

  beforeEach(async () => {
    ({ services, database } = await createCollector([
      { card: BOLT, condition: "LP" },
      { card: BEAR_REPRINT, quantity: 3 },
      { card: UNPRICED_WALL, isVirtual: true },
    ]));
    renderApp(services, "/collection");
    await expectListedNames(["Æther Bolt", "Bear"]);
  });

  test("a search shows the quantity and value of its matches", async () => {
    searchCards("bear");
    expect(await screen.findByText("3 cards · €1.50")).toBeOnTheScreen();
  });

  test("Missing lists the cards without a real copy", async () => {
    await pressLast("tab", "Missing");
    await expectListedNames(["Wall"]);
  });

  test("a chosen sort orders the cards", async () => {
    await pressButton("Name A–Z");
    await pressButton("Lowest price");
    await expectListedNames(["Bear", "Æther Bolt"]);
  });

  test.each([
    ["Red", "Æther Bolt"],
    ["Creature", "Bear"],
    ["Rare", "Æther Bolt"],
    ["Near mint", "Bear"],
  ])("the %s filter leaves %s", async (option, name) => {
    await pressButton("Filters");
    await pressLast("checkbox", option);
    await pressButton("Show cards");
    await expectListedNames([name]);
  });

  test("the set filter leaves the cards of that set", async () => {
    await pressButton("Filters");
    await pressButton("Set: any");
    await pressButton(/^Second Set/);
    await pressButton("Show cards");
    await expectListedNames(["Bear"]);
  });

  test("Reset removes the filters", async () => {
    await pressButton("Filters");
    await pressLast("checkbox", "Red");
    await pressButton("Reset");
    await pressButton("Show cards");
    expect(await findButton("Filters")).toBeOnTheScreen();
  });

  test("filters without a match can be cleared from the list", async () => {
    await pressButton("Filters");
    await pressLast("checkbox", "Blue");
    await pressButton("Show cards");
    await pressButton("Clear filters");
    await expectListedNames(["Æther Bolt", "Bear"]);
  });

  test.each(["Search all cards", "Include virtual cards"])(
    "%s widens a search without a match",
    async (label) => {
      searchCards("wall");
      await pressButton(label);
      await expectListedNames(["Wall"]);
    },
  );

  test("the list shows an edit after Card Detail closes", async () => {
    await pressButton(/^Bear, .*3 owned/);
    await pressButton("Increase Near mint");
    await pressButton("Close");
    expect(await findButton(/^Bear, .*4 owned/)).toBeOnTheScreen();
  });

  test("a failed addition restores the listed quantity", async () => {
    await sql`create trigger failUpdate before update on collectionEntries
      begin select raise(abort, 'disk full'); end`.execute(database);
    await pressButton("Show as list");
    await pressButton("Add Bear");
    await screen.findByText(/^That change couldn't be saved/);
    expect(await findButton(/^Bear, .*3 owned/)).toBeOnTheScreen();
  });

  test("Copy as text puts the whole collection on the clipboard", async () => {
    await pressButton("More collection actions");
    await pressButton(/^Export/);
    await pressButton(/^Copy as text/);
    await screen.findByText("Copied");
    expect(services.clipboard.setString).toHaveBeenCalledWith(
      expect.stringMatching(/^1 Æther Bolt \(TST\) 10a\s+3 Bear \(TWO\) 10\s+1 Wall/),
    );
  });
});

describe("Set Progress", () => {
  const expectListedSets = (names) =>
    waitFor(() => expect(getButtonTitles(/, \d+ of \d+ owned/)).toEqual(names));

  beforeEach(async () => {
    renderApp((await createCollector([{ card: BEAR }])).services, "/collection/sets");
    await expectListedSets(["Test Set", "Second Set"]);
  });

  test("sorts the sets by name", async () => {
    await pressLast("tab", "A–Z");
    await expectListedSets(["Second Set", "Test Set"]);
  });

  test("finds a set by its code", async () => {
    fireEvent.changeText(screen.getByLabelText("Search sets"), "two");
    await expectListedSets(["Second Set"]);
  });

  test("an empty binder leads to its set's cards", async () => {
    await pressButton(/^Second Set, /);
    await pressLast("tab", "Owned");
    await pressButton("Show all cards");
    await expectListedNames(["Bear"]);
  });

  test("a binder lists its missing cards in number order", async () => {
    await pressButton(/^Test Set, /);
    await pressLast("tab", "Missing");
    await expectListedNames(["Wall", "Æther Bolt"]);
  });
});

describe("the value overview", () => {
  beforeEach(async () => {
    renderApp((await createCollector([{ card: BEAR }])).services, "/collection/value");
  });

  test("opens a set's binder", async () => {
    await pressButton("Test Set, 1 card, €2.00");
    expect(await screen.findByText("2 missing · €9.00 to complete · 1 unpriced")).toBeOnTheScreen();
  });

  test("opens a valuable card", async () => {
    await pressButton(/^Bear, /);
    expect(await findButton("Increase Near mint")).toBeOnTheScreen();
  });
});
