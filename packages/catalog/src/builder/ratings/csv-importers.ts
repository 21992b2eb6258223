import { z } from "zod";

import { getSetId } from "../../schema";
import type { SourceRecord } from "../records";

export interface CsvImporter {
  /** Column keys by which the file is recognised. */
  requiredColumns: string[];
  optionalColumns: string[];
  /** Throws for a bad row, which is then counted and reported. */
  parse(cells: Record<string, string>): SourceRecord;
}

const MAX_PICK_NO = 30;

/** Accepts a decimal point or comma, and a percent sign. No value here has a thousands separator. */
const decimalCell = z
  .string()
  .regex(/^\d*[.,]?\d+ ?%?$/, "Expected a decimal number")
  .transform((text) => parseFloat(text.replace(",", ".")) / (text.endsWith("%") ? 100 : 1));

const ratingSchema = z.object({
  set: z.string().min(1),
  name: z.string().min(1),
  averagepick: decimalCell.pipe(z.number().min(1).max(MAX_PICK_NO)),
  winrate: decimalCell.pipe(z.number().max(1, "Expected a fraction from 0 to 1")).optional(),
});

const ratingsImporter: CsvImporter = {
  requiredColumns: ["set", "name", "averagepick"],
  optionalColumns: ["winrate"],
  parse(cells) {
    const row = ratingSchema.parse({ ...cells, winrate: cells.winrate || undefined });
    return {
      type: "rating",
      setId: getSetId("mtg", row.set),
      name: row.name,
      averagePick: row.averagepick,
      winRate: row.winrate ?? null,
    };
  },
};

const pickSchema = z.object({
  expansion: z.string().min(1),
  pick: z.string().min(1),
  picknumber: decimalCell.pipe(z.int().max(MAX_PICK_NO)),
});

/** Reads a 17Lands public draft file, whose `pick_number` counts from 0. */
const draftPicksImporter: CsvImporter = {
  requiredColumns: ["expansion", "pick", "picknumber"],
  optionalColumns: [],
  parse(cells) {
    const { expansion, pick, picknumber } = pickSchema.parse(cells);
    return { type: "pick", setId: getSetId("mtg", expansion), name: pick, pickNo: picknumber + 1 };
  },
};

export const CSV_IMPORTERS = [ratingsImporter, draftPicksImporter];
