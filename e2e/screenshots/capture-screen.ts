import { test, type Page } from "@playwright/test";

/** Writes screenshots/WINDOW_SIZE/NAME.png. */
export async function captureScreen(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}
