import { parseCardLine, type CardLine } from "./card-line";
import type { DecklistZone } from "./decklist";
import { parseZoneLabel } from "./labels";

export type TextToken =
  | { kind: "blank" | "comment" | "heading" }
  | { kind: "zoneHeading"; zone: DecklistZone }
  | { kind: "metadata"; key: string; value: string }
  | { kind: "card"; text: string; cardLine: CardLine };

/** Far above the longest real line. It bounds the work of the patterns below. */
const MAX_LINE_LENGTH = 500;

const COMMENT_PREFIX = /^(\/\/|#|```)/;
const SEPARATOR = /^[-=*~]*$/;
const METADATA = /^(?:\/\/ ?|# ?)?(name|deck name|format|creator|author) ?[:=] ?(.*)$/i;
const ARENA_NAME = /^Name (.+)$/i;
const HEADING_DECORATION = /^[/#[=~*\- ]+|[\]=~*\-: ]+$/g;
const HEADING_COUNT = /^\d+ |[: -]*[([]?\d+( cards?)?[)\]]?$/i;
const TYPE_NAME =
  "(creature|instant|sorcery|sorceries|sorc\\.|artifact|enchantment|planeswalker|battle|" +
  "land|spell|other|other spell|card|token)s?";
const TYPE_HEADING = new RegExp(`^${TYPE_NAME}( (and|&|/) ${TYPE_NAME})?$`, "i");
const METADATA_HEADING = /^(about|metadata)$/i;

function readMetadata(line: string, previousLine: string): TextToken | null {
  const [, key, value = ""] = METADATA.exec(line) ?? [];
  if (key !== undefined) {
    return { kind: "metadata", key: key.toLowerCase(), value };
  }
  const arenaName = previousLine.toLowerCase() === "about" ? ARENA_NAME.exec(line)?.[1] : undefined;
  return arenaName === undefined ? null : { kind: "metadata", key: "name", value: arenaName };
}

function tokenizeLine(line: string): TextToken {
  if (SEPARATOR.test(line)) {
    return { kind: "blank" };
  }
  const label = line.replace(HEADING_DECORATION, "").replace(HEADING_COUNT, "");
  const zone = parseZoneLabel(label);
  if (zone !== null) {
    return { kind: "zoneHeading", zone };
  }
  if (TYPE_HEADING.test(label) || /^\D+:$/.test(line)) {
    return { kind: "heading" };
  }
  return COMMENT_PREFIX.test(line) || METADATA_HEADING.test(label)
    ? { kind: "comment" }
    : { kind: "card", text: line, cardLine: parseCardLine(line) };
}

/** Removes the empty cells and the quotes that a spreadsheet adds to a one-column list. */
function removeCsvSyntax(line: string): string {
  return line.replace(/[,; ]+$/, "").replace(/^"([^"]*)"$/, "$1");
}

/** Returns one token per element of `rawLines`. */
export function tokenizeLines(rawLines: readonly string[]): TextToken[] {
  const lines = rawLines.map((line) => line.replace(/\s+/g, " ").trim().slice(0, MAX_LINE_LENGTH));
  return lines.map(
    (line, index) =>
      readMetadata(line, lines[index - 1] ?? "") ?? tokenizeLine(removeCsvSyntax(line)),
  );
}
