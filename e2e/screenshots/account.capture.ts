import type { Page, Route } from "@playwright/test";

import { waitForMail } from "../../apps/mobile/test/mailbox";
import { startDevServer, type DevServer } from "../../scripts/server-process";
import { signOut, submitSignInForm } from "../support/account";
import { captureScreen } from "../support/capture";
import { executeSql } from "../support/database";
import { getButton } from "../support/navigation";
import { connectToServer } from "../support/server";
import { expect, test } from "../support/test";

/** The server refuses a `sourceDraftId` of more than 100 characters. */
const INSERT_INVALID_DECKS = `insert into decks (id, game, name, format, sourceDraftId, updatedAt)
  select 'deck-' || key, 'mtg', value, 'limited', hex(zeroblob(100)), 1
  from json_each('["Boros aggro", "Five-colour dragons for Friday night at the shop"]')`;

let server: DevServer;

test.beforeAll(async () => {
  server = await startDevServer();
});

test.afterAll(() => server.stop());

test.beforeEach(({ context, baseURL }) => connectToServer(context, server, baseURL));

async function createAccount(page: Page, email: string): Promise<void> {
  await getButton(page, /^Sign in/).click();
  await submitSignInForm(page, email, "Create account");
}

async function openMailedLink(page: Page, email: string): Promise<void> {
  await page.goto(`/auth/magic?token=${(await waitForMail(server.url, email)).token}`);
}

test("Sign-in", async ({ page, context }) => {
  const email = "linked@example.com";
  await page.goto("/sign-in");
  await expect(page.getByText("Your cards, everywhere")).toBeVisible();
  await captureScreen(page, "account/sign-in");

  await page.getByRole("tab", { name: "I'm new here" }).click();
  await captureScreen(page, "account/sign-up");

  await page.getByRole("tab", { name: "I have an account" }).click();
  await context.setOffline(true);
  await getButton(page, "Sign in").click();
  await expect(page.getByText("Enter your password.")).toBeVisible();
  await captureScreen(page, "account/sign-in-offline-invalid");

  await context.setOffline(false);
  await submitSignInForm(page, email, "Sign in");
  await expect(page.getByText("don't match")).toBeVisible();
  await captureScreen(page, "account/sign-in-refused");

  await getButton(page, "Email me a link instead").click();
  await expect(page.getByText("Check your email")).toBeVisible();
  await captureScreen(page, "account/link-sent");

  await openMailedLink(page, email);
  await expect(page.getByText("Your link worked")).toBeVisible();
  await captureScreen(page, "account/link-valid");

  await page.reload();
  await expect(page.getByText("This link has expired")).toBeVisible();
  await captureScreen(page, "account/link-expired");
});

test("A link that cannot be checked", async ({ page }) => {
  const pendingRequest = new Promise<Route>((resolve) => void page.route("**/redeem", resolve));
  await page.goto("/auth/magic?token=unchecked");
  const route = await pendingRequest;
  await captureScreen(page, "account/link-loading");

  await route.abort();
  await expect(page.getByText("Couldn't check your link")).toBeVisible();
  await captureScreen(page, "account/link-error");
});

test("A link to an unconfirmed account", async ({ page }) => {
  const email = "unconfirmed@example.com";
  await page.goto("/settings");
  await createAccount(page, email);
  await getButton(page, /Account · Up to date/).click();
  await signOut(page);

  await page.goto("/account");
  await expect(page.getByText("You're signed out")).toBeVisible();
  await captureScreen(page, "account/signed-out");

  await openMailedLink(page, email);
  await expect(page.getByText("its old password was removed")).toBeVisible();
  await captureScreen(page, "account/link-password-cleared");

  await getButton(page, "Continue").click();
  await getButton(page, "Save").click();
  await expect(page.getByText("Use at least 8 characters.")).toBeVisible();
  await captureScreen(page, "account/password");
});

test("A link to the signed-in account", async ({ page }) => {
  const email = "confirmed@example.com";
  await page.goto("/settings");
  await createAccount(page, email);
  await expect(page.getByText("Account · Up to date")).toBeVisible();
  await openMailedLink(page, email);
  await expect(page.getByText("Email confirmed")).toBeVisible();
  await captureScreen(page, "account/link-confirmed");
});

test("Account", async ({ page, context }) => {
  await page.goto("/settings");
  await createAccount(page, "alexandra.montgomery@example.com");
  await getButton(page, /Account · Up to date/).click();
  await captureScreen(page, "account/synced");

  await getButton(page, /^Display name/).click();
  await page.getByLabel("Name", { exact: true }).fill("Alexandra");
  await captureScreen(page, "account/display-name");
  await getButton(page, "Save").click();
  await expect(page.getByText("Name saved")).toBeVisible();

  await context.setOffline(true);
  await executeSql(page, INSERT_INVALID_DECKS);
  await expect(page.getByText("Offline · 2 changes waiting", { exact: true })).toBeVisible();
  await captureScreen(page, "account/offline");

  await page.route("**/sync", (route) => route.abort());
  await context.setOffline(false);
  await expect(page.getByText("Cardloft keeps trying")).toBeVisible();
  await captureScreen(page, "account/sync-failed");

  await page.unroute("**/sync");
  await getButton(page, "Sync now").click();
  await expect(getButton(page, /^Boros aggro/)).toBeVisible();
  await captureScreen(page, "account/refused-rows");

  await getButton(page, "Delete account").click();
  await captureScreen(page, "account/delete");
  await getButton(page, "Cancel").click();

  await signOut(page);
  await createAccount(page, "ben@example.com");
  await expect(page.getByRole("dialog", { name: "Switch accounts" })).toBeVisible();
  await captureScreen(page, "account/switch");

  await getButton(page, "Remove from this phone").click();
  await captureScreen(page, "account/switch-remove");
});
