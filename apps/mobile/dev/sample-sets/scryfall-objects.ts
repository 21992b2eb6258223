import { createHash } from "node:crypto";

import {
  getSymbolColors,
  LEGALITY_FORMATS,
  MANA_COLORS,
  parseManaSymbols,
  type Legality,
  type LegalityFormat,
} from "@cardloft/rules/cards";

import type { MagicRow, MagicSampleSet } from "./magic-sets";

const FACE_SEPARATOR = " // ";
const DEFAULT_FINISHES = ["nonfoil", "foil"];
const FOIL_PRICE_FACTOR = 2.8;

/** Returns a version 8 UUID that depends only on `key`. */
function createStableId(key: string): string {
  return createHash("sha256")
    .update(key)
    .digest("hex")
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, "$1-$2-8$3-a$4-$5");
}

function findColors(text: string) {
  const symbolColors = parseManaSymbols(text).flatMap(getSymbolColors);
  return MANA_COLORS.filter((color) => symbolColors.includes(color));
}

function getSymbolValue(symbol: string): number {
  if (symbol === "X") return 0;
  return /^\d+$/.test(symbol) ? Number(symbol) : 1;
}

function buildStats(stats: string) {
  if (stats === "") return {};
  const [power, toughness] = stats.split("/");
  return toughness === undefined ? { loyalty: stats } : { power, toughness };
}

function buildFaces(row: MagicRow) {
  return row.name.split(FACE_SEPARATOR).map((name, faceIndex) => {
    const getFaceValue = (cell: string) => cell.split(FACE_SEPARATOR)[faceIndex] ?? "";
    return {
      name,
      mana_cost: getFaceValue(row.manaCost),
      type_line: getFaceValue(row.typeLine),
      oracle_text: getFaceValue(row.rulesText),
      ...buildStats(getFaceValue(row.stats)),
    };
  });
}

/** Scryfall puts `colors` on each face of a transforming card, and on the card otherwise. */
function buildLayoutFields(row: MagicRow) {
  const faces = buildFaces(row);
  const colors = findColors(row.manaCost);
  if (faces.length === 1) {
    return { layout: "normal", colors, ...faces[0] };
  }
  if (faces.every((face) => face.mana_cost !== "")) {
    return { layout: "split", colors, mana_cost: row.manaCost, card_faces: faces };
  }
  return { layout: "transform", card_faces: faces.map((face) => ({ ...face, colors })) };
}

function getLegality(row: MagicRow, format: LegalityFormat): Legality {
  if (row.bannedIn.includes(format)) return "banned";
  return format === "pauper" && row.rarity !== "common" ? "not_legal" : "legal";
}

/** Builds the fields that all printings of a card share. */
function buildOracleFields(row: MagicRow) {
  return {
    oracle_id: createStableId(`oracle:${row.name}`),
    name: row.name,
    type_line: row.typeLine,
    cmc: parseManaSymbols(row.manaCost).reduce((sum, symbol) => sum + getSymbolValue(symbol), 0),
    color_identity: findColors(row.manaCost + row.rulesText),
    legalities: Object.fromEntries(
      LEGALITY_FORMATS.map((format) => [format, getLegality(row, format)]),
    ),
    ...buildLayoutFields(row),
  };
}

function buildPrices({ priceEur }: MagicRow) {
  return priceEur === ""
    ? { eur: null, eur_foil: null }
    : { eur: priceEur, eur_foil: (Number(priceEur) * FOIL_PRICE_FACTOR).toFixed(2) };
}

export function buildScryfallCards(sets: MagicSampleSet[]) {
  const oracleRows = sets.flatMap((set) => set.rows).filter((row) => row.typeLine !== "");
  return sets.flatMap((set) =>
    set.rows.map((row) => {
      const oracleRow = oracleRows.find(({ name }) => name === row.name);
      if (oracleRow === undefined) {
        throw new Error(`No row named "${row.name}" has a typeLine (set ${set.code})`);
      }
      return {
        object: "card",
        id: createStableId(`printing:${set.code}:${row.number}`),
        ...buildOracleFields(oracleRow),
        lang: "en",
        set: set.code,
        set_name: set.name,
        set_type: "sample",
        released_at: set.releaseDate,
        collector_number: row.number,
        rarity: row.rarity,
        games: ["paper"],
        digital: false,
        booster: true,
        finishes: row.finishes.length > 0 ? row.finishes : DEFAULT_FINISHES,
        prices: buildPrices(row),
      };
    }),
  );
}

export function buildScryfallSetList(sets: MagicSampleSet[]) {
  return {
    object: "list",
    has_more: false,
    data: sets.map((set) => ({
      object: "set",
      id: createStableId(`set:${set.code}`),
      code: set.code,
      name: set.name,
      released_at: set.releaseDate,
      set_type: "sample",
      card_count: set.rows.length,
      digital: false,
    })),
  };
}
