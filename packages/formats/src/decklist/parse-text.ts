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

/** A line without a quantity that opens a block of lines with quantities, such as `Ramp (10)`. */
function isCustomHeading(tokens: readonly TextToken[], index: number): boolean {
  const [token, nextToken] = [tokens[index], tokens[index + 1]];
  return (
    tokens[index - 1]?.kind === "blank" &&
    token?.kind === "card" &&
    token.cardLine.quantity === null &&
    nextToken?.kind === "card" &&
    nextToken.cardLine.quantity !== null
  );
}

function readCardLines(tokens: readonly TextToken[]): DecklistLine[] {
  const lines: DecklistLine[] = [];
  let section = startSection("main");
  tokens.forEach((token, index) => {
    section = advanceSection(section, isCustomHeading(tokens, index) ? { kind: "heading" } : token);
    if (token.kind === "card") {
      const zone = token.cardLine.zone ?? section.zone;
      lines.push({ ...token.cardLine, zone, text: token.text, lineNumber: index + 1 });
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
  const isGrouped = tokens.some(
    (token, index) =>
      token.kind === "heading" ||
      (token.kind === "zoneHeading" && token.zone === "side") ||
      isCustomHeading(tokens, index),
  );
  const hasSideboard = lines.some((line) => line.zone === "side");
  return {
    name: findMetadata(tokens, "name", "deck name") || null,
    format: parseFormatLabel(findMetadata(tokens, "format")),
    lines: isGrouped || hasSideboard ? lines : markUnnamedSideboard(lines, tokens),
  };
}
