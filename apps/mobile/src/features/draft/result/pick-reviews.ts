import { chooseTopCard } from "@cardloft/rules/bots";
import type { Card } from "@cardloft/rules/cards";
import { listPickRecords, type PickRecord } from "@cardloft/rules/draft";

import type { FinishedSession } from "../draft-session";
import { formatPickPosition } from "../labels";

export interface PickReview extends PickRecord {
  /** What the hard bot would have taken from the same pack with the same pool. */
  botCard: Card;
  isAutomatic: boolean;
}

export function listPickReviews(session: FinishedSession): PickReview[] {
  const { draft, ownSeat, automaticPickIndexes } = session;
  return listPickRecords(draft, ownSeat.seatNo).map((record, pickIndex) => ({
    ...record,
    botCard: chooseTopCard(record),
    isAutomatic: automaticPickIndexes.includes(pickIndex),
  }));
}

export function matchesHardBot({ pickedCard, botCard }: PickReview): boolean {
  return pickedCard.id === botCard.id;
}

/** Returns the hard bot's choice among the cards that the user passed, or null without any. */
export function chooseAlternativeCard({ pack, pool, pickedCard }: PickReview): Card | null {
  const passedCards = pack.filter((card) => card.id !== pickedCard.id);
  return passedCards.length === 0 ? null : chooseTopCard({ pack: passedCards, pool });
}

/** Formats the score, the notes and every pick as plain text for sharing. */
export function formatDraftLog(session: FinishedSession): string {
  const { score, notes } = session.ownSeat.evaluation;
  return [
    `${session.setName} draft: ${score} of 100`,
    ...notes.map((note) => note.text),
    "",
    ...listPickReviews(session).map(
      (review) =>
        `${formatPickPosition(review)}: ${review.pickedCard.name}${review.isAutomatic ? " (auto)" : ""}`,
    ),
    "",
  ].join("\n");
}
