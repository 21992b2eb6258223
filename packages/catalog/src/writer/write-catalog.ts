import { sortByKey } from "@cardloft/rules/arrays";

import {
  CATALOG_SCHEMA_VERSION,
  CREATE_INDEX_STATEMENTS,
  CREATE_TABLE_STATEMENTS,
  type CatalogInfoTable,
  type CatalogTables,
} from "../schema";
import type { SqlConnection } from "../sqlite";
import type { CatalogCard, CatalogContent } from "./catalog-content";
import {
  groupByOracleId,
  listNameBlockRows,
  toCardNameRows,
  toOracleCardRow,
  toOracleTextRow,
} from "./oracle-rows";
import { rankCollectorNumbers, toCardSetRow, toPrintingRow } from "./printing-rows";

export type CatalogVersion = Pick<CatalogInfoTable, "contentVersion" | "builtAt">;

const INSERT_BATCH_SIZE = 2_000;

/** Inserts the rows that `toRows` derives from each of `items`, one statement per batch. */
async function insertRows<Table extends keyof CatalogTables, Item>(
  connection: SqlConnection,
  table: Table,
  items: Item[],
  toRows: (item: Item) => CatalogTables[Table] | CatalogTables[Table][],
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += INSERT_BATCH_SIZE) {
    const rows = items.slice(startIndex, startIndex + INSERT_BATCH_SIZE).flatMap(toRows);
    if (rows[0]) {
      const columns = Object.keys(rows[0]);
      const values = columns.map((_, columnIndex) => `value ->> ${columnIndex}`);
      await connection.executeSql(
        `insert into ${table} (${columns.join()}) select ${values.join()} from json_each(?)`,
        [JSON.stringify(rows.map((row) => Object.values(row)))],
      );
    }
  }
}

function getRequiredValue<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`Catalog content refers to "${key}", which no card has`);
  }
  return value;
}

export function getLatestPriceDate(cards: CatalogCard[]): string | null {
  const priceDates = new Set(cards.flatMap((card) => card.priceDate ?? []));
  return [...priceDates].sort().at(-1) ?? null;
}

/** Creates and fills the catalog tables in the empty main database of `connection`. */
export async function writeCatalog(
  connection: SqlConnection,
  { sets, cards, ratings }: CatalogContent,
  version: CatalogVersion,
): Promise<void> {
  const groups = groupByOracleId(cards);
  const keyByOracleId = new Map(
    groups.map((group) => [group.printings[0].oracleId, group.oracleKey]),
  );
  const ranksBySetId = rankCollectorNumbers(cards);

  await connection.executeSql("begin", []);
  for (const statement of CREATE_TABLE_STATEMENTS) {
    await connection.executeSql(statement, []);
  }
  await insertRows(connection, "catalogInfo", [version], () => ({
    schemaVersion: CATALOG_SCHEMA_VERSION,
    ...version,
    priceDate: getLatestPriceDate(cards),
    printingCount: cards.length,
  }));
  await insertRows(connection, "cardSets", sets, (set) =>
    toCardSetRow(set, ranksBySetId.get(set.id)?.size ?? 0),
  );
  await insertRows(connection, "oracleCards", groups, toOracleCardRow);
  await insertRows(connection, "oracleTexts", groups, toOracleTextRow);
  await insertRows(connection, "cardNames", groups, toCardNameRows);
  await insertRows(connection, "nameBlocks", listNameBlockRows(groups), (row) => row);
  await insertRows(
    connection,
    "printings",
    sortByKey(cards, (card) => card.id),
    (card) =>
      toPrintingRow(card, {
        oracleKey: getRequiredValue(keyByOracleId, card.oracleId),
        collectorIndex: getRequiredValue(
          getRequiredValue(ranksBySetId, card.setId),
          card.collectorNo,
        ),
      }),
  );
  await insertRows(connection, "draftRatings", ratings, ({ setId, oracleId, draftRating }) => ({
    setId,
    oracleKey: getRequiredValue(keyByOracleId, oracleId),
    draftRating,
  }));
  for (const statement of [...CREATE_INDEX_STATEMENTS, "analyze", "commit"]) {
    await connection.executeSql(statement, []);
  }
}
