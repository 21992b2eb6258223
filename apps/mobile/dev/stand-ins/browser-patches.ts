import { Appearance, TextInput } from "react-native";

// No selector uses `:has()`, which would restyle every covered screen on each DOM insertion.
const PHONE_BEHAVIOR_STYLES = `
  /* A covered screen keeps its size. At size 0, FlashList would render all of its rows. */
  #root div[style*="display: none"]:not(:empty) { display: flex !important; content-visibility: hidden; }
  /* A phone detaches the inactive tabs, which the browser would paint beneath the active one. */
  #root div[style*="z-index: -1"] { content-visibility: hidden; }
  /* Focus must not scroll the clipped container of a sheet that is still sliding in. */
  #root div[style*="bottom: 0px; overflow: hidden"] { overflow: clip !important; }
  /* react-native-web ignores thumbColor on a switch that is on. */
  #root div[style*="margin-left: -20px"] { background-color: #fff !important; }
`;

/** Makes react-native-web behave as React Native does on a phone, where the app relies on it. */
export function applyBrowserPatches(): void {
  // The bottom sheet's text input calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // A browser has no native views to recolour, so react-native-web lacks this method too.
  Object.assign(Appearance, { setColorScheme: () => {} });

  const styleElement = document.createElement("style");
  styleElement.textContent = PHONE_BEHAVIOR_STYLES;
  document.head.append(styleElement);
}
