import { captureScreen, setDatabaseFault } from "../support/capture";
import { getPackCards, getPickHeading, playPicks } from "../support/draft";
import { getButton, openTab } from "../support/navigation";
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
