import { groupBy, sortByKey } from "@cardloft/rules/arrays";
import { canFillDraft } from "@cardloft/rules/booster";
import { isBasicLand } from "@cardloft/rules/cards";

import { getCollectorSortKey, type CatalogCard } from "../writer";

/** Later printings of a name in a set are its alternate frames. */
function listFirstPrintings(cards: CatalogCard[]): CatalogCard[] {
  const sortedCards = sortByKey(cards, (card) => getCollectorSortKey(card.collectorNo));
  return [...groupBy(sortedCards, (card) => card.name).values()].map(([card]) => card);
}

/**
 * Returns the cards of a set sold in boosters that belong in its packs although their source does
 * not say so. Scryfall flags no card of some recent sets, and no basic land of others.
 */
export function inferBoosterCards(setCards: CatalogCard[]): CatalogCard[] {
  const boosterCards = setCards.filter((card) => card.isBoosterCard);
  const firstPrintings = listFirstPrintings(setCards.filter((card) => card.isDeckCard));
  if (boosterCards.length === 0) {
    // Fewer cards than a draft needs are the previews of a set that is not released yet.
    return canFillDraft(firstPrintings) ? firstPrintings : [];
  }
  return boosterCards.some(isBasicLand) ? [] : firstPrintings.filter(isBasicLand);
}
