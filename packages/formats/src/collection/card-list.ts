import type { Variant } from "@cardloft/rules/cards";

import { getColumnKey, type CsvRow } from "../csv";
import { parseCardLine } from "../decklist";

const COLUMN_NAMES = ["Quantity", "Name", "Set code", "Collector number", "Finish"];
const REVERSE_HOLO_MARKER = " *R*";

const MARKER_BY_VARIANT: Partial<Record<Variant, string>> = {
  foil: " *F*",
  holo: " *F*",
  etched: " *E*",
  reverseHolo: REVERSE_HOLO_MARKER,
};

interface CardListLine {
  quantity: number;
  name: string;
  /** Empty for a card that the catalog lacks. */
  setCode: string;
  collectorNo: string;
  variant: Variant;
}

/** Writes lines such as `3 Gravebloom (EMB) 94 *F*`, the form that most card apps import. */
export function writeCardList(lines: CardListLine[]): string {
  return lines
    .map(({ quantity, name, setCode, collectorNo, variant }) => {
      const printing = setCode && ` (${setCode.toUpperCase()}) ${collectorNo}`;
      return `${quantity} ${name}${printing}${MARKER_BY_VARIANT[variant] ?? ""}\n`;
    })
    .join("");
}

function toCells(line: string): string[] {
  const { quantity, finish, reference } = parseCardLine(line.replace(REVERSE_HOLO_MARKER, ""));
  return [
    String(quantity ?? 1),
    reference.name,
    reference.setCode ?? "",
    reference.collectorNo ?? "",
    line.includes(REVERSE_HOLO_MARKER) ? "reverse" : finish,
  ];
}

/** Presents a card list as a table. Returns null unless `text` starts with a quantity and a name. */
export function readCardList(text: string) {
  if (!/^\s*\d+x? \S/.test(text)) {
    return null;
  }
  const rows: Iterable<CsvRow> = {
    *[Symbol.iterator]() {
      for (const [index, rawLine] of text.split(/\r\n?|\n/).entries()) {
        const line = rawLine.trim().replace(/\s+/g, " ");
        if (line !== "") {
          yield { lineNumber: index + 1, cells: toCells(line), hasQuoteError: false };
        }
      }
    },
  };
  return { columnNames: COLUMN_NAMES, columnKeys: COLUMN_NAMES.map(getColumnKey), rows };
}
