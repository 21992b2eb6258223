import { setBackgroundColorAsync } from "expo-system-ui";
import { useDeferredValue, useEffect, type ReactNode } from "react";
import { Appearance, useColorScheme } from "react-native";

import { THEME_PREFERENCE, useStoredValue } from "../../services";
import { PALETTES, ThemeScope } from "../../theme";

/** Applies the user's theme preference, or the system's colour scheme. */
export function AppTheme({ children }: { children: ReactNode }) {
  // Recolouring every mounted screen is slow, so the control that changed the theme updates first.
  const preference = useDeferredValue(useStoredValue(THEME_PREFERENCE).value);
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = preference === "system" ? systemColorScheme : preference;
  useEffect(() => {
    // The keyboard, the share sheet and the system bars follow this setting.
    Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
  }, [preference]);
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);
  return <ThemeScope colorScheme={colorScheme}>{children}</ThemeScope>;
}
