import { z } from "zod";

import { getFileName } from "./source";

export function isIsoDate(text: string): boolean {
  return z.iso.date().safeParse(text).success;
}

export function toIsoDate(date: Date): string {
  return date.toISOString().slice(0, "YYYY-MM-DD".length);
}

/** Reads the date from a name such as `cards-20260721211623.jsonl` or `cards-2026-07-21.json`. */
export function getFileNameDate(location: string): string | null {
  const match = /(?<!\d)(20\d\d)-?(\d\d)-?(\d\d)/.exec(getFileName(location));
  const date = match?.slice(1).join("-");
  return date !== undefined && isIsoDate(date) ? date : null;
}
