import { fireEvent, screen } from "@testing-library/react-native";

import { BEAR, CARDS, openServicesDatabase } from "../../../test/collection-fixture";
import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";
import { addCopies, getOwnedQuantities } from "../collection/queries";

test("shows the offline badge without a network", async () => {
  renderApp(createTestServices());

  expect(await screen.findByText("Offline")).toBeVisible();
});

test("a planned game cannot be chosen", async () => {
  renderApp(createTestServices());

  expect(await screen.findByRole("radio", { name: "One Piece, Planned" })).toBeDisabled();
});

test("choosing Pokémon hides the modules that it lacks", async () => {
  renderApp(createTestServices());

  fireEvent.press(await screen.findByRole("radio", { name: "Pokémon, Beta" }));
  await screen.findByRole("radio", { name: "Pokémon, Beta", checked: true });

  const tabLabels = screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel);
  expect(tabLabels).toEqual(["Home", "Boosters", "Collection"]);
});

test("a beta game is coming soon while its flag is off", async () => {
  const services = createTestServices();
  const flags = { sideboard: true, export: true, betaModules: false };
  await services.keyValueStorage.setItem("featureFlags", JSON.stringify(flags));
  renderApp(services);

  fireEvent.press(await screen.findByRole("radio", { name: "Pokémon, Beta" }));

  expect(await screen.findByText("Coming soon")).toBeVisible();
});

test("shows the collection's totals at start-up without a statement on its entries", async () => {
  const services = createTestServices({ cards: CARDS });
  const database = await openServicesDatabase(services);
  await addCopies(database, [{ card: BEAR, quantity: 3 }], services);
  // Any read brings the entry index up to date, as the screen that added the copies would.
  await getOwnedQuantities(database, []);
  const executeSql = jest.spyOn(await services.openConnection(), "executeSql");

  renderApp(services);
  await screen.findByText("3 cards · €6.00");
  await screen.findByRole("button", { name: /^Test Set, 1 of 3 owned/ });

  const statements = executeSql.mock.calls.map(([statement]) => statement);
  expect(statements).not.toContainEqual(expect.stringMatching(/(collection|indexed)Entries/));
});
