import { PLAY_BOOSTER_SLOTS } from "@cardloft/rules/booster";
import { buildBoosterCards } from "@cardloft/rules/draft-testing";
import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";
import { DIFFICULTY_PREFERENCE } from "./lobby/lobby-preferences";

const CATALOG = {
  cards: buildBoosterCards(),
  sets: [{ id: "mtg:tst", isDraftable: true, boosterSlots: PLAY_BOOSTER_SLOTS }],
};

test("Start draft asks for access when hard bots were chosen before it expired", async () => {
  const services = createTestServices(CATALOG);
  await services.keyValueStorage.setItem(DIFFICULTY_PREFERENCE.key, JSON.stringify("hard"));
  renderApp(services, "/draft");

  fireEvent.press(await screen.findByRole("button", { name: "Start draft" }));

  expect(await screen.findByText("Unlock hard bots")).toBeOnTheScreen();
  expect(screen).toHavePathname("/draft");
});

test("a double tap on Start draft creates one draft", async () => {
  const services = createTestServices(CATALOG);
  const connection = await services.openConnection();
  renderApp(services, "/draft");
  const startButton = await screen.findByRole("button", { name: "Start draft" });

  fireEvent.press(startButton);
  fireEvent.press(startButton);

  await screen.findByText("Pack 1 · Pick 1");
  expect(await connection.executeSql("select id from drafts", [])).toHaveLength(1);
});

test("a pick that cannot be saved is reported and stays selected", async () => {
  const services = createTestServices(CATALOG);
  const connection = await services.openConnection();
  renderApp(services, "/draft");
  fireEvent.press(await screen.findByRole("button", { name: "Start draft" }));
  await screen.findByText("Pack 1 · Pick 1");
  await connection.executeSql("pragma query_only = on", []);

  fireEvent.press(screen.getAllByRole("radio")[0]);
  fireEvent.press(screen.getByRole("button", { name: /^Confirm / }));

  expect(await screen.findByText(/That pick couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getAllByRole("radio")).toHaveLength(14);
  expect(screen.getAllByRole("radio")[0]).toBeChecked();
});

test("the lobby explains a catalog without a draftable set", async () => {
  renderApp(createTestServices(), "/draft");

  expect(await screen.findByText("No sets to draft")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Start draft" })).toBeNull();
});

test("a link to a deleted draft says so", async () => {
  renderApp(createTestServices(), "/draft/unknown");

  expect(await screen.findByText("Draft not found")).toBeVisible();
});
