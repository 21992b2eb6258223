import type { CatalogCard, CatalogSet } from "../writer";

export interface SetRecord extends Omit<CatalogSet, "boosterSlots" | "isDraftable"> {
  /** Booster eligibility is inferred for such a set where its cards do not state it. */
  isSoldInBoosters?: boolean;
}

/** Scryfall's description of a bulk file. */
export interface BulkFileRecord {
  type: "bulkFile";
  kind: string;
  url: string;
  priceDate: string;
}

export interface RatingRecord {
  type: "rating";
  setId: string;
  name: string;
  averagePick: number;
  winRate: number | null;
}

export interface PickRecord {
  type: "pick";
  setId: string;
  name: string;
  /** Counted from 1. */
  pickNo: number;
}

/** One row of a source, in a form that no longer depends on the source's format. */
export type SourceRecord =
  /** `set` is what the card says about its set. A record of type `set` overrides it. */
  | { type: "card"; card: CatalogCard; set: SetRecord | null }
  | { type: "set"; set: SetRecord }
  | { type: "leftOut" }
  | BulkFileRecord
  | RatingRecord
  | PickRecord;

/** Reads one kind of JSON object. */
export interface RecordImporter {
  accepts(object: Record<string, unknown>): boolean;
  /** Throws for a bad row, which is then counted and reported. */
  parse(object: Record<string, unknown>): SourceRecord;
}
