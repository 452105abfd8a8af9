import { expect, test } from "@playwright/test";

import { findAccessibilityViolations } from "@/e2e/support/accessibility";
import { createAccount, signIn } from "@/e2e/support/account";
import { buildRouteDocuments } from "@/e2e/support/route-documents";
import { forEachRoute } from "@/e2e/support/routes";

test.use({ viewport: { width: 390, height: 844 }, contextOptions: { reducedMotion: "reduce" } });

test("sign-in has no accessibility violations", async ({ page }) => {
  await page.goto("/");
  await page.getByLabel("Email", { exact: true }).waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("no route has an accessibility violation", async ({ page }) => {
  test.slow();
  await signIn(page, await createAccount(buildRouteDocuments()));
  await forEachRoute(page, async (name) => {
    expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
  });
});
