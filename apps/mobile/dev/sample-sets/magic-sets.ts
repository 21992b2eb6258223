import { RARITIES } from "@cardloft/rules/cards";
import { z } from "zod";

import { priceSchema, readTable, wordListSchema } from "./read-table";

/**
 * One printing. The cells of a card with two faces hold `front // back`, and `\n` in `rulesText`
 * is a line break. A row without `typeLine` is another printing of the card with that `name`.
 */
const magicRowSchema = z.object({
  number: z.string().min(1),
  name: z.string().min(1),
  rarity: z.enum(RARITIES),
  manaCost: z.string(),
  typeLine: z.string(),
  /** `power/toughness`, or a planeswalker's loyalty. */
  stats: z.string(),
  priceEur: priceSchema,
  /** Position at which a drafter takes the card, from 1 to 14. Draft sets only. */
  averagePick: z.coerce.number().optional(),
  /** Defaults to nonfoil and foil. */
  finishes: wordListSchema,
  bannedIn: wordListSchema,
  rulesText: z.string().transform((cell) => cell.replaceAll("\\n", "\n")),
});

export type MagicRow = z.infer<typeof magicRowSchema>;

export interface MagicSampleSet {
  code: string;
  name: string;
  releaseDate: string;
  rows: MagicRow[];
}

const EMBERFALL_TABLES = [
  "white",
  "blue",
  "black",
  "red",
  "green",
  "multicolor",
  "colorless",
  "lands",
];

export function readMagicSets(): MagicSampleSet[] {
  return [
    {
      code: "emb",
      name: "Emberfall",
      releaseDate: "2026-11-13",
      rows: EMBERFALL_TABLES.flatMap((name) => readTable(`emberfall/${name}`, magicRowSchema)),
    },
    {
      code: "wld",
      name: "Wildroot",
      releaseDate: "2026-07-17",
      rows: readTable("wildroot", magicRowSchema),
    },
    {
      code: "tdw",
      name: "Tidewrack",
      releaseDate: "2026-03-20",
      rows: readTable("tidewrack", magicRowSchema),
    },
  ];
}
