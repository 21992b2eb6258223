import { groupBy, sortByKey } from "@cardloft/rules/arrays";
import { VARIANTS } from "@cardloft/rules/cards";

import type { CardSetsTable, PrintingsTable, VariantPriceColumn } from "../schema";
import type { CatalogCard, CatalogSet } from "./catalog-content";
import { getCollectorSortKey } from "./collector-number";
import { toSqlBoolean } from "./oracle-rows";

/** Returns, for each set id, the rank of each distinct collector number. */
export function rankCollectorNumbers(cards: CatalogCard[]): Map<string, Map<string, number>> {
  const entries = [...groupBy(cards, (card) => card.setId)].map(([setId, setCards]) => {
    const numbers = sortByKey(
      new Set(setCards.map((card) => card.collectorNo)),
      getCollectorSortKey,
    );
    return [setId, new Map(numbers.map((collectorNo, index) => [collectorNo, index]))] as const;
  });
  return new Map(entries);
}

export function toCardSetRow(set: CatalogSet, cardCount: number): CardSetsTable {
  return {
    id: set.id,
    game: set.game,
    code: set.code,
    name: set.name,
    releaseDate: set.releaseDate,
    cardCount,
    boosterSlots: set.boosterSlots && JSON.stringify(set.boosterSlots),
    isDraftable: toSqlBoolean(set.isDraftable),
    isSample: toSqlBoolean(set.isSample),
  };
}

export function toPrintingRow(
  card: CatalogCard,
  keys: Pick<PrintingsTable, "oracleKey" | "collectorIndex">,
): PrintingsTable {
  const priceColumns = Object.fromEntries(
    VARIANTS.map((variant) => [`${variant}PriceCents`, card.priceCentsByVariant[variant] ?? null]),
  ) as Record<VariantPriceColumn, number | null>;
  return {
    id: card.id,
    setId: card.setId,
    collectorNo: card.collectorNo,
    rarity: card.rarity,
    printedRarity: card.printedRarity === card.rarity ? null : card.printedRarity,
    printedName: card.printedName,
    layout: card.layout,
    variants: card.variants.join(","),
    priceDate: card.priceDate,
    imageCount: card.imageCount,
    isBoosterCard: toSqlBoolean(card.isBoosterCard),
    draftRating: card.draftRating,
    tcgplayerId: card.vendorIds.tcgplayerId ?? null,
    tcgplayerEtchedId: card.vendorIds.tcgplayerEtchedId ?? null,
    cardmarketId: card.vendorIds.cardmarketId ?? null,
    mtgoId: card.vendorIds.mtgoId ?? null,
    mtgoFoilId: card.vendorIds.mtgoFoilId ?? null,
    ...keys,
    ...priceColumns,
  };
}
