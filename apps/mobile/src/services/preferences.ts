import { z } from "zod";

import type { StoredValue } from "./use-stored-value";

const themeSchema = z.enum(["system", "light", "dark"]);
export type ThemePreference = z.infer<typeof themeSchema>;

export const THEME_PREFERENCE: StoredValue<ThemePreference> = {
  key: "preferences.theme",
  schema: themeSchema,
  defaultValue: "system",
};

export const HAPTICS_PREFERENCE: StoredValue<boolean> = {
  key: "preferences.haptics",
  schema: z.boolean(),
  defaultValue: true,
};
