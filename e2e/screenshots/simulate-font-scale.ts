import type { Page } from "@playwright/test";
import type { TextProps } from "react-native";

type ReactFiber = { return: ReactFiber | null; memoizedProps: TextProps | null };

/** Runs in the page, and scales each text element as it mounts. */
function scaleMountedText(fontScale: number) {
  // react-native-web drops the scaling props, so only React's tree has them.
  function getMaxFontScale(fiber: ReactFiber | null): number {
    if (!fiber) return Infinity;
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    return fiber.memoizedProps?.maxFontSizeMultiplier ?? getMaxFontScale(fiber.return);
  }

  function scaleText(element: HTMLElement) {
    const fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1];
    const scale = Math.min(fontScale, getMaxFontScale(fiber));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    element.dataset.isScaled = "true";
  }

  new MutationObserver(() => {
    const selector = '[class*="font-"]:not([data-is-scaled])';
    // Nested text comes first, before it can inherit a scaled size.
    [...document.querySelectorAll<HTMLElement>(selector)].reverse().forEach(scaleText);
  }).observe(document, { childList: true, subtree: true });
}

/** A browser has no system font scale, and react-native-web always reports a `fontScale` of 1. */
export async function simulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleMountedText, fontScale);
  await page.route("**/index-*.js", async (route) => {
    const response = await route.fetch();
    const script = await response.text();
    const body = script.replaceAll("fontScale:1,height:", `fontScale:${fontScale},height:`);
    await route.fulfill({ body, contentType: "text/javascript" });
  });
}
