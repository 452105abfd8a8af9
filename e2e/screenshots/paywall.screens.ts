import { expect, test, type Page } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, createTestEmail, signIn, submitSignIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";

/** The dev entry reads the `store` parameter of `path`. */
async function signInWithoutPlan(page: Page, path: string) {
  await page.goto(path);
  await submitSignIn(page, createTestEmail());
}

test("test store", async ({ page }) => {
  await signInWithoutPlan(page, "/");
  await page.getByText("National").waitFor();
  await captureScreen(page, "paywall");

  await clickControl(page, "Start 1-month free trial");
  await clickControl(page, "Store refuses");
  await expect(page.getByText("Test store")).toBeHidden();
  await captureScreen(page, "paywall-refused");
});

test("no store, without a plan", async ({ page }) => {
  await signInWithoutPlan(page, "/?store=production");
  await page.getByText("The store is not available here").waitFor();
  await captureScreen(page, "paywall-no-store");

  await clickControl(page, "Check for my plan");
  await page.getByText("No plan has been granted yet").waitFor();
  await captureScreen(page, "paywall-no-store-checked");
});

test("no store, with a plan", async ({ page }) => {
  await signIn(page, await createAccount(), "/plans?store=production");
  await page.getByText("Your plan", { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, "paywall-no-store-with-plan");
});

test("store that is loading", async ({ page }) => {
  await signInWithoutPlan(page, "/?store=loading");
  await page.getByText("Every plan has every feature").waitFor();
  await captureScreen(page, "paywall-loading");
});

test("store that fails", async ({ page }) => {
  await signInWithoutPlan(page, "/?store=error");
  await page.getByText("Could not load the plans").waitFor();
  await captureScreen(page, "paywall-error");
});
