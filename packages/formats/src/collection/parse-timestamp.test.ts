import fc from "fast-check";

import { parseTimestamp } from "./parse-timestamp";

test.each([
  "2025-06-27",
  "27/06/2025",
  "6/27/2025",
  "6/27/2025 9:15 AM",
  "27.06.2025",
  "27. 6. 2025",
  "27-Jun-2025",
  "27 June 2025",
  "June 27, 2025",
])("%s is 27 June", (cell) => {
  expect(parseTimestamp(cell)).toBe(Date.UTC(2025, 5, 27, 12));
});

test.each(["01/02/2024", "01-02-2024"])("%s is ambiguous", (cell) => {
  expect(parseTimestamp(cell)).toBeUndefined();
});

test.each(["", "31.02.2024", "13/13/2024", "27 Ju 2025", "May June 2025"])(
  '"%s" is no date',
  (cell) => {
    expect(parseTimestamp(cell)).toBeUndefined();
  },
);

test("a date with dots equals its year-first form", () => {
  const dates = fc.date({
    min: new Date("1993-01-01"),
    max: new Date("2040-01-01"),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, (date) => {
      const isoDate = date.toISOString().slice(0, 10);
      expect(parseTimestamp(isoDate.split("-").reverse().join("."))).toBe(
        Date.parse(`${isoDate}T12:00Z`),
      );
    }),
    { seed: 1 },
  );
});
