import { expect, test } from "@playwright/test";

import { findAccessibilityViolations } from "@/e2e/support/accessibility";
import { forEachMainRoute } from "@/e2e/support/main-routes";

test.use({ viewport: { width: 390, height: 844 }, contextOptions: { reducedMotion: "reduce" } });

test("sign-in has no accessibility violations", async ({ page }) => {
  await page.goto("/");
  await page.getByLabel("Email", { exact: true }).waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("the main routes have no accessibility violations", async ({ page }) => {
  test.slow();
  await forEachMainRoute(page, async (name) => {
    expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
  });
});
