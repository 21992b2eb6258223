export { RootLayout as default } from "../features/shell";

/** Puts the tabs below a screen that a link opens, so that Back leads to Home. */
export const unstable_settings = { anchor: "(tabs)" };
