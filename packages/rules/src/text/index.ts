/** Letters that Unicode normalisation does not decompose. */
const ASCII_BY_LETTER: Record<string, string> = { æ: "ae", œ: "oe", ø: "o", ß: "ss", ł: "l" };

/**
 * Converts `text` to lower-case words without accents, separated by single spaces. Apostrophes are
 * removed and other punctuation separates words: `Lim-Dûl’s Vault` becomes `lim duls vault`.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/['‘’ʼ`´]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[æœøßł]/g, (letter) => ASCII_BY_LETTER[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

/**
 * Returns the key by which card and set names are compared: `normalizeSearchText` without spaces,
 * so that `Wear/Tear` equals `Wear // Tear`. A name without letters or digits keeps its symbols.
 */
export function getNameKey(name: string): string {
  return (normalizeSearchText(name) || name).replace(/\s/g, "");
}
