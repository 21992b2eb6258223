import type { GameCode, SlotRarity } from "@cardloft/rules/cards";
import { getGame } from "@cardloft/rules/games";
import type { RarityOdds } from "@cardloft/rules/pack-odds";

/** Formats with at most one decimal. */
function formatDecimal(value: number): string {
  return String(Number(value.toFixed(1)));
}

export function formatPercent(probability: number): string {
  return `${formatDecimal(probability * 100)}%`;
}

export function getSlotRarityLabel(game: GameCode, rarity: SlotRarity): string {
  return rarity === "basicLand" ? "Basic land" : getGame(game).rarityLabels[rarity];
}

/** Describes a frequent rarity by its mean count and a scarce one by the packs it takes. */
export function describeFrequency({ expectedCardCount, packProbability }: RarityOdds): string {
  return packProbability >= 0.5
    ? `${formatDecimal(expectedCardCount)} per pack`
    : `1 in ${formatDecimal(1 / packProbability)} packs`;
}
