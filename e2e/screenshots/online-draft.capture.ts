import { captureScreen } from "../support/capture";
import { playPicks } from "../support/draft";
import { getButton } from "../support/navigation";
import { createAccount, createPod, joinPodByLink, test } from "../support/online-draft";
import { expect } from "../support/test";

test("pod", async ({ page, context, guestPage }) => {
  await captureScreen(page, "draft/online-setup");

  await joinPodByLink(guestPage, await createPod(page, 45));
  await expect(guestPage.getByText("2 of 8")).toBeVisible();
  await captureScreen(guestPage, "draft/pod-guest");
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

test("join", async ({ page }) => {
  await getButton(page, "Join by code").click();
  await page.getByLabel("Pod code").fill("000000");
  await getButton(page, "Sign in to join").click();
  await createAccount(page);
  await getButton(page, "Join pod").click();
  await expect(page.getByText("No pod has this code")).toBeVisible();
  await captureScreen(page, "draft/join-refused");

  await page.route("**/draft-codes/*", (route) =>
    route.fulfill({ json: { setId: "mtg:new", setName: "Newer Set" } }),
  );
  await getButton(page, "Join pod").click();
  await expect(page.getByText(/Newer Set/)).toBeVisible();
  await captureScreen(page, "draft/join-missing-set");

  await page.goto("/draft/online/00000000-0000-4000-8000-000000000000");
  await expect(page.getByText("This pod is closed")).toBeVisible();
  await captureScreen(page, "draft/pod-closed");
});
