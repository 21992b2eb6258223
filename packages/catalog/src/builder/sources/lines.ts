/** Splits `text` after each line feed, so that the parts concatenate to `text`. */
export function splitAfterLineFeeds(text: string): string[] {
  const parts = text.split("\n");
  return parts.map((part, index) => (index < parts.length - 1 ? `${part}\n` : part));
}

/** Yields each line with its line feed, which only an unterminated last line lacks. */
export async function* iterateLines(textChunks: AsyncIterable<string>): AsyncGenerator<string> {
  let partialLine = "";
  for await (const chunk of textChunks) {
    const lines = splitAfterLineFeeds(partialLine + chunk);
    partialLine = lines.pop() ?? "";
    yield* lines;
  }
  if (partialLine !== "") {
    yield partialLine;
  }
}
