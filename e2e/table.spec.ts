import { getButton, openTab } from "./support/navigation";
import { chooseMenuAction, confirmMenuAction } from "./support/table";
import { expect, test } from "./support/test";

/** Starts the default four-player Commander game, with Player 1 in seat 1. */
async function startGame(page) {
  await page.goto("/table");
  await page.getByRole("switch", { name: "Random first player" }).click();
  await getButton(page, "Start game").click();
  await expect(page.getByLabel("Player 1: 40 life")).toBeVisible();
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test("Acceptance check 10: Table in commander mode with 4 players: add 21 damage from seat 2 to seat 1 → seat 1 is marked lost; its life is unchanged", async ({
  page,
}) => {
  await startGame(page);

  await getButton(page, "Counters of Player 1").click();
  await getButton(page, "Increase Damage from Player 2").click({ clickCount: 21 });
  await getButton(page, "Close").click();

  await expect(getButton(page, "Counters of Player 1. Lost · 21 commander damage")).toBeVisible();
  await expect(page.getByLabel("Player 1: 40 life")).toBeVisible();
});

test("damage entered in the matrix reaches the selected player", async ({ page }) => {
  await startGame(page);
  await chooseMenuAction(page, "Commander damage");

  await page.getByRole("radio", { name: "Player 3 dealt 0 to Player 4" }).click();
  await getButton(page, "Increase Damage from Player 3").click({ clickCount: 3 });

  await expect(page.getByRole("radio", { name: "Player 3 dealt 3 to Player 4" })).toBeChecked();
});

test("200 rapid taps lose none, also after a restart", async ({ page }) => {
  await startGame(page);
  const { x, y } = await getCenter(getButton(page, "Decrease life of Player 2"));

  await page.mouse.click(x, y, { clickCount: 200 });
  await expect(page.getByLabel("Player 2: −160 life")).toBeVisible();
  await chooseMenuAction(page, "History");
  await expect(page.getByText(/^Life: .* to −160$/)).toBeVisible();
  await page.reload();

  await expect(page.getByLabel("Player 2: −160 life")).toBeVisible();
});

test("two players can press at the same moment", async ({ page }) => {
  await startGame(page);
  const touchPoints = [
    { id: 1, ...(await getCenter(getButton(page, "Decrease life of Player 1"))) },
    { id: 2, ...(await getCenter(getButton(page, "Increase life of Player 3"))) },
  ];
  const devTools = await page.context().newCDPSession(page);

  await Promise.all([
    devTools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints }),
    devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
  ]);

  await expect(page.getByLabel("Player 1: 39 life")).toBeVisible();
  await expect(page.getByLabel("Player 3: 41 life")).toBeVisible();
});

test("a held button changes life in repeated steps of 5", async ({ page }) => {
  await startGame(page);

  await getButton(page, "Increase life of Player 4").hover();
  await page.mouse.down();
  await expect(page.getByLabel(/Player 4: [5-9][05] life/)).toBeVisible();
  await page.mouse.up();

  await expect(page.getByLabel(/Player 4: \d+[05] life/)).toBeVisible();
});

test("a custom counter can be added and counted", async ({ page }) => {
  await startGame(page);

  await getButton(page, "Counters of Player 3").click();
  await getButton(page, "Custom counters").click();
  await page.getByRole("textbox", { name: "Counter name" }).fill("Rad");
  await getButton(page, "Add counter").click();
  await getButton(page, "Increase Rad").click();

  await expect(page.getByLabel("Rad: 1")).toBeVisible();
});

test("a custom counter can be removed", async ({ page }) => {
  await startGame(page);
  await getButton(page, "Counters of Player 3").click();
  await getButton(page, "Custom counters").click();
  await page.getByRole("textbox", { name: "Counter name" }).fill("Rad");
  await getButton(page, "Add counter").click();
  await expect(page.getByRole("dialog")).toHaveCount(1);

  await getButton(page, "Custom counters").click();
  await getButton(page, "Remove Rad").click();

  await expect(page.getByLabel("Rad: 0")).toHaveCount(0);
});

test("Undo reverts a passed turn", async ({ page }) => {
  await startGame(page);
  await getButton(page, "Pass turn").click();
  await expect(page.getByLabel("Player 2, active player")).toBeVisible();

  await getButton(page, "Undo").click();

  await expect(page.getByLabel("Player 1, active player")).toBeVisible();
});

test("a rematch restores the starting life", async ({ page }) => {
  await startGame(page);
  await getButton(page, "Decrease life of Player 1").click();
  await expect(page.getByLabel("Player 1: 39 life")).toBeVisible();

  await confirmMenuAction(page, "Rematch");

  await expect(page.getByLabel("Player 1: 40 life")).toBeVisible();
});

test("a name survives a lower and then a higher player count", async ({ page }) => {
  await page.goto("/table");
  await page.getByRole("textbox", { name: "Player 4" }).fill("Sam");

  await page.getByRole("tab", { name: "2 players" }).click();
  await page.getByRole("tab", { name: "4 players" }).click();

  await expect(page.getByRole("textbox", { name: "Player 4" })).toHaveValue("Sam");
});

test("the setup of an ended game is remembered after a restart", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Table");
  await page.getByRole("textbox", { name: "Player 2" }).fill("Mia");
  await getButton(page, "Start game").click();

  await confirmMenuAction(page, "End game");
  await expect(getButton(page, "Start game")).toBeVisible();
  await page.reload();

  await expect(page.getByRole("textbox", { name: "Player 2" })).toHaveValue("Mia");
});

test("a coin flipped over a game is in the log of the dice screen", async ({ page }) => {
  await startGame(page);
  await getButton(page, "Dice and coin").click();
  await page.getByRole("radio", { name: "Coin" }).click();
  await getButton(page, "Flip coin").click();
  await expect(page.getByRole("listitem")).toHaveCount(1);

  await page.goto("/dice");

  await expect(page.getByRole("listitem")).toHaveText(/Coin(Heads|Tails)/);
});

test("a colour that another player has is swapped", async ({ page }) => {
  await page.goto("/table");

  await getButton(page, "Colour for Player 1: Red").click();
  await page.getByRole("radio", { name: "Blue" }).click();

  await expect(getButton(page, "Colour for Player 2: Red")).toBeVisible();
});

test("Standard starts at 20 life", async ({ page }) => {
  await page.goto("/table");

  await page.getByRole("tab", { name: "Standard" }).click();
  await getButton(page, "Start game").click();

  await expect(page.getByLabel("Player 1: 20 life")).toBeVisible();
});

test("a game that was left resumes with its life totals", async ({ page }) => {
  await startGame(page);
  await getButton(page, "Decrease life of Player 1").click();
  await chooseMenuAction(page, "Leave for now");
  await expect(page.getByText("39", { exact: true })).toBeVisible();

  await getButton(page, "Resume game").click();

  await expect(page.getByLabel("Player 1: 39 life")).toBeVisible();
});

test("a partner with damage cannot be removed", async ({ page }) => {
  await startGame(page);
  await getButton(page, "Counters of Player 1").click();
  const partnerChip = page.getByRole("checkbox", { name: "Has a partner" });
  await partnerChip.click();
  await getButton(page, "Increase Damage from Player 1’s partner").click();

  await partnerChip.click();

  await expect(page.getByText("Set the partner’s damage and tax to 0 first.")).toBeVisible();
  await expect(partnerChip).toBeChecked();
});
