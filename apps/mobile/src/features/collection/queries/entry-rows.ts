import type { CollectionEntry, EntryAttributes } from "@cardloft/rules/collection";

import type { CollectionEntryRow } from "../../../database/tables/collection";

export function toEntry(row: CollectionEntryRow): CollectionEntry {
  return {
    id: row.id,
    game: row.game,
    cardId: row.cardId,
    cardName: row.cardName,
    variant: row.variant,
    condition: row.condition,
    language: row.language,
    binder: row.binder,
    notes: row.notes,
    isProxy: row.proxy === 1,
    isVirtual: row.virtual === 1,
    quantity: row.quantity,
    addedAt: row.addedAt,
  };
}

export function toAttributeColumns(attributes: EntryAttributes) {
  return {
    variant: attributes.variant,
    condition: attributes.condition,
    language: attributes.language,
    binder: attributes.binder,
    notes: attributes.notes,
    proxy: attributes.isProxy ? 1 : 0,
    virtual: attributes.isVirtual ? 1 : 0,
  } as const;
}
