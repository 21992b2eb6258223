import { act, fireEvent, screen } from "expo-router/testing-library";

import { BEAR, BEAR_REPRINT, CARDS, openServicesDatabase } from "../../../test/collection-fixture";
import { pressButton } from "../../../test/press-button";
import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";
import { addCopies, listEntries } from "./queries/entry-queries";

let services;
let database;

const findButton = (name) => screen.findByRole("button", { name });

async function pressTwice(name) {
  const button = await findButton(name);
  fireEvent.press(button);
  fireEvent.press(button);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

beforeEach(async () => {
  services = createTestServices({ cards: CARDS });
  database = await openServicesDatabase(services);
});

test("one tap adds a search result to the value", async () => {
  renderApp(services, "/collection");
  await screen.findByText("No cards yet – search or scan to add.");
  fireEvent.changeText(screen.getByLabelText("Search cards"), "bear");
  await pressButton("Add Bear");
  expect(await screen.findByText(/^1 card · prices of/)).toBeOnTheScreen();
});

test("Card Detail's Export says coming soon while its flag is off", async () => {
  const flags = { sideboard: true, export: false, betaModules: true };
  await services.keyValueStorage.setItem("featureFlags", JSON.stringify(flags));
  renderApp(services, `/cards/${encodeURIComponent(BEAR.id)}`);
  await pressButton("Export");
  expect(await screen.findByText("Coming soon")).toBeOnTheScreen();
});

test("a file over the size limit is refused with a message", async () => {
  services.files.pickTextFile.mockResolvedValue({ name: "cards.csv", byteCount: 60_000_000 });
  renderApp(services, "/collection/import");
  await pressButton("Choose a file");
  expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
});

test("a double tap on Import adds the file once", async () => {
  const text = `Count,Scryfall ID\n2,${BEAR.id}`;
  services.files.pickTextFile.mockResolvedValue({
    name: "cards.csv",
    byteCount: text.length,
    readText: async () => text,
  });
  renderApp(services, "/collection/import");
  await pressButton("Choose a file");

  await pressTwice("Import 2 cards");

  expect(await listEntries(database, [BEAR.id])).toMatchObject([{ quantity: 2 }]);
});

test("a double tap on Add to collection adds the copies once", async () => {
  renderApp(services, `/cards/${BEAR.id}`);
  await pressButton("Add copies");

  await pressTwice("Add to collection");

  expect(await listEntries(database, [BEAR.id])).toMatchObject([{ quantity: 1 }]);
});

test("Card Detail of a printing without copies leads to the owned printing", async () => {
  await addCopies(database, [{ card: BEAR_REPRINT, quantity: 3 }], services);
  renderApp(services, `/cards/${BEAR.id}`);

  await pressButton(/You own 3 copies, but not this printing/);

  expect(await findButton("Increase Near mint")).toBeOnTheScreen();
});
