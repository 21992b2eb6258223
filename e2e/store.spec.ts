import { operateControlPanel, setNextOutcome } from "./support/control-panel";
import { createDeck, submitNewDeck } from "./support/decks";
import { openTab } from "./support/navigation";
import { expect, test } from "./support/test";

test("a free user reaches the deck limit, fails one ad, watches another and saves the sixth deck", async ({
  page,
}) => {
  await page.goto("/");
  for (let deckNumber = 1; deckNumber <= 5; deckNumber += 1) {
    await createDeck(page, `Brew ${deckNumber}`);
  }
  await submitNewDeck(page, "Brew 6");
  const lockSheet = page.getByRole("dialog", { name: "Unlock unlimited decks" });
  await expect(lockSheet).toBeVisible();

  await setNextOutcome(page, "ad", "failed");
  await lockSheet.getByRole("button", { name: "Watch an ad" }).click();
  await expect(lockSheet.getByText("No ad available, try later")).toBeVisible();

  await setNextOutcome(page, "ad", "completed");
  await lockSheet.getByRole("button", { name: "Watch an ad" }).click();
  await expect(page.getByRole("heading", { name: "Brew 6" })).toBeVisible();

  await page.goto("/decks");
  await expect(page.getByRole("button", { name: /^Brew 6,/ })).toBeVisible();
});

test("a flag that is off shows coming soon, also through a deep link", async ({ page }) => {
  await page.goto("/");
  await createDeck(page, "Brew");
  await operateControlPanel(page, (panel) => panel.getByRole("switch", { name: "Export" }).click());
  await openTab(page, "Decks");
  await page.getByRole("button", { name: /^Brew,/ }).click();
  await expect(page).toHaveURL(/decks\/.+/);

  await page.reload();
  await page.getByRole("button", { name: "Export" }).click();
  await expect(page.getByRole("heading", { name: "Coming soon" })).toBeVisible();
});

test("Reset app erases the decks and restarts", async ({ page }) => {
  await page.goto("/");
  await createDeck(page, "Brew");
  await page.goto("/settings");
  await page.getByRole("button", { name: "Reset app" }).click();
  await page.getByRole("button", { name: "Erase everything", exact: true }).click();
  await Promise.all([
    page.waitForEvent("load"),
    page.getByRole("button", { name: "Erase", exact: true }).click(),
  ]);
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await openTab(page, "Decks");
  await expect(page.getByText("No decks yet")).toBeVisible();
});
