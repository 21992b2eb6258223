import { createHash } from "node:crypto";

import { LEGALITY_FORMATS, type Card, type CardFace } from "@cardloft/rules/cards";

import { getSetId } from "../../schema";
import type { CatalogCard } from "../../writer";
import { getRarityTier } from "./rarity";
import { getSourceSetId, type PokemonSourceCard } from "./source-schemas";
import { getPriceCentsByVariant, getVariants } from "./variants";

const NOT_LEGAL_IN_ANY_FORMAT = Object.fromEntries(
  LEGALITY_FORMATS.map((format) => [format, "not_legal"]),
) as Card["legalities"];

function buildFace(card: PokemonSourceCard): CardFace {
  const abilityTexts = card.abilities.map(({ name, text }) => `${name}: ${text}`);
  return {
    name: card.name,
    manaCost: "",
    typeLine: [card.supertype, card.subtypes.join(" ")].filter(Boolean).join(" — "),
    rulesText: [...abilityTexts, ...card.rules].join("\n"),
    colors: card.types,
    ...(card.hp !== undefined && { hitPoints: card.hp }),
    ...(card.attacks.length > 0 && { attacks: card.attacks }),
  };
}

/** Many different cards share a name, so only printings with an equal face are one card. */
function createOracleId(face: CardFace): string {
  return `pokemon-${createHash("sha256").update(JSON.stringify(face)).digest("hex").slice(0, 16)}`;
}

export function toCatalogCard(card: PokemonSourceCard): CatalogCard {
  const face = buildFace(card);
  const rarity = getRarityTier(card.rarity);
  const variants = getVariants(card);
  const priceCentsByVariant = getPriceCentsByVariant(card, variants);
  const hasPrice = Object.keys(priceCentsByVariant).length > 0;
  const setCode = getSourceSetId(card);
  return {
    id: card.id,
    oracleId: createOracleId(face),
    game: "pokemon",
    setId: getSetId("pokemon", setCode),
    setCode,
    setName: card.set?.name ?? "",
    collectorNo: card.number,
    name: card.name,
    printedName: null,
    layout: "normal",
    rarity,
    printedRarity: card.rarity || rarity,
    colors: face.colors,
    colorIdentity: [],
    manaValue: 0,
    typeLine: face.typeLine,
    faces: [face],
    legalities: NOT_LEGAL_IN_ANY_FORMAT,
    isDeckCard: true,
    variants,
    priceCentsByVariant,
    priceDate: hasPrice ? (card.cardmarket?.updatedAt ?? null) : null,
    imageCount: card.images ? 1 : 0,
    draftRating: 0,
    isBoosterCard: card.rarity !== "Promo",
    imageUrls: card.images ? [{ grid: card.images.small, full: card.images.large }] : [],
    vendorIds: {},
    defaultPriority: rarity === "special" ? 0 : 1,
  };
}
