import { expect, type Page } from "@playwright/test";

import { openTab } from "./navigation";

export async function submitNewDeck(page: Page, name: string): Promise<void> {
  await openTab(page, "Decks");
  await page.getByRole("button", { name: "New deck" }).click();
  await page.getByLabel("Deck name").fill(name);
  await page.getByRole("button", { name: "Create deck" }).click();
}

/** Creates an empty deck and returns to the Decks tab. */
export async function createDeck(page: Page, name: string): Promise<void> {
  await submitNewDeck(page, name);
  await expect(page.getByRole("heading", { name })).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
}
