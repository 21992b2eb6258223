import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on the PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error("Chromium is not on the PATH; set CHROMIUM_PATH to its executable");
  }
  return executablePath;
}
