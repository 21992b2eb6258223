import { captureScreen } from "../support/capture";
import { playPicks } from "../support/draft";
import { getButton } from "../support/navigation";
import { createAccount, createPod, joinPodByLink, test } from "../support/online-draft";
import { expect } from "../support/test";

const UNKNOWN_POD_URL = "/draft/online/00000000-0000-4000-8000-000000000000";

test("pod", async ({ page, context, guestPage }) => {
  await captureScreen(page, "draft/online-setup");
  await context.setOffline(true);
  await expect(page.getByText(/^You're offline/)).toBeVisible();
  await captureScreen(page, "draft/online-setup-offline");
  await context.setOffline(false);

  await joinPodByLink(guestPage, await createPod(page, 30));
  await expect(guestPage.getByText("2 of 8")).toBeVisible();
  await captureScreen(guestPage, "draft/pod-guest");
  await getButton(guestPage, "Choose the name your friends will see").click();
  await guestPage.getByLabel("Name", { exact: true }).fill("Alexandria Montgomery");
  await getButton(guestPage, "Save").click();
  await expect(page.getByText(/Alexandria/)).toBeVisible();
  await captureScreen(page, "draft/pod-host");

  await getButton(page, "Start draft").click();
  await playPicks(page, 0, 1);
  await captureScreen(page, "draft/online-waiting");
  await guestPage.context().close();

  await expect(page.getByText(/^Auto-picked /)).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, "draft/online-autopick");
  await getButton(page, /^Your pool/).click();
  await captureScreen(page, "draft/online-pool");
  await getButton(page, "Close").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await context.setOffline(true);
  await expect(page.getByText("No connection. Reconnecting…")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText(/^0:0/, { timeout: 60_000 });
  await captureScreen(page, "draft/online-reconnecting");

  await context.setOffline(false);
  await getButton(page, "Back").click();
  await getButton(page, "Step away").click();
  await page.getByRole("tab", { name: "History" }).click();
  await expect(getButton(page, /^Give up your seat/)).toBeVisible();
  await captureScreen(page, "draft/online-history");
});

test("result download", async ({ page }) => {
  await createPod(page, 90);
  await getButton(page, "Start draft").click();
  await page.route("**/result", (route) => route.abort());
  await playPicks(page, 0, 42);
  await expect(page.getByText("Couldn't fetch your result")).toBeVisible();
  await captureScreen(page, "draft/online-result-error");
});

test("signed out", async ({ page }) => {
  await page.goto(UNKNOWN_POD_URL);
  await expect(page.getByText("Sign in to rejoin")).toBeVisible();
  await captureScreen(page, "draft/pod-signed-out");
});

test("join", async ({ page }) => {
  await getButton(page, "Join by code").click();
  await page.getByLabel("Pod code").fill("000000");
  await getButton(page, "Sign in to join").click();
  await createAccount(page);
  await expect(page.getByText("No pod has this code")).toBeVisible();
  await captureScreen(page, "draft/join-refused");

  await page.route("**/draft-codes/*", (route) =>
    route.fulfill({ json: { setId: "mtg:new", setName: "Newer Set" } }),
  );
  await getButton(page, "Join pod").click();
  await expect(page.getByText(/Newer Set/)).toBeVisible();
  await captureScreen(page, "draft/join-missing-set");

  await page.goto(UNKNOWN_POD_URL);
  await expect(page.getByText("This pod is closed")).toBeVisible();
  await captureScreen(page, "draft/pod-closed");
});
