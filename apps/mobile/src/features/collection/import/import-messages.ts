import type { ColumnRole, FileLayout } from "@cardloft/formats/collection";

import { formatInteger } from "../../../components/format";
import {
  ImportError,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type ImportErrorCode,
} from "./import-error";

const ERROR_MESSAGES: Record<ImportErrorCode, string> = {
  tooLarge: `This file is larger than ${MAX_IMPORT_BYTE_COUNT / 1024 / 1024} MB. Export your collection in parts and import them one by one.`,
  tooManyRows: `This file has more than ${formatInteger(MAX_IMPORT_ROW_COUNT)} rows. Export your collection in parts and import them one by one.`,
  notText:
    "This is not a UTF-8 text file. In your spreadsheet app, save it as “CSV UTF-8” and choose it again.",
  noHeader:
    "No column names a card. The file needs a header row with a column such as “Name” or “Scryfall ID”.",
  noRows: "This file has a header, but no cards below it.",
};

export function describeImportError(error: Error): string {
  return error instanceof ImportError
    ? ERROR_MESSAGES[error.code]
    : "This file couldn't be read. Nothing was imported.";
}

export const ROLE_LABELS: Record<ColumnRole, string> = {
  quantity: "Quantity",
  foilQuantity: "Foil quantity",
  name: "Card name",
  setCode: "Set code",
  setName: "Set name",
  set: "Set code or name",
  collectorNo: "Collector number",
  finish: "Finish",
  reverseHolo: "Reverse holo",
  condition: "Condition",
  language: "Language",
  binder: "Binder",
  binderType: "Binder type",
  proxy: "Proxy",
  virtual: "Virtual",
  addedAt: "Date added",
  game: "Game",
  cardId: "Card ID",
  tcgplayerId: "TCGplayer ID",
  cardmarketId: "Cardmarket ID",
  notes: "Notes",
  purchasePrice: "Price, into notes",
  currency: "Currency, into notes",
  extra: "Into notes",
  ignored: "Not needed",
};

/** States each assumption that the importer makes about the file as a whole. */
export function listAssumptions({ columns, conditionScale }: FileLayout): string[] {
  const hasRole = (role: ColumnRole) => columns.some((column) => column.role === role);
  const playedGrade = conditionScale === "european" ? "heavily played" : "moderately played";
  return [
    !hasRole("quantity") &&
      !hasRole("foilQuantity") &&
      "There is no quantity column, so each row is one card.",
    hasRole("condition") &&
      `“Played” is read as ${playedGrade}, and a blank condition as near mint.`,
    !hasRole("condition") && "There is no condition column, so every card is near mint.",
    hasRole("binderType") && "Cards in a list are added as virtual, since you may not own them.",
  ].filter((assumption) => assumption !== false);
}
