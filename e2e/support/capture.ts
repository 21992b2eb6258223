import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import type { DatabaseFault } from "../../apps/mobile/dev/stand-ins/database-probe";
import { scaleText } from "./large-text";
import { expect } from "./test";

const OUTPUT_DIRECTORY = "build/screenshots";
const VIEWPORTS = [
  { width: 430, height: 932 },
  { width: 360, height: 640 },
];
const COLOR_SCHEMES = ["dark", "light"] as const;
const LARGE_FONT_SCALE = 1.3;
/** Time for layout and sheet animations to end after a change of viewport or colour scheme. */
const SETTLE_DURATION_MS = 500;

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    // These rules concern web documents and keyboard scrolling, which the phone app lacks.
    .disableRules(["document-title", "scrollable-region-focusable"])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
}

/**
 * Saves the current screen as `<name>.<scheme>-<width>.png` in both sizes and colour schemes, and
 * as `<name>.large-text-360.png`. Fails softly on serious accessibility violations. Leaves the
 * page at 360 x 640, light.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}-${viewport.width}.png`,
      });
    }
  }
  expect.soft(await listSeriousViolations(page), `axe findings on ${name}`).toEqual([]);

  const restoreText = await scaleText(page, LARGE_FONT_SCALE);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.large-text-360.png` });
  await restoreText();
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

/** Sets or clears the fault that produces a loading or an error state, until the next reload. */
export async function setDatabaseFault(page: Page, fault: DatabaseFault | null): Promise<void> {
  await page.evaluate((databaseFault) => void Object.assign(globalThis, { databaseFault }), fault);
}
