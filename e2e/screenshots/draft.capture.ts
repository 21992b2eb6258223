import { captureScreen, setDatabaseFault } from "../support/capture";
import { executeSql } from "../support/database";
import { getPackCards, getPickHeading, playPicks } from "../support/draft";
import { getButton, openTab } from "../support/navigation";
import { expect, test } from "../support/test";

test("Offline draft", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Draft");
  await expect(page.getByText("You + 7 bots")).toBeVisible();
  await captureScreen(page, "draft/lobby");

  await page.getByRole("tab", { name: "Hard, locked" }).click();
  await captureScreen(page, "draft/lobby-locked");
  await getButton(page, "Close").click();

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

  await getButton(page, "Back").click();
  await captureScreen(page, "draft/pick-leave");
  await getButton(page, "Leave draft").click();
  await expect(getButton(page, /^Resume Emberfall/)).toBeVisible();
  await captureScreen(page, "draft/lobby-resume");

  await getButton(page, /^Resume Emberfall/).click();
  await playPicks(page, 4, 42);
  await expect(getButton(page, "Build deck")).toBeEnabled();
  await captureScreen(page, "draft/result");

  await page.getByRole("tab", { name: "Picks" }).click();
  await captureScreen(page, "draft/result-picks");
  await getButton(page, /^Pack 1, pick 1:/).click();
  await captureScreen(page, "draft/result-pick-review");
  await getButton(page, "Close").click();

  await page.getByRole("tab", { name: "Pod" }).click();
  await captureScreen(page, "draft/result-pod");
  await getButton(page, /Seat 5/)
    .first()
    .click();
  await captureScreen(page, "draft/result-seat-deck");
  await getButton(page, "Close").click();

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

  await setDatabaseFault(page, null);
  await executeSql(page, `update draftPacks set cardIds = '["mtg:removed"]'`);
  await getButton(page, "Try again").click();
  await expect(page.getByText("These cards aren't available")).toBeVisible();
  await captureScreen(page, "draft/cards-unavailable");
});
