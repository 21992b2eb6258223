import {
  DecklistError,
  MAX_DECKLIST_BYTE_COUNT,
  MAX_DECKLIST_LINE_COUNT,
  type Decklist,
} from "./decklist";
import { parseCsvDecklist } from "./parse-csv";
import { parseTextDecklist } from "./parse-text";
import { parseXmlDecklist } from "./parse-xml";

function checkLineCount(lineCount: number): void {
  if (lineCount > MAX_DECKLIST_LINE_COUNT) {
    throw new DecklistError(
      "tooManyLines",
      `Decklist has ${lineCount} lines; the limit is ${MAX_DECKLIST_LINE_COUNT}`,
    );
  }
}

/**
 * Parses a decklist in any supported text, CSV or XML form, detected from its content. Throws a
 * `DecklistError` when the input as a whole is unusable.
 */
export function parseDecklist(input: string): Decklist {
  if (
    input.length > MAX_DECKLIST_BYTE_COUNT ||
    new TextEncoder().encode(input).length > MAX_DECKLIST_BYTE_COUNT
  ) {
    throw new DecklistError("tooLarge", `Decklist exceeds ${MAX_DECKLIST_BYTE_COUNT} bytes`);
  }
  if (input.includes("\0")) {
    throw new DecklistError("notText", "Decklist contains NUL characters; expected UTF-8 text");
  }
  const rawLines = input.trimEnd().split(/\r\n?|\n/);
  checkLineCount(rawLines.length);

  const text = rawLines.join("\n");
  const decklist = /^\s*<[?!a-z]/i.test(text)
    ? parseXmlDecklist(text)
    : (parseCsvDecklist(text) ?? parseTextDecklist(rawLines));
  checkLineCount(decklist.lines.length);
  if (decklist.lines.length === 0) {
    throw new DecklistError("empty", "Decklist has no card lines");
  }
  return decklist;
}
