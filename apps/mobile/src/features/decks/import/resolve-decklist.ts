import {
  getCardsByIds,
  resolveCardReferences,
  type CatalogDatabase,
} from "@cardloft/catalog/queries";
import {
  parseDecklist,
  type Decklist,
  type DecklistLine,
  type DecklistZone,
} from "@cardloft/formats/decklist";
import type { Card } from "@cardloft/rules/cards";
import { MAX_CARD_COUNT } from "@cardloft/rules/deck";

export interface ResolvedLine extends DecklistLine {
  card: Card | null;
  /** True when the line names a set that has no such printing in the catalog. */
  isPrintingReplaced: boolean;
}

export interface ResolvedDecklist extends Decklist {
  lines: ResolvedLine[];
}

export type LineProblem = "invalidQuantity" | "possibleHeading" | "unknownCard" | "notDeckCard";

/** Parses `text` and matches its lines to the catalog. Throws `DecklistError` for unusable input. */
export async function resolveDecklist(
  database: CatalogDatabase,
  text: string,
): Promise<ResolvedDecklist> {
  const decklist = parseDecklist(text);
  const references = decklist.lines.map((line) => line.reference);
  const matches = await resolveCardReferences(database, references, "mtg");
  const cardById = await getCardsByIds(
    database,
    matches.flatMap((match) => match?.card.id ?? []),
  );
  const lines = decklist.lines.map((line, index) => {
    const match = matches[index];
    const { setCode, collectorNo } = line.reference;
    const isSetMissing = Boolean(setCode) && match?.matchedBy === "name";
    const isNumberMissing = Boolean(collectorNo) && match?.matchedBy === "setAndName";
    return {
      ...line,
      card: cardById.get(match?.card.id ?? "") ?? null,
      isPrintingReplaced: isSetMissing || isNumberMissing,
    };
  });
  return { ...decklist, lines };
}

function isValidQuantity(quantity: number): boolean {
  return Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_CARD_COUNT;
}

/** Returns why `line` cannot be imported, or null when it can. */
export function getLineProblem(line: ResolvedLine): LineProblem | null {
  const { quantity, card, isPossibleHeading } = line;
  if (quantity === null && isPossibleHeading) {
    return "possibleHeading";
  }
  if (quantity !== null && !isValidQuantity(quantity)) {
    return "invalidQuantity";
  }
  if (card === null) {
    return "unknownCard";
  }
  return card.isDeckCard && card.game === "mtg" ? null : "notDeckCard";
}

/** A line without a quantity is one copy, unless it names no card or may be a heading. */
export function getLineQuantity({ quantity, card, isPossibleHeading }: ResolvedLine): number {
  if (quantity === null) {
    return card === null || isPossibleHeading ? 0 : 1;
  }
  return isValidQuantity(quantity) ? quantity : 0;
}

export function sumLineQuantities(lines: readonly ResolvedLine[]): number {
  return lines.reduce((sum, line) => sum + getLineQuantity(line), 0);
}

/** Counts `lines` by the zones that the file marks. */
export function summarizeLines(lines: readonly ResolvedLine[]) {
  const sumZone = (zone: DecklistZone) =>
    sumLineQuantities(lines.filter((line) => line.zone === zone));
  return {
    totalQuantity: sumLineQuantities(lines),
    matchedQuantity: sumLineQuantities(lines.filter((line) => getLineProblem(line) === null)),
    quantityByZone: {
      main: sumZone("main"),
      side: sumZone("side"),
      commander: sumZone("commander"),
      companion: sumZone("companion"),
      excluded: sumZone("excluded"),
    },
  };
}
