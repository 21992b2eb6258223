import {
  matchAnyColor,
  matchAnyType,
  matchNamePrefix,
  selectOracleKeysByName,
} from "@cardloft/catalog/queries";
import { NAME_KIND } from "@cardloft/catalog/schema";
import type { GameCode, Rarity } from "@cardloft/rules/cards";
import type { Condition } from "@cardloft/rules/collection";
import { getNameKey } from "@cardloft/rules/text";
import { sql, type RawBuilder } from "kysely";

import { UNAVAILABLE_ORACLE_KEY } from "./entry-index";

export type VirtualFilter = "exclude" | "include" | "only";

/** A card must pass every filter. Empty text, an empty list and null pass every card. */
export interface CollectionFilters {
  text: string;
  setId: string | null;
  colors: string[];
  types: string[];
  rarities: Rarity[];
  conditions: Condition[];
  /** The empty string selects copies that are in no binder. */
  binder: string | null;
  virtual: VirtualFilter;
}

export const DEFAULT_FILTERS: CollectionFilters = {
  text: "",
  setId: null,
  colors: [],
  types: [],
  rarities: [],
  conditions: [],
  binder: null,
  virtual: "exclude",
};

export interface GameFilters extends CollectionFilters {
  game: GameCode;
  excludesProxies?: boolean;
}

/** Selects stored totals, which exist for these two filters only. */
export type TotalsScope = Pick<GameFilters, "game" | "virtual">;

type SqlCondition = RawBuilder<unknown>;

export function joinConditions(conditions: (SqlCondition | false)[]): SqlCondition {
  return sql.join([sql`1`, ...conditions.filter((condition) => condition !== false)], sql` and `);
}

/** True for the rows of `indexedEntries` or `valueTotals` that count under `virtual`. */
export function matchVirtual(virtual: VirtualFilter): SqlCondition {
  return { exclude: sql`virtual = 0`, include: sql`1`, only: sql`virtual = 1` }[virtual];
}

/** The filters that concern the card, for the rows of `table`, which has `IndexedCardRow` columns. */
export function matchCards(filters: GameFilters, table: string): SqlCondition {
  const { game, setId, rarities, colors, types } = filters;
  return joinConditions([
    sql`game = ${game}`,
    setId !== null && sql`setId = ${setId}`,
    rarities.length > 0 && sql`rarity in (${sql.join(rarities)})`,
    colors.length + types.length > 0 &&
      sql`exists (select 1 from oracleCards where oracleKey = ${sql.table(table)}.oracleKey
        and ${matchAnyColor(colors)} and ${matchAnyType(types)})`,
  ]);
}

/** Matches the names by which lists sort, so neither back faces nor alternative printed names. */
export function selectOracleKeysByPrefix(text: string): RawBuilder<number> {
  return sql`(select oracleKey from cardNames where ${matchNamePrefix(text)} and kind <= ${NAME_KIND.frontFace})`;
}

/** A single letter selects the names that start with it, since nearly every name contains it. */
export function selectMatchingOracleKeys(text: string): RawBuilder<number> {
  return /^[a-z]$/.test(getNameKey(text))
    ? selectOracleKeysByPrefix(text)
    : selectOracleKeysByName(text);
}

/** An unavailable card is not among the catalog's names, so its stored name is searched. */
function matchEntryName(text: string): SqlCondition {
  return sql`oracleKey in (
      select oracleKey from ${selectMatchingOracleKeys(text)} union all select ${UNAVAILABLE_ORACLE_KEY})
    and (oracleKey <> ${UNAVAILABLE_ORACLE_KEY} or exists (
      select 1 from collectionEntries where id = entryId and instr(lower(cardName), lower(${text.trim()}))))`;
}

/** The filters that concern the copies, for the rows of `indexedEntries`. */
export function matchCopies(filters: GameFilters): SqlCondition {
  const { conditions, binder } = filters;
  return joinConditions([
    matchVirtual(filters.virtual),
    filters.excludesProxies === true && sql`proxy = 0`,
    conditions.length > 0 && sql`condition in (${sql.join(conditions)})`,
    binder !== null && sql`binder = ${binder}`,
  ]);
}

/** True for the rows of `indexedEntries` that pass `filters`. */
export function matchEntries(filters: GameFilters): SqlCondition {
  return joinConditions([
    matchCopies(filters),
    matchCards(filters, "indexedEntries"),
    filters.text.trim() !== "" && matchEntryName(filters.text),
  ]);
}
