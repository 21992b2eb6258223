import { getRarityLabel, getVariantLabel } from "./labels";

test.each([
  ["mtg", "mythic", "mythic", "Mythic rare"],
  ["mtg", "special", "bonus", "Bonus"],
  ["pokemon", "mythic", "Rare Holo VMAX", "Rare Holo VMAX"],
  ["pokemon", "special", "MEGA_ATTACK_RARE", "Mega Attack Rare"],
])("a %s %s printed as %s is labelled %s", (game, rarity, printedRarity, expectedLabel) => {
  expect(getRarityLabel({ game, rarity, printedRarity })).toBe(expectedLabel);
});

test("a variant has its game's label", () => {
  expect(getVariantLabel("pokemon", "reverseHolo")).toBe("Reverse holo");
});
