import { once } from "node:events";
import { readdirSync, readFileSync, utimesSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { createBuildWorkspace } from "../testing/build-workspace";
import { buildScryfallCard, toJsonLines } from "../testing/scryfall-fixtures";
import { formatBuildReport } from ".";

const CARDS = ["Ærin", "Bear"].map((name) => buildScryfallCard({ name }));
const JSON_LINES = toJsonLines(CARDS);

let workspace;

beforeEach(() => {
  workspace = createBuildWorkspace();
});

afterEach(() => workspace.removeDirectories());

const readCardNames = () => workspace.readExport("card").map((card) => card.name);
const buildBulkMetadata = (url) =>
  JSON.stringify({
    object: "bulk_data",
    type: "default_cards",
    updated_at: "2026-08-14T09:05:34.000+00:00",
    jsonl_download_uri: url,
  });

describe("formats", () => {
  test.each([
    ["JSON Lines", JSON_LINES],
    ["JSON Lines with CRLF and no final line break", JSON_LINES.replace("\n", "\r\n").trim()],
    ["gzip JSON Lines", gzipSync(JSON_LINES)],
    ["an array", JSON.stringify(CARDS)],
    ["an indented array after a byte order mark", `\uFEFF${JSON.stringify(CARDS, null, 2)}\n`],
    ["a gzip array", gzipSync(JSON.stringify(CARDS))],
    ["a list object", JSON.stringify({ object: "list", has_more: false, data: CARDS })],
  ])("reads %s", async (_, content) => {
    workspace.writeSource("cards", content);
    await workspace.runBuild();
    expect(readCardNames()).toEqual(["Bear", "Ærin"]);
  });

  test("reads a single card object", async () => {
    workspace.writeSource("card.json", JSON.stringify(CARDS[1], null, 2));
    await workspace.runBuild();
    expect(readCardNames()).toEqual(["Bear"]);
  });

  test("skips other files in a directory", async () => {
    workspace.writeSource("README.md", "# Cards\n");
    workspace.writeSource("cards.jsonl", JSON_LINES);
    expect(formatBuildReport(await workspace.runBuild())).toContain("README.md: skipped");
  });

  test("fails for a named source that is not card data", async () => {
    const sources = [workspace.writeSource("notes.csv", "a,b\n1,2\n")];
    await expect(workspace.runBuild({ sources })).rejects.toThrow(/notes.csv: Unrecognised/);
  });

  test("explains how to convert an xz file", async () => {
    workspace.writeSource("cards.xz", Buffer.from("fd377a585a000004", "hex"));
    await expect(workspace.runBuild()).rejects.toThrow("xz -dc FILE | gzip");
  });

  test("fails without cards", async () => {
    await expect(workspace.runBuild()).rejects.toThrow("no cards");
  });
});

describe("bad rows", () => {
  test("reports a line that is not JSON and keeps the other rows", async () => {
    workspace.writeSource("cards.jsonl", JSON_LINES.replace("\n", "\n\n{oops\n"));
    const report = await workspace.runBuild();
    expect(report.printingCount).toBe(2);
    expect(report.sources[0].badRowMessages).toEqual([expect.stringMatching(/^line 3: /)]);
  });

  test("reports the field and the first line of a bad array element", async () => {
    const badCard = JSON.stringify(buildScryfallCard({ cmc: "two" }), null, 2);
    workspace.writeSource("cards.json", `[\n${JSON.stringify(CARDS[0])},\n${badCard}\n]`);
    const report = await workspace.runBuild();
    expect(report.sources[0].badRowMessages).toEqual([expect.stringMatching(/^line 3: cmc: /)]);
  });

  test("fails when every row of a source is bad", async () => {
    workspace.writeSource("cards.jsonl", toJsonLines([{ object: "card" }, { object: "card" }]));
    await expect(workspace.runBuild()).rejects.toThrow("Every row is bad");
  });
});

test.each([
  ["JSON Lines", JSON_LINES.slice(0, -20)],
  ["array", JSON.stringify(CARDS).slice(0, -1)],
  ["gzip", gzipSync(JSON_LINES).subarray(0, -4)],
  ["CSV", "set,name,averagePick\ntst,Bear,3\ntst,Ær"],
])("a truncated %s source fails and keeps the previous output", async (_, content) => {
  const readOutput = () =>
    readdirSync(workspace.outputDirectory).map((fileName) =>
      readFileSync(path.join(workspace.outputDirectory, fileName), "base64"),
    );
  workspace.writeSource("cards.jsonl", JSON_LINES);
  await workspace.runBuild();
  const previousOutput = readOutput();

  workspace.writeSource("truncated", content);
  await expect(workspace.runBuild()).rejects.toThrow(/truncated: (Truncated|unexpected end)/);
  expect(readOutput()).toEqual(previousOutput);
});

describe("price date", () => {
  test("comes from the option first", async () => {
    workspace.writeSource("cards-20260721211623.jsonl", JSON_LINES);
    expect((await workspace.runBuild({ priceDate: "2026-01-02" })).priceDate).toBe("2026-01-02");
  });

  test("comes from bulk metadata beside the cards", async () => {
    workspace.writeSource("cards-20260721211623.jsonl", JSON_LINES);
    workspace.writeSource("metadata.json", buildBulkMetadata("http://127.0.0.1:0/never-requested"));
    expect((await workspace.runBuild()).priceDate).toBe("2026-08-14");
  });

  test.each(["cards-20260721211623.jsonl", "2026-07-21.jsonl"])(
    "comes from the name %s",
    async (name) => {
      workspace.writeSource(name, JSON_LINES);
      expect((await workspace.runBuild()).priceDate).toBe("2026-07-21");
    },
  );

  test("comes from the modification time last", async () => {
    const modifiedAt = new Date("2025-03-04T12:00:00Z");
    utimesSync(workspace.writeSource("cards.jsonl", JSON_LINES), modifiedAt, modifiedAt);
    expect((await workspace.runBuild()).priceDate).toBe("2025-03-04");
  });

  test("must be a valid date", async () => {
    await expect(workspace.runBuild({ priceDate: "2026-02-30" })).rejects.toThrow("YYYY-MM-DD");
  });

  test("decides between overlapping sources", async () => {
    workspace.writeSource(
      "a-2026-02-01.jsonl",
      toJsonLines([buildScryfallCard({ prices: { eur: "2" } })]),
    );
    workspace.writeSource("b-2026-01-01.jsonl", toJsonLines([buildScryfallCard()]));
    await workspace.runBuild();
    expect(workspace.readExport("card")).toMatchObject([{ priceCentsByVariant: { nonfoil: 200 } }]);
  });
});

describe("URLs", () => {
  let server;
  let origin;

  beforeAll(async () => {
    server = createServer((request, response) => {
      const body = {
        "/bulk-data": buildBulkMetadata(`${origin}/cards.jsonl.gz`),
        "/cards.jsonl.gz": gzipSync(JSON_LINES),
      }[request.url];
      response.writeHead(body ? 200 : 404, { Connection: "close" }).end(body);
    }).listen(0, "127.0.0.1");
    await once(server, "listening");
    origin = `http://127.0.0.1:${server.address().port}`;
  });

  afterAll(() => server.close());

  test("downloads the file that bulk metadata describes", async () => {
    const report = await workspace.runBuild({ sources: [`${origin}/bulk-data`] });
    expect(report).toMatchObject({ printingCount: 2, priceDate: "2026-08-14" });
  });

  test("asks for a price date when nothing gives one", async () => {
    const sources = [`${origin}/cards.jsonl.gz`];
    await expect(workspace.runBuild({ sources })).rejects.toThrow("--price-date");
  });

  test("fails with the HTTP status", async () => {
    await expect(workspace.runBuild({ sources: [`${origin}/missing`] })).rejects.toThrow("404");
  });
});
