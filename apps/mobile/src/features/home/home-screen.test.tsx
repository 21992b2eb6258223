import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";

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
