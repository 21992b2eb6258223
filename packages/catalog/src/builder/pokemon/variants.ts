import type { Card, Variant } from "@cardloft/rules/cards";

import { getRarityTier } from "./rarity";
import { getSourceSetId, type PokemonSourceCard } from "./source-schemas";

const TCGPLAYER_PRINTINGS_BY_VARIANT: [Variant, string[]][] = [
  ["normal", ["normal", "unlimited", "1stEdition", "1stEditionNormal"]],
  ["holo", ["holofoil", "unlimitedHolofoil", "1stEditionHolofoil"]],
  ["reverseHolo", ["reverseHolofoil"]],
];

/** The sets released before Legendary Collection (`base6`), which introduced reverse holos. */
const SET_ID_WITHOUT_REVERSE_HOLOS = /^(base[1-5p]|gym[12]|neo[1-4]|si1)$/;

/** From this regulation mark (Scarlet & Violet) on, every rare is a holo. */
const FIRST_HOLO_RARE_REGULATION_MARK = "G";

function inferVariants(card: PokemonSourceCard): Card["variants"] {
  const tier = getRarityTier(card.rarity);
  const isHoloRare =
    card.rarity === "Rare Holo" ||
    (tier === "rare" && card.regulationMark >= FIRST_HOLO_RARE_REGULATION_MARK);
  if (!isHoloRare && (tier === "mythic" || tier === "special")) {
    return ["holo"];
  }
  const mainVariant = isHoloRare ? "holo" : "normal";
  return SET_ID_WITHOUT_REVERSE_HOLOS.test(getSourceSetId(card))
    ? [mainVariant]
    : [mainVariant, "reverseHolo"];
}

/** Returns the variants that TCGplayer lists, or else those usual for the card's rarity and era. */
export function getVariants(card: PokemonSourceCard): Card["variants"] {
  const listedPrintings = Object.keys(card.tcgplayer?.prices ?? {});
  const [firstVariant, ...otherVariants] = TCGPLAYER_PRINTINGS_BY_VARIANT.filter(([, printings]) =>
    printings.some((printing) => listedPrintings.includes(printing)),
  ).map(([variant]) => variant);
  return firstVariant === undefined ? inferVariants(card) : [firstVariant, ...otherVariants];
}

/**
 * Cardmarket has one trend price for a card's main variant and one for its reverse holo. It gives
 * 0 where it has no price, and a reverse holo price for some cards that have no such variant.
 */
export function getPriceCentsByVariant(
  card: PokemonSourceCard,
  variants: Card["variants"],
): Card["priceCentsByVariant"] {
  const { trendPrice, reverseHoloTrend } = card.cardmarket?.prices ?? {};
  const priceEurByVariant = { [variants[0]]: trendPrice, reverseHolo: reverseHoloTrend };
  const prices = variants.map(
    (variant) => [variant, Math.round((priceEurByVariant[variant] ?? 0) * 100)] as const,
  );
  return Object.fromEntries(prices.filter(([, priceCents]) => priceCents > 0));
}
