import type { Page } from "@playwright/test";

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tablist", { name: "Sections" }).getByRole("tab", { name }).click();
}
