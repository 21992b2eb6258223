import { splitIntoChunks } from "@cardloft/rules/arrays";
import type { DeckZone } from "@cardloft/rules/deck";

import type { DeckSection } from "./deck-editor";

export const GRID_COLUMN_COUNT = 3;

export type ViewMode = "list" | "grid";

export type DeckListItem = { key: string } & (
  | { type: "overview" | "empty" }
  | { type: "heading"; section: DeckSection }
  | { type: "row"; isFirst: boolean; isLast: boolean }
  | { type: "tiles" | "commanders"; entryKeys: string[] }
);

/** An item, because FlashList adds the height of a list header to the area that it mounts rows in. */
const OVERVIEW_ITEM: DeckListItem = { type: "overview", key: "overview" };
const EMPTY_ITEM: DeckListItem = { type: "empty", key: "empty" };

function buildRows({ entryKeys }: DeckSection): DeckListItem[] {
  return entryKeys.map((key, index) => ({
    type: "row",
    key,
    isFirst: index === 0,
    isLast: index === entryKeys.length - 1,
  }));
}

function buildTileRows({ groupKey, entryKeys }: DeckSection): DeckListItem[] {
  return splitIntoChunks(entryKeys, GRID_COLUMN_COUNT).map((rowKeys, index) => ({
    type: "tiles",
    key: `${groupKey}:${index}`,
    entryKeys: rowKeys,
  }));
}

/** Flattens `sections` for a virtualised list. The key of a `row` is the key of its entry. */
export function buildListItems(
  zone: DeckZone,
  sections: readonly DeckSection[],
  viewMode: ViewMode,
): DeckListItem[] {
  if (sections.length === 0) {
    return [OVERVIEW_ITEM, EMPTY_ITEM];
  }
  if (zone === "commander") {
    const entryKeys = sections.flatMap((section) => section.entryKeys);
    return [OVERVIEW_ITEM, { type: "commanders", key: zone, entryKeys }];
  }
  return [
    OVERVIEW_ITEM,
    ...sections.flatMap((section): DeckListItem[] => [
      { type: "heading", key: section.groupKey, section },
      ...(viewMode === "list" ? buildRows(section) : buildTileRows(section)),
    ]),
  ];
}
