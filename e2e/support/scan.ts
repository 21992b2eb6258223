import type { Page } from "@playwright/test";

import { getButton } from "./navigation";
import { expect, test } from "./test";

/** The highest `readyState` of a media element. */
const HAVE_ENOUGH_DATA = 4;

/** Gives the browser of the calling test file a camera with a generated picture. */
export function enableFakeCamera(): void {
  test.use({
    launchOptions: ({ launchOptions }, provide) =>
      provide({ ...launchOptions, args: ["--use-fake-device-for-media-stream"] }),
  });
}

/** Sets what the preview's stand-in for text recognition reads, and takes a photo. */
export async function scanText(page: Page, text: string, buttonName = "Scan card"): Promise<void> {
  await page.evaluate((value) => localStorage.setItem("recognizedText", value), text);
  // On the web, expo-camera reports that it is ready before its video has a frame.
  await expect(page.locator("video")).toHaveJSProperty("readyState", HAVE_ENOUGH_DATA);
  await getButton(page, buttonName).click();
}
