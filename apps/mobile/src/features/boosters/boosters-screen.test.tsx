import { buildCard } from "@cardloft/rules/testing";
import { act, screen } from "expo-router/testing-library";

import { layOutViews } from "../../../test/lay-out-views";
import { pressButton } from "../../../test/press-button";
import { renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/test-services";

const CATALOG = {
  cards: [buildCard({ name: "Test Dragon", rarity: "mythic" })],
  sets: [
    {
      id: "mtg:tst",
      boosterSlots: [{ name: "Rare", cardCount: 1, rarityWeights: { mythic: 1 }, variant: "foil" }],
    },
  ],
};
const ANIMATION_DURATION_MS = 2000;

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));

/** Opens a pack as far as its face-down card. */
async function tearPack(services) {
  renderApp(services, "/boosters");
  await pressButton("Open a pack");
  await layOutViews("reveal-stage");
  await pressButton("Tear it open");
  await finishAnimations();
}

test("a catalog without packs explains what to do", async () => {
  renderApp(createTestServices({ cards: CATALOG.cards }), "/boosters");
  expect(await screen.findByText("No boosters yet")).toBeOnTheScreen();
});

test("a mythic plays its haptic when it turns face up", async () => {
  const services = createTestServices(CATALOG);
  await tearPack(services);
  services.haptics.play.mockClear();
  await pressButton("Flip card");
  await finishAnimations();
  expect(services.haptics.play.mock.calls).toEqual([["success"]]);
});

test("a pack that was left after its last card resumes at its summary", async () => {
  await tearPack(createTestServices(CATALOG));
  await pressButton("Flip card");
  await finishAnimations();
  await pressButton("Back");

  await pressButton("Finish your pack of Test Set");

  expect(await screen.findByText("Best pull")).toBeOnTheScreen();
});

test("a pack without prices shows no value", async () => {
  renderApp(createTestServices(CATALOG), "/boosters");
  await pressButton("Open a pack");

  await pressButton("Reveal all");

  expect(await screen.findByText("These cards have no prices.")).toBeOnTheScreen();
  expect(screen.queryByText("Pack value")).toBeNull();
});
