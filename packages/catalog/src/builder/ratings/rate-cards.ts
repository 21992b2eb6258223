import { groupBy } from "@cardloft/rules/arrays";
import { computeDraftRatings, estimateDraftRating } from "@cardloft/rules/bots";
import { getGame } from "@cardloft/rules/games";
import { getNameKey } from "@cardloft/rules/text";

import type { CatalogCard, CatalogRating } from "../../writer";
import type { RatingRecord } from "../records";

function roundRating(rating: number): number {
  return Math.round(rating * 100) / 100;
}

function isDraftCard(card: CatalogCard): boolean {
  return card.isDeckCard && getGame(card.game).modules.includes("draft");
}

/** Returns a function that finds the card that a rating row names, in its own set if possible. */
function createCardFinder(cards: CatalogCard[]) {
  const draftCards = cards.filter(isDraftCard);
  const indexes = [
    groupBy(draftCards, (card) => getNameKey(card.name)),
    groupBy(draftCards, (card) => getNameKey(card.faces[0].name)),
    groupBy(draftCards, (card) => card.printedName && getNameKey(card.printedName)),
  ];
  return ({ setId, name }: RatingRecord): CatalogCard | undefined => {
    const candidates = indexes.flatMap((index) => index.get(getNameKey(name)) ?? []);
    return candidates.find((card) => card.setId === setId) ?? candidates[0];
  };
}

/**
 * Computes the ratings of each drafted set, and assigns `draftRating` on every draft card: its
 * set's rating, or else an estimate. Rows for a set that `cards` lacks are ignored; rows of
 * other sets that name no card are returned in `unknownRatingNames`.
 */
export function rateCards(cards: CatalogCard[], rows: RatingRecord[]) {
  const setIds = new Set(cards.map((card) => card.setId));
  const findCard = createCardFinder(cards);
  const ratingByKey = new Map<string, CatalogRating>();
  const unknownRatingNames: string[] = [];

  for (const [setId, setRows] of groupBy(rows, (row) => row.setId)) {
    if (!setIds.has(setId)) {
      continue;
    }
    const draftRatings = computeDraftRatings(setRows);
    setRows.forEach((row, index) => {
      const oracleId = findCard(row)?.oracleId;
      const rating = draftRatings[index];
      if (oracleId === undefined) {
        unknownRatingNames.push(`${row.name} (${setId})`);
      } else if (rating !== undefined) {
        ratingByKey.set(`${setId} ${oracleId}`, {
          setId,
          oracleId,
          draftRating: roundRating(rating),
        });
      }
    });
  }
  for (const card of cards.filter(isDraftCard)) {
    card.draftRating =
      ratingByKey.get(`${card.setId} ${card.oracleId}`)?.draftRating ??
      roundRating(estimateDraftRating(card));
  }
  return { ratings: [...ratingByKey.values()], unknownRatingNames };
}
