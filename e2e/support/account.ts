import { expect, type Page } from "@playwright/test";

import { getButton } from "./navigation";

export type SignInAction = "Sign in" | "Create account";

/** Fills in and submits the open Sign-in screen. */
export async function submitSignInForm(page: Page, email: string, action: SignInAction) {
  if (action === "Create account") {
    await page.getByRole("tab", { name: "I'm new here" }).click();
  }
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill("long enough");
  await getButton(page, action).click();
}

/** Signs out from the open Account screen. */
export async function signOut(page: Page): Promise<void> {
  await getButton(page, "Sign out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page).not.toHaveURL(/account/);
}
