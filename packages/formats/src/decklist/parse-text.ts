import type { Decklist, DecklistLine, DecklistZone } from "./decklist";
import { parseFormatLabel } from "./labels";
import { tokenizeLines, type TextToken } from "./text-tokens";
import { findSideboardBlockIndex } from "./unmarked-sideboard";

interface Section {
  zone: DecklistZone;
  hasCards: boolean;
  /** True when a heading precedes the first card, so that later headings subdivide the zone. */
  isSubdivided: boolean;
}

function startSection(zone: DecklistZone): Section {
  return { zone, hasCards: false, isSubdivided: false };
}

/** Returns the section that is open after `token`. */
function advanceSection(section: Section, token: TextToken): Section {
  const isSingleBlockZone = section.zone === "commander" || section.zone === "companion";
  switch (token.kind) {
    case "zoneHeading":
      return startSection(token.zone);
    case "heading":
      if (!section.hasCards) {
        return { ...section, isSubdivided: true };
      }
      return section.isSubdivided ? section : startSection("main");
    case "blank":
      return section.hasCards && isSingleBlockZone ? startSection("main") : section;
    case "card":
      return { ...section, hasCards: true };
    default:
      return section;
  }
}

function hasQuantity(token: TextToken | undefined): boolean {
  return token?.kind === "card" && token.cardLine.quantity !== null;
}

/**
 * Returns the lines such as `Ramp (10)` or a deck's title: in a list that mostly has quantities,
 * a line without one that follows a blank line or starts the list.
 */
function findPossibleHeadings(tokens: readonly TextToken[]): Set<TextToken> {
  const cardTokens = tokens.filter((token) => token.kind === "card");
  if (cardTokens.filter(hasQuantity).length <= cardTokens.length / 2) {
    return new Set();
  }
  return new Set(
    tokens.filter(
      (token, index) =>
        token.kind === "card" &&
        token.cardLine.zone === null &&
        !hasQuantity(token) &&
        (tokens[index - 1]?.kind ?? "blank") === "blank",
    ),
  );
}

function readCardLines(tokens: readonly TextToken[]): DecklistLine[] {
  const possibleHeadings = findPossibleHeadings(tokens);
  const lines: DecklistLine[] = [];
  let section = startSection("main");
  tokens.forEach((token, index) => {
    const isPossibleHeading = possibleHeadings.has(token);
    section = advanceSection(section, isPossibleHeading ? { kind: "heading" } : token);
    if (token.kind === "card") {
      const zone = token.cardLine.zone ?? section.zone;
      lines.push({
        ...token.cardLine,
        zone,
        isPossibleHeading,
        text: token.text,
        lineNumber: index + 1,
      });
    }
  });
  return lines;
}

/** Splits `lines` wherever a blank line lies between two of them. */
function splitIntoBlocks(lines: DecklistLine[], tokens: readonly TextToken[]): DecklistLine[][] {
  const blocks: DecklistLine[][] = [];
  for (const line of lines) {
    const block = blocks.at(-1);
    const skippedTokens = tokens.slice(block?.at(-1)?.lineNumber, line.lineNumber);
    if (block && !skippedTokens.some((token) => token.kind === "blank")) {
      block.push(line);
    } else {
      blocks.push([line]);
    }
  }
  return blocks;
}

/** Applies the MTGO convention that a blank line starts the sideboard. */
function markUnnamedSideboard(lines: DecklistLine[], tokens: readonly TextToken[]) {
  const sumQuantities = (block: DecklistLine[]) =>
    block.reduce((sum, line) => sum + (line.quantity ?? 0), 0);
  const mainLines = lines.filter((line) => line.zone === "main");
  const blocks = splitIntoBlocks(mainLines, tokens).filter((block) => sumQuantities(block) > 0);
  const blockIndex = findSideboardBlockIndex(blocks.map(sumQuantities));
  const sideboardLines = new Set(blockIndex === null ? [] : blocks.slice(blockIndex).flat());
  return lines.map((line): DecklistLine =>
    sideboardLines.has(line) ? { ...line, zone: "side" } : line,
  );
}

function findMetadata(tokens: readonly TextToken[], ...keys: string[]): string {
  const values = tokens.map((token) =>
    token.kind === "metadata" && keys.includes(token.key) ? token.value : "",
  );
  return values.find(Boolean) ?? "";
}

/** Parses the line-based lists of Arena, MTGO, Moxfield, Archidekt and similar apps. */
export function parseTextDecklist(rawLines: readonly string[]): Decklist {
  const tokens = tokenizeLines(rawLines);
  const lines = readCardLines(tokens);
  const isGrouped =
    tokens.some((token) => token.kind === "heading") ||
    lines.slice(1).some((line) => line.isPossibleHeading);
  const hasSideboard =
    tokens.some((token) => token.kind === "zoneHeading" && token.zone === "side") ||
    lines.some((line) => line.zone === "side");
  return {
    name: findMetadata(tokens, "name", "deck name") || null,
    format: parseFormatLabel(findMetadata(tokens, "format")),
    lines: isGrouped || hasSideboard ? lines : markUnnamedSideboard(lines, tokens),
  };
}
