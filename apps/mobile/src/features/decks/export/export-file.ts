import { writeDecklist, type ExportedDeck, type ExportFormat } from "@cardloft/formats/decklist";
import { normalizeSearchText } from "@cardloft/rules/text";

import type { TextFile } from "../../../services/files";

/** In characters. File systems allow 255 bytes, and a character takes up to four. */
const MAX_FILE_STEM_LENGTH = 50;

export function createExportFile(deck: ExportedDeck, exportFormat: ExportFormat): TextFile {
  const characters = [...normalizeSearchText(deck.name).replace(/ /g, "-")];
  const stem = characters.slice(0, MAX_FILE_STEM_LENGTH).join("") || "deck";
  const text = writeDecklist(deck, exportFormat);
  return exportFormat === "csv"
    ? { name: `${stem}.csv`, mimeType: "text/csv", text }
    : { name: `${stem}.txt`, mimeType: "text/plain", text };
}
