import type { Rarity } from "@cardloft/rules/cards";

/** `mythic` holds the rarities that replace the plain rare of a pack. */
const PRINTED_RARITIES_BY_TIER: [Rarity, string[]][] = [
  ["common", ["", "Common"]],
  ["uncommon", ["Uncommon"]],
  ["rare", ["Rare"]],
  [
    "mythic",
    [
      "Rare Holo",
      "Rare Holo EX",
      "Rare Holo GX",
      "Rare Holo LV.X",
      "Rare Holo V",
      "Rare Holo VMAX",
      "Rare Holo VSTAR",
      "Rare Prime",
      "Double Rare",
      "Ultra Rare",
      "LEGEND",
    ],
  ],
];

/** Ignores case and word order: the source has both `Rare Ultra` and `Ultra Rare`. */
function getRarityKey(printedRarity: string): string {
  return printedRarity.toLowerCase().split(" ").sort().join(" ");
}

const TIER_BY_RARITY_KEY = new Map(
  PRINTED_RARITIES_BY_TIER.flatMap(([tier, printedRarities]) =>
    printedRarities.map((printedRarity) => [getRarityKey(printedRarity), tier] as const),
  ),
);

/** Every other rarity (illustration, secret, shiny, promo, or one not yet known) is `special`. */
export function getRarityTier(printedRarity: string): Rarity {
  return TIER_BY_RARITY_KEY.get(getRarityKey(printedRarity)) ?? "special";
}
