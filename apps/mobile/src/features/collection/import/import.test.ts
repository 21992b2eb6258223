import { readCsv } from "@cardloft/formats/csv";
import { CONDITIONS, LANGUAGES } from "@cardloft/rules/collection";
import { buildCard } from "@cardloft/rules/testing";
import fc from "fast-check";

import {
  BEAR,
  BEAR_REPRINT,
  BOLT,
  CARDS,
  createCollection,
  MAGIC_FILTERS,
  NOW,
  SPARKMOUSE,
} from "../../../../test/collection-fixture";
import { exportCollection } from "../queries/export-queries";
import { saveImport, undoImport } from "../queries/import-queries";
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from "./import-error";
import { openImportFile } from "./import-file";
import { prepareImport } from "./prepare-import";

let collection;
beforeEach(async () => {
  collection = await createCollection();
});

const openText = (text) =>
  openImportFile({ name: "cards.csv", byteCount: text.length, readText: async () => text });
const previewText = async (text, options = {}, target = collection) =>
  prepareImport(target.database, await openText(text), { activeGame: "mtg", now: NOW, ...options });
const importText = async (text, target = collection) =>
  saveImport(target.database, await previewText(text, {}, target), target.context);
const createLargeFile = (rowCount) =>
  `Name,Notes\n${Array.from({ length: rowCount }, (_, index) => `Bear,${index}`).join("\n")}`;

describe("preview", () => {
  test("matches by id before set and number", async () => {
    const { entries } = await previewText(
      `Name,Set code,Number,Scryfall ID\nBear,TST,10,${BEAR_REPRINT.id}`,
    );
    expect(entries).toMatchObject([{ cardId: BEAR_REPRINT.id }]);
  });

  test("reports a guessed printing and keeps the stated one in the notes", async () => {
    expect(await previewText("Name,Set code,Number\nBear,XYZ,7")).toMatchObject({
      remarks: [
        {
          kind: "guessed",
          lineNumber: 2,
          message: "The file says XYZ 7. Imported as Test Set 10.",
        },
      ],
      entries: [{ notes: "Printing in the file: XYZ 7" }],
    });
  });

  test("reports an unmatched row with its line number and reason", async () => {
    expect(await previewText("Count,Name\n1,Wall\n\n2,Nonsense")).toMatchObject({
      totals: { totalQuantity: 3, matchedQuantity: 1 },
      remarks: [
        { kind: "skipped", lineNumber: 4, message: "No card in the catalogue has this name." },
      ],
      skippedRows: [["2", "Nonsense"]],
    });
  });

  test("detects a file of another game and uses that game's variants", async () => {
    const text =
      "Quantity,Simple Name,Set,Card Number,Printing\n2,Sparkmouse,Sparkwood Trail,042/102,Reverse Holofoil";
    expect(await previewText(text)).toMatchObject({
      game: "pokemon",
      entries: [{ cardId: SPARKMOUSE.id, variant: "reverseHolo" }],
    });
  });

  test("skips a card of an unknown set where names are not unique", async () => {
    expect(await previewText("Name,Set name\nSparkmouse,Other Set")).toMatchObject({
      remarks: [{ kind: "skipped", message: "The catalogue has no such card in Other Set." }],
    });
  });

  test("warns about a file already imported, also with another delimiter", async () => {
    await importText("Count,Name\n1,Wall");
    expect(await previewText("Count;Name\r\n1;Wall\r\n")).toMatchObject({ previousImportAt: NOW });
  });

  test("reports progress after each chunk", async () => {
    const onProgress = jest.fn();
    await previewText(createLargeFile(4_000), { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });
});

describe("refused files", () => {
  test("refuses a file over the size limit without reading it", async () => {
    const file = { name: "large.csv", byteCount: MAX_IMPORT_BYTE_COUNT + 1, readText: jest.fn() };
    await expect(openImportFile(file)).rejects.toMatchObject({ code: "tooLarge" });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test.each([
    ["tooManyRows", `Name\n${"a\n".repeat(MAX_IMPORT_ROW_COUNT + 1)}`],
    ["notText", "N\0a\0m\0e\0"],
    ["noHeader", "Date,Amount\n2026-01-01,3"],
    ["noRows", "Count,Name\n"],
  ])("refuses a file as %s", async (code, text) => {
    await expect(openText(text)).rejects.toMatchObject({ code });
  });
});

describe("saving", () => {
  test("sums rows with equal attributes", async () => {
    await importText("Count,Name\n1,Wall\n2,Wall");
    expect(await collection.listRows()).toMatchObject([{ quantity: 3 }]);
  });

  test("adds nothing when a later chunk fails", async () => {
    const preview = await previewText(createLargeFile(3_000));
    preview.entries[2_999].quantity = -1;
    await expect(saveImport(collection.database, preview, collection.context)).rejects.toThrow(
      /CHECK/,
    );
    expect(await collection.listRows()).toEqual([]);
  });

  test("undo keeps the copies that were added in other ways", async () => {
    await collection.addCard(BOLT);
    const { id } = await importText("Count,Name\n2,Aether Bolt\n1,Wall");
    await collection.addCard(BOLT);
    await undoImport(collection.database, id, NOW);
    expect(await collection.listItems()).toMatchObject([{ cardId: BOLT.id, quantity: 2 }]);
  });

  test("undo does not restore an entry that sync has deleted", async () => {
    await collection.addCard(BOLT, { quantity: 3 });
    const { id } = await importText("Count,Name\n2,Aether Bolt");
    await collection.database.updateTable("collectionEntries").set({ deleted: 1 }).execute();
    await undoImport(collection.database, id, NOW);
    expect(await collection.listItems()).toEqual([]);
  });

  test("an undone file is no longer reported as imported", async () => {
    await undoImport(collection.database, (await importText("Name\nWall")).id, NOW);
    expect(await previewText("Name\nWall")).toMatchObject({ previousImportAt: null });
  });
});

describe("export", () => {
  const listContents = async (source) =>
    (await source.listRows())
      .map(({ id, updatedAt, ...content }) => JSON.stringify(content))
      .sort();

  test("a CSV export imports back unchanged", async () => {
    const text = fc.string({ unit: fc.constantFrom(..."aé'\"=+-@,;\t\r\n ") });
    const unavailableCard = buildCard({ name: "Dropped", game: "pokemon", variants: ["holo"] });
    const copies = fc.record({
      card: fc.constantFrom(...CARDS, unavailableCard),
      variantIndex: fc.nat(1),
      quantity: fc.integer({ min: 1, max: 99 }),
      condition: fc.constantFrom(...CONDITIONS),
      language: fc.constantFrom(...LANGUAGES),
      binder: text.map((binder) => binder.trim()),
      notes: text,
      isProxy: fc.boolean(),
      isVirtual: fc.boolean(),
    });
    const property = fc.asyncProperty(
      fc.array(copies, { minLength: 1, size: "medium" }),
      async (allCopies) => {
        const [source, target] = [await createCollection(), await createCollection()];
        for (const { card, variantIndex, ...attributes } of allCopies) {
          await source.addCard(card, { ...attributes, variant: card.variants[variantIndex] });
        }
        await importText(await exportCollection(source.database, "all", "csv"), target);
        expect(await listContents(target)).toEqual(await listContents(source));
      },
    );
    await fc.assert(property, { numRuns: 8 });
  });

  test("a text export imports back with its quantities, printings and finishes", async () => {
    await collection.addCard(BEAR_REPRINT, { quantity: 2, variant: "foil" });
    await collection.addCard(BOLT);
    const target = await createCollection();
    await importText(await exportCollection(collection.database, "all", "text"), target);
    expect(await listContents(target)).toEqual(await listContents(collection));
  });

  test("a note that starts a formula is escaped", async () => {
    await collection.addCard(BEAR, { notes: "=1+1" });
    expect(await exportCollection(collection.database, "all", "csv")).toContain(`,"'=1+1",`);
  });

  test("a filtered export has only the matching entries", async () => {
    await collection.addCard(BEAR, { binder: "Trade" });
    await collection.addCard(BEAR, { quantity: 5 });
    const text = await exportCollection(
      collection.database,
      { filters: { ...MAGIC_FILTERS, binder: "Trade" } },
      "csv",
    );
    expect([...readCsv(text, () => true).rows].map(({ cells }) => cells.slice(0, 2))).toEqual([
      ["1", "Bear"],
    ]);
  });
});
