import type { DeckSection } from "./deck-editor";

export const GRID_COLUMN_COUNT = 3;

export type ViewMode = "list" | "grid";

export type DeckListItem = { key: string } & (
  | { type: "heading"; section: DeckSection }
  | { type: "row"; isFirst: boolean; isLast: boolean }
  | { type: "tiles"; entryKeys: string[] }
);

function buildRows({ entryKeys }: DeckSection): DeckListItem[] {
  return entryKeys.map((key, index) => ({
    type: "row",
    key,
    isFirst: index === 0,
    isLast: index === entryKeys.length - 1,
  }));
}

function buildTileRows({ typeGroup, entryKeys }: DeckSection): DeckListItem[] {
  return Array.from({ length: Math.ceil(entryKeys.length / GRID_COLUMN_COUNT) }, (_, index) => ({
    type: "tiles",
    key: `${typeGroup}:${index}`,
    entryKeys: entryKeys.slice(index * GRID_COLUMN_COUNT, (index + 1) * GRID_COLUMN_COUNT),
  }));
}

/** Flattens `sections` for a virtualised list. The key of a `row` is the key of its entry. */
export function buildListItems(
  sections: readonly DeckSection[],
  viewMode: ViewMode,
): DeckListItem[] {
  return sections.flatMap((section) => [
    { type: "heading", key: section.typeGroup, section },
    ...(viewMode === "list" ? buildRows(section) : buildTileRows(section)),
  ]);
}
