import { DEV_CATALOG_DIRECTORY } from "../../scripts/paths";
import { startDevServer, type DevServer } from "../../scripts/server-process";
import { captureScreen, setDatabaseFault } from "../support/capture";
import {
  createAccount,
  createPod,
  getPackCards,
  getPickHeading,
  joinPodByLink,
  openOnlineSetup,
  playPicks,
  redirectDraftSocket,
} from "../support/draft";
import { getButton, openTab } from "../support/navigation";
import { connectToServer, openProfile } from "../support/server";
import { expect, test } from "../support/test";

test("Offline draft", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Draft");
  await expect(page.getByText("You + 7 bots")).toBeVisible();
  await captureScreen(page, "draft/lobby");

  await page.getByRole("tab", { name: "History" }).click();
  await captureScreen(page, "draft/history-empty");

  await getButton(page, "Set up a draft").click();
  await getButton(page, "Start draft").click();
  await playPicks(page, 0, 4);
  await expect(getPickHeading(page, 4)).toBeVisible();
  await getPackCards(page).first().click();
  await captureScreen(page, "draft/pick");

  await getButton(page, /^Your pool/).click();
  await captureScreen(page, "draft/pool");
  await getButton(page, "Close").click();

  await getButton(page, /^Confirm /).click();
  await playPicks(page, 5, 42);
  await expect(getButton(page, "Build deck")).toBeEnabled();
  await captureScreen(page, "draft/result");
  for (const name of ["Picks", "Pod"]) {
    await page.getByRole("tab", { name }).click();
    await captureScreen(page, `draft/result-${name.toLowerCase()}`);
  }

  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "History" }).click();
  await captureScreen(page, "draft/history");

  await page.reload();
  await page.getByRole("tab", { name: "History" }).click();
  await setDatabaseFault(page, { kind: "delay", sqlFragment: "draftPacks" });
  await getButton(page, /Score \d+/).click();
  await expect(page.getByText("Loading your draft")).toBeVisible();
  await captureScreen(page, "draft/loading");
  await setDatabaseFault(page, { kind: "failure", sqlFragment: "draftPacks" });
  await expect(page.getByText("Couldn't load your draft")).toBeVisible();
  await captureScreen(page, "draft/error");
});

test.describe("Online", () => {
  let server: DevServer;

  test.beforeAll(async () => {
    server = await startDevServer({ catalogDirectory: DEV_CATALOG_DIRECTORY });
  });

  test.afterAll(() => server.stop());

  test.beforeEach(async ({ page, context, baseURL }) => {
    await connectToServer(context, server, baseURL);
    await redirectDraftSocket(page, server);
    await openOnlineSetup(page);
  });

  test("pod", async ({ page, context, browser, baseURL }) => {
    await captureScreen(page, "draft/online-setup");

    const guestPage = await openProfile(browser, server, baseURL);
    await redirectDraftSocket(guestPage, server);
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
});
