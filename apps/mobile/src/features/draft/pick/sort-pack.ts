import { getSlotRarity, SLOT_RARITIES } from "@cardloft/rules/booster";
import type { Card } from "@cardloft/rules/cards";

/** Orders `pack` for display: rarest first and basic lands last. */
export function sortPack(pack: readonly Card[]): Card[] {
  const getRank = (card: Card) => SLOT_RARITIES.indexOf(getSlotRarity(card));
  return [...pack].sort((first, second) => getRank(second) - getRank(first));
}
