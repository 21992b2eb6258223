import { groupBy } from "@cardloft/rules/arrays";
import type { GameCode } from "@cardloft/rules/cards";
import { getNameKey } from "@cardloft/rules/text";
import { sql, type InferResult } from "kysely";

import { getCatalogTables, type CatalogDatabase } from "./catalog-database";
import { selectJsonValues } from "./expressions";
import type { CardReference } from "./reference";

function selectPrintingRows(database: CatalogDatabase) {
  return getCatalogTables(database)
    .selectFrom("printings")
    .innerJoin("oracleCards", "oracleCards.oracleKey", "printings.oracleKey")
    .select([
      "id",
      "printings.oracleKey",
      "oracleId",
      "game",
      "name",
      "setId",
      "collectorNo",
      "variants",
      "isDeckCard",
    ]);
}

export type PrintingRow = InferResult<ReturnType<typeof selectPrintingRows>>[number];

export async function loadPrintingsById(database: CatalogDatabase, ids: string[]) {
  const rows =
    ids.length === 0
      ? []
      : await selectPrintingRows(database).where("id", "in", selectJsonValues(ids)).execute();
  return new Map(rows.map((row) => [row.id, row]));
}

const COLUMNS_BY_VENDOR_FIELD = {
  tcgplayerId: ["tcgplayerId", "tcgplayerEtchedId"],
  cardmarketId: ["cardmarketId"],
  mtgoId: ["mtgoId", "mtgoFoilId"],
} as const;

export type VendorField = keyof typeof COLUMNS_BY_VENDOR_FIELD;

/** Scans `printings` once per column: indexes on vendor ids would cost 12 MB. */
export async function loadPrintingsByVendorId(
  database: CatalogDatabase,
  field: VendorField,
  vendorIds: number[],
) {
  const rowLists = await Promise.all(
    (vendorIds.length === 0 ? [] : COLUMNS_BY_VENDOR_FIELD[field]).map((column) =>
      selectPrintingRows(database)
        .select(sql.ref<number>(column).as("vendorId"))
        .where(
          "id",
          "in",
          sql<string>`(select id from printings
          where ${sql.ref(column)} in ${selectJsonValues(vendorIds)})`,
        )
        .orderBy("collectorIndex")
        .execute(),
    ),
  );
  return groupBy(rowLists.flat(), (row) => row.vendorId);
}

export function getPairKey(first: string | number, second: string | number): string {
  return `${first}\t${second}`;
}

/** Returns the printings whose `setId` and `column` equal one of `pairs`, by `getPairKey`. */
export async function loadPrintingsInSets(
  database: CatalogDatabase,
  column: "collectorNo" | "oracleKey",
  pairs: [setId: string, value: string | number][],
) {
  const rows =
    pairs.length === 0
      ? []
      : await selectPrintingRows(database)
          .where(
            sql`(setId, ${sql.ref(`printings.${column}`)})`,
            "in",
            sql`(select value ->> 0, value ->> 1 from json_each(${JSON.stringify(pairs)}))`,
          )
          .orderBy("collectorIndex")
          .execute();
  return groupBy(rows, (row) => getPairKey(row.setId, row[column]));
}

/** Returns by name key the cards that have the name, the most likely one first. */
export async function loadCardsByNameKey(
  database: CatalogDatabase,
  games: readonly GameCode[],
  nameKeys: string[],
) {
  const rows = await getCatalogTables(database)
    .selectFrom("cardNames")
    .innerJoin("oracleCards", "oracleCards.oracleKey", "cardNames.oracleKey")
    .select(["nameKey", "oracleCards.oracleKey", "name", "isDeckCard"])
    .select((builder) => builder.fn.coalesce("printingId", "defaultPrintingId").as("cardId"))
    .select(
      sql<number>`exists (select 1 from printings
        where printings.oracleKey = oracleCards.oracleKey and id <> defaultPrintingId)`.as(
        "hasOtherPrintings",
      ),
    )
    .where("nameKey", "in", selectJsonValues(nameKeys))
    .where("game", "in", games)
    .orderBy("isDeckCard", "desc")
    .orderBy("kind")
    .orderBy("oracleCards.oracleKey")
    .execute();
  return groupBy(rows, (row) => row.nameKey);
}

/** Returns a function that lists the ids of the sets that a reference's code or name can mean. */
export async function loadSetResolver(database: CatalogDatabase, games: readonly GameCode[]) {
  const sets = await getCatalogTables(database)
    .selectFrom("cardSets")
    .select(["id", "code", "name"])
    .where("game", "in", games)
    .execute();
  const setsByCode = groupBy(sets, (set) => set.code.toLowerCase());
  const setsByNameKey = groupBy(sets, (set) => getNameKey(set.name));

  // Apps put either a code or a name under "Edition", and file tokens under the parent set's code.
  return ({ setCode, setName }: CardReference): string[] =>
    [setCode, setName]
      .flatMap((text) => {
        const code = text?.trim().toLowerCase();
        return code
          ? [setsByCode.get(code), setsByNameKey.get(getNameKey(code)), setsByCode.get(`t${code}`)]
          : [];
      })
      .flatMap((matchingSets) => matchingSets?.map((set) => set.id) ?? []);
}
