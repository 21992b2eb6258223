import { format as formatDate } from "date-fns";

import type { TextFile } from "../../../services/files";
import type { ExportFormat } from "../queries/export-queries";

/** Names the file by the date of `now`, such as `cardloft-collection-2027-01-10.csv`. */
export function createExportFile(text: string, format: ExportFormat, now: number): TextFile {
  const baseName = `cardloft-collection-${formatDate(now, "yyyy-MM-dd")}`;
  return format === "csv"
    ? { name: `${baseName}.csv`, mimeType: "text/csv", text }
    : { name: `${baseName}.txt`, mimeType: "text/plain", text };
}
