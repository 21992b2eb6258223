import type { Page } from "@playwright/test";

import { getButton, openTab } from "./support/navigation";
import { expect, test } from "./support/test";

async function switchGame(page: Page, name: string) {
  await openTab(page, "Home");
  await page.getByRole("radio", { name }).click();
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await switchGame(page, "Pokémon");
});

test("Pokémon has only the Home, Boosters and Collection tabs", async ({ page }) => {
  const tabs = page.getByRole("tablist", { name: "Sections" }).getByRole("tab");
  await expect(tabs).toHaveText(["Home", "Boosters", "Collection"]);
});

test("planned games cannot be chosen", async ({ page }) => {
  await expect(page.getByRole("radio", { name: "Yu-Gi-Oh!" })).toBeDisabled();
  await expect(page.getByRole("radio", { name: "One Piece" })).toBeDisabled();
});

test("Pokémon's collection filters by type, not by colour", async ({ page }) => {
  await openTab(page, "Collection");
  await getButton(page, "Filters").click();
  await expect(page.getByRole("checkbox", { name: "Lightning" })).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Blue" })).toHaveCount(0);
});

test("an added pack is virtual and belongs to its game's collection only", async ({ page }) => {
  await openTab(page, "Boosters");
  for (const name of ["Open a pack", "Reveal all", "Add to collection", "Back"]) {
    await getButton(page, name).click();
  }
  await openTab(page, "Collection");
  await expect(getButton(page, "Show 10 virtual cards")).toBeVisible();

  await switchGame(page, "Magic");
  await openTab(page, "Collection");
  await expect(page.getByText("No cards yet")).toBeVisible();
  await expect(getButton(page, /virtual cards/)).toHaveCount(0);
});
