import type { Page } from "@playwright/test";

import { getButton } from "./navigation";

export async function chooseMenuAction(page: Page, name: string): Promise<void> {
  await getButton(page, "Game menu").click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

export async function confirmMenuAction(page: Page, name: "Rematch" | "End game"): Promise<void> {
  await chooseMenuAction(page, name);
  await page.getByRole("dialog", { name: /\?$/ }).getByRole("button", { name }).click();
}
