import { getRarityLabel, getVariantLabel } from "@cardloft/rules/games";

import { isFoilVariant } from "../../components/card";
import { formatEuro } from "../../components/format";
import type { Pull } from "./pack";

export function formatPullPrice({ priceCents }: Pull): string {
  return priceCents === null ? "No price" : formatEuro(priceCents);
}

/** The accessible name of a face-up card. */
export function describePull(pull: Pull): string {
  const { card, variant, isNew } = pull;
  return [
    card.name,
    getRarityLabel(card),
    isFoilVariant(variant) && getVariantLabel(card.game, variant),
    formatPullPrice(pull),
    isNew && "New to you",
  ]
    .filter(Boolean)
    .join(", ");
}
