import type { GameCode, Variant } from "../cards";

export const CONDITIONS = ["M", "NM", "LP", "MP", "HP", "D"] as const;
export type Condition = (typeof CONDITIONS)[number];

export const CONDITION_LABELS: Record<Condition, string> = {
  M: "Mint",
  NM: "Near mint",
  LP: "Lightly played",
  MP: "Moderately played",
  HP: "Heavily played",
  D: "Damaged",
};

/** Scryfall's language codes. */
export const LANGUAGES = [
  "en",
  "de",
  "fr",
  "it",
  "es",
  "pt",
  "ja",
  "ko",
  "ru",
  "zhs",
  "zht",
  "he",
  "la",
  "grc",
  "ar",
  "sa",
  "ph",
] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_LABELS: Record<Language, string> = {
  en: "English",
  de: "German",
  fr: "French",
  it: "Italian",
  es: "Spanish",
  pt: "Portuguese",
  ja: "Japanese",
  ko: "Korean",
  ru: "Russian",
  zhs: "Simplified Chinese",
  zht: "Traditional Chinese",
  he: "Hebrew",
  la: "Latin",
  grc: "Ancient Greek",
  ar: "Arabic",
  sa: "Sanskrit",
  ph: "Phyrexian",
};

export const MAX_ENTRY_QUANTITY = 9_999;
export const MAX_BINDER_LENGTH = 100;
export const MAX_NOTES_LENGTH = 2_000;

/** The attributes that the copies of one entry share. */
export interface EntryAttributes {
  variant: Variant;
  condition: Condition;
  language: Language;
  /** Empty when the copies are in no binder. */
  binder: string;
  notes: string;
  /** A proxy is owned but has no value. */
  isProxy: boolean;
  /** Opened in a simulated booster. Excluded from value and progress by default. */
  isVirtual: boolean;
}

export const DEFAULT_ENTRY_ATTRIBUTES: Omit<EntryAttributes, "variant"> = {
  condition: "NM",
  language: "en",
  binder: "",
  notes: "",
  isProxy: false,
  isVirtual: false,
};

/** Copies of one printing with equal attributes. */
export interface EntryContent extends EntryAttributes {
  game: GameCode;
  cardId: string;
  /** Identifies the card to the user when `cardId` is missing from the catalog. */
  cardName: string;
  quantity: number;
  /** Epoch milliseconds. */
  addedAt: number;
}

export interface CollectionEntry extends EntryContent {
  id: string;
}

/** Entries with equal keys hold interchangeable copies, so their quantities can be summed. */
export function getEntryKey(entry: EntryAttributes & { cardId: string }): string {
  const { cardId, variant, condition, language, binder, notes, isProxy, isVirtual } = entry;
  return JSON.stringify([cardId, variant, condition, language, binder, notes, isProxy, isVirtual]);
}

export function sumQuantities(items: readonly { quantity: number }[]): number {
  return items.reduce((sum, item) => sum + item.quantity, 0);
}
