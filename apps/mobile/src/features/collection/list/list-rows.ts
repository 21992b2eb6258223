import { splitIntoChunks } from "@cardloft/rules/arrays";

import type { CollectionItem } from "../queries/list-queries";
import type { ListLayout } from "./search-store";

export const GRID_COLUMN_COUNT = 3;

export type ListRow =
  | { type: "header" }
  | { type: "tiles"; items: CollectionItem[] }
  | { type: "row"; item: CollectionItem; isFirst: boolean };

const HEADER_ROW: ListRow = { type: "header" };

export function buildListRows(items: readonly CollectionItem[], layout: ListLayout): ListRow[] {
  const itemRows: ListRow[] =
    layout === "grid"
      ? splitIntoChunks(items, GRID_COLUMN_COUNT).map((chunk) => ({ type: "tiles", items: chunk }))
      : items.map((item, index) => ({ type: "row", item, isFirst: index === 0 }));
  return [HEADER_ROW, ...itemRows];
}
