import type { Page } from "@playwright/test";

import { getPackCards, getPickHeading, playPicks } from "./support/draft";
import { getButton, openTab } from "./support/navigation";
import { expect, test } from "./support/test";

async function openLobby(page: Page): Promise<void> {
  await page.goto("/");
  await openTab(page, "Draft");
}

async function startDraft(page: Page): Promise<void> {
  await openLobby(page);
  await getButton(page, "Start draft").click();
  await expect(getPickHeading(page, 0)).toBeVisible();
}

async function leaveDraft(page: Page): Promise<void> {
  await getButton(page, "Back").click();
  await getButton(page, "Leave draft").click();
}

test("Acceptance check 2: Offline, set chosen, hard difficulty (Premium): start an offline draft → seats 2–8 are bots and pick 1 shows 14 cards", async ({
  page,
  context,
}) => {
  await openLobby(page);
  await page.getByRole("tab", { name: "Hard, locked" }).click();
  await getButton(page, /Get Premium/).click();
  await expect(page.getByRole("tab", { name: "Hard", exact: true, selected: true })).toBeVisible();
  await context.setOffline(true);
  await getButton(page, /Change set/).click();
  await page.getByPlaceholder("Search sets").fill("ember");
  await page.getByRole("dialog").getByRole("button", { name: "Emberfall" }).click();

  await expect(page.getByRole("img", { name: "Seat 1: You" })).toBeVisible();
  await expect(page.getByRole("img", { name: /^Seat [2-8]: \w+, hard bot$/ })).toHaveCount(7);
  await getButton(page, "Start draft").click();

  await expect(getPickHeading(page, 0)).toBeVisible();
  await expect(getPackCards(page)).toHaveCount(14);
});

test("hard difficulty is refused without Premium", async ({ page }) => {
  await openLobby(page);
  await page.getByRole("tab", { name: "Hard, locked" }).click();
  await page
    .getByRole("dialog", { name: "Unlock hard bots" })
    .getByRole("button", { name: "Close" })
    .click();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("tab", { name: "Medium", selected: true })).toBeVisible();
  await expect(page.getByRole("img", { name: /, medium bot$/ })).toHaveCount(7);
});

test("Acceptance check 3: Mid-draft, pack 1: confirm a pick → the next pack arrives from the right neighbour; in pack 2 it arrives from the left", async ({
  page,
}) => {
  await startDraft(page);

  await playPicks(page, 0, 1);
  await expect(page.getByText("From Gale, on your right")).toBeVisible();
  await expect(getPackCards(page)).toHaveCount(13);

  await playPicks(page, 1, 15);
  await expect(page.getByText("From Ash, on your left")).toBeVisible();
  await expect(getPackCards(page)).toHaveCount(13);
});

test('Acceptance check 6: Pack 3 finished → Draft Result shows a score from 0 to 100; "Build deck" opens the Deckbuilder with 42 pool cards', async ({
  page,
}) => {
  await startDraft(page);
  await playPicks(page, 0, 42);

  await expect(page.getByRole("img", { name: /^Score (100|[1-9]?\d) of 100$/ })).toBeVisible();
  await getButton(page, "Build deck").click();

  await expect(page.getByRole("tab", { name: "Sideboard 42" })).toBeVisible();
});

test("a double tap on Confirm picks once", async ({ page }) => {
  await startDraft(page);
  await getPackCards(page).first().click();

  await getButton(page, /^Confirm /).dblclick();

  await expect(getPickHeading(page, 1)).toBeVisible();
  await page.reload();
  await expect(getButton(page, "Your pool, 1 card")).toBeVisible();
});

test("the next pack is shown from its first row", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await startDraft(page);
  await getPackCards(page).last().click();

  await getButton(page, /^Confirm /).click();

  await expect(getPickHeading(page, 1)).toBeVisible();
  await expect(getPackCards(page).first()).toBeInViewport({ ratio: 1 });
});

test("the lobby shows the current pick after leaving", async ({ page }) => {
  await startDraft(page);
  await playPicks(page, 0, 2);
  await expect(getPickHeading(page, 2)).toBeVisible();

  await leaveDraft(page);

  await expect(getButton(page, "Resume Emberfall · Pack 1 · Pick 3")).toBeVisible();
});

test("a restarted app resumes at the same pack", async ({ page }) => {
  await startDraft(page);
  await playPicks(page, 0, 2);
  await expect(getPickHeading(page, 2)).toBeVisible();
  const expectedPack = await getPackCards(page).allTextContents();

  await page.goto("/");
  await getButton(page, "Resume").click();

  await expect(getPackCards(page)).toHaveText(expectedPack);
});

test("leaving asks first", async ({ page }) => {
  await startDraft(page);

  await getButton(page, "Back").click();
  await getButton(page, "Keep drafting").click();
  await expect(getPickHeading(page, 0)).toBeVisible();

  await leaveDraft(page);
  await expect(getButton(page, "Resume Emberfall · Pack 1 · Pick 1")).toBeVisible();
});

test("a draft can be deleted from the history", async ({ page }) => {
  await startDraft(page);
  await leaveDraft(page);
  await page.getByRole("tab", { name: "History" }).click();

  await getButton(page, /^Delete Emberfall draft/).click();
  await getButton(page, "Delete draft").click();

  await expect(page.getByText("No drafts yet")).toBeVisible();
});
