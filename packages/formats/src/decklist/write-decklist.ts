import type { Card } from "@cardloft/rules/cards";
import {
  getZoneEntries,
  groupEntriesByType,
  isAvailableEntry,
  sumCounts,
  type AvailableDeckEntry,
  type DeckEntry,
  type DeckFormat,
  type DeckZone,
} from "@cardloft/rules/deck";

import { writeCsv } from "../csv";
import { toArenaSetCode } from "./set-codes";
import { findSideboardBlockIndex } from "./unmarked-sideboard";

export const EXPORT_FORMATS = ["text", "arena", "mtgo", "csv"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportedDeck {
  name: string;
  format: DeckFormat;
  entries: readonly DeckEntry[];
}

const ZONE_HEADINGS: [DeckZone, string][] = [
  ["commander", "Commander"],
  ["main", "Deck"],
  ["side", "Sideboard"],
];

function getSortedEntries(deck: ExportedDeck, zone: DeckZone): DeckEntry[] {
  return groupEntriesByType(getZoneEntries(deck.entries, zone)).flatMap((group) => group.entries);
}

/** Arena and MTGO name both halves of a split card, and only the front face of any other card. */
function getClientName(card: Card, splitSeparator: string): string {
  const faceNames = card.faces.map((face) => face.name);
  return card.layout === "split" ? faceNames.join(splitSeparator) : card.faces[0].name;
}

function formatPlainLine({ card, count }: AvailableDeckEntry): string {
  return `${count} ${card.name} (${card.setCode.toUpperCase()}) ${card.collectorNo}`;
}

function formatArenaLine({ card, count }: AvailableDeckEntry): string {
  const hasAftermath = card.faces.some((face) => face.rulesText.startsWith("Aftermath"));
  const name = getClientName(card, hasAftermath ? " /// " : " // ");
  return `${count} ${name} (${toArenaSetCode(card.setCode).toUpperCase()}) ${card.collectorNo}`;
}

function formatMtgoLine({ card, count }: AvailableDeckEntry): string {
  return `${count} ${getClientName(card, "/")}`;
}

function joinBlocks(blocks: string[][]): string {
  return blocks
    .filter((lines) => lines.length > 0)
    .map((lines) => `${lines.join("\n")}\n`)
    .join("\n");
}

function buildZoneBlocks(deck: ExportedDeck, formatLine: (entry: AvailableDeckEntry) => string) {
  return ZONE_HEADINGS.map(([zone, heading]) => {
    const lines = getSortedEntries(deck, zone).filter(isAvailableEntry).map(formatLine);
    return lines.length > 0 ? [heading, ...lines] : [];
  });
}

/** MTGO keeps commanders in the sideboard, which follows a blank line. */
function writeMtgoText(deck: ExportedDeck): string {
  const getEntries = (zone: DeckZone) => getSortedEntries(deck, zone).filter(isAvailableEntry);
  const main = getEntries("main");
  const side = [...getEntries("side"), ...getEntries("commander")];
  const blockSizes = [sumCounts(main), sumCounts(side)].filter((size) => size > 0);
  const isBlankLineAmbiguous = side.length > 0 && findSideboardBlockIndex(blockSizes) === null;
  const sideHeading = isBlankLineAmbiguous ? ["Sideboard"] : [];
  return joinBlocks([main.map(formatMtgoLine), [...sideHeading, ...side.map(formatMtgoLine)]]);
}

function writeDeckCsv(deck: ExportedDeck): string {
  const rows = ZONE_HEADINGS.flatMap(([zone]) => getSortedEntries(deck, zone)).map(
    ({ card, cardId, count, zone }) => [
      count,
      card?.name ?? null,
      card?.setCode.toUpperCase() ?? null,
      card?.collectorNo ?? null,
      zone,
      cardId,
      deck.name,
      deck.format,
    ],
  );
  const header = "Quantity,Name,Set Code,Collector Number,Board,Scryfall ID,Deck Name,Format";
  return writeCsv([header.split(","), ...rows]);
}

/** Serialises `deck`. Only CSV includes the entries whose `card` is null. */
export function writeDecklist(deck: ExportedDeck, exportFormat: ExportFormat): string {
  const name = deck.name.replace(/\s+/g, " ");
  switch (exportFormat) {
    case "text":
      return joinBlocks([
        [`// Name: ${name}`, `// Format: ${deck.format}`],
        ...buildZoneBlocks(deck, formatPlainLine),
      ]);
    case "arena":
      return joinBlocks([["About", `Name ${name}`], ...buildZoneBlocks(deck, formatArenaLine)]);
    case "mtgo":
      return writeMtgoText(deck);
    case "csv":
      return writeDeckCsv(deck);
  }
}
