import { isNativeError } from "node:util/types";

import { readCsv } from "@cardloft/formats/csv";
import { z } from "zod";

import { createSourceReport, recordBadRow, type SourceReport } from "./build-report";
import { CSV_IMPORTERS, type CsvImporter } from "./ratings/csv-importers";
import { RECORD_IMPORTERS } from "./record-importers";
import type { RecordStore } from "./record-store";
import type { SourceRecord } from "./records";
import { readCsvRecords } from "./sources/csv-records";
import { isJson, readJsonRecords } from "./sources/json-records";
import { getFileNameDate, toIsoDate } from "./sources/price-date";
import { openSource, type Source, type SourceContent } from "./sources/source";

const PROGRESS_ROW_INTERVAL = 20_000;
const EXPECTED_FORMATS =
  "card or set objects in JSON, a CSV file with the columns set, name and averagePick, or a 17Lands draft file";

export interface ReadOptions {
  store: RecordStore;
  /** Overrides the date that the source's name or modification time gives. */
  priceDate: string | undefined;
  onProgress(message: string): void;
}

/** `parseRecord` returns null for a row of an unknown kind, and throws for a bad row. */
type Row = { lineNumber: number; parseRecord(): SourceRecord | null };

function parseJsonRecord(value: unknown): SourceRecord | null {
  if (typeof value !== "object" || value === null) {
    return null;
  }
  const object = value as Record<string, unknown>;
  return RECORD_IMPORTERS.find((importer) => importer.accepts(object))?.parse(object) ?? null;
}

function createHeaderTest({ requiredColumns }: CsvImporter) {
  return (columnKeys: string[]) => requiredColumns.every((key) => columnKeys.includes(key));
}

async function* iterateRows(content: SourceContent): AsyncGenerator<Row> {
  if (isJson(content)) {
    for await (const { lineNumber, parseValue } of readJsonRecords(content)) {
      yield { lineNumber, parseRecord: () => parseJsonRecord(parseValue()) };
    }
    return;
  }
  const importer = CSV_IMPORTERS.find((item) => readCsv(content.head, createHeaderTest(item)));
  if (importer) {
    const columnKeys = [...importer.requiredColumns, ...importer.optionalColumns];
    const records = readCsvRecords(content.textChunks, createHeaderTest(importer), columnKeys);
    for await (const { lineNumber, parseValue } of records) {
      yield { lineNumber, parseRecord: () => importer.parse(parseValue()) };
    }
  }
}

export function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`).join("; ");
  }
  if (!isNativeError(error)) {
    return String(error);
  }
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

function tryParseRow(row: Row, report: SourceReport): SourceRecord | null {
  try {
    const record = row.parseRecord();
    if (record === null) {
      recordBadRow(report, row.lineNumber, "Not a card, set or bulk-data object");
    }
    report.isRecognized ||= record !== null;
    return record;
  } catch (error) {
    report.isRecognized = true;
    recordBadRow(report, row.lineNumber, describeError(error));
    return null;
  }
}

/** Dates the prices of a card that has no date of its own. */
function assignPriceDate(record: SourceRecord, priceDate: string | null): void {
  if (record.type === "card" && Object.keys(record.card.priceCentsByVariant).length > 0) {
    record.card.priceDate ??= priceDate;
    if (record.card.priceDate === null) {
      throw new Error("The source has prices but no date; pass --price-date");
    }
  }
}

async function readRows(source: Source, options: ReadOptions): Promise<SourceReport> {
  const { location } = source;
  const content = await openSource(location);
  const priceDate =
    options.priceDate ??
    getFileNameDate(location) ??
    (content.modifiedAt && toIsoDate(content.modifiedAt));
  const report = createSourceReport(location);

  for await (const row of iterateRows(content)) {
    report.rowCount += 1;
    const record = tryParseRow(row, report);
    if (record) {
      assignPriceDate(record, priceDate);
      options.store.addRecord(record, location);
      report.leftOutRowCount += Number(record.type === "leftOut");
    }
    if (report.rowCount % PROGRESS_ROW_INTERVAL === 0) {
      options.onProgress(`  ${report.rowCount} rows`);
    }
  }

  if (!report.isRecognized && !source.isDirectoryEntry) {
    throw new Error(`Unrecognised content; expected ${EXPECTED_FORMATS}`);
  }
  if (report.isRecognized && report.badRowCount === report.rowCount) {
    throw new Error(`Every row is bad; the first is on ${report.badRowMessages[0]}`);
  }
  return report;
}

/** Adds the records of `source` to `options.store`. Throws when the source cannot be read whole. */
export async function readSource(source: Source, options: ReadOptions): Promise<SourceReport> {
  options.onProgress(`Reading ${source.location}`);
  try {
    return await readRows(source, options);
  } catch (error) {
    throw new Error(`Cannot read ${source.location}: ${describeError(error)}`);
  }
}
