import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { waitForMail } from "../apps/mobile/test/mailbox";
import { startDevServer, type DevServer } from "../scripts/server-process";
import { createDeck } from "./support/decks";
import { openTab } from "./support/navigation";
import { connectToServer, openProfile } from "./support/server";
import { expect, test } from "./support/test";

const PASSWORD = "long enough";

let server: DevServer;

test.beforeAll(async () => {
  server = await startDevServer();
});

test.afterAll(() => server.stop());

test.beforeEach(({ context, baseURL }) => connectToServer(context, server, baseURL));

function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

async function submitCredentials(page: Page, email: string, action: "Sign in" | "Create account") {
  await page.goto("/settings");
  await clickButton(page, /^Sign in/);
  if (action === "Create account") {
    await page.getByRole("tab", { name: "I'm new here" }).click();
  }
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await clickButton(page, action);
}

/** Signs in, waits for the first sync and returns to Home. */
async function signIn(page: Page, email: string, action: "Sign in" | "Create account") {
  await submitCredentials(page, email, action);
  await expect(page.getByText("Account · Up to date")).toBeVisible();
  await clickButton(page, "Back");
}

/** Opens Settings from a tab, waits for `status` and returns to Home. */
async function waitForSyncStatus(page: Page, status: string) {
  await openTab(page, "Home");
  await clickButton(page, "Settings");
  await expect(page.getByText(`Account · ${status}`)).toBeVisible();
  await clickButton(page, "Back");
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
  await clickButton(page, "Email me a link instead");
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();

  await page.goto((await waitForMail(server.url, email)).link);
  const appLink = await page.getByRole("link", { name: "Open Cardloft" }).getAttribute("href");
  await page.goto(appLink.replace("cardloft://", "/"));
  await clickButton(page, "Continue");

  await waitForSyncStatus(page, "Up to date");
});

test("a second account gets the first one's decks only after the user copies them", async ({
  page,
  browser,
  baseURL,
}) => {
  await signIn(page, createEmail(), "Create account");
  await createDeck(page, "Shared brew");
  await page.goto("/account");
  await clickButton(page, "Sign out");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page).not.toHaveURL(/account/);

  const secondEmail = createEmail();
  await submitCredentials(page, secondEmail, "Create account");
  await clickButton(page, "Copy into this account");
  await expect(page.getByText("Account · Up to date")).toBeVisible();

  const otherPage = await openProfile(browser, server, baseURL);
  await signIn(otherPage, secondEmail, "Sign in");
  await expectDeck(otherPage, "Shared brew");
  await otherPage.context().close();
});
