import { z } from "zod";

import { useStoredValue, type StoredValue } from "../../../services";
import type { ViewMode } from "./list-items";

const VIEW_MODE_PREFERENCE: StoredValue<ViewMode> = {
  key: "decks.viewMode",
  schema: z.enum(["list", "grid"]),
  defaultValue: "list",
};

export function useViewMode() {
  return useStoredValue(VIEW_MODE_PREFERENCE);
}
