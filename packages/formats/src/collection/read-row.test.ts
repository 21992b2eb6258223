import fc from "fast-check";

import { detectFileLayout, overrideRole, readCardList, readCollectionCsv, readRows } from ".";

function readText(text, overrides?) {
  const table = readCollectionCsv(text) ?? readCardList(text);
  const layout = detectFileLayout(table, overrides);
  return readRows(table.rows, layout);
}

const readRecord = (text, overrides?) => readText(text, overrides)[0].records[0];
const readCell = (header, cell) => readRecord(`Name,Set code,${header}\nBear,TST,"${cell}"`);
const listRoles = (header) =>
  detectFileLayout(readCollectionCsv(header)).columns.map(({ role }) => role);

describe("column mapping", () => {
  test("maps the header of an unknown app", () => {
    expect(listRoles("amount;card_name;is_foil;set_code;Collector #;comment;Shelf")).toEqual([
      "quantity",
      "name",
      "finish",
      "setCode",
      "collectorNo",
      "notes",
      "extra",
    ]);
  });

  test("prefers the most specific name column", () => {
    expect(listRoles("Name,Simple Name")).toEqual(["ignored", "name"]);
  });

  test("passes over a title row that starts with a column name", () => {
    expect(readRecord("Title,My cards\nName,Count\nBear,3").quantity).toBe(3);
  });

  test("finds no header in a file whose columns identify no card", () => {
    expect(readCollectionCsv("Date,Amount\n2026-01-01,3")).toBeNull();
  });

  test("reads a column as the role that the user chose", () => {
    expect(readRecord("Name,Count,Anzahl\nBear,1,3", { 2: "quantity" })).toMatchObject({
      quantity: 3,
      notes: "Count: 1",
    });
  });

  test("moves a chosen role from one column to another", () => {
    expect(overrideRole({ 0: "quantity", 1: "extra" }, 2, "quantity")).toEqual({
      1: "extra",
      2: "quantity",
    });
  });
});

describe("quantities", () => {
  test.each(["3", " 3 ", "3x", "x3", "3.0", "3,00"])("reads %j as 3", (cell) => {
    expect(readCell("Quantity", cell).quantity).toBe(3);
  });

  test.each(["1,000", "1.000", "2.5", "-1", "three"])("rejects %j and names it", (cell) => {
    expect(readText(`Name,Count\nBear,"${cell}"`)[0].rejectionMessage).toContain(`“${cell}”`);
  });

  test.each(["", "0", "10000"])("rejects the out-of-range quantity %j", (cell) => {
    expect(readText(`Name,Count\nBear,${cell}`)[0].records).toEqual([]);
  });

  test("counts a row as one copy without a quantity column", () => {
    expect(readRecord("Name,Set\nBear,TST").quantity).toBe(1);
  });

  test("splits regular and foil quantity columns into two records", () => {
    expect(readText("Name,Reg Qty,Foil Qty\nBear,2,1")[0].records).toMatchObject([
      { quantity: 2, finish: "regular" },
      { quantity: 1, finish: "foil" },
    ]);
  });
});

describe("conditions", () => {
  test.each([
    ["Tradelist Count", "Played", "MP"],
    ["Tradelist Count", "Good (Lightly Played)", "LP"],
    ["ManaBox ID", "played", "HP"],
    ["ManaBox ID", "light_played", "MP"],
    ["idProduct", "3", "LP"],
  ])("in a file with %s, %j is %s", (signature, cell, condition) => {
    expect(readRecord(`Name,Condition,${signature}\nBear,${cell},`).condition).toBe(condition);
  });

  test("infers the European scale of an unknown app from its other grades", () => {
    expect(readRecord("Name,Condition\nBear,Played\nElk,Excellent").condition).toBe("HP");
  });

  test("keeps an unknown condition in the notes", () => {
    expect(readCell("Condition", "PSA 9")).toMatchObject({
      condition: null,
      notes: "Condition: PSA 9",
      unreadCells: ["Condition: PSA 9"],
    });
  });
});

describe("finishes", () => {
  test.each([
    ["nonfoil", "regular"],
    ["Non-Foil", "regular"],
    ["", "regular"],
    ["FALSE", "regular"],
    ["1", "foil"],
    ["Holofoil", "foil"],
    ["foil_etched", "etched"],
    ["Reverse Holofoil", "reverse"],
  ])("reads %j as %s", (cell, finish) => {
    expect(readCell("Foil", cell)).toMatchObject({ finish, notes: "" });
  });

  test("keeps the detail of a special finish in the notes", () => {
    expect(readCell("Printing", "Gilded Foil")).toMatchObject({
      finish: "foil",
      notes: "Printing: Gilded Foil",
    });
  });
});

describe("other cells", () => {
  test.each([
    ["zh_TW", "zht"],
    ["Chinese", "zhs"],
    ["JP", "ja"],
    ["german", "de"],
    ["", "en"],
  ])("reads the language %j as %s", (cell, language) => {
    expect(readCell("Language", cell).language).toBe(language);
  });

  test.each([
    ["2026-05-15", "2026-05-15T12:00:00.000Z"],
    ["2026/05/15", "2026-05-15T12:00:00.000Z"],
    ["20260515", "2026-05-15T12:00:00.000Z"],
    ["2026-05-15 06:59:41.710000", "2026-05-15T06:59:41.710Z"],
    ["Fri May 15 2026 16:43:29 GMT+0200 (CEST)", "2026-05-15T14:43:29.000Z"],
  ])("reads the date %j", (cell, expected) => {
    expect(readCell("Date added", cell).addedAt).toBe(Date.parse(expected));
  });

  test("reads the collector number 83.0 as 83", () => {
    expect(readText("Name,Number\nBear,83.0")[0].identifiers.collectorNo).toBe("83");
  });

  test("keeps an ambiguous date in the notes", () => {
    expect(readCell("Date added", "01/02/2024")).toMatchObject({
      addedAt: null,
      notes: "Date added: 01/02/2024",
    });
  });

  test("puts the user's own data into the notes, without empty values or catalog data", () => {
    const text =
      "Name,Rarity,Tags,Altered,Purchase price,Purchase price currency\nBear,rare,trade,false,0.47,USD";
    expect(readRecord(text).notes).toBe("Tags: trade\nPurchase price: 0.47 USD");
  });

  test("makes the cards of a ManaBox list virtual", () => {
    expect(readCell("Binder Type", "list").isVirtual).toBe(true);
  });
});

describe("malformed rows", () => {
  test("rejects a row whose cells are shifted by an unquoted comma", () => {
    expect(readText("Count,Name\n1,Ajani, Caller")[0].rejectionMessage).toMatch(/more columns/);
  });

  test("rejects a row with an unclosed quote", () => {
    expect(readText('Count,Name\n1,"Bear\n2,Elk')[0].rejectionMessage).toMatch(/quotation mark/);
  });

  test("gives every row either records or a reason", () => {
    const layout = detectFileLayout(
      readCollectionCsv("Count,Name,Foil,Condition,Language,Added,Game,Tags"),
    );
    fc.assert(
      fc.property(fc.array(fc.oneof(fc.string(), fc.constant("2")), { maxLength: 9 }), (cells) => {
        const [{ records, rejectionMessage }] = readRows(
          [{ lineNumber: 2, cells, hasQuoteError: false }],
          layout,
        );
        expect(records.length > 0).toBe(rejectionMessage === null);
      }),
    );
  });
});

test("reads a text list with its printing and finish", () => {
  expect(readText("\n3 Fire // Ice (MH2) 290 *F*\n")).toMatchObject([
    {
      identifiers: { name: "Fire // Ice", setCode: "mh2", collectorNo: "290" },
      records: [{ quantity: 3, finish: "foil" }],
    },
  ]);
});
