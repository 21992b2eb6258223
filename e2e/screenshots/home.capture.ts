import { captureScreen } from "../support/capture";
import { expect, test } from "../support/test";

test("Home", async ({ page, context }) => {
  await page.goto("/");
  await expect(page.getByText("Start a set")).toBeVisible();
  await captureScreen(page, "home/fresh");

  await page.getByRole("radio", { name: "Pokémon, Beta" }).click();
  await context.setOffline(true);
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await captureScreen(page, "home/pokemon-offline");
});

test("Unknown link", async ({ page }) => {
  await page.goto("/missing");
  await expect(page.getByText("That link leads nowhere")).toBeVisible();
  await captureScreen(page, "home/not-found");
});
