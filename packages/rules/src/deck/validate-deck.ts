import { groupBy } from "../arrays";
import type { LegalityFormat } from "../cards";
import { findCommanderProblems } from "./commander-problems";
import { getCopyLimit } from "./copy-limit";
import {
  getZoneEntries,
  isAvailableEntry,
  sumCounts,
  type AvailableDeckEntry,
  type DeckEntry,
  type DeckFormat,
} from "./deck";
import { isWarning, type DeckProblem } from "./problems";

interface FormatRules {
  /** Counts the main deck and the commanders. */
  deckSize: number;
  isDeckSizeExact: boolean;
  sideboardLimit: number;
  /** Null when the format has no limit, whatever a card's text says. */
  copyLimit: number | null;
  legalityFormat: LegalityFormat | null;
}

export const RULES_BY_FORMAT: Record<DeckFormat, FormatRules> = {
  limited: {
    deckSize: 40,
    isDeckSizeExact: false,
    sideboardLimit: Infinity,
    copyLimit: null,
    legalityFormat: null,
  },
  standard: {
    deckSize: 60,
    isDeckSizeExact: false,
    sideboardLimit: 15,
    copyLimit: 4,
    legalityFormat: "standard",
  },
  commander: {
    deckSize: 100,
    isDeckSizeExact: true,
    sideboardLimit: Infinity,
    copyLimit: 1,
    legalityFormat: "commander",
  },
};

/** Counts the main deck and the commanders. */
export function getDeckSize(entries: readonly DeckEntry[]): number {
  return sumCounts(getZoneEntries(entries, "main", "commander"));
}

function findSizeProblems(entries: readonly DeckEntry[], rules: FormatRules): DeckProblem[] {
  const problems: DeckProblem[] = [];
  const cardCount = getDeckSize(entries);
  const requiredCount = rules.deckSize;
  if (cardCount < requiredCount) {
    problems.push({ kind: "tooFewCards", cardCount, requiredCount, entries: [] });
  } else if (cardCount > requiredCount && rules.isDeckSizeExact) {
    problems.push({ kind: "tooManyCards", cardCount, requiredCount, entries: [] });
  }
  const sideboard = getZoneEntries(entries, "side");
  if (sumCounts(sideboard) > rules.sideboardLimit) {
    problems.push({
      kind: "sideboardTooLarge",
      cardCount: sumCounts(sideboard),
      limit: rules.sideboardLimit,
      entries: sideboard,
    });
  }
  return problems;
}

function findCopyProblems(entries: AvailableDeckEntry[], formatLimit: number): DeckProblem[] {
  const entriesByName = groupBy(entries, ({ card }) => card.name);
  return [...entriesByName].flatMap(([cardName, copies]): DeckProblem[] => {
    const cardCount = sumCounts(copies);
    if (cardCount === 1) {
      return [];
    }
    const limit = getCopyLimit(copies[0].card, formatLimit);
    return cardCount > limit
      ? [{ kind: "tooManyCopies", cardName, cardCount, limit, entries: copies }]
      : [];
  });
}

function findLegalityProblems(entries: AvailableDeckEntry[], format: LegalityFormat) {
  const problems: DeckProblem[] = [
    { kind: "banned", entries: entries.filter(({ card }) => card.legalities[format] === "banned") },
    {
      kind: "notLegal",
      entries: entries.filter(({ card }) => card.legalities[format] === "not_legal"),
    },
  ];
  return problems.filter((problem) => problem.entries.length > 0);
}

/** Returns every problem of a deck, errors before warnings. An empty result means valid. */
export function validateDeck(format: DeckFormat, entries: readonly DeckEntry[]): DeckProblem[] {
  const rules = RULES_BY_FORMAT[format];
  const availableEntries = entries.filter(isAvailableEntry);
  const unavailableEntries = entries.filter(({ card }) => card === null);

  const problems = findSizeProblems(entries, rules);
  if (format === "commander") {
    problems.push(...findCommanderProblems(entries));
  }
  if (rules.copyLimit !== null) {
    problems.push(...findCopyProblems(availableEntries, rules.copyLimit));
  }
  if (rules.legalityFormat !== null) {
    problems.push(...findLegalityProblems(availableEntries, rules.legalityFormat));
  }
  if (unavailableEntries.length > 0) {
    problems.push({ kind: "unavailable", entries: unavailableEntries });
  }
  return [...problems.filter((problem) => !isWarning(problem)), ...problems.filter(isWarning)];
}
