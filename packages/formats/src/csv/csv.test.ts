import fc from "fast-check";

import { readCsv, writeCsv } from ".";

const hasNameColumn = (columnKeys) => columnKeys.includes("name");
const readRows = (text) => [...readCsv(text, hasNameColumn).rows];
const readCells = (text) => readRows(text).map((row) => row.cells);

describe("readCsv", () => {
  test.each([
    ["commas", 'Count,Name\n2,"Ajani, Caller"\n'],
    ["semicolons", "Count;Name\n2;Ajani, Caller\n"],
    ["tabs", "Count\tName\n2\tAjani, Caller\n"],
    ["CRLF", "Count;Name\r\n2;Ajani, Caller\r\n"],
    ["CR", "Count;Name\r2;Ajani, Caller\r"],
    ["mixed line endings", 'Count,Name\n2,"Ajani, Caller"\r\n'],
    ["a byte order mark", '\uFEFF"Count","Name"\n2,"Ajani, Caller"'],
    ["a sep line", '"sep=,"\nCount,Name\n2,"Ajani, Caller"'],
    ["a title row", "My cards, 2026\n\nCount;Name\n2;Ajani, Caller"],
    ["empty rows", "Count;Name\n\n;\n2;Ajani, Caller\n ; \n"],
    ["padded upper-case headers", "COUNT; NAME \n2;Ajani, Caller"],
  ])("reads a file with %s", (_, text) => {
    expect(readCsv(text, hasNameColumn).columnKeys).toEqual(["count", "name"]);
    expect(readCells(text)).toEqual([["2", "Ajani, Caller"]]);
  });

  test("returns null without a header", () => {
    expect(readCsv("1,2\n3,4", hasNameColumn)).toBeNull();
  });

  test("returns the rows above the header", () => {
    const table = readCsv("sep=,\nMy cards\nCount,Name\n", hasNameColumn);
    expect(table.leadingRows).toMatchObject([{ lineNumber: 2, cells: ["My cards"] }]);
  });

  test("counts empty lines and quoted line breaks in line numbers", () => {
    const rows = readRows('Name,Notes\n\nA,"one\ntwo"\nB,\n');
    expect(rows.map((row) => row.lineNumber)).toEqual([3, 5]);
  });

  test("flags a row with an unclosed quote", () => {
    const rows = readRows('Name\nA\n"B\nC\n');
    expect(rows.map((row) => row.hasQuoteError)).toEqual([false, true]);
  });

  test("reads rows that span parser windows", () => {
    const rows = Array.from({ length: 5_000 }, (_, index) => [`Card ${index}`, "a\r\n".repeat(9)]);
    rows.push(["Long", "x".repeat(200_000)], ["Last", ""]);
    const text = writeCsv([["Name", "Notes"], ...rows]);
    expect(readCells(text)).toEqual(rows);
    expect(readRows(text).at(-1).lineNumber).toBe(50_003);
  });
});

describe("writeCsv", () => {
  test.each(["=1+1", "+2 Mace", "-1", "@SUM(A1)", "\tx", " =1"])(
    "escapes the formula %j",
    (cell) => {
      expect(writeCsv([[cell]])).toBe(`"'${cell}"\r\n`);
    },
  );

  test("round-trips any text", () => {
    const cell = fc.string({ unit: fc.constantFrom(..."a'\"=+-@,;\t\r\n \uFEFF") });
    fc.assert(
      fc.property(fc.array(fc.tuple(cell, fc.constant("x"), cell)), (rows) => {
        expect(readCells(writeCsv([["Name", "Set", "Notes"], ...rows]))).toEqual(rows);
      }),
      { numRuns: 1_000 },
    );
  });
});
