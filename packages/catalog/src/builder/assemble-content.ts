import { groupBy, sortByKey } from "@cardloft/rules/arrays";
import { canFillDraft } from "@cardloft/rules/booster";
import { chooseBoosterSlots, getGame } from "@cardloft/rules/games";

import type { CatalogCard, CatalogContent, CatalogSet } from "../writer";
import { inferBoosterCards } from "./booster-eligibility";
import { rateCards } from "./ratings/rate-cards";
import type { RecordStore } from "./record-store";
import type { SetRecord } from "./records";

function assembleSet({ isSoldInBoosters, ...set }: SetRecord, setCards: CatalogCard[]): CatalogSet {
  for (const card of isSoldInBoosters ? inferBoosterCards(setCards) : []) {
    card.isBoosterCard = true;
  }
  const boosterCards = setCards.filter((card) => card.isBoosterCard);
  const boosterSlots = chooseBoosterSlots(set.game, boosterCards);
  const isDraftable =
    boosterSlots !== null &&
    getGame(set.game).modules.includes("draft") &&
    canFillDraft(boosterCards);
  return { ...set, boosterSlots, isDraftable };
}

/** Derives what depends on a whole set. The result does not depend on the order of the cards. */
export function assembleContent(
  store: RecordStore,
): CatalogContent & { unknownRatingNames: string[] } {
  const cards = sortByKey(store.listCards(), (card) => card.id);
  if (cards.length === 0) {
    throw new Error("The sources contain no cards");
  }
  const sets = [...groupBy(cards, (card) => card.setId)].map(([setId, setCards]) => {
    const set = store.getSet(setId);
    if (set === undefined) {
      throw new Error(`No source describes the set "${setId}"; add its set list to the sources`);
    }
    return assembleSet(set, setCards);
  });
  return { sets, cards, ...rateCards(cards, store.listRatings()) };
}
