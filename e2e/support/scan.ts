import type { Page } from "@playwright/test";

import { FAKE_CAMERA_ARGS, showTextToCamera } from "./fake-camera";
import { getButton } from "./navigation";
import { test } from "./test";

/** Gives the browser of the calling test file a camera with a generated picture. */
export function enableFakeCamera(): void {
  test.use({
    launchOptions: ({ launchOptions }, provide) =>
      provide({ ...launchOptions, args: FAKE_CAMERA_ARGS }),
  });
}

/** Takes a photo in which the preview's stand-in for text recognition reads `text`. */
export async function scanText(page: Page, text: string, buttonName = "Scan card"): Promise<void> {
  await showTextToCamera(page, text);
  await getButton(page, buttonName).click();
}
