import type { Page } from "@playwright/test";

/**
 * Scales the text that a phone's font setting would scale, and resolves to a function that undoes
 * it. react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from
 * the React elements that rendered each text node.
 */
export async function scaleText(page: Page, fontScale: number): Promise<() => Promise<void>> {
  const restore = await page.evaluateHandle((scale) => {
    const getScale = (element: Element): number => {
      let fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1];
      const props = { allowFontScaling: true, maxFontSizeMultiplier: scale };
      // The components between this DOM element and its parent include the app's `Text`.
      for (fiber = fiber.return; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
        Object.assign(props, fiber.memoizedProps);
      }
      return props.allowFontScaling === false
        ? 1
        : Math.min(scale, props.maxFontSizeMultiplier ?? scale);
    };
    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"]')].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, style: element.style.cssText };
    });
    for (const { element, fontSize, lineHeight } of texts) {
      element.style.fontSize = `${parseFloat(fontSize) * getScale(element)}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * getScale(element)}px`;
    }
    return () => texts.forEach(({ element, style }) => (element.style.cssText = style));
  }, fontScale);
  return () => restore.evaluate((restoreStyles) => restoreStyles());
}
