import type { DeckFormat } from "@cardloft/rules/deck";

import type { DecklistZone } from "./decklist";

const ZONE_PATTERNS: [DecklistZone, RegExp][] = [
  ["main", /^(deck|deck ?list|main|md|main[ -]?(board|deck))$/i],
  ["side", /^(sb|side|side[ -]?(board|deck))$/i],
  ["commander", /^(commanders?|commander\(s\)|command zone|partners)$/i],
  ["companion", /^companions?$/i],
  ["excluded", /^(maybe|maybe[ -]?board|considering|stickers|attractions)$/i],
];

const FORMAT_PATTERNS: [DeckFormat, RegExp][] = [
  ["standard", /^standard$/i],
  ["limited", /^(limited|draft|sealed)$/i],
  ["commander", /^(commander|edh)$/i],
];

/** Returns the zone that a heading, category or CSV cell such as `Sideboard` names. */
export function parseZoneLabel(label: string): DecklistZone | null {
  return ZONE_PATTERNS.find(([, pattern]) => pattern.test(label.trim()))?.[0] ?? null;
}

export function parseFormatLabel(label: string): DeckFormat | null {
  return FORMAT_PATTERNS.find(([, pattern]) => pattern.test(label.trim()))?.[0] ?? null;
}

/**
 * Returns the zone of the first of Archidekt's comma-separated `categories` that names one, as in
 * `Commander{top}` or `Ideas{noDeck},Ramp`.
 */
export function parseCategoryZone(categories: string): DecklistZone | null {
  const zones = categories.split(",").map((category) => {
    const zone = parseZoneLabel(category.replace(/\{\w+\}/g, ""));
    return zone ?? (/\{noDeck\}/i.test(category) ? "excluded" : null);
  });
  return zones.find((zone) => zone !== null) ?? null;
}

/** Returns null for blank `text` and NaN for text that is not a quantity such as `4` or `4x`. */
export function parseQuantity(text: string): number | null {
  const digits = text
    .normalize("NFKC")
    .trim()
    .replace(/\s?[x×]$/i, "");
  return digits === "" ? null : Number(digits.replace(",", "."));
}
