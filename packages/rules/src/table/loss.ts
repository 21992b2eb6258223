import { LIFE, POISON, type Counter } from "./counters";
import { getCounterValue, getMaxCommanderDamage, type TablePlayer } from "./session";

export const LETHAL_POISON = 10;
export const LETHAL_COMMANDER_DAMAGE = 21;

export interface Loss {
  reason: Extract<Counter["kind"], "life" | "poison" | "commanderDamage">;
  /** The counter value that causes the loss. */
  value: number;
}

/**
 * Returns why `player` has lost, or null. It is derived from the counters and never stored, so it
 * clears with its cause. Of several causes, the most specific is returned.
 */
export function findLoss(player: TablePlayer): Loss | null {
  const commanderDamage = getMaxCommanderDamage(player);
  if (commanderDamage >= LETHAL_COMMANDER_DAMAGE) {
    return { reason: "commanderDamage", value: commanderDamage };
  }
  const poison = getCounterValue(player, POISON);
  if (poison >= LETHAL_POISON) {
    return { reason: "poison", value: poison };
  }
  const life = getCounterValue(player, LIFE);
  return life <= 0 ? { reason: "life", value: life } : null;
}
