import type { ScryfallCard } from "./card-schema";

const NON_DECK_LAYOUTS = ["token", "double_faced_token", "emblem", "planar", "scheme", "vanguard"];
const NON_DECK_TYPE_PATTERN =
  /^(Token|Card|Emblem|Stickers|Dungeon|Hero)\b|— (Attraction|Contraption)$/;
const REGULAR_SET_TYPES = ["expansion", "core", "masters", "draft_innovation", "commander"];
const SPECIAL_FRAME_EFFECTS = ["showcase", "extendedart", "inverted", "etched"];
const MILLISECONDS_PER_DAY = 86_400_000;

/** True for art cards and for cards that exist only in a video game. */
export function isLeftOut(card: ScryfallCard): boolean {
  return card.digital || card.layout === "art_series";
}

export function isDeckCard(card: ScryfallCard, frontTypeLine: string): boolean {
  const isMeldResult = card.all_parts.some(
    (part) => part.component === "meld_result" && part.name === card.name,
  );
  return (
    !isMeldResult &&
    card.set_type !== "token" &&
    !NON_DECK_LAYOUTS.includes(card.layout) &&
    !NON_DECK_TYPE_PATTERN.test(frontTypeLine)
  );
}

/**
 * Ranks the printings of a card: ordinary before special, then the newest, then the lowest number.
 * Having a price counts as ordinary, which passes over sets that are not released yet.
 */
export function getDefaultPriority(card: ScryfallCard): number {
  const traitsByImportance = [
    card.layout !== "reversible_card",
    card.lang === "en" && !card.oversized && card.set_type !== "memorabilia",
    !card.flavor_name && !card.printed_name && !card.promo,
    REGULAR_SET_TYPES.includes(card.set_type) && /^\d+$/.test(card.collector_number),
    (card.border_color ?? "black") === "black" &&
      !card.full_art &&
      !card.frame_effects.some((effect) => SPECIAL_FRAME_EFFECTS.includes(effect)),
    Boolean(card.prices.eur),
  ];
  const traitScore = traitsByImportance.reduce((score, trait) => score * 2 + Number(trait), 0);
  const releaseDay = Date.parse(card.released_at) / MILLISECONDS_PER_DAY;
  const number = Math.min(parseInt(card.collector_number, 10) || 0, 99_999);
  return traitScore * 1e10 + releaseDay * 1e5 - number;
}
