import { fireEvent, screen } from "@testing-library/react-native";

import { BEAR, CARDS } from "../../../test/collection-fixture";
import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";

let services;
beforeEach(() => {
  services = createTestServices({ cards: CARDS });
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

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
