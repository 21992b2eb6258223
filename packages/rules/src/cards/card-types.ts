import type { Card } from "./card";

/** Magic's card types, in display order. */
export const CARD_TYPES = [
  "Creature",
  "Planeswalker",
  "Battle",
  "Instant",
  "Sorcery",
  "Artifact",
  "Enchantment",
  "Land",
] as const;

type CardWithFaces = Pick<Card, "faces">;

/** Tests the front face for a supertype, type or subtype, such as `Legendary` or `Land`. */
export function hasType(card: CardWithFaces, type: string): boolean {
  return ` ${card.faces[0].typeLine} `.includes(` ${type} `);
}

export function isLand(card: CardWithFaces): boolean {
  return hasType(card, "Land");
}

/** True for every land with the Basic supertype, snow basics and Wastes included. */
export function isBasicLand(card: CardWithFaces): boolean {
  return hasType(card, "Basic") && isLand(card);
}

export function isCreature(card: CardWithFaces): boolean {
  return hasType(card, "Creature");
}
