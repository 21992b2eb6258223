import { test as base, expect } from "@playwright/test";

/** Chromium logs every failed request, which is expected offline and for missing images. */
const FAILED_REQUEST_PATTERN = /Failed to load resource|WebSocket connection to .* failed/;

/** Playwright's `test`, failing when a page throws or logs an error. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error" && !FAILED_REQUEST_PATTERN.test(message.text())) {
        errors.push(message.text());
      }
    });
    await provide(page);
    expect(errors, "browser errors").toEqual([]);
  },
});

export { expect };
