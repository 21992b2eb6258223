import { GAME_CODES } from "@cardloft/rules/cards";
import {
  assignCommanders,
  DECK_FORMATS,
  type DeckFormat,
  type DeckZone,
} from "@cardloft/rules/deck";
import { z } from "zod";

import type { Deck } from "./deck-queries";

const MAX_DECK_NAME_LENGTH = 80;

export const FORMAT_LABELS: Record<DeckFormat, string> = {
  standard: "Standard",
  limited: "Limited",
  commander: "Commander",
};

export const ZONE_LABELS: Record<DeckZone, string> = {
  main: "Main",
  side: "Sideboard",
  commander: "Commander",
};

export const deckDetailsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Give your deck a name.")
    .max(MAX_DECK_NAME_LENGTH, `Use at most ${MAX_DECK_NAME_LENGTH} characters.`),
  format: z.enum(DECK_FORMATS),
  game: z.enum(GAME_CODES),
});
export type DeckDetails = z.infer<typeof deckDetailsSchema>;

/** A deck that leaves the Commander format keeps its commanders in the main deck. */
export function applyDeckDetails(deck: Deck, { name, format }: DeckDetails): Deck {
  const entries = format === "commander" ? deck.entries : assignCommanders(deck.entries, []);
  return { ...deck, name, format, entries };
}

/** Shortens `name` by whole code points, so that it fits `MAX_DECK_NAME_LENGTH` with `suffix`. */
export function fitDeckName(name: string, suffix = ""): string {
  const shortName = name.slice(0, MAX_DECK_NAME_LENGTH - suffix.length);
  return shortName.replace(/[\uD800-\uDBFF]$/, "") + suffix;
}

/** True when the deck's only card source is its draft pool: the main deck and the sideboard. */
export function isPoolDeck({
  sourceDraftId,
  format,
}: Pick<Deck, "sourceDraftId" | "format">): boolean {
  return sourceDraftId !== null && format === "limited";
}
