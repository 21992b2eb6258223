import { pokemonCardImporter, pokemonSetImporter } from "./pokemon";
import type { RecordImporter } from "./records";
import { scryfallBulkDataImporter, scryfallCardImporter, scryfallSetImporter } from "./scryfall";

/** Each JSON object goes to the first importer that accepts it. A new game adds its own here. */
export const RECORD_IMPORTERS: RecordImporter[] = [
  scryfallCardImporter,
  scryfallSetImporter,
  scryfallBulkDataImporter,
  pokemonCardImporter,
  pokemonSetImporter,
];
