import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { DEV_CATALOG_DIRECTORY } from "../../scripts/paths";
import { startDevServer, type DevServer } from "../../scripts/server-process";
import { submitSignInForm } from "./account";
import { getButton, openTab } from "./navigation";
import { connectToServer, openProfile } from "./server";
import { test as base, expect } from "./test";

/** Sends the app's draft socket to `server`. Playwright's routes cannot change a socket's URL. */
async function redirectDraftSocket(page: Page, server: DevServer): Promise<void> {
  await page.addInitScript(
    (socketUrl) => {
      globalThis.WebSocket = class extends WebSocket {
        constructor(url: string, protocols?: string[]) {
          super(String(url).endsWith("/draft-socket") ? socketUrl : url, protocols);
        }
      };
    },
    `${server.url.replace("http", "ws")}/draft-socket`,
  );
}

/** `page` starts at the online setup, and `guestPage` is another phone. Both are signed out. */
export const test = base.extend<{ guestPage: Page }, { server: DevServer }>({
  server: [
    async ({}, provide) => {
      const server = await startDevServer({ catalogDirectory: DEV_CATALOG_DIRECTORY });
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 180_000 },
  ],
  page: async ({ page, server, baseURL }, provide) => {
    await connectToServer(page.context(), server, baseURL!);
    await redirectDraftSocket(page, server);
    await page.goto("/");
    await openTab(page, "Draft");
    await page.getByRole("tab", { name: "Online" }).click();
    await provide(page);
  },
  guestPage: async ({ browser, server, baseURL }, provide) => {
    const guestPage = await openProfile(browser, server, baseURL!);
    await redirectDraftSocket(guestPage, server);
    await provide(guestPage);
    await guestPage.context().close();
  },
});

/** Creates an account on the open Sign-in screen, which then returns to the previous screen. */
export async function createAccount(page: Page): Promise<void> {
  await submitSignInForm(page, `${randomUUID().slice(0, 8)}@example.com`, "Create account");
  await expect(page.getByLabel("Password", { exact: true })).toBeHidden();
}

/** From the online setup of a signed-out profile, creates a pod and returns its code. */
export async function createPod(page: Page, pickSeconds: number): Promise<string> {
  await page.getByRole("tab", { name: `${pickSeconds} seconds` }).click();
  await getButton(page, "Create pod").click();
  await createAccount(page);
  return page
    .getByText(/^[A-Z0-9]{6}$/)
    .filter({ visible: true })
    .innerText();
}

/** Opens the pod's link in a signed-out profile and signs up, which joins the pod. */
export async function joinPodByLink(page: Page, code: string): Promise<void> {
  await page.goto(`/draft/join?code=${code}`);
  await getButton(page, "Sign in to join").click();
  await createAccount(page);
}
