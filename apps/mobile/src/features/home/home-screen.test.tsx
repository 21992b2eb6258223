import { screen } from "@testing-library/react-native";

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
