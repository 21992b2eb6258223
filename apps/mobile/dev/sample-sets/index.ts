import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";

import { readMagicSets, type MagicSampleSet } from "./magic-sets";
import { buildPokemonCards, POKEMON_SET } from "./pokemon-set";
import { buildScryfallCards, buildScryfallSetList } from "./scryfall-objects";

const PRICE_DATE = "2027-01-09";

function formatRatings(sets: MagicSampleSet[]): string {
  const ratings = sets.flatMap(({ code, rows }) =>
    rows
      .filter((row) => row.averagePick !== undefined)
      .map(({ name, averagePick }) => [code, name, averagePick, ""]),
  );
  return Papa.unparse({ fields: ["set", "name", "averagePick", "winRate"], data: ratings });
}

/** Writes the sample sets into `outputDirectory` as source files for the catalog builder. */
export function writeSampleSources(outputDirectory: string): void {
  const magicSets = readMagicSets();
  const contentByFileName = {
    [`default-cards-${PRICE_DATE.replaceAll("-", "")}.jsonl`]: buildScryfallCards(magicSets)
      .map((card) => `${JSON.stringify(card)}\n`)
      .join(""),
    "sets.json": JSON.stringify(buildScryfallSetList(magicSets)),
    "ratings.csv": formatRatings(magicSets),
    "pokemon-cards.json": JSON.stringify({ data: buildPokemonCards(PRICE_DATE) }),
    "pokemon-sets.json": JSON.stringify([POKEMON_SET]),
  };
  mkdirSync(outputDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    writeFileSync(path.join(outputDirectory, fileName), content);
  }
}
