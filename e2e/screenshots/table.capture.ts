import { captureScreen, setDatabaseFault } from "../support/capture";
import { getButton, openTab } from "../support/navigation";
import { chooseMenuAction, confirmMenuAction } from "../support/table";
import { expect, test } from "../support/test";

const LONGEST_NAME = "Maximiliana Wilhelms";

async function captureSheet(page, name) {
  await expect(page.getByRole("dialog")).toHaveCount(1);
  await captureScreen(page, name);
  await getButton(page, "Close").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test("Table setup and seat layouts", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByRole("tablist", { name: "Sections" })).toBeVisible();
  await setDatabaseFault(page, { kind: "delay", sqlFragment: "tableSessions" });
  await openTab(page, "Table");
  await captureScreen(page, "table/loading");
  await setDatabaseFault(page, { kind: "failure", sqlFragment: "tableSessions" });
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreen(page, "table/error");
  await setDatabaseFault(page, null);
  await getButton(page, "Try again").click();
  await expect(getButton(page, "Start game")).toBeVisible();
  await captureScreen(page, "table/setup");

  await page.getByRole("textbox", { name: "Starting life" }).fill("0");
  await getButton(page, "Start game").click();
  await captureScreen(page, "table/setup-invalid");
  await page.getByRole("textbox", { name: "Starting life" }).fill("40");
  await page.getByRole("textbox", { name: "Player 1" }).fill(LONGEST_NAME);
  await getButton(page, /^Colour for Player 2/).click();
  await captureSheet(page, "table/colors");

  for (const playerCount of [2, 3, 5, 6]) {
    await page.getByRole("tab", { name: `${playerCount} players` }).click();
    await page.getByRole("tab", { name: playerCount < 5 ? "Standard" : "Commander" }).click();
    if (playerCount === 5) {
      await captureScreen(page, "table/setup-5");
    }
    await getButton(page, "Start game").click();
    await expect(getButton(page, "Pass turn")).toBeVisible();
    await captureScreen(page, `table/game-${playerCount}`);
    if (playerCount === 6) {
      await chooseMenuAction(page, "Commander damage");
      await captureSheet(page, "table/damage-6");
    }
    await confirmMenuAction(page, "End game");
  }
});

test("A Commander game", async ({ page }) => {
  await page.goto("/table");
  for (const [index, name] of ["Mia", "Jonas", LONGEST_NAME, "Sam"].entries()) {
    await page.getByRole("textbox", { name: `Player ${index + 1}` }).fill(name);
  }
  await page.getByRole("switch", { name: "Random first player" }).click();
  await getButton(page, "Start game").click();
  await chooseMenuAction(page, "History");
  await captureSheet(page, "table/history-empty");

  await getButton(page, "Decrease life of Jonas").click({ clickCount: 6 });
  await getButton(page, "Next phase").click({ clickCount: 3 });
  await getButton(page, "Counters of Jonas").click();
  await page.getByRole("checkbox", { name: "Monarch" }).click();
  await page.getByRole("checkbox", { name: "Has a partner" }).click();
  await getButton(page, "Increase Energy").click({ clickCount: 2 });
  await getButton(page, "Close").click();
  await getButton(page, "Counters of Sam").click();
  await getButton(page, "Increase Damage from Jonas").click({ clickCount: 21 });
  await captureScreen(page, "table/counters");
  await getButton(page, "Custom counters").click();
  await getButton(page, "Add counter").click();
  await captureScreen(page, "table/custom-counter-invalid");
  await page.getByRole("textbox", { name: "Counter name" }).fill("Rad");
  await getButton(page, "Add counter").click();
  await expect(page.getByRole("dialog")).toHaveCount(1);
  await getButton(page, "Close").click();
  await captureScreen(page, "table/game-4");

  await getButton(page, "Game menu").click();
  await captureSheet(page, "table/menu");
  await chooseMenuAction(page, "History");
  await captureSheet(page, "table/history");
  await chooseMenuAction(page, "Commander damage");
  await captureSheet(page, "table/damage");
  await getButton(page, /Show all phases/).click();
  await captureSheet(page, "table/phases");
  await getButton(page, "Dice and coin").click();
  await getButton(page, "Roll d20").click();
  await captureSheet(page, "table/dice");

  await setDatabaseFault(page, { kind: "failure", sqlFragment: "tableEvents" });
  await getButton(page, "Pass turn").click();
  await captureScreen(page, "table/save-failed");
  await setDatabaseFault(page, null);
  await chooseMenuAction(page, "Leave for now");
  await expect(getButton(page, "Resume game")).toBeVisible();
  await captureScreen(page, "table/resume");

  await getButton(page, "Dice and coin").click();
  await expect(page.getByText("Tap the die to roll it")).toBeVisible();
  await captureScreen(page, "table/dice-screen");
  await page.getByRole("radio", { name: "Coin" }).click();
  await getButton(page, "Flip coin").click({ clickCount: 3 });
  await captureScreen(page, "table/coin");
});
