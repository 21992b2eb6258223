import type { Locator, Page } from "@playwright/test";

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tablist", { name: "Sections" }).getByRole("tab", { name }).click();
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}
