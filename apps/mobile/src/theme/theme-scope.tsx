import { vars } from "nativewind";
import { createContext, useContext, type ReactNode } from "react";
import { View } from "react-native";

import { COLOR_ROLES, PALETTES, SURFACE_COLORS, type ColorScheme, type Palette } from "./palette";

function createCssVariables(palette: Palette) {
  const variables: Record<string, string> = {};
  for (const name of SURFACE_COLORS) {
    variables[`--${name}`] = palette[name];
  }
  for (const role of COLOR_ROLES) {
    variables[`--${role}-container`] = palette[role].container;
    variables[`--${role}-text`] = palette[role].text;
  }
  return vars(variables);
}

const CSS_VARIABLES = {
  light: createCssVariables(PALETTES.light),
  dark: createCssVariables(PALETTES.dark),
};

const ColorSchemeContext = createContext<ColorScheme>("light");

interface ThemeScopeProps {
  colorScheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Applies `colorScheme` to the colour classes and `usePalette` of its descendants. */
export function ThemeScope({ colorScheme, className = "flex-1", children }: ThemeScopeProps) {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className={className} style={CSS_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useScopedColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScopedColorScheme()];
}
