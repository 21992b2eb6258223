import { act, fireEvent, screen } from "@testing-library/react-native";

import { BEAR, CARDS, openServicesDatabase } from "../../../test/collection-fixture";
import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";
import { addCopies } from "../collection/queries";
import { PRELOAD_INTERVAL_MS } from "./use-tab-preload";

const BEAR_LABEL = new RegExp(`^${BEAR.name}, .*3 owned`);

async function renderWithBears(url) {
  const services = createTestServices({ cards: CARDS });
  await addCopies(await openServicesDatabase(services), [{ card: BEAR, quantity: 3 }], services);
  renderApp(services, url);
}

async function waitForPreloads() {
  for (let intervalCount = 0; intervalCount < 15; intervalCount += 1) {
    await act(() => jest.advanceTimersByTimeAsync(PRELOAD_INTERVAL_MS));
  }
}

test("a tab opens with its content once Home has been idle", async () => {
  await renderWithBears("/");
  await waitForPreloads();

  fireEvent.press(screen.getByRole("tab", { name: "Collection" }));

  expect(screen.getByRole("button", { name: BEAR_LABEL })).toBeOnTheScreen();
});

test("a preloaded tab is hidden from screen readers", async () => {
  await renderWithBears("/");

  await waitForPreloads();

  expect(screen.getByLabelText(BEAR_LABEL, { includeHiddenElements: true })).not.toBeVisible();
});

test("no tab is preloaded while another screen than Home is open", async () => {
  await renderWithBears("/table");

  await waitForPreloads();

  expect(screen.queryByLabelText(BEAR_LABEL, { includeHiddenElements: true })).toBeNull();
});

test("a preloaded tab opens with the game that was just chosen", async () => {
  await renderWithBears("/");
  await waitForPreloads();
  fireEvent.press(screen.getByRole("radio", { name: "Pokémon, Beta" }));
  await screen.findByRole("radio", { name: "Pokémon, Beta", checked: true });

  fireEvent.press(screen.getByRole("tab", { name: "Collection" }));

  expect(screen.queryByRole("button", { name: BEAR_LABEL })).toBeNull();
});
