import type { Page } from "@playwright/test";

import { getButton } from "./navigation";

export async function chooseMenuAction(page: Page, name: string): Promise<void> {
  await getButton(page, "Game menu").click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

export async function endGame(page: Page): Promise<void> {
  await chooseMenuAction(page, "End game");
  await page
    .getByRole("dialog", { name: "End this game?" })
    .getByRole("button", { name: "End game" })
    .click();
}
