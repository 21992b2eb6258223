import {
  LEGALITY_FORMATS,
  MANA_COLORS,
  type GameCode,
  type LegalityFormat,
  type ManaColor,
  type Rarity,
} from "@cardloft/rules/cards";
import { sql, type RawBuilder, type SqlBool } from "kysely";

import { LEGALITIES } from "../schema";
import { matchAnyColor, matchAnyType, selectJsonValues } from "./expressions";

/** The highest value of a mana value filter, which also selects every higher mana value. */
export const MAX_MANA_VALUE_FILTER = 7;

/** A card must pass every filter. An absent or empty list passes every card. */
export interface CardFilters {
  game: GameCode;
  /**
   * By default only deck cards are found, one per name. When true, every distinct card is: tokens,
   * and different cards that share a name.
   */
  includeAllCards?: boolean;
  /** Any of these colours; `C` selects cards without one. */
  colors?: readonly string[];
  /** Any of these words in the type line. */
  types?: readonly string[];
  /** Any of these whole mana values; see `MAX_MANA_VALUE_FILTER`. */
  manaValues?: readonly number[];
  /** Has a printing of any of these rarities. The result is such a printing. */
  rarities?: readonly Rarity[];
  /** Has a printing in this set. The result is that printing. */
  setId?: string;
  /** The colour identity is a subset of these colours. An empty list selects colourless cards. */
  withinColorIdentity?: readonly ManaColor[];
  /** Only cards that can be a commander, Backgrounds included. */
  isCommanderCandidate?: boolean;
  /** Only cards that are legal in this format. */
  legalIn?: LegalityFormat;
}

function joinConditions(conditions: (RawBuilder<unknown> | false)[]): RawBuilder<SqlBool> {
  const activeConditions = conditions.filter((condition) => condition !== false);
  return sql`(${sql.join(activeConditions, sql` and `)})`;
}

/** The printings of the row in `oracleCards` that pass the filters, or null without such filters. */
function buildPrintingSource({ setId, rarities = [] }: CardFilters): RawBuilder<unknown> | null {
  if (setId === undefined && rarities.length === 0) {
    return null;
  }
  return sql`printings where ${joinConditions([
    sql`printings.oracleKey = oracleCards.oracleKey`,
    setId !== undefined && sql`printings.setId = ${setId}`,
    rarities.length > 0 && sql`printings.rarity in (${sql.join(rarities)})`,
  ])}`;
}

function matchLegalIn(format: LegalityFormat): RawBuilder<SqlBool> {
  return sql`exists (select 1 from oracleTexts as texts where texts.oracleKey = oracleCards.oracleKey
    and substr(texts.legalities, ${LEGALITY_FORMATS.indexOf(format) + 1}, 1) = ${String(LEGALITIES.indexOf("legal"))})`;
}

/** True when the row in `oracleCards` passes `filters`. */
export function matchCardFilters(filters: CardFilters): RawBuilder<SqlBool> {
  const { colors = [], types = [], manaValues = [], setId, withinColorIdentity } = filters;
  const excludedColors = MANA_COLORS.filter(
    (color) => withinColorIdentity?.includes(color) === false,
  );
  const printingSource = buildPrintingSource(filters);
  return joinConditions([
    sql`oracleCards.game = ${filters.game}`,
    !filters.includeAllCards && sql`oracleCards.isDeckCard and oracleCards.isPrimaryForName`,
    filters.isCommanderCandidate === true && sql`oracleCards.isCommanderCandidate`,
    matchAnyColor(colors),
    matchAnyType(types),
    manaValues.length > 0 &&
      sql`min(cast(oracleCards.manaValue as integer), ${MAX_MANA_VALUE_FILTER})
        in ${selectJsonValues(manaValues)}`,
    ...excludedColors.map((color) => sql`not instr(oracleCards.colorIdentity, ${color})`),
    filters.legalIn !== undefined && matchLegalIn(filters.legalIn),
    // Redundant with the next condition, but faster. The unary plus stops SQLite from
    // driving the join from this list, which it would then walk once per name block.
    setId !== undefined &&
      sql`+oracleCards.oracleKey in (select oracleKey from printings where setId = ${setId})`,
    printingSource !== null && sql`exists (select 1 from ${printingSource})`,
  ]);
}

/** The id of the printing that represents the row in `oracleCards` under `filters`. */
export function selectResultPrintingId(filters: CardFilters): RawBuilder<string> {
  const printingSource = buildPrintingSource(filters);
  if (printingSource === null) {
    return sql`oracleCards.defaultPrintingId`;
  }
  return sql`coalesce(
    (select id from ${printingSource} and printings.id = oracleCards.defaultPrintingId),
    (select id from ${printingSource} order by collectorIndex limit 1))`;
}
