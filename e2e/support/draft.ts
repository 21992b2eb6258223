import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { DevServer } from "../../scripts/server-process";
import { getButton, openTab } from "./navigation";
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

/** Sends the app's draft socket to `server`. Playwright's routes cannot change a socket's URL. */
export async function redirectDraftSocket(page: Page, server: DevServer): Promise<void> {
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

/** Creates an account on the open Sign-in screen, which then returns to the previous screen. */
export async function createAccount(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "I'm new here" }).click();
  await page.getByLabel("Email", { exact: true }).fill(`${randomUUID().slice(0, 8)}@example.com`);
  await page.getByLabel("Password", { exact: true }).fill("long enough");
  await getButton(page, "Create account").click();
  await expect(page.getByLabel("Password", { exact: true })).toBeHidden();
}

export async function openOnlineSetup(page: Page): Promise<void> {
  await page.goto("/");
  await openTab(page, "Draft");
  await page.getByRole("tab", { name: "Online" }).click();
}

/** From the online setup of a signed-out profile, creates a pod and returns its code. */
export async function createPod(page: Page, pickSeconds: number): Promise<string> {
  await page.getByRole("tab", { name: `${pickSeconds} seconds` }).click();
  await getButton(page, "Create pod").click();
  await createAccount(page);
  await getButton(page, "Create pod").click();
  return page
    .getByText(/^[A-Z0-9]{6}$/)
    .filter({ visible: true })
    .innerText();
}

/** Opens the pod's link in a signed-out profile, signs up and presses Join. */
export async function joinPodByLink(page: Page, code: string): Promise<void> {
  await page.goto(`/draft/join?code=${code}`);
  await getButton(page, "Sign in to join").click();
  await createAccount(page);
  await getButton(page, "Join pod").click();
}
