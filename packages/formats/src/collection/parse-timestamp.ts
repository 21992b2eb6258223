const YEAR_FIRST_DATE =
  /^(\d{4})[-/]?(\d\d)[-/]?(\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d{3})?)?)\d*(Z|[+-]\d\d:\d\d)?)?$/;
const DATE_TO_STRING_FORMAT = /^\w{3} \w{3} \d\d \d{4} [\d:]{8} GMT[+-]\d{4}/;
/** Such as `27.06.2025`, `6/27/2025 9:15 AM`, `27-Jun-2025` or `June 27, 2025`. */
const YEAR_LAST_DATE =
  /^(\d\d?|[a-z]+)([./ -]+)(\d\d?|[a-z]+)[./, -]+(\d{4})(?:,? \d\d?:\d\d.*)?$/i;
const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );

/** Returns 1 to 12 for a month's number, or for three or more letters of its English name. */
function parseMonth(text: string): number | undefined {
  const nameIndex = MONTH_NAMES.findIndex(
    (name) => text.length >= 3 && name.startsWith(text.toLowerCase()),
  );
  const month = nameIndex === -1 ? Number(text) : nameIndex + 1;
  return month >= 1 && month <= 12 ? month : undefined;
}

function getNoonTimestamp(year: string, monthText: string, dayText: string): number | undefined {
  const month = parseMonth(monthText);
  const date = new Date(Date.UTC(Number(year), (month ?? NaN) - 1, Number(dayText), 12));
  return date.getUTCDate() === Number(dayText) ? date.getTime() : undefined;
}

/** Dots mean day first. Any other date must be valid in one order only, or the same in both. */
function parseYearLastDate(cell: string): number | undefined {
  const [, first = "", separator, second = "", year = ""] = YEAR_LAST_DATE.exec(cell) ?? [];
  const dayFirst = getNoonTimestamp(year, second, first);
  const monthFirst = getNoonTimestamp(year, first, second);
  const isAmbiguous = dayFirst !== undefined && monthFirst !== undefined && dayFirst !== monthFirst;
  return isAmbiguous && !separator?.includes(".") ? undefined : (dayFirst ?? monthFirst);
}

/**
 * Returns epoch milliseconds, or undefined for a date such as `01/02/2024` that has two readings.
 * A date without a time, and every year-last date, is noon UTC.
 */
export function parseTimestamp(cell: string): number | undefined {
  const [, year, month, day, time = "12:00", zone = "Z"] = YEAR_FIRST_DATE.exec(cell) ?? [];
  const text = year
    ? `${year}-${month}-${day}T${time}${zone}`
    : DATE_TO_STRING_FORMAT.exec(cell)?.[0];
  const timestamp = text === undefined ? parseYearLastDate(cell) : Date.parse(text);
  return timestamp !== undefined && timestamp >= 0 ? timestamp : undefined;
}
