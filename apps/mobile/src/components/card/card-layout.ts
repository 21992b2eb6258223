import type { Card, CardFace } from "@cardloft/rules/cards";

export const CARD_ASPECT_RATIO = 63 / 88;
/** Corner radius as a share of the card's width. */
export const CARD_RADIUS_RATIO = 0.05;
/** Below this width, in points, a drawn face uses its compact layout. */
export const COMPACT_CARD_WIDTH = 150;

const TWO_SIDED_LAYOUTS = ["transform", "modal_dfc", "double_faced_token", "reversible_card"];

export type CardSide = "front" | "back";

export function hasBackSide(card: Card): boolean {
  return card.faces.length > 1 && (TWO_SIDED_LAYOUTS.includes(card.layout) || card.imageCount > 1);
}

/** Returns the faces printed on `side`. Split, flip and adventure cards have several on the front. */
export function getSideFaces(card: Card, side: CardSide): [CardFace, ...CardFace[]] {
  if (!hasBackSide(card)) {
    return card.faces;
  }
  const [front, back = front] = card.faces;
  return [side === "front" ? front : back];
}

/** Ends `text` at the first space after `characterCount` characters, so that no hidden line is laid out. */
export function truncateRulesText(text: string, characterCount: number): string {
  const endIndex = text.indexOf(" ", characterCount);
  return endIndex === -1 ? text : `${text.slice(0, endIndex)}…`;
}

export const RULES_LINE_HEIGHT = 1.22;
/** Mean advance of a Nunito character, in ems, with an allowance for word wrapping. */
const CHARACTER_WIDTH = 0.5;
const FONT_SIZE_STEP = 0.25;

interface TextBox {
  width: number;
  height: number;
  minimumFontSize: number;
  maximumFontSize: number;
}

/** Estimates the largest font size at which `text` fits `box`, without a layout pass. */
export function fitFontSize(text: string, box: TextBox): number {
  const paragraphLengths = text
    .replace(/\{[^{}]+\}/g, "MM")
    .split("\n")
    .map((paragraph) => paragraph.length);
  for (let size = box.maximumFontSize; size > box.minimumFontSize; size -= FONT_SIZE_STEP) {
    const charactersPerLine = box.width / (size * CHARACTER_WIDTH);
    const lineCount = paragraphLengths.reduce(
      (sum, length) => sum + Math.max(1, Math.ceil(length / charactersPerLine)),
      0,
    );
    if (lineCount * size * RULES_LINE_HEIGHT <= box.height) {
      return size;
    }
  }
  return box.minimumFontSize;
}
