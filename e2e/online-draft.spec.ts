import type { Page } from "@playwright/test";

import { getPackCards, getPickHeading, playPicks } from "./support/draft";
import { getButton, openTab } from "./support/navigation";
import { createAccount, createPod, joinPodByLink, test } from "./support/online-draft";
import { expect } from "./support/test";

function getSeats(page: Page, name: RegExp) {
  return page.getByRole("img", { name });
}

async function startPodOfTwo(hostPage: Page, guestPage: Page): Promise<void> {
  await joinPodByLink(guestPage, await createPod(hostPage, 90));
  await expect(guestPage.getByText("Waiting for Player 1 to start the draft")).toBeVisible();
  await expect(hostPage.getByText("2 of 8")).toBeVisible();
  await getButton(hostPage, "Start draft").click();
}

async function startPodOfOne(page: Page, pickSeconds: number): Promise<string> {
  const code = await createPod(page, pickSeconds);
  await getButton(page, "Start draft").click();
  await expect(getPickHeading(page, 0)).toBeVisible();
  return code;
}

test("Acceptance check 4: Online pod with 2 humans: the host presses Start → 6 bots fill the seats and all 8 seats show as occupied", async ({
  page,
  guestPage,
}) => {
  await startPodOfTwo(page, guestPage);

  for (const profile of [page, guestPage]) {
    await expect(getSeats(profile, /^Seat [3-8]: \w+, medium bot$/)).toHaveCount(6);
    await expect(getSeats(profile, /^Seat [12]: (You|Player \d), yet to pick$/)).toHaveCount(2);
  }
});

test("Acceptance check 5: Online draft, user idle for 45 s → a card is auto-picked and flagged auto", async ({
  page,
}) => {
  await page.clock.setSystemTime("2031-05-05");
  await startPodOfOne(page, 45);
  await expect(page.getByRole("timer")).toHaveText(/^0:[34]\d$/);

  await expect(getPickHeading(page, 1)).toBeVisible({ timeout: 60_000 });

  await expect(page.getByText(/^Auto-picked /)).toBeVisible();
  await getButton(page, "Your pool, 1 card").click();
  await expect(page.getByText("1 card · 1 picked automatically")).toBeVisible();
});

test("two profiles finish a draft, build decks and reopen the result offline", async ({
  page,
  guestPage,
}) => {
  test.slow();
  await startPodOfTwo(page, guestPage);
  await playPicks(page, 0, 1);
  await expect(page.getByText("Waiting for Player 2")).toBeVisible();

  await Promise.all([playPicks(page, 1, 42), playPicks(guestPage, 0, 42)]);

  for (const profile of [page, guestPage]) {
    await getButton(profile, "Build deck").click();
    await expect(profile.getByRole("tab", { name: "Sideboard 42" })).toBeVisible();
  }
  await guestPage.goto("/");
  await openTab(guestPage, "Draft");
  await guestPage.context().setOffline(true);
  await guestPage.getByRole("tab", { name: "History" }).click();
  await getButton(guestPage, /Score \d+.*Online/).click();
  await expect(guestPage.getByRole("img", { name: /^Score \d+ of 100$/ })).toBeVisible();
});

test("a pick confirmed without a connection is made after reconnecting", async ({
  page,
  context,
}) => {
  await startPodOfOne(page, 90);
  await context.setOffline(true);
  await expect(page.getByText("No connection. Reconnecting…")).toBeVisible();

  await playPicks(page, 0, 1);
  await context.setOffline(false);

  await expect(getPickHeading(page, 1)).toBeVisible();
  await expect(page.getByText(/Reconnecting|Auto-picked/)).toBeHidden();
});

test("a restarted app rejoins its draft at the same pack", async ({ page }) => {
  await startPodOfOne(page, 90);
  await playPicks(page, 0, 1);
  await expect(getPickHeading(page, 1)).toBeVisible();
  const expectedPack = await getPackCards(page).allTextContents();

  await page.goto("/");

  await expect(getPackCards(page)).toHaveText(expectedPack);
});

test("a host who has just unlocked hard bots can start their pod", async ({ page }) => {
  await page.getByRole("button", { name: "Sign in to draft with friends" }).click();
  await createAccount(page);
  await page.getByRole("tab", { name: "Hard, locked" }).click();
  await getButton(page, /Get Premium/).click();
  await expect(page.getByRole("tab", { name: "Hard", exact: true, selected: true })).toBeVisible();

  await getButton(page, "Create pod").click();
  await expect(page.getByText("1 of 8")).toBeVisible();
  await getButton(page, "Start draft").click();

  await expect(getSeats(page, /, hard bot$/)).toHaveCount(7);
});

test("a name chosen in the pod's lobby reaches the other seats", async ({ page, guestPage }) => {
  await joinPodByLink(guestPage, await createPod(page, 90));

  await getButton(guestPage, "Choose the name your friends will see").click();
  await guestPage.getByLabel("Name", { exact: true }).fill("Alexandria");
  await getButton(guestPage, "Save").click();

  await expect(getSeats(page, /^Seat 2: Alexandria$/)).toBeVisible();
});

test("a started pod refuses a new player", async ({ page, guestPage }) => {
  await joinPodByLink(guestPage, await startPodOfOne(page, 90));

  await expect(guestPage.getByText("Pod is full or already started.")).toBeVisible();
});

test("a player whose catalog lacks the set is offered the update and takes no seat", async ({
  page,
  guestPage,
}) => {
  const code = await createPod(page, 90);
  await guestPage.route(`**/draft-codes/${code}`, (route) =>
    route.fulfill({
      json: { setId: "mtg:new", setName: "Newer Set", difficulty: "easy", pickSeconds: 90 },
    }),
  );

  await joinPodByLink(guestPage, code);

  await expect(guestPage.getByText(/Newer Set, which isn't on your phone yet/)).toBeVisible();
  await expect(getButton(guestPage, /^Card catalogue/)).toBeVisible();
  await expect(page.getByText("1 of 8")).toBeVisible();
});
