import { expect, type Locator, type Page } from "@playwright/test";

/** Opens the dev entry's control panel, runs `operate` on it and closes it. */
export async function operateControlPanel(page: Page, operate: (panel: Locator) => Promise<void>) {
  await page.keyboard.press("F2");
  const panel = page.getByRole("dialog", { name: "Control panel" });
  await operate(panel);
  await panel.getByRole("button", { name: "Close" }).click();
  await expect(panel).toBeHidden();
}

export function setNextOutcome(page: Page, subject: "ad" | "purchase", outcome: string) {
  return operateControlPanel(page, (panel) =>
    panel
      .getByRole("radiogroup", { name: `Next ${subject}` })
      .getByRole("radio", { name: outcome })
      .click(),
  );
}
