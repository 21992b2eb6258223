import { hasType, isCreature, MANA_COLORS, type Card, type ManaColor } from "../cards";

type CardWithFaces = Pick<Card, "faces">;

/** Returns the lines of the front face's rules text, without reminder text. */
function getAbilities(card: CardWithFaces): string[] {
  return card.faces[0].rulesText.split("\n").map((line) => line.replace(/\(.*\)/, "").trim());
}

function hasAbility(card: CardWithFaces, pattern: RegExp): boolean {
  return getAbilities(card).some((ability) => pattern.test(ability));
}

function isLegendaryBackground(card: CardWithFaces): boolean {
  return hasType(card, "Legendary") && hasType(card, "Background");
}

/** Comprehensive Rules 903.3. False for a Background that needs a second commander. */
export function canBeSoleCommander(card: CardWithFaces): boolean {
  const hasCommanderType =
    isCreature(card) ||
    hasType(card, "Vehicle") ||
    (hasType(card, "Spacecraft") && card.faces[0].power !== undefined) ||
    hasAbility(card, /isn['’]t on the battlefield, it['’]s an? .*creature/);
  return (
    (hasType(card, "Legendary") && hasCommanderType) || hasAbility(card, /can be your commander/i)
  );
}

/** True when `card` can be in the command zone, alone or as one of two commanders. */
export function canBeCommander(card: CardWithFaces): boolean {
  return canBeSoleCommander(card) || isLegendaryBackground(card);
}

/** True for plain partner and for each `Partner—text` group, when both cards have the same one. */
function sharesPartnerAbility(card: CardWithFaces, otherCard: CardWithFaces): boolean {
  return getAbilities(card).some(
    (ability) => /^Partner(—.+)?$/.test(ability) && getAbilities(otherCard).includes(ability),
  );
}

function hasPartnerWith(card: CardWithFaces, otherCard: CardWithFaces): boolean {
  return getAbilities(card).includes(`Partner with ${otherCard.faces[0].name}`);
}

function isDoctor(card: CardWithFaces): boolean {
  return /^Legendary .*Creature — Time Lord Doctor$/.test(card.faces[0].typeLine);
}

function acceptsSecondCommander(card: CardWithFaces, secondCard: CardWithFaces): boolean {
  return (
    (hasAbility(card, /^Choose a Background$/) && isLegendaryBackground(secondCard)) ||
    (hasAbility(card, /^Doctor['’]s companion$/) && isDoctor(secondCard))
  );
}

/** Comprehensive Rules 702.124: true when the two cards can be commanders together. */
export function canPairCommanders(firstCard: CardWithFaces, secondCard: CardWithFaces): boolean {
  if (!canBeCommander(firstCard) || !canBeCommander(secondCard)) {
    return false;
  }
  return (
    sharesPartnerAbility(firstCard, secondCard) ||
    (hasPartnerWith(firstCard, secondCard) && hasPartnerWith(secondCard, firstCard)) ||
    acceptsSecondCommander(firstCard, secondCard) ||
    acceptsSecondCommander(secondCard, firstCard)
  );
}

/** True when some other card can be a commander together with `card`. */
export function canHavePartner(card: CardWithFaces): boolean {
  return (
    hasAbility(card, /^(Partner\b|Choose a Background$|Doctor['’]s companion$)/) ||
    isLegendaryBackground(card) ||
    isDoctor(card)
  );
}

/** Comprehensive Rules 903.4b: the player adds one colour to this commander's identity. */
export function hasChosenColor(card: CardWithFaces): boolean {
  return hasAbility(card, /is your commander, choose a color before the game begins/);
}

export function isCompanion(card: CardWithFaces): boolean {
  return hasAbility(card, /^Companion —/);
}

/** Returns the union of the colour identities of `cards`, in WUBRG order. */
export function getCombinedIdentity(cards: readonly Card[]): ManaColor[] {
  return MANA_COLORS.filter((color) => cards.some((card) => card.colorIdentity.includes(color)));
}
