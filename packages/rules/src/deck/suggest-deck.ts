import {
  getSymbolColors,
  isCreature,
  isLand,
  MANA_COLORS,
  parseManaSymbols,
  type Card,
  type ManaColor,
} from "../cards";
import { suggestLands } from "./suggest-lands";

const DECK_SIZE = 40;
const SPELL_COUNT = 23;
const TARGET_CREATURE_COUNT = 14;
const EXPENSIVE_MANA_VALUE = 5;
const MAX_EXPENSIVE_SPELL_COUNT = 5;
/** In `draftRating` points. */
const CREATURE_BONUS = 1;
const EXPENSIVE_SPELL_PENALTY = 2;

export interface SuggestedDeck {
  /** Usually two colours, in WUBRG order; more when no pair has 23 spells. */
  colors: ManaColor[];
  /** One element per copy. */
  spells: Card[];
  /** One element per copy. */
  lands: Card[];
}

/** Returns a predicate that tests whether lands of some colours can cast `card`. */
function createCastabilityTest(card: Card): (colors: readonly ManaColor[]) => boolean {
  const coloredSymbols = parseManaSymbols(card.faces[0].manaCost)
    .map(getSymbolColors)
    .filter((payable) => payable.length > 0);
  return (colors) =>
    coloredSymbols.every((payable) => payable.some((color) => colors.includes(color)));
}

function isCastable(card: Card, colors: readonly ManaColor[]): boolean {
  return createCastabilityTest(card)(colors);
}

function isExpensive(card: Card): boolean {
  return card.manaValue >= EXPENSIVE_MANA_VALUE;
}

/** Greedily takes the best rated spells, favouring creatures and a low curve. */
function selectSpells(candidates: readonly Card[]): Card[] {
  const remainingSpells = [...candidates];
  const spells: Card[] = [];
  while (spells.length < SPELL_COUNT && remainingSpells.length > 0) {
    const needsCreatures = spells.filter(isCreature).length < TARGET_CREATURE_COUNT;
    const isCurveFull = spells.filter(isExpensive).length >= MAX_EXPENSIVE_SPELL_COUNT;
    const scores = remainingSpells.map(
      (card) =>
        card.draftRating +
        (needsCreatures && isCreature(card) ? CREATURE_BONUS : 0) -
        (isCurveFull && isExpensive(card) ? EXPENSIVE_SPELL_PENALTY : 0),
    );
    spells.push(...remainingSpells.splice(scores.indexOf(Math.max(...scores)), 1));
  }
  return spells;
}

/** Returns the element of `colorOptions` whose 23 best castable spells have the highest total. */
function selectColors(spells: readonly Card[], colorOptions: ManaColor[][]): ManaColor[] {
  const rankedSpells = spells
    .map((card) => ({ rating: card.draftRating, isCastableWith: createCastabilityTest(card) }))
    .sort((first, second) => second.rating - first.rating);
  const totals = colorOptions.map((colors) =>
    rankedSpells
      .filter(({ isCastableWith }) => isCastableWith(colors))
      .slice(0, SPELL_COUNT)
      .reduce((sum, { rating }) => sum + rating, 0),
  );
  return colorOptions[totals.indexOf(Math.max(...totals))] ?? [];
}

function getColorExtensions(colors: readonly ManaColor[]): ManaColor[][] {
  return MANA_COLORS.filter((addedColor) => !colors.includes(addedColor)).map((addedColor) =>
    MANA_COLORS.filter((color) => color === addedColor || colors.includes(color)),
  );
}

/**
 * Builds a 40-card deck of 23 spells and 17 lands from `pool` (one element per copy).
 * `basicLands` holds one printing of each basic land, available in any number. When the best two
 * colours lack 23 spells, the best spells of further colours fill the remaining slots.
 */
export function suggestDeck(pool: readonly Card[], basicLands: readonly Card[]): SuggestedDeck {
  const poolSpells = pool.filter((card) => !isLand(card));
  const colorPairs = MANA_COLORS.flatMap((color) => getColorExtensions([color]));
  let colors = selectColors(poolSpells, colorPairs);
  const spells = selectSpells(poolSpells.filter((card) => isCastable(card, colors)));

  while (spells.length < Math.min(SPELL_COUNT, poolSpells.length)) {
    const offColorSpells = poolSpells.filter((card) => !isCastable(card, colors));
    colors = selectColors(offColorSpells, getColorExtensions(colors));
    const splashSpells = selectSpells(offColorSpells.filter((card) => isCastable(card, colors)));
    spells.push(...splashSpells.slice(0, SPELL_COUNT - spells.length));
  }

  const landCount = DECK_SIZE - spells.length;
  return { colors, spells, lands: suggestLands({ pool, basicLands, spells, colors, landCount }) };
}
