import { readCsv, type CsvRow, type CsvTable } from "../csv";
import { inferConditionScale } from "./cell-values";
import { HEADER_KEYS_BY_ROLE, IGNORED_HEADER_KEYS, type ColumnRole } from "./header-names";
import { detectSourceApp, type ConditionScale, type SourceApp } from "./source-apps";

export interface Column {
  header: string;
  role: ColumnRole;
  /** The first value of the column, for the preview. */
  example: string;
}

export interface FileLayout {
  columns: Column[];
  sourceApp: SourceApp | null;
  conditionScale: ConditionScale;
}

/** Roles that the user chose in the preview, by column index. */
export type RoleOverrides = Partial<Record<number, ColumnRole>>;

const SAMPLE_ROW_COUNT = 2_000;
const CARD_IDENTIFYING_ROLES: ColumnRole[] = ["name", "cardId", "tcgplayerId", "cardmarketId"];

function assignRoles(headerKeys: string[], sourceApp: SourceApp | null): ColumnRole[] {
  const ignoredKeys = [...IGNORED_HEADER_KEYS, ...(sourceApp?.ignoredKeys ?? [])];
  const roles = headerKeys.map((key): ColumnRole =>
    ignoredKeys.includes(key) ? "ignored" : "extra",
  );
  for (const [role, keys] of Object.entries(HEADER_KEYS_BY_ROLE) as [ColumnRole, string][]) {
    const indexes = keys.split(" ").map((key) => headerKeys.indexOf(key));
    const [bestIndex, ...otherIndexes] = indexes.filter((index) => index >= 0);
    if (bestIndex !== undefined) {
      roles[bestIndex] = role;
    }
    if (CARD_IDENTIFYING_ROLES.includes(role)) {
      otherIndexes.forEach((index) => (roles[index] = "ignored"));
    }
  }
  return roles;
}

/** Returns `overrides` with `role` for `columnIndex`. A field is read from one column only. */
export function overrideRole(
  overrides: RoleOverrides,
  columnIndex: number,
  role: ColumnRole,
): RoleOverrides {
  const isShareable = role === "extra" || role === "ignored";
  const keptEntries = Object.entries(overrides).filter(
    ([, other]) => isShareable || other !== role,
  );
  return { ...Object.fromEntries(keptEntries), [columnIndex]: role };
}

/** A role that the user gives to one column is taken from the column that had it. */
function applyOverrides(roles: ColumnRole[], overrides: RoleOverrides): ColumnRole[] {
  const chosenRoles = Object.values(overrides);
  return roles.map(
    (role, index) =>
      overrides[index] ?? (role !== "ignored" && chosenRoles.includes(role) ? "extra" : role),
  );
}

function isHeader(headerKeys: string[], minKnownCount: number): boolean {
  const roles = assignRoles(headerKeys, null);
  const identifiesCard =
    roles.some((role) => CARD_IDENTIFYING_ROLES.includes(role)) ||
    (roles.includes("collectorNo") && (roles.includes("setCode") || roles.includes("set")));
  return identifiesCard && roles.filter((role) => role !== "extra").length >= minKnownCount;
}

/** Prefers a header with two known names, so that a title row such as `Name,Ann` is passed over. */
export function readCollectionCsv(text: string): CsvTable | null {
  return readCsv(text, (keys) => isHeader(keys, 2)) ?? readCsv(text, (keys) => isHeader(keys, 1));
}

function takeSampleRows(rows: Iterable<CsvRow>): CsvRow[] {
  const sampleRows: CsvRow[] = [];
  for (const row of rows) {
    if (sampleRows.push(row) === SAMPLE_ROW_COUNT) {
      break;
    }
  }
  return sampleRows;
}

/** Gives each column a role by its header name. */
export function detectFileLayout(
  { columnNames, columnKeys, rows }: Pick<CsvTable, "columnNames" | "columnKeys" | "rows">,
  overrides: RoleOverrides = {},
): FileLayout {
  const sourceApp = detectSourceApp(columnKeys);
  const roles = applyOverrides(assignRoles(columnKeys, sourceApp), overrides);
  const sampleRows = takeSampleRows(rows);
  const listValues = (index: number) => sampleRows.map(({ cells }) => cells[index]?.trim() ?? "");
  return {
    columns: roles.map((role, index) => ({
      header: columnNames[index] || `Column ${index + 1}`,
      role,
      example: listValues(index).find(Boolean) ?? "",
    })),
    sourceApp,
    conditionScale:
      sourceApp?.conditionScale ?? inferConditionScale(listValues(roles.indexOf("condition"))),
  };
}
