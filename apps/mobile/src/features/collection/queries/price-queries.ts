import { selectJsonValues, selectVariantPriceCents } from "@cardloft/catalog/queries";
import { groupBy } from "@cardloft/rules/arrays";
import { VARIANTS } from "@cardloft/rules/cards";
import { sql, type Expression } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import type { CardPriceRow } from "../../../database/tables/collection";

/**
 * SQL for the current price of `variant` of the row in `printings`: the refreshed price, unless the
 * catalog's has a later date. `join` must follow `printings` in the statement.
 */
export function buildCurrentPrice(variant: Expression<string>) {
  const isRefreshed = sql`cardPrices.priceDate >= coalesce(printings.priceDate, '')`;
  return {
    join: sql`left join cardPrices on cardPrices.cardId = printings.id and cardPrices.variant = ${variant}`,
    cents: sql`iif(${isRefreshed}, cardPrices.priceCents, ${selectVariantPriceCents(variant)})`,
    date: sql`iif(${isRefreshed}, cardPrices.priceDate, printings.priceDate)`,
  };
}

/** The catalog printings that match `condition`, with the columns of `IndexedCardRow`. */
export function selectPricedPrintings(condition: Expression<unknown>) {
  const firstVariant = sql<string>`substr(variants, 1, instr(variants || ',', ',') - 1)`;
  const price = buildCurrentPrice(firstVariant);
  return sql`
    select oracleKey, game, ${price.cents} as priceCents, setId, collectorIndex, rarity,
      printings.id as cardId, ${firstVariant} as variant
    from printings cross join oracleCards using (oracleKey) ${price.join}
    where ${condition}`;
}

/** A table with a `CardPriceRow` and `collectorIndex` for each variant of the matching printings. */
export function selectVariantPrices(printingCondition: Expression<unknown>) {
  const price = buildCurrentPrice(sql`variant.value`);
  return sql`(
    select printings.id as cardId, collectorIndex, variant.value as variant,
      ${price.cents} as priceCents, ${price.date} as priceDate
    from printings cross join json_each(${JSON.stringify(VARIANTS)}) as variant ${price.join}
    where ${printingCondition})`;
}

/** Returns the current price of every priced variant of `cardIds`. */
export async function listCurrentPrices(
  database: AppDatabase,
  cardIds: string[],
): Promise<CardPriceRow[]> {
  const { rows } = await sql<CardPriceRow>`
    select cardId, variant, priceCents, priceDate
    from ${selectVariantPrices(sql`printings.id in ${selectJsonValues(cardIds)}`)}
    where priceCents is not null`.execute(database);
  return rows;
}

/** Returns the price in cents of the cheapest variant of each of `cardIds` that has a price. */
export async function getLowestPrices(
  database: AppDatabase,
  cardIds: string[],
): Promise<Map<string, number>> {
  const pricesByCardId = groupBy(
    await listCurrentPrices(database, cardIds),
    (price) => price.cardId,
  );
  return new Map(
    [...pricesByCardId].map(([cardId, prices]) => [
      cardId,
      Math.min(...prices.map((price) => price.priceCents)),
    ]),
  );
}
