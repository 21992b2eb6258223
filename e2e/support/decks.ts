import { expect, type Page } from "@playwright/test";

import { getButton, openTab } from "./navigation";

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

/** Starts on the Decks tab and ends on the import preview of `text`. */
export async function previewList(page: Page, text: string): Promise<void> {
  await getButton(page, "Import").click();
  await page.getByLabel("Or type your list").fill(text);
  await getButton(page, "Preview").click();
}

/** Starts on the Decks tab and ends in the Deckbuilder of the imported deck. */
export async function importList(page: Page, text: string): Promise<void> {
  await previewList(page, text);
  await getButton(page, /^Import \d+ cards$/).click();
  await expect(getButton(page, "Deck options")).toBeVisible();
}
