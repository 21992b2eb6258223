import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";

import { isBasicLand, isLand } from "@cardloft/rules/cards";

import { CATALOG_SCHEMA_VERSION } from "../schema";
import {
  getLatestPriceDate,
  rankCollectorNumbers,
  type CatalogCard,
  type CatalogContent,
  type CatalogVersion,
} from "../writer";

function toCardLine(card: CatalogCard) {
  return {
    type: "card",
    id: card.id,
    oracleId: card.oracleId,
    setId: card.setId,
    game: card.game,
    name: card.name,
    collectorNo: card.collectorNo,
    rarity: card.rarity,
    colors: card.colors,
    colorIdentity: card.colorIdentity,
    manaCost: card.faces[0].manaCost,
    manaValue: card.manaValue,
    typeLine: card.typeLine,
    variants: card.variants,
    priceCentsByVariant: card.priceCentsByVariant,
    priceDate: card.priceDate,
    draftRating: card.draftRating,
    isLand: isLand(card),
    isBasicLand: isBasicLand(card),
    isBoosterCard: card.isBoosterCard,
    imageUrls: card.imageUrls,
  };
}

function* iterateLines(
  { sets, cards }: CatalogContent,
  version: CatalogVersion,
): Generator<string> {
  const toLine = (value: object) => `${JSON.stringify(value)}\n`;
  yield toLine({
    type: "catalog",
    schemaVersion: CATALOG_SCHEMA_VERSION,
    ...version,
    priceDate: getLatestPriceDate(cards),
    setCount: sets.length,
    cardCount: cards.length,
  });
  const ranksBySetId = rankCollectorNumbers(cards);
  for (const set of sets) {
    yield toLine({ type: "set", ...set, cardCount: ranksBySetId.get(set.id)?.size });
  }
  for (const card of cards) {
    yield toLine(toCardLine(card));
  }
}

/** Writes the gzip JSON Lines file that the server imports; see docs/card-data.md. */
export async function writeServerExport(
  filePath: string,
  content: CatalogContent,
  version: CatalogVersion,
): Promise<void> {
  await pipeline(iterateLines(content, version), createGzip(), createWriteStream(filePath));
}
