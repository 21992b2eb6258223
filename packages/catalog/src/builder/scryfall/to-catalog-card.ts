import {
  getSymbolColors,
  LEGALITY_FORMATS,
  MANA_COLORS,
  parseManaSymbols,
  RARITIES,
  type Card,
  type CardFace,
} from "@cardloft/rules/cards";

import { getSetId, LEGALITIES } from "../../schema";
import type { CatalogCard } from "../../writer";
import type { ScryfallCard, ScryfallFace } from "./card-schema";
import { getDefaultPriority, isDeckCard } from "./card-traits";

const FACE_SEPARATOR = " // ";
const PRICE_FIELD_BY_VARIANT = { nonfoil: "eur", foil: "eur_foil", etched: "eur_etched" } as const;
const MAGIC_VARIANTS = ["nonfoil", "foil", "etched"] as const;

/** A reversible card is one card printed on both sides, so its repeated faces are dropped. */
function listFaces(card: ScryfallCard): [ScryfallFace, ...ScryfallFace[]] {
  const [frontFace = card, ...otherFaces] = card.card_faces ?? [];
  const isRepeated = (face: ScryfallFace) =>
    card.layout === "reversible_card" && face.name === frontFace.name;
  return [frontFace, ...otherFaces.filter((face) => !isRepeated(face))];
}

function sortColors(colors: string[]): string[] {
  return MANA_COLORS.filter((color) => colors.includes(color));
}

function toCardFace(face: ScryfallFace): CardFace {
  const manaCost = face.mana_cost ?? "";
  return {
    name: face.name,
    manaCost,
    typeLine: face.type_line ?? "",
    rulesText: face.oracle_text ?? "",
    // The faces of split and adventure cards have no `colors`.
    colors: sortColors(face.colors ?? parseManaSymbols(manaCost).flatMap(getSymbolColors)),
    power: face.power ?? undefined,
    toughness: face.toughness ?? undefined,
    loyalty: face.loyalty ?? face.defense ?? undefined,
  };
}

function getPrintedName(card: ScryfallCard, faces: ScryfallFace[], name: string): string | null {
  const faceTitles = faces.map((face) => face.flavor_name ?? face.printed_name ?? face.name);
  const title = card.flavor_name ?? card.printed_name ?? faceTitles.join(FACE_SEPARATOR);
  return title === name ? null : title;
}

function getLegalities({ legalities }: ScryfallCard): Card["legalities"] {
  const entries = LEGALITY_FORMATS.map((format) => [
    format,
    LEGALITIES.find((legality) => legality === legalities[format]) ?? "not_legal",
  ]);
  return Object.fromEntries(entries) as Card["legalities"];
}

function getVariantsAndPrices({ finishes, prices }: ScryfallCard) {
  const [firstVariant = "nonfoil", ...otherVariants] = MAGIC_VARIANTS.filter((variant) =>
    finishes.includes(variant),
  );
  const priceEntries = [firstVariant, ...otherVariants].flatMap((variant) => {
    const price = prices[PRICE_FIELD_BY_VARIANT[variant]];
    return price ? [[variant, Math.round(Number(price) * 100)] as const] : [];
  });
  return {
    variants: [firstVariant, ...otherVariants] satisfies Card["variants"],
    priceCentsByVariant: Object.fromEntries(priceEntries),
  };
}

function listImageUrls(card: ScryfallCard): CatalogCard["imageUrls"] {
  const sides = card.image_uris ? [card] : (card.card_faces ?? []);
  return (card.image_status === "missing" ? [] : sides).flatMap(({ image_uris: urls }) =>
    urls ? [{ grid: urls.normal, full: urls.large ?? urls.normal }] : [],
  );
}

/** Converts a Scryfall card. Its `priceDate` and `draftRating` are filled in later. */
export function toCatalogCard(card: ScryfallCard): CatalogCard {
  const [sourceFront, ...sourceOtherFaces] = listFaces(card);
  const oracleId = card.oracle_id ?? sourceFront.oracle_id;
  if (!oracleId) {
    throw new Error("oracle_id: Missing from the card and from its first face");
  }
  const faces: Card["faces"] = [toCardFace(sourceFront), ...sourceOtherFaces.map(toCardFace)];
  const name = faces.map((face) => face.name).join(FACE_SEPARATOR);
  const isPlayable = isDeckCard(card, faces[0].typeLine);
  const imageUrls = listImageUrls(card);
  return {
    id: card.id,
    oracleId,
    game: "mtg",
    setId: getSetId("mtg", card.set),
    setCode: card.set.toLowerCase(),
    setName: card.set_name,
    collectorNo: card.collector_number,
    name,
    printedName: getPrintedName(card, [sourceFront, ...sourceOtherFaces], name),
    layout: card.layout,
    rarity: RARITIES.find((rarity) => rarity === card.rarity) ?? "special",
    printedRarity: card.rarity,
    colors: sortColors(card.colors ?? faces[0].colors),
    colorIdentity: MANA_COLORS.filter((color) => card.color_identity.includes(color)),
    manaValue: card.cmc ?? sourceFront.cmc ?? 0,
    typeLine: card.type_line ?? faces.map((face) => face.typeLine).join(FACE_SEPARATOR),
    faces,
    legalities: getLegalities(card),
    isDeckCard: isPlayable,
    ...getVariantsAndPrices(card),
    priceDate: null,
    imageCount: imageUrls.length,
    draftRating: 0,
    isBoosterCard: card.booster && isPlayable,
    imageUrls,
    vendorIds: {
      tcgplayerId: card.tcgplayer_id ?? undefined,
      tcgplayerEtchedId: card.tcgplayer_etched_id ?? undefined,
      cardmarketId: card.cardmarket_id ?? undefined,
      mtgoId: card.mtgo_id ?? undefined,
      mtgoFoilId: card.mtgo_foil_id ?? undefined,
    },
    defaultPriority: getDefaultPriority(card),
  };
}
