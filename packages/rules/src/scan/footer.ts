export interface PrintingMarks {
  setCode: string;
  collectorNo: string;
}

const SET_CODE_SCORE = 2;
const NUMBER_SCORE = 1;
const LANGUAGE_CODE_LENGTH = 2;

/** Makes characters equal that a recogniser confuses in small capitals, and drops leading zeros. */
function normalizeToken(token: string): string {
  return token
    .toUpperCase()
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1")
    .replace(/^0+(?=.)/, "");
}

/**
 * Returns a function that scores a printing against the `lines` read at a card's foot, such as
 * `U 0094` and `EMB • EN`. The score is 0 when neither its set code nor its number was read.
 */
export function createFooterScorer(lines: readonly string[]): (printing: PrintingMarks) => number {
  const text = lines.join("\n");
  const tokens = text
    .replace(/\/ ?\w+/g, " ")
    .split(/\W+/)
    .filter(Boolean)
    .map(normalizeToken);
  // In `146/249` the first number is the collector number. Power and toughness are shorter.
  const countedNumbers = (text.match(/\w+(?= ?\/ ?\d{2,})/g) ?? []).map(normalizeToken);

  return (printing) => {
    const setCode = normalizeToken(printing.setCode);
    const collectorNo = normalizeToken(printing.collectorNo);
    // The dot between the set code and the language is often not read: `EMBEN`.
    const hasSetCode = tokens.some(
      (token) => token === setCode || token.slice(0, -LANGUAGE_CODE_LENGTH) === setCode,
    );
    // Without the set code, a number that stands alone may be a year or a loyalty.
    const hasNumber = (hasSetCode ? tokens : countedNumbers).includes(collectorNo);
    return (hasSetCode ? SET_CODE_SCORE : 0) + (hasNumber ? NUMBER_SCORE : 0);
  };
}
