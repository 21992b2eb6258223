import { captureScreen } from "../support/capture";
import { importCards } from "../support/collection";
import { openTab } from "../support/navigation";
import { expect, test } from "../support/test";

test("Home", async ({ page, context }) => {
  await page.goto("/");
  await expect(page.getByText("Start a set")).toBeVisible();
  await captureScreen(page, "home/fresh");

  await page.getByRole("radio", { name: "Pokémon, Beta" }).click();
  await context.setOffline(true);
  await expect(page.getByText("Offline", { exact: true }).filter({ visible: true })).toBeVisible();
  await captureScreen(page, "home/pokemon-offline");
});

test("Home with a collection", async ({ page }) => {
  const rows = Array.from({ length: 120 }, (_, index) => `40,EMB,${index + 1}`);
  await page.goto("/collection");
  await importCards(page, ["Count,Set,Number", ...rows].join("\n"));
  await openTab(page, "Home");
  await page.getByText("Your sets").evaluate((title) => title.scrollIntoView());
  await expect(page.getByText("120/214")).toBeVisible();
  await captureScreen(page, "home/collection");
});

test("Unknown link", async ({ page }) => {
  await page.goto("/missing");
  await expect(page.getByText("That link leads nowhere")).toBeVisible();
  await captureScreen(page, "home/not-found");
});
