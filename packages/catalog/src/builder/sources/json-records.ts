import { JSONParser, TokenType } from "@streamparser/json";

import { iterateLines, splitAfterLineFeeds } from "./lines";
import type { SourceContent } from "./source";

/** Without a buffer the parser builds strings by concatenation, which retains much more memory. */
const STRING_BUFFER_SIZE = 65_536;

export interface JsonRecord {
  /** One-based line on which the record starts. */
  lineNumber: number;
  /** Returns the record. Throws for a line of a JSON Lines file that is not JSON. */
  parseValue(): unknown;
}

export function isJson({ head }: SourceContent): boolean {
  return /^\s*[[{]/.test(head);
}

function isValidJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

async function* readJsonLines(textChunks: AsyncIterable<string>): AsyncGenerator<JsonRecord> {
  let lineNumber = 0;
  for await (const line of iterateLines(textChunks)) {
    lineNumber += 1;
    if (line.trim() === "") {
      continue;
    }
    if (!line.endsWith("\n") && !isValidJson(line)) {
      throw new Error(`Truncated on line ${lineNumber}`);
    }
    yield { lineNumber, parseValue: () => JSON.parse(line) };
  }
}

/** Yields the values at `jsonPath`, which lie inside `recordDepth` brackets or braces. */
async function* readJsonDocument(
  textChunks: AsyncIterable<string>,
  jsonPath: string,
  recordDepth: number,
): AsyncGenerator<JsonRecord> {
  const parser = new JSONParser({
    paths: [jsonPath],
    keepStack: false,
    stringBufferSize: STRING_BUFFER_SIZE,
  });
  const records: JsonRecord[] = [];
  let lineNumber = 1;
  let startLineNumber = 1;
  let depth = 0;
  let syntaxError: Error | undefined;
  parser.onToken = ({ token }) => {
    startLineNumber = depth === recordDepth ? lineNumber : startLineNumber;
    depth += Number(token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET);
    depth -= Number(token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET);
  };
  parser.onValue = ({ value }) => {
    records.push({ lineNumber: startLineNumber, parseValue: () => value });
  };
  parser.onError = (error) => {
    // The tokenizer catches this error and reports it again, so the first one is kept.
    syntaxError ??= new Error(`Invalid JSON on line ${lineNumber}: ${error.message}`);
    throw syntaxError;
  };

  for await (const chunk of textChunks) {
    for (const part of splitAfterLineFeeds(chunk)) {
      parser.write(part);
      lineNumber += Number(part.endsWith("\n"));
    }
    yield* records.splice(0);
  }
  if (!parser.isEnded) {
    throw new Error(`Truncated on line ${lineNumber}`);
  }
}

/** Streams the records of a JSON array, a `{"data": [...]}` list, JSON Lines or a single object. */
export function readJsonRecords({ head, textChunks }: SourceContent): AsyncGenerator<JsonRecord> {
  if (/^\s*\[/.test(head)) {
    return readJsonDocument(textChunks, "$.*", 1);
  }
  if (/^\s*\{[^{[]*"data"\s*:\s*\[/.test(head)) {
    return readJsonDocument(textChunks, "$.data.*", 2);
  }
  const hasSecondObjectLine = /\n\{/.test(head.trimStart());
  return hasSecondObjectLine ? readJsonLines(textChunks) : readJsonDocument(textChunks, "$", 0);
}
