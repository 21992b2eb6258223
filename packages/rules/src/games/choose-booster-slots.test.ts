import { getBoosterSize, PLAY_BOOSTER_SLOTS } from "../booster";
import { buildCard } from "../testing";
import { chooseBoosterSlots } from "./choose-booster-slots";

const buildCommons = (cardCount, variants) =>
  Array.from({ length: cardCount }, (_, index) => buildCard({ name: `Card ${index}`, variants }));

test("a Pokémon set with reverse holos has packs of ten", () => {
  const slots = chooseBoosterSlots("pokemon", buildCommons(20, ["normal", "reverseHolo"]));
  expect(getBoosterSize(slots)).toBe(10);
});

test("a Pokémon set without reverse holos has packs of eleven", () => {
  expect(getBoosterSize(chooseBoosterSlots("pokemon", buildCommons(20, ["normal"])))).toBe(11);
});

test("a Magic set without foils still has Play Boosters", () => {
  expect(chooseBoosterSlots("mtg", buildCommons(20, ["nonfoil"]))).toBe(PLAY_BOOSTER_SLOTS);
});

test("a set with fewer names than a pack has cards has no packs", () => {
  expect(chooseBoosterSlots("mtg", buildCommons(13, ["nonfoil", "foil"]))).toBeNull();
});

test("a planned game has no packs", () => {
  expect(chooseBoosterSlots("yugioh", buildCommons(20, ["normal"]))).toBeNull();
});
