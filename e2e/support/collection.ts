import type { Page } from "@playwright/test";

import { chooseFile } from "./files";
import { getButton } from "./navigation";

export async function chooseMenuAction(page: Page, name: RegExp): Promise<void> {
  await getButton(page, "More collection actions").click();
  await page.getByRole("dialog", { name: "Collection" }).getByRole("button", { name }).click();
}

/** Starts and ends on the Collection tab. */
export async function importCards(page: Page, csvText: string): Promise<void> {
  await chooseMenuAction(page, /^Import/);
  await chooseFile(page, "cards.csv", csvText);
  await getButton(page, /^Import [\d,]+ cards?$/).click();
  await getButton(page, "See your collection").click();
}
