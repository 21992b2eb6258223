import { format, parseISO } from "date-fns";

const euroFormat = new Intl.NumberFormat("en-IE", { style: "currency", currency: "EUR" });
const integerFormat = new Intl.NumberFormat("en-IE");

/** Formats 123450 as "€1,234.50". */
export function formatEuro(cents: number): string {
  return euroFormat.format(cents / 100);
}

/** Formats 1284 as "1,284". */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats `(1, "card")` as "1 card" and `(1284, "card")` as "1,284 cards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a `YYYY-MM-DD` date or epoch milliseconds as "9 Jan 2027". */
export function formatDate(date: string | number): string {
  return format(typeof date === "string" ? parseISO(date) : date, "d MMM yyyy");
}
