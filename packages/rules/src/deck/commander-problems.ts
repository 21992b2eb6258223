import { MANA_COLORS, type ManaColor } from "../cards";
import {
  canBeCommander,
  canBeSoleCommander,
  canPairCommanders,
  getCombinedIdentity,
  hasChosenColor,
  isCompanion,
} from "./commander";
import {
  expandCardCounts,
  getZoneEntries,
  isAvailableEntry,
  sumCounts,
  type AvailableDeckEntry,
  type DeckEntry,
} from "./deck";
import type { DeckProblem } from "./problems";

const MAX_COMMANDER_COUNT = 2;

function findCommandZoneProblems(entries: DeckEntry[]): DeckProblem[] {
  if (entries.length === 0) {
    return [{ kind: "missingCommander", entries }];
  }
  if (sumCounts(entries) > MAX_COMMANDER_COUNT) {
    return [{ kind: "tooManyCommanders", entries }];
  }
  if (!entries.every(isAvailableEntry)) {
    return [];
  }
  const ineligibleEntries = entries.filter(({ card }) => !canBeCommander(card));
  if (ineligibleEntries.length > 0) {
    return [{ kind: "ineligibleCommander", entries: ineligibleEntries }];
  }
  const [firstCard, secondCard] = expandCardCounts(entries);
  if (firstCard && secondCard) {
    return canPairCommanders(firstCard, secondCard)
      ? []
      : [{ kind: "invalidCommanderPair", entries }];
  }
  return firstCard && canBeSoleCommander(firstCard) ? [] : [{ kind: "loneBackground", entries }];
}

/** A commander whose colour the player chooses takes the colour that most other cards need. */
function resolveIdentity(commanders: AvailableDeckEntry[], others: AvailableDeckEntry[]) {
  const printedIdentity = getCombinedIdentity(commanders.map(({ card }) => card));
  const countCardsOfColor = (color: ManaColor) =>
    sumCounts(others.filter(({ card }) => card.colorIdentity.includes(color)));
  const chosenColors = MANA_COLORS.filter((color) => !printedIdentity.includes(color))
    .sort((first, second) => countCardsOfColor(second) - countCardsOfColor(first))
    .slice(0, sumCounts(commanders.filter(({ card }) => hasChosenColor(card))));
  return MANA_COLORS.filter((color) => [...printedIdentity, ...chosenColors].includes(color));
}

function findIdentityProblems(commanders: DeckEntry[], others: DeckEntry[]): DeckProblem[] {
  if (commanders.length === 0 || !commanders.every(isAvailableEntry)) {
    return [];
  }
  const availableEntries = others.filter(isAvailableEntry);
  const identity = resolveIdentity(commanders, availableEntries);
  const entries = availableEntries.filter(({ card }) =>
    card.colorIdentity.some((color) => !identity.includes(color)),
  );
  return entries.length > 0 ? [{ kind: "outsideIdentity", identity, entries }] : [];
}

/** Checks the command zone, the colour identity and the sideboard of a Commander deck. */
export function findCommanderProblems(entries: readonly DeckEntry[]): DeckProblem[] {
  const commanders = getZoneEntries(entries, "commander");
  const sideboard = getZoneEntries(entries, "side");
  const companion = sideboard.find(({ card }) => card !== null && isCompanion(card));
  const playedEntries = entries.filter((entry) => entry.zone === "main" || entry === companion);
  const unusedEntries = sideboard.filter((entry) => entry !== companion);

  const problems = [
    ...findCommandZoneProblems(commanders),
    ...findIdentityProblems(commanders, playedEntries),
  ];
  if (unusedEntries.length > 0) {
    problems.push({ kind: "unusedSideboard", entries: unusedEntries });
  }
  return problems;
}
