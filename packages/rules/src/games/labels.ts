import type { Card, GameCode, Variant } from "../cards";
import { getGame } from "./registry";

/** Returns the rarity as printed, such as `Double Rare`, or else the name of the card's tier. */
export function getRarityLabel(card: Pick<Card, "game" | "rarity" | "printedRarity">): string {
  return card.printedRarity === card.rarity
    ? getGame(card.game).rarityLabels[card.rarity]
    : capitalizeLabel(card.printedRarity);
}

/** Converts source spellings such as `bonus` and `MEGA_ATTACK_RARE` to title case. */
function capitalizeLabel(text: string): string {
  const words = text.includes("_") ? text.toLowerCase().replaceAll("_", " ") : text;
  return words.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

export function getVariantLabel(gameCode: GameCode, variant: Variant): string {
  return getGame(gameCode).variants.find(({ value }) => value === variant)?.label ?? "Other";
}
