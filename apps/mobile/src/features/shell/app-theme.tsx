import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { THEME_PREFERENCE, useStoredValue } from "../../services";
import { PALETTES, ThemeScope } from "../../theme";

/** Applies the user's theme preference, or the system's colour scheme. */
export function AppTheme({ children }: { children: ReactNode }) {
  const { value: preference } = useStoredValue(THEME_PREFERENCE);
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = preference === "system" ? systemColorScheme : preference;
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);
  return <ThemeScope colorScheme={colorScheme}>{children}</ThemeScope>;
}
