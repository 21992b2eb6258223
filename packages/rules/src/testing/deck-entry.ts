import type { Card } from "../cards";
import type { AvailableDeckEntry, DeckZone } from "../deck";

export function buildDeckEntry(card: Card, count = 1, zone: DeckZone = "main"): AvailableDeckEntry {
  return { cardId: card.id, card, zone, count };
}
