import { getRarityLabel, getVariantLabel } from "@cardloft/rules/games";

import { isFoilVariant } from "../../components/card";
import { formatEuro } from "../../components/format";
import type { Pull } from "./pack";

/** The accessible name of a face-up card. */
export function describePull(pull: Pull): string {
  const { card, variant, priceCents, isNew } = pull;
  return [
    card.name,
    getRarityLabel(card),
    isFoilVariant(variant) && getVariantLabel(card.game, variant),
    priceCents === null ? "No price" : formatEuro(priceCents),
    isNew && "New to you",
  ]
    .filter(Boolean)
    .join(", ");
}
