import { act, fireEvent, screen } from "expo-router/testing-library";

import { addCopies } from "../src/features/collection/queries/entry-queries";
import { resetSearchState } from "../src/features/collection/list/search-store";
import { CARDS, openServicesDatabase } from "./collection-fixture";
import { createTestServices } from "./test-services";

/** An offline device over `cards` that owns `copies`, with no search left from an earlier test. */
export async function createCollector(copies = [], cards = CARDS) {
  resetSearchState("mtg");
  const services = createTestServices({ cards });
  const database = await openServicesDatabase(services);
  await addCopies(database, copies, services);
  return { services, database };
}

export function disableExport(services) {
  const flags = { sideboard: true, export: false, betaModules: true };
  return services.keyValueStorage.setItem("featureFlags", JSON.stringify(flags));
}

export const findButton = (name) => screen.findByRole("button", { name });

/** Presses the last `role` element named `name`, which is the one in the top sheet or screen. */
export async function pressLast(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function pressTwice(name) {
  const button = await findButton(name);
  fireEvent.press(button);
  fireEvent.press(button);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** Returns the text before the first comma in the label of each button that matches `name`. */
export function getButtonTitles(name) {
  return screen
    .queryAllByRole("button", { name })
    .map(({ props }) => (props.accessibilityLabel ?? props["aria-label"]).split(",")[0]);
}
