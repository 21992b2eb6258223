import type { Page } from "@playwright/test";

import { getButton } from "./navigation";

/** Presses "Choose a file" and answers the picker with a file that contains `text`. */
export async function chooseFile(page: Page, name: string, text: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, /^Choose (a|another) file/).click();
  await (await fileChooser).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
}
