import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");
export const DEV_APP_DIRECTORY = path.join(APP_DIRECTORY, "dev");
/** The dev entry's catalog. The release entry has its own, so samples cannot ship. */
export const DEV_CATALOG_DIRECTORY = path.join(DEV_APP_DIRECTORY, "build/catalog");
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "build/preview");
