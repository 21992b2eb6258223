import { getButton, openTab } from "./support/navigation";
import { expect, test } from "./support/test";

async function swipeAcross(page, locator, direction = -1) {
  const box = await locator.boundingBox();
  const [centerX, centerY] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(centerX - direction * box.width * 0.35, centerY);
  await page.mouse.down();
  await page.mouse.move(centerX + direction * box.width * 0.35, centerY, { steps: 8 });
  await page.mouse.up();
}

async function openPackToSummary(page) {
  await getButton(page, "Open a pack").click();
  await getButton(page, "Reveal all").click();
}

const GAMES = [
  { gameName: "Magic", setName: "Emberfall", cardCount: 14 },
  { gameName: "Pokémon", setName: "Sparkwood Trail", cardCount: 10 },
];

for (const { gameName, setName, cardCount } of GAMES) {
  test(`a ${gameName} pack is torn, revealed with its rare last, and added`, async ({ page }) => {
    await page.goto("/");
    await page.getByRole("radio", { name: gameName }).click();
    await openTab(page, "Boosters");
    await getButton(page, "Open a pack").click();
    await swipeAcross(page, page.getByRole("img", { name: `Sealed ${setName} booster` }), 1);

    const faceDownCard = page.getByRole("img", { name: "Face-down card" });
    const faceUpCard = page.getByRole("img", { name: "New to you" });
    for (let cardNumber = 1; cardNumber <= cardCount; cardNumber += 1) {
      await expect(page.getByText(`Card ${cardNumber} of ${cardCount}`)).toBeVisible();
      if (await faceDownCard.isVisible()) {
        await swipeAcross(page, faceDownCard);
      }
      await expect(page.getByText("New to you", { exact: true })).toBeVisible();
      if (cardNumber < cardCount) {
        await getButton(page, "Next card").click();
      }
    }
    await expect(faceUpCard).toHaveAccessibleName(/, (\w+ )*rare,/i);

    await getButton(page, `See all ${cardCount} cards`).click();
    await expect(page.getByText("Pack value")).toBeVisible();
    await getButton(page, "Add to collection").dblclick();
    await expect(page.getByText("Added as virtual cards")).toBeVisible();
    await getButton(page, "Open another").click();
    await expect(getButton(page, "Tear it open")).toBeVisible();
  });
}

test("an interrupted pack resumes at its next card after a restart", async ({ page }) => {
  await page.goto("/boosters");
  await getButton(page, "Open a pack").click();
  await getButton(page, "Tear it open").click();
  await page.getByRole("img", { name: "Face-down card" }).click();
  await expect(page.getByText("New to you", { exact: true })).toBeVisible();
  await getButton(page, "Back").click();
  await expect(page.getByText("1 pack opened")).toBeVisible();

  await page.reload();
  await getButton(page, "Finish your pack of Emberfall").click();
  await expect(page.getByText("Card 2 of 14")).toBeVisible();
});

test("a double tap opens one pack", async ({ page }) => {
  await page.goto("/boosters");
  await getButton(page, "Open a pack").dblclick();
  await getButton(page, "Back").click();
  await expect(page.getByText("1 pack opened")).toBeVisible();
});

test("a discard can be undone", async ({ page }) => {
  await page.goto("/boosters");
  await openPackToSummary(page);
  await getButton(page, "Discard").click();
  await getButton(page, "Undo").click();
  await expect(getButton(page, "Add to collection")).toBeEnabled();
});

test("a swipe of the carousel selects the next set", async ({ page }) => {
  await page.goto("/boosters");
  await swipeAcross(page, page.getByRole("slider", { name: "Set" }));
  await expect(page.getByRole("heading", { name: "Wildroot" })).toBeVisible();
});

test("a set found by search shows its odds", async ({ page }) => {
  await page.goto("/boosters");
  await getButton(page, "Find a set").click();
  await page.getByPlaceholder("Search sets").fill("tide");
  await getButton(page, /^Tidewrack/).click();
  await getButton(page, "Odds").click();
  const oddsSheet = page.getByRole("dialog", { name: "Pack odds" });
  await expect(oddsSheet).toContainText("Tidewrack");
  await expect(oddsSheet).toContainText("Mythic rare 14.3%");
});

test("a pack opens with Reduce Motion", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.goto("/boosters");
  await getButton(page, "Open a pack").click();
  await getButton(page, "Tear it open").click();
  await getButton(page, "Flip card").click();
  await expect(page.getByText("New to you", { exact: true })).toBeVisible();
});
