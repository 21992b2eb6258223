import { GATED_FEATURES, UNLOCK_DURATION_MS } from "@cardloft/rules/access";
import { GAME_CODES } from "@cardloft/rules/cards";
import { z } from "zod";

import type { ApiSchemas } from "../../src/api";

const timestamp = z.int().min(0);
const catalogId = z.string().regex(/^[!-~]{1,100}$/);

const syncedRow = z.object({
  id: z.string().regex(/^[A-Za-z0-9_:-]{1,100}$/),
  updatedAt: timestamp,
  deleted: z.boolean(),
});

const collectionEntry: z.ZodType<ApiSchemas["CollectionEntry"]> = syncedRow
  .extend({
    game: z.enum(GAME_CODES),
    cardId: catalogId,
    cardName: z.string().max(200),
    variant: z.enum(["nonfoil", "foil", "etched", "normal", "holo", "reverseHolo"]),
    condition: z.enum(["M", "NM", "LP", "MP", "HP", "D"]),
    language: z.string().min(2).max(8),
    binder: z.string().max(100),
    notes: z.string().max(2000),
    quantity: z.int().min(0).max(9999),
    proxy: z.boolean(),
    virtual: z.boolean(),
    addedAt: timestamp,
  })
  .refine(({ quantity, deleted }) => quantity > 0 || deleted, "quantity is 0 but deleted is false");

const deckCard = z.object({
  cardId: catalogId,
  zone: z.enum(["main", "side", "commander"]),
  count: z.int().min(1).max(9999),
});

const deck: z.ZodType<ApiSchemas["Deck"]> = syncedRow
  .extend({
    game: z.enum(GAME_CODES),
    name: z.string().min(1).max(200),
    format: z.enum(["standard", "limited", "commander"]),
    sourceDraftId: z.string().max(100).nullable(),
    cards: z.array(deckCard).max(2000),
  })
  .refine(
    ({ cards }) =>
      new Set(cards.map((card) => `${card.zone} ${card.cardId}`)).size === cards.length,
    "cards has two items with the same cardId and zone",
  );

const unlock: z.ZodType<ApiSchemas["Unlock"]> = syncedRow
  .extend({ feature: z.enum(GATED_FEATURES), until: timestamp })
  .transform((row) => ({ ...row, until: Math.min(row.until, row.updatedAt + UNLOCK_DURATION_MS) }));

export const ROW_SCHEMA_BY_KIND = {
  collectionEntries: collectionEntry,
  decks: deck,
  unlocks: unlock,
};
