import type { Page } from "@playwright/test";

import { getButton } from "./navigation";
import { test } from "./test";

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
  await getButton(page, buttonName).click();
}
