import { hasType, isBasicLand, isLand, type Card, type ManaColor } from "../cards";
import { countCards } from "./deck";
import { countManaSymbols } from "./statistics";

const ANY_COLOR_PATTERN = /mana of any color|mana of the chosen color|for a basic land card/;
const MAX_NONBASIC_LAND_COUNT = 6;
const MIN_SOURCE_COUNT = 2;

/** True for the five basic lands that a Limited player adds freely: not snow lands or Wastes. */
export function isUnlimitedBasicLand(card: Card): boolean {
  return isBasicLand(card) && !hasType(card, "Snow") && card.colorIdentity.length === 1;
}

/** Returns the elements of `colors` that `land` can produce or fetch. */
function getSourceColors(land: Card, colors: readonly ManaColor[]): ManaColor[] {
  return ANY_COLOR_PATTERN.test(land.faces[0].rulesText)
    ? [...colors]
    : colors.filter((color) => land.colorIdentity.includes(color));
}

function selectNonbasicLands(pool: readonly Card[], colors: readonly ManaColor[]): Card[] {
  return pool
    .filter((card) => isLand(card) && !isBasicLand(card))
    .filter((land) => {
      const sourceColorCount = getSourceColors(land, colors).length;
      const hasOffColor = land.colorIdentity.some((color) => !colors.includes(color));
      return sourceColorCount >= (hasOffColor ? 2 : 1);
    })
    .sort((first, second) => second.draftRating - first.draftRating)
    .slice(0, MAX_NONBASIC_LAND_COUNT);
}

interface LandRequest {
  pool: readonly Card[];
  basicLands: readonly Card[];
  spells: readonly Card[];
  colors: readonly ManaColor[];
  landCount: number;
}

/**
 * Returns `landCount` lands: the pool's nonbasic lands in `colors`, then basic lands, allocated by
 * the Sainte-Laguë method so that each colour's sources are proportional to its mana symbols,
 * with at least `MIN_SOURCE_COUNT` for a splash.
 * Returns fewer when neither `basicLands` nor `pool` has a basic land of those colours.
 */
export function suggestLands({ pool, basicLands, spells, colors, landCount }: LandRequest): Card[] {
  const symbolCountByColor = countManaSymbols(countCards(spells));
  const lands = selectNonbasicLands(pool, colors);
  const draftedBasicLands = pool.filter(isBasicLand);
  const unlimitedLands = [...basicLands, ...pool.filter(isUnlimitedBasicLand)];
  const getPriority = (color: ManaColor) => {
    const sourceCount = lands.filter((land) => getSourceColors(land, [color]).length > 0).length;
    const symbolCount = symbolCountByColor[color];
    const isBelowMinimum = symbolCount > 0 && sourceCount < MIN_SOURCE_COUNT;
    return isBelowMinimum ? Number.MAX_SAFE_INTEGER : symbolCount / (2 * sourceCount + 1);
  };

  while (lands.length < landCount) {
    const candidates = [...draftedBasicLands, ...unlimitedLands];
    const land = [...colors]
      .sort((first, second) => getPriority(second) - getPriority(first))
      .flatMap((color) => candidates.filter((card) => card.colorIdentity.includes(color)))[0];
    if (land === undefined) {
      break;
    }
    lands.push(land);
    if (draftedBasicLands.includes(land)) {
      draftedBasicLands.splice(draftedBasicLands.indexOf(land), 1);
    }
  }
  return lands;
}
