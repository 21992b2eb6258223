import { readFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";
import { z } from "zod";

/** Reads `tables/<tableName>.csv` and validates each row against `rowSchema`. */
export function readTable<Row>(tableName: string, rowSchema: z.ZodType<Row>): Row[] {
  const text = readFileSync(path.join(__dirname, "tables", `${tableName}.csv`), "utf8");
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  const result = z.array(rowSchema).safeParse(data);
  if (!result.success) {
    throw new Error(`Invalid row in ${tableName}.csv:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** A cell that holds space-separated values. An absent column gives an empty list. */
export const wordListSchema = z
  .string()
  .default("")
  .transform((cell) => cell.split(" ").filter(Boolean));

/** Euros with two decimals, or empty for an unpriced printing. */
export const priceSchema = z.string().regex(/^(\d+\.\d\d)?$/);
