import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import Mana from "mana-font/fonts/mana.ttf";

/** Each weight is its own family, because Android ignores `fontWeight` on a loaded font. */
export const FONT_FAMILIES = {
  regular: "NunitoRegular",
  semiBold: "NunitoSemiBold",
  bold: "NunitoBold",
  extraBold: "NunitoExtraBold",
  mana: "Mana",
} as const;

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Nunito_400Regular,
  [FONT_FAMILIES.semiBold]: Nunito_600SemiBold,
  [FONT_FAMILIES.bold]: Nunito_700Bold,
  [FONT_FAMILIES.extraBold]: Nunito_800ExtraBold,
  [FONT_FAMILIES.mana]: Mana,
};
