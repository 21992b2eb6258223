import { captureScreen, setDatabaseFault } from "../support/capture";
import { executeSql } from "../support/database";
import { getButton, openTab } from "../support/navigation";
import { expect, test } from "../support/test";

/** Advances an opened pack until its last card lies face up. */
async function revealLastCard(page, cardCount) {
  for (let cardNumber = 1; cardNumber <= cardCount; cardNumber += 1) {
    await expect(page.getByText(`Card ${cardNumber} of ${cardCount}`)).toBeVisible();
    if (await page.getByText("Swipe or tap to flip").isVisible()) {
      await getButton(page, "Flip card").click();
    }
    if (cardNumber < cardCount) {
      await getButton(page, "Next card").click();
    }
  }
  await expect(getButton(page, /^See all/)).toBeVisible();
}

test("Boosters without a set that has packs", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByRole("tablist", { name: "Sections" })).toBeVisible();
  // A temporary view takes precedence over the read-only catalog's table of the same name.
  await executeSql(
    page,
    "create temp view cardSets as select * from catalog.cardSets where game <> 'pokemon'",
  );
  await page.getByRole("radio", { name: "Pokémon" }).click();
  await openTab(page, "Boosters");
  await expect(page.getByText("No boosters yet")).toBeVisible();
  await captureScreen(page, "boosters/empty");
});

test("Boosters", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByRole("tablist", { name: "Sections" })).toBeVisible();
  await setDatabaseFault(page, { kind: "delay", sqlFragment: "openedPacks" });
  await openTab(page, "Boosters");
  await expect(getButton(page, "Open a pack")).toBeVisible();
  await captureScreen(page, "boosters/pulls-loading");
  await setDatabaseFault(page, { kind: "failure", sqlFragment: "openedPacks" });
  await getButton(page, "Try again").scrollIntoViewIfNeeded();
  await captureScreen(page, "boosters/pulls-error");
  await setDatabaseFault(page, null);
  await getButton(page, "Try again").click();
  await getButton(page, "Odds").click();
  await captureScreen(page, "boosters/odds");
  await getButton(page, "Close").click();
  await page.getByRole("slider").scrollIntoViewIfNeeded();
  await captureScreen(page, "boosters/fresh");

  // Only a pack from an earlier run of the app is read from the database.
  await getButton(page, "Open a pack").click();
  await getButton(page, "Back").click();
  await page.reload();
  await expect(getButton(page, /^Finish your/)).toBeVisible();
  await setDatabaseFault(page, { kind: "failure", sqlFragment: 'select * from "openedPacks"' });
  await getButton(page, /^Finish your/).click();
  await expect(page.getByText("Couldn't load your pack")).toBeVisible();
  await captureScreen(page, "boosters/pack-error");
  await setDatabaseFault(page, null);
  await getButton(page, "Try again").click();
  await expect(getButton(page, "Tear it open")).toBeVisible();
  await captureScreen(page, "boosters/sealed");
  await getButton(page, "Tear it open").click();
  await expect(getButton(page, "Flip card")).toBeVisible();
  await captureScreen(page, "boosters/face-down");
  await revealLastCard(page, 14);
  await captureScreen(page, "boosters/rare");
  await getButton(page, /^See all/).click();
  await captureScreen(page, "boosters/summary");
  await getButton(page, "Discard").click();
  await expect(getButton(page, "Open another")).toBeVisible();
  await captureScreen(page, "boosters/discarded");
  await getButton(page, "Open another").click();
  await expect(getButton(page, "Tear it open")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(page.getByText("2 packs opened")).toBeVisible();
  await captureScreen(page, "boosters/filled");

  await openTab(page, "Home");
  await page.getByRole("radio", { name: "Pokémon" }).click();
  await openTab(page, "Boosters");
  await getButton(page, "Open a pack").click();
  await getButton(page, "Tear it open").click();
  await revealLastCard(page, 10);
  await captureScreen(page, "boosters/pokemon-rare");
  await getButton(page, /^See all/).click();
  await getButton(page, "Add to collection").click();
  await expect(getButton(page, "Open another")).toBeVisible();
  await captureScreen(page, "boosters/pokemon-added");

  const flagsJson = JSON.stringify({ sideboard: true, export: true, betaModules: false });
  await page.evaluate((json) => localStorage.setItem("featureFlags", json), flagsJson);
  await page.reload();
  await expect(page.getByText(/coming soon/i).first()).toBeVisible();
  await captureScreen(page, "boosters/beta-off");

  await page.goto("/boosters/missing");
  await expect(page.getByText("Pack not found")).toBeVisible();
  await captureScreen(page, "boosters/not-found");
});
