import { expect, test, type Page } from "@playwright/test";

import { findAccessibilityViolations } from "@/e2e/support/accessibility";

/** Writes screenshots/WINDOW_SIZE/NAME.png, and checks the screen's accessibility. */
export async function captureScreen(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
  expect.soft(await findAccessibilityViolations(page), `Accessibility of ${name}`).toEqual([]);
}
