import { buildCard } from "@cardloft/rules/testing";
import { act, fireEvent, screen } from "expo-router/testing-library";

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
  fireEvent(await screen.findByTestId("reveal-stage"), "layout", {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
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
