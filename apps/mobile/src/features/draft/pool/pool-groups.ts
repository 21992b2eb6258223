import { groupBy, sortByKey } from "@cardloft/rules/arrays";
import { isLand, type Card } from "@cardloft/rules/cards";

export interface PoolGroup {
  /** A `ManaColor`, `C` for colourless spells, `multicolor` or `lands`. */
  key: string;
  cards: Card[];
}

export interface CurveColumn {
  label: string;
  cards: Card[];
}

const CURVE_COLUMNS = [
  { label: "1–2", maximumManaValue: 2 },
  { label: "3", maximumManaValue: 3 },
  { label: "4", maximumManaValue: 4 },
  { label: "5+", maximumManaValue: Infinity },
];

export const CURVE_COLUMN_COUNT = CURVE_COLUMNS.length;

function getGroupKey(card: Card): string {
  if (isLand(card)) {
    return "lands";
  }
  return card.colors.length > 1 ? "multicolor" : (card.colors[0] ?? "C");
}

/** Groups `pool` by colour, the largest group first and lands last. */
export function groupByColor(pool: readonly Card[]): PoolGroup[] {
  const getRank = ({ key, cards }: PoolGroup) => (key === "lands" ? 0 : cards.length);
  return [...groupBy(pool, getGroupKey)]
    .map(([key, cards]) => ({ key, cards }))
    .sort((first, second) => getRank(second) - getRank(first));
}

/** Returns all four columns, empty ones included, each sorted by mana value and name. */
export function groupByCurve(cards: readonly Card[]): CurveColumn[] {
  const sortedCards = sortByKey(cards, (card) => card.name).sort(
    (first, second) => first.manaValue - second.manaValue,
  );
  const cardsByColumn = groupBy(sortedCards, (card) =>
    CURVE_COLUMNS.find((column) => card.manaValue <= column.maximumManaValue),
  );
  return CURVE_COLUMNS.map((column) => ({
    label: column.label,
    cards: cardsByColumn.get(column) ?? [],
  }));
}

/** Counts the spells of each colour, largest count first. A gold card counts for each colour. */
export function countSpellsByColor(pool: readonly Card[]): { color: string; count: number }[] {
  const colors = pool.filter((card) => !isLand(card)).flatMap((card) => card.colors);
  return [...groupBy(colors, (color) => color)]
    .map(([color, occurrences]) => ({ color, count: occurrences.length }))
    .sort((first, second) => second.count - first.count);
}

export function selectCardIds(pool: readonly Card[], pickIndexes: number[]): string[] {
  return pickIndexes.flatMap((pickIndex) => pool[pickIndex]?.id ?? []);
}
