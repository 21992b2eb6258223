import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { waitForMail } from "../apps/mobile/test/mailbox";
import { startDevServer, type DevServer } from "../scripts/server-process";
import { signOut, submitSignInForm, type SignInAction } from "./support/account";
import { createDeck } from "./support/decks";
import { getButton, openTab } from "./support/navigation";
import { connectToServer, openProfile } from "./support/server";
import { expect, test } from "./support/test";

let server: DevServer;

test.beforeAll(async () => {
  server = await startDevServer();
});

test.afterAll(() => server.stop());

test.beforeEach(({ context, baseURL }) => connectToServer(context, server, baseURL));

function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

async function submitCredentials(page: Page, email: string, action: SignInAction) {
  await page.goto("/settings");
  await getButton(page, /^Sign in/).click();
  await submitSignInForm(page, email, action);
}

/** Signs in, waits for the first sync and returns to Home. */
async function signIn(page: Page, email: string, action: SignInAction) {
  await submitCredentials(page, email, action);
  await expect(page.getByText("Account · Up to date")).toBeVisible();
  await getButton(page, "Back").click();
}

/** Opens Settings from a tab, waits for `status` and returns to Home. */
async function waitForSyncStatus(page: Page, status: string) {
  await openTab(page, "Home");
  await getButton(page, "Settings").click();
  await expect(page.getByText(`Account · ${status}`)).toBeVisible();
  await getButton(page, "Back").click();
}

async function expectDeck(page: Page, name: string) {
  await openTab(page, "Decks");
  await expect(page.getByRole("button", { name: new RegExp(`^${name},`) })).toBeVisible();
}

test("two profiles edit offline and end with the same decks", async ({
  page,
  browser,
  baseURL,
}) => {
  const email = createEmail();
  const otherPage = await openProfile(browser, server, baseURL);
  await signIn(page, email, "Create account");
  await signIn(otherPage, email, "Sign in");

  const profiles = [
    { profile: page, deckName: "Phone brew" },
    { profile: otherPage, deckName: "Tablet brew" },
  ];
  for (const { profile, deckName } of profiles) {
    await profile.context().setOffline(true);
    await createDeck(profile, deckName);
    await waitForSyncStatus(profile, "Offline · 1 change waiting");
  }
  for (const { profile } of profiles) {
    await profile.context().setOffline(false);
    await waitForSyncStatus(profile, "Up to date");
  }
  await page.reload();

  for (const { profile } of profiles) {
    await expectDeck(profile, "Phone brew");
    await expectDeck(profile, "Tablet brew");
  }
  await otherPage.context().close();
});

test("a magic link signs in", async ({ page }) => {
  const email = createEmail();
  await page.goto("/sign-in");
  await page.getByLabel("Email", { exact: true }).fill(email);
  await getButton(page, "Email me a link instead").click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();

  await page.goto((await waitForMail(server.url, email)).link);
  const appLink = await page.getByRole("link", { name: "Open Cardloft" }).getAttribute("href");
  await page.goto(appLink.replace("cardloft://", "/"));
  await getButton(page, "Continue").click();

  await waitForSyncStatus(page, "Up to date");
});

test("the display name can be typed as soon as its sheet opens", async ({ page }) => {
  await submitCredentials(page, createEmail(), "Create account");
  await getButton(page, /Account · /).click();
  await getButton(page, /^Display name/).click();
  await expect(page.getByLabel("Name", { exact: true })).toBeFocused();
  await page.keyboard.type("Ana\n");
  await expect(page.getByRole("heading", { name: "Ana" })).toBeVisible();
});

test.describe("a second account on a phone with the first one's deck", () => {
  let secondEmail: string;

  test.beforeEach(async ({ page }) => {
    await signIn(page, createEmail(), "Create account");
    await createDeck(page, "Shared brew");
    await page.goto("/account");
    await signOut(page);
    secondEmail = createEmail();
    await submitCredentials(page, secondEmail, "Create account");
  });

  test("receives the deck when the user copies it", async ({ page, browser, baseURL }) => {
    await getButton(page, "Copy into this account").click();
    await expect(page.getByText("Account · Up to date")).toBeVisible();

    const otherPage = await openProfile(browser, server, baseURL);
    await signIn(otherPage, secondEmail, "Sign in");
    await expectDeck(otherPage, "Shared brew");
    await otherPage.context().close();
  });

  test("signs out and keeps the deck when the user cancels", async ({ page }) => {
    await getButton(page, "Cancel and sign out").click();
    await expect(page.getByText("Sync your collection and decks")).toBeVisible();
    await getButton(page, "Back").click();
    await expectDeck(page, "Shared brew");
  });

  test("starts empty when the user removes it", async ({ page }) => {
    await getButton(page, "Remove from this phone").click();
    await getButton(page, "Remove").click();
    await expect(page.getByRole("dialog", { name: "Switch accounts" })).toBeHidden();
    await getButton(page, "Back").click();
    await openTab(page, "Decks");
    await expect(page.getByText("No decks yet")).toBeVisible();
  });
});
