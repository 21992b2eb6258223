import {
  COLLECTION_CSV_HEADER,
  writeCardList,
  writeCollectionCsvRows,
  type ExportedEntry,
} from "@cardloft/formats/collection";
import { groupBy } from "@cardloft/rules/arrays";
import { sumQuantities } from "@cardloft/rules/collection";
import { sql } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import type { CollectionEntryRow } from "../../../database/tables/collection";
import { queryEntryIndex } from "./entry-index";
import { toEntry } from "./entry-rows";
import { matchEntries, type GameFilters } from "./filters";
import { buildCurrentPrice } from "./price-queries";

const READ_CHUNK_SIZE = 2_000;

export type ExportFormat = "csv" | "text";

/** `all` is every entry of every game, virtual ones included. */
type ExportScope = "all" | { filters: GameFilters } | { cardId: string };

type ExportRow = CollectionEntryRow &
  Pick<ExportedEntry, "setCode" | "setName" | "collectorNo" | "priceCents">;

function matchScope(scope: ExportScope) {
  if (scope === "all") {
    return sql`1`;
  }
  return "cardId" in scope ? sql`cardId = ${scope.cardId}` : matchEntries(scope.filters);
}

async function listExportedEntries(
  database: AppDatabase,
  entryIds: string[],
): Promise<ExportedEntry[]> {
  const price = buildCurrentPrice(sql`entry.variant`);
  const { rows } = await sql<ExportRow>`
    select entry.*, coalesce(cardSets.code, '') as setCode, coalesce(cardSets.name, '') as setName,
      coalesce(collectorNo, '') as collectorNo, ${price.cents} as priceCents
    from json_each(${JSON.stringify(entryIds)}) as entryId
      cross join collectionEntries as entry on entry.id = entryId.value
      left join printings on printings.id = entry.cardId
      left join cardSets on cardSets.id = printings.setId
      ${price.join}
    where deleted = 0
    order by entryId.key`.execute(database);
  return rows.map((row) => {
    const { setCode, setName, collectorNo, priceCents } = row;
    return { ...toEntry(row), setCode, setName, collectorNo, priceCents };
  });
}

function writeSummedCardList(entries: ExportedEntry[]): string {
  const groups = [...groupBy(entries, (entry) => `${entry.cardId} ${entry.variant}`).values()];
  return writeCardList(
    groups.map((group) => ({
      ...group[0],
      name: group[0].cardName,
      quantity: sumQuantities(group),
    })),
  );
}

/** Writes the entries in `scope` in name order. It reads in chunks, so the screen stays responsive. */
export async function exportCollection(
  database: AppDatabase,
  scope: ExportScope,
  format: ExportFormat,
): Promise<string> {
  const rows = await queryEntryIndex(
    database,
    sql<{ entryId: string }>`
      select entryId from indexedEntries where ${matchScope(scope)}
      order by game, oracleKey, cardId, variant`,
  );
  const parts = [format === "csv" ? COLLECTION_CSV_HEADER : ""];
  for (let startIndex = 0; startIndex < rows.length; startIndex += READ_CHUNK_SIZE) {
    const entryIds = rows.slice(startIndex, startIndex + READ_CHUNK_SIZE).map((row) => row.entryId);
    const entries = await listExportedEntries(database, entryIds);
    parts.push(format === "csv" ? writeCollectionCsvRows(entries) : writeSummedCardList(entries));
  }
  return parts.join("");
}
