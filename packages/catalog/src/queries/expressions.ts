import { VARIANTS } from "@cardloft/rules/cards";
import { getNameKey, normalizeSearchText } from "@cardloft/rules/text";
import { sql, type Expression, type RawBuilder, type SqlBool } from "kysely";

import { NAME_BLOCK_SIZE } from "../schema";

/** The value of a colour filter that selects cards without a colour. */
const COLORLESS = "C";

/** Words after this count are ignored, which bounds the size of the statement. */
const MAX_SEARCH_WORD_COUNT = 32;

type Condition = RawBuilder<SqlBool>;

/** A subquery for `in` that binds all `values` as one parameter. */
export function selectJsonValues<Value extends string | number>(
  values: readonly Value[],
): RawBuilder<Value> {
  return sql<Value>`(select value from json_each(${JSON.stringify(values)}))`;
}

/** The catalog price in cents of the `variant` of the row in `printings`, or null. */
export function selectVariantPriceCents(variant: Expression<string>): RawBuilder<number | null> {
  const branches = VARIANTS.map(
    (name) => sql`when ${sql.lit(name)} then ${sql.ref(`printings.${name}PriceCents`)}`,
  );
  return sql<number | null>`(case ${variant} ${sql.join(branches, sql` `)} end)`;
}

function joinAlternatives(conditions: Condition[]): Condition {
  return conditions.length === 0 ? sql`1` : sql`(${sql.join(conditions, sql` or `)})`;
}

/** True when the row in `oracleCards` has any of `colors`, or when `colors` is empty. */
export function matchAnyColor(colors: readonly string[]): Condition {
  return joinAlternatives(
    colors.map((color) =>
      color === COLORLESS
        ? sql`oracleCards.colors = '[]'`
        : sql`instr(oracleCards.colors, ${JSON.stringify(color)})`,
    ),
  );
}

/** True when the type line in `oracleCards` has any of `types`, or when `types` is empty. */
export function matchAnyType(types: readonly string[]): Condition {
  return joinAlternatives(
    types.map((type) => sql`instr(' ' || oracleCards.typeLine || ' ', ${` ${type} `})`),
  );
}

/** True when the normalised text in `column` contains every word of `text`, after `wordPrefix`. */
export function matchAllWords(
  column: string | RawBuilder<string>,
  text: string,
  wordPrefix: "" | " " = "",
): Condition {
  const operand = typeof column === "string" ? sql.ref(column) : column;
  const words = normalizeSearchText(text).split(" ").slice(0, MAX_SEARCH_WORD_COUNT);
  // Normalised words contain no GLOB wildcard. The longest word rejects the most rows.
  words.sort((first, second) => second.length - first.length);
  const conditions = words.map((word) => sql`${operand} glob ${`*${wordPrefix}${word}*`}`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** The `from` and `where` clauses for the rows in `oracleCards` whose names contain every word. */
export function buildNameScan(text: string, wordPrefix: "" | " "): RawBuilder<unknown> {
  // Blocks are tested without `wordPrefix`: a pattern that starts with a space is twice as slow.
  return sql`from nameBlocks cross join oracleCards
    on oracleKey between firstOracleKey and firstOracleKey + ${sql.lit(NAME_BLOCK_SIZE - 1)}
    where ${matchAllWords("nameBlocks.searchNames", text)}
      and ${matchAllWords("oracleCards.searchNames", text, wordPrefix)}`;
}

/** True when the row in `cardNames` starts with `text`. Uses the primary key. */
export function matchNamePrefix(text: string): Condition {
  const nameKey = getNameKey(text);
  return sql`(cardNames.nameKey >= ${nameKey} and cardNames.nameKey < ${`${nameKey}\uffff`})`;
}

/** A subquery for `in`: the `oracleKey` of every card with a name that matches `text`. */
export function selectOracleKeysByName(text: string): RawBuilder<number> {
  const selectByPrefix = sql`select oracleKey from cardNames where ${matchNamePrefix(text)}`;
  if (normalizeSearchText(text) === "") {
    return sql<number>`(${selectByPrefix})`;
  }
  return sql<number>`(${selectByPrefix} union all select oracleKey ${buildNameScan(text, "")})`;
}
