import type { Page } from "@playwright/test";

import { getButton } from "./navigation";
import { expect } from "./test";

export function getPackCards(page: Page) {
  return page.getByRole("radiogroup", { name: "Pack" }).getByRole("radio");
}

export function getPickHeading(page: Page, pickIndex: number) {
  const name = `Pack ${Math.floor(pickIndex / 14) + 1} · Pick ${(pickIndex % 14) + 1}`;
  return page.getByRole("heading", { name, exact: true });
}

/** Takes the first card at each pick index from `startIndex` up to, but excluding, `endIndex`. */
export async function playPicks(page: Page, startIndex: number, endIndex: number): Promise<void> {
  for (let pickIndex = startIndex; pickIndex < endIndex; pickIndex += 1) {
    await expect(getPickHeading(page, pickIndex)).toBeVisible();
    await getPackCards(page).first().click();
    await getButton(page, /^Confirm /).click();
  }
}
