import { getLatestPriceDate } from "../writer";
import { assembleContent } from "./assemble-content";
import type { BuildReport, SourceReport } from "./build-report";
import { readSource, type ReadOptions } from "./read-source";
import { RecordStore } from "./record-store";
import { isIsoDate } from "./sources/price-date";
import { isUrl, listSources } from "./sources/source";
import { writeOutput } from "./write-output";

export { DATABASE_FILE_NAME, SERVER_EXPORT_FILE_NAME } from "./write-output";

export interface BuildOptions {
  /** Files, directories and URLs. */
  sources: string[];
  outputDirectory: string;
  /** `YYYY-MM-DD`. Applies to every card that has prices but no date of its own. */
  priceDate?: string;
  onProgress?(message: string): void;
}

/**
 * Downloads the bulk file that a metadata source describes. Metadata saved to disk beside Magic
 * card files describes those files instead, and only supplies their price date.
 */
async function applyBulkMetadata(options: ReadOptions): Promise<SourceReport[]> {
  const { bulkFiles } = options.store;
  const bulkFile = bulkFiles.find((file) => file.kind === "default_cards") ?? bulkFiles[0];
  if (bulkFile === undefined) {
    return [];
  }
  const priceDate = options.priceDate ?? bulkFile.priceDate;
  const magicCards = options.store.listCards().filter((card) => card.game === "mtg");
  if (isUrl(bulkFile.location) || magicCards.length === 0) {
    const source = { location: bulkFile.url, isDirectoryEntry: false };
    return [await readSource(source, { ...options, priceDate })];
  }
  options.onProgress(`Using ${bulkFile.location} for the price date only`);
  for (const card of magicCards) {
    card.priceDate &&= priceDate;
  }
  return [];
}

/** Builds `catalog.db` and `catalog.jsonl.gz`. When it throws, the previous output is intact. */
export async function buildCatalog(options: BuildOptions): Promise<BuildReport> {
  const { outputDirectory, priceDate, onProgress = () => {} } = options;
  if (priceDate !== undefined && !isIsoDate(priceDate)) {
    throw new Error(`priceDate must be a date in the form YYYY-MM-DD, got "${priceDate}"`);
  }

  const store = new RecordStore();
  const readOptions = { store, priceDate, onProgress };
  const sourceReports: SourceReport[] = [];
  for (const source of await listSources(options.sources)) {
    sourceReports.push(await readSource(source, readOptions));
  }
  sourceReports.push(...(await applyBulkMetadata(readOptions)));

  const content = assembleContent(store);
  onProgress(`Writing ${content.cards.length} printings to ${outputDirectory}`);
  await writeOutput(outputDirectory, content);
  return {
    sources: sourceReports,
    printingCount: content.cards.length,
    setCount: content.sets.length,
    draftableSetCount: content.sets.filter((set) => set.isDraftable).length,
    ratingCount: content.ratings.length,
    unusedRatingCount: store.listRatings().length - content.ratings.length,
    unknownRatingNames: content.unknownRatingNames,
    priceDate: getLatestPriceDate(content.cards),
  };
}
