import { buildBoosterCards, simulateDraft } from "@cardloft/rules/draft-testing";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../../../test/press-button";
import { renderApp } from "../../../../test/render-app";
import { createTestServices } from "../../../../test/test-services";
import { openAppDatabase } from "../../../database/app-database";
import { FEATURE_FLAGS } from "../../access";
import { evaluateSeats, insertDraft, insertRounds } from "../history/stored-draft-queries";
import { listOfflineSeats } from "../offline/offline-draft-queries";

const RESULT_URL = "/draft/draft-1";
let services;

/** Stores a finished draft in which every seat picked as the hard bot does. */
beforeEach(async () => {
  const cards = buildBoosterCards();
  services = createTestServices({ cards });
  const database = await openAppDatabase(
    await services.openConnection(),
    await services.catalogStorage.prepareCatalogFile(),
  );
  const draft = simulateDraft(cards, "hard", 1);
  const storedDraft = {
    id: "draft-1",
    mode: "offline",
    setId: "mtg:tst",
    setName: "Test Set",
    difficulty: "hard",
    createdAt: 1,
    ownSeatNo: 1,
    seats: listOfflineSeats("hard"),
    draft,
    automaticPickIndexes: [],
    evaluations: evaluateSeats(draft),
  };
  await insertDraft(database, storedDraft);
  await insertRounds(database, storedDraft, 0);
});

async function openSection(name) {
  renderApp(services, RESULT_URL);
  fireEvent.press(await screen.findByRole("tab", { name }));
}

test("Share result shares the score and all picks", async () => {
  renderApp(services, RESULT_URL);

  await pressButton("Share result");

  await waitFor(() => expect(services.files.shareTextFile).toHaveBeenCalled());
  const [{ text }] = services.files.shareTextFile.mock.lastCall;
  expect(text).toMatch(/^Test Set draft: \d+ of 100\n/);
  expect(text.match(/^Pack \d · Pick \d+: /gm)).toHaveLength(42);
});

test("Share result is coming soon while the Export flag is off", async () => {
  const flags = { ...FEATURE_FLAGS.defaultValue, export: false };
  await services.keyValueStorage.setItem(FEATURE_FLAGS.key, JSON.stringify(flags));
  renderApp(services, RESULT_URL);

  await pressButton("Share result");

  expect(await screen.findByText("Coming soon")).toBeOnTheScreen();
  expect(services.files.shareTextFile).not.toHaveBeenCalled();
});

test("Picks counts the picks that match the hard bot", async () => {
  await openSection("Picks");

  expect(await screen.findByText("You matched the hard bot on 42 of 42 picks.")).toBeOnTheScreen();
});

test("the pick review steps to the next and the previous pick", async () => {
  await openSection("Picks");
  await pressButton(/^Pack 1, pick 1:/);

  await pressButton("Next");
  expect(await screen.findByText("Pack 1 · Pick 2")).toBeOnTheScreen();

  await pressButton("Previous");
  expect(await screen.findByText("Pack 1 · Pick 1")).toBeOnTheScreen();
});

test("Pod opens the deck of a bot", async () => {
  await openSection("Pod");

  await pressButton(/^Ash/);

  expect(await screen.findByText("Ash's deck")).toBeOnTheScreen();
  expect(await screen.findByText("Mana curve")).toBeOnTheScreen();
});
