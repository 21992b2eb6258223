import type { Card } from "@cardloft/rules/cards";
import {
  createEntryTarget,
  expandCardCounts,
  getZoneEntries,
  inferCommanders,
  isAvailableEntry,
  mergeEntries,
  resemblesCommanderDeck,
  RULES_BY_FORMAT,
  type AvailableDeckEntry,
  type DeckFormat,
} from "@cardloft/rules/deck";

import {
  getLineProblem,
  getLineQuantity,
  sumLineQuantities,
  type ResolvedDecklist,
  type ResolvedLine,
} from "./resolve-decklist";

/**
 * Converts the importable lines to entries, in file order. The maybeboard is left out, and a
 * companion joins the sideboard unless the file already lists it there.
 */
export function buildEntries(lines: readonly ResolvedLine[]): AvailableDeckEntry[] {
  const validLines = lines.filter((line) => getLineProblem(line) === null);
  const sideboardNames = getZoneEntries(validLines, "side").map(({ card }) => card?.name);
  const entries = validLines.flatMap((line) => {
    const { card, zone } = line;
    if (
      !card ||
      zone === "excluded" ||
      (zone === "companion" && sideboardNames.includes(card.name))
    ) {
      return [];
    }
    const target = createEntryTarget(card, zone === "companion" ? "side" : zone);
    return { ...target, count: getLineQuantity(line) };
  });
  return mergeEntries(entries).filter(isAvailableEntry);
}

/** Returns the format that the file states or, failing that, the one that its contents suggest. */
export function inferFormat({ format, lines }: ResolvedDecklist): DeckFormat {
  if (format !== null) {
    return format;
  }
  if (
    lines.some((line) => line.zone === "commander") ||
    resemblesCommanderDeck(buildEntries(lines))
  ) {
    return "commander";
  }
  const mainQuantity = sumLineQuantities(getZoneEntries(lines, "main"));
  const { limited, standard } = RULES_BY_FORMAT;
  // Between the two deck sizes, a list is taken to be the nearer one.
  const isLimitedSize =
    mainQuantity >= limited.deckSize && mainQuantity < (limited.deckSize + standard.deckSize) / 2;
  return isLimitedSize ? "limited" : "standard";
}

/** Returns the commanders that the file marks or, when it marks none, the inferred ones. */
export function findCommanders(lines: readonly ResolvedLine[]): {
  cards: Card[];
  isInferred: boolean;
} {
  const entries = buildEntries(lines);
  const isInferred = lines.every((line) => line.zone !== "commander");
  const commanders = isInferred ? inferCommanders(entries) : getZoneEntries(entries, "commander");
  return { cards: expandCardCounts(commanders), isInferred };
}
