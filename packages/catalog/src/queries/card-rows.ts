import { VARIANTS, type Card, type ManaColor } from "@cardloft/rules/cards";
import type { InferResult } from "kysely";

import { decodeFaces, decodeLegalities } from "../schema";
import { getCatalogTables, type CatalogDatabase } from "./catalog-database";

/** Starts a query for the rows that `toCard` accepts. */
export function selectCardRows(database: CatalogDatabase) {
  return getCatalogTables(database)
    .selectFrom("printings")
    .innerJoin("oracleCards", "oracleCards.oracleKey", "printings.oracleKey")
    .innerJoin("oracleTexts", "oracleTexts.oracleKey", "printings.oracleKey")
    .innerJoin("cardSets", "cardSets.id", "printings.setId")
    .select([
      "printings.id",
      "oracleId",
      "oracleCards.game",
      "printings.setId",
      "cardSets.code as setCode",
      "cardSets.name as setName",
      "collectorNo",
      "oracleCards.name",
      "printedName",
      "layout",
      "rarity",
      "printedRarity",
      "colors",
      "colorIdentity",
      "manaValue",
      "typeLine",
      "faces",
      "legalities",
      "isDeckCard",
      "variants",
      "priceDate",
      "imageCount",
      "printings.draftRating",
      ...VARIANTS.map((variant) => `${variant}PriceCents` as const),
    ]);
}

type CardRow = InferResult<ReturnType<typeof selectCardRows>>[number];

export function decodeVariants(variants: string): Card["variants"] {
  return variants.split(",") as Card["variants"];
}

export function toCard(row: CardRow): Card {
  const priceEntries = VARIANTS.map((variant) => [variant, row[`${variant}PriceCents`]] as const);
  return {
    id: row.id,
    oracleId: row.oracleId,
    game: row.game,
    setId: row.setId,
    setCode: row.setCode,
    setName: row.setName,
    collectorNo: row.collectorNo,
    name: row.name,
    printedName: row.printedName,
    layout: row.layout,
    rarity: row.rarity,
    printedRarity: row.printedRarity ?? row.rarity,
    colors: JSON.parse(row.colors) as string[],
    colorIdentity: [...row.colorIdentity] as ManaColor[],
    manaValue: row.manaValue,
    typeLine: row.typeLine,
    faces: decodeFaces(row.faces, row),
    legalities: decodeLegalities(row.legalities),
    isDeckCard: row.isDeckCard === 1,
    variants: decodeVariants(row.variants),
    priceCentsByVariant: Object.fromEntries(priceEntries.filter(([, cents]) => cents !== null)),
    priceDate: row.priceDate,
    imageCount: row.imageCount,
    draftRating: row.draftRating,
  };
}
