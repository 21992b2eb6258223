import { captureScreen } from "../support/capture";
import { operateControlPanel, setNextOutcome } from "../support/control-panel";
import { createDeck, submitNewDeck } from "../support/decks";
import { getButton, openTab } from "../support/navigation";
import { expect, test } from "../support/test";

test("Store", async ({ page, context }) => {
  await page.goto("/store");
  const buyButton = getButton(page, /^Get Premium · /);
  await expect(buyButton).toBeVisible();
  await captureScreen(page, "store/free");

  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, "store/offline");
  await context.setOffline(false);

  await getButton(page, "Watch ad to unlock hard bots").click();
  await setNextOutcome(page, "ad", "failed");
  await setNextOutcome(page, "purchase", "failed");
  await buyButton.click();
  await getButton(page, "Watch ad to unlock unlimited decks").click();
  await expect(page.getByText("No ad available, try later")).toBeVisible();
  await captureScreen(page, "store/unlocked-and-failed");

  await setNextOutcome(page, "purchase", "pending");
  await buyButton.click();
  await expect(page.getByText("waiting for approval")).toBeVisible();
  await captureScreen(page, "store/pending");

  await operateControlPanel(page, (panel) =>
    panel.getByRole("switch", { name: "Owns Premium" }).click(),
  );
  await expect(getButton(page, "Manage subscription")).toBeVisible();
  await captureScreen(page, "store/owned");
});

test("Lock sheet", async ({ page }) => {
  await page.goto("/");
  for (let deckNumber = 1; deckNumber <= 5; deckNumber += 1) {
    await createDeck(page, `Brew ${deckNumber}`);
  }
  await submitNewDeck(page, "Brew 6");
  await expect(page.getByRole("dialog", { name: "Unlock unlimited decks" })).toBeVisible();
  await captureScreen(page, "store/locked");

  await setNextOutcome(page, "ad", "failed");
  await getButton(page, "Watch an ad").click();
  await expect(page.getByText("No ad available, try later")).toBeVisible();
  await captureScreen(page, "store/locked-ad-failed");
});

test("No billing or ad provider", async ({ page }) => {
  await page.goto("/settings");
  await expect(getButton(page, /^Cardloft Premium/)).toBeVisible();
  await setNextOutcome(page, "ad", "unavailable");
  await setNextOutcome(page, "purchase", "unavailable");
  await getButton(page, /^Cardloft Premium/).click();
  await expect(page.getByText("can't be bought")).toBeVisible();
  await captureScreen(page, "store/unavailable");

  await getButton(page, "Back").click();
  await getButton(page, "Back").click();
  await openTab(page, "Draft");
  await page.getByRole("tab", { name: /^Hard/ }).click();
  await expect(page.getByRole("dialog", { name: "Unlock hard bots" })).toBeVisible();
  await captureScreen(page, "store/locked-unavailable");
});

test("Coming soon", async ({ page }) => {
  await page.goto("/");
  await expect(getButton(page, "Settings")).toBeVisible();
  await operateControlPanel(page, (panel) =>
    panel.getByRole("switch", { name: "Beta games" }).click(),
  );
  await page.getByRole("radio", { name: "Pokémon" }).click();
  await expect(page.getByRole("heading", { name: "Coming soon" })).toBeVisible();
  await captureScreen(page, "store/coming-soon");
});
