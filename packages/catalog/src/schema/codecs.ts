import {
  LEGALITY_FORMATS,
  type Card,
  type CardFace,
  type GameCode,
  type Legality,
} from "@cardloft/rules/cards";

export function getSetId(game: GameCode, setCode: string): string {
  return `${game}:${setCode.toLowerCase()}`;
}

export const LEGALITIES: Legality[] = ["not_legal", "legal", "restricted", "banned"];

/** Encodes one digit per entry of `LEGALITY_FORMATS`. */
export function encodeLegalities(legalities: Card["legalities"]): string {
  return LEGALITY_FORMATS.map((format) => LEGALITIES.indexOf(legalities[format])).join("");
}

export function decodeLegalities(digits: string): Card["legalities"] {
  const entries = LEGALITY_FORMATS.map((format, index) => [
    format,
    LEGALITIES[Number(digits[index])],
  ]);
  return Object.fromEntries(entries) as Card["legalities"];
}

type CardSummary = Pick<Card, "name" | "typeLine">;
type FaceTuple = [manaCost: string, rulesText: string, colors: string[], rest: Partial<CardFace>];

/** Encodes faces as JSON tuples, omitting a `name` or `typeLine` that equals the card's. */
export function encodeFaces(card: CardSummary & Pick<Card, "faces">): string {
  const tuples = card.faces.map(
    ({ manaCost, rulesText, colors, name, typeLine, ...rest }): FaceTuple => [
      manaCost,
      rulesText,
      colors,
      {
        ...(name !== card.name && { name }),
        ...(typeLine !== card.typeLine && { typeLine }),
        ...rest,
      },
    ],
  );
  return JSON.stringify(tuples);
}

export function decodeFaces(json: string, { name, typeLine }: CardSummary): Card["faces"] {
  const faces = (JSON.parse(json) as FaceTuple[]).map(([manaCost, rulesText, colors, rest]) => ({
    name,
    typeLine,
    manaCost,
    rulesText,
    colors,
    ...rest,
  }));
  return faces as Card["faces"];
}
