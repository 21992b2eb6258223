import { canFillBooster, type BoosterCandidate } from "../booster";
import type { BoosterSlot, GameCode } from "../cards";
import { getGame } from "./registry";

/**
 * Returns the game's first slot table whose variants all occur in `boosterCards`, or else its last
 * table. Returns null when `boosterCards` cannot fill a pack of that table.
 */
export function chooseBoosterSlots(
  gameCode: GameCode,
  boosterCards: readonly BoosterCandidate[],
): BoosterSlot[] | null {
  const { boosterSlotTables } = getGame(gameCode);
  const printedVariants = new Set(boosterCards.flatMap((card) => card.variants));
  const slots =
    boosterSlotTables.find((table) =>
      table.every(({ variant }) => variant === undefined || printedVariants.has(variant)),
    ) ?? boosterSlotTables.at(-1);
  return slots !== undefined && canFillBooster(boosterCards, slots) ? slots : null;
}
