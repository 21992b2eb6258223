import { getZoneEntries, sumCounts, type DeckEntry } from "@cardloft/rules/deck";

import { ZONE_LABELS } from "../deck-details";
import {
  getLineProblem,
  sumLineQuantities,
  type LineProblem,
  type ResolvedLine,
} from "./resolve-decklist";

export type PreviewItem =
  | { type: "heading"; title: string; count: number; note?: string }
  | { type: "problem"; line: ResolvedLine; problem: LineProblem }
  | { type: "card"; entry: DeckEntry }
  | { type: "excluded"; line: ResolvedLine };

/** The lines that will not be imported unless the user fixes them. Maybeboard lines never are. */
export function listProblemLines(lines: readonly ResolvedLine[]) {
  return lines.flatMap((line) => {
    const problem = line.zone === "excluded" ? null : getLineProblem(line);
    return problem === null ? [] : [{ type: "problem", line, problem } as const];
  });
}

/** Accounts for every line of a list: unread lines first, then each zone, then the maybeboard. */
export function buildPreviewItems(
  lines: readonly ResolvedLine[],
  entries: readonly DeckEntry[],
): PreviewItem[] {
  const problemItems = listProblemLines(lines);
  const excludedLines = getZoneEntries(lines, "excluded");
  const sections: PreviewItem[][] = [
    [
      {
        type: "heading",
        title: "Lines to fix",
        count: problemItems.length,
        note: "These are left out unless you fix them.",
      },
      ...problemItems,
    ],
    ...(["commander", "main", "side"] as const).map((zone): PreviewItem[] => {
      const zoneEntries = getZoneEntries(entries, zone);
      return [
        { type: "heading", title: ZONE_LABELS[zone], count: sumCounts(zoneEntries) },
        ...zoneEntries.map((entry) => ({ type: "card", entry }) as const),
      ];
    }),
    [
      {
        type: "heading",
        title: "Maybeboard",
        count: sumLineQuantities(excludedLines),
        note: "These are left out of the deck.",
      },
      ...excludedLines.map((line) => ({ type: "excluded", line }) as const),
    ],
  ];
  return sections.filter((items) => items.length > 1).flat();
}
