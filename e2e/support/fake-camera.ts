import type { Page } from "@playwright/test";

/** Chromium's arguments for a camera with a generated picture. */
export const FAKE_CAMERA_ARGS = ["--use-fake-device-for-media-stream"];

/** The highest `readyState` of a media element. */
const HAVE_ENOUGH_DATA = 4;

/** Sets what the preview's stand-in for text recognition reads, and waits for a camera frame. */
export async function showTextToCamera(page: Page, text: string): Promise<void> {
  await page.evaluate((value) => localStorage.setItem("recognizedText", value), text);
  // On the web, expo-camera reports that it is ready before its video has a frame.
  await page.waitForFunction(`document.querySelector("video")?.readyState === ${HAVE_ENOUGH_DATA}`);
}
