import { getCardsByIds } from "@cardloft/catalog/queries";
import type { Card, Variant } from "@cardloft/rules/cards";

import type { AppDatabase } from "../../../database";
import { listCurrentPrices } from "../../collection/queries";

/** Gives each of `items` the current price of its variant, or null. */
export async function addPrices<Item extends { card: Pick<Card, "id">; variant: Variant }>(
  database: AppDatabase,
  items: Item[],
): Promise<(Item & { priceCents: number | null })[]> {
  const prices = await listCurrentPrices(
    database,
    items.map(({ card }) => card.id),
  );
  const centsByKey = new Map(
    prices.map((price) => [`${price.cardId} ${price.variant}`, price.priceCents]),
  );
  return items.map((item) => ({
    ...item,
    priceCents: centsByKey.get(`${item.card.id} ${item.variant}`) ?? null,
  }));
}

/** Gives each of `items` its card, leaving out those whose card the catalog lacks. */
export async function addCards<Item extends { cardId: string }>(
  database: AppDatabase,
  items: Item[],
): Promise<(Item & { card: Card })[]> {
  const cardById = await getCardsByIds(
    database,
    items.map((item) => item.cardId),
  );
  return items.flatMap((item) => {
    const card = cardById.get(item.cardId);
    return card ? [{ ...item, card }] : [];
  });
}
