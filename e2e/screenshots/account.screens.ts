import { expect, test } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import {
  createAccount,
  createTestEmail,
  setPlan,
  signIn,
  submitSignIn,
} from "@/e2e/support/account";

test("sign-in", async ({ page, context }) => {
  await page.goto("/");
  await page.getByLabel("Email", { exact: true }).waitFor();
  await captureScreen(page, "sign-in");

  await page.getByLabel("Email", { exact: true }).fill(createTestEmail());
  await context.setOffline(true);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await page.getByText("Could not reach sign-in").waitFor();
  await captureScreen(page, "sign-in-offline");

  await context.setOffline(false);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await page.getByLabel("Six-digit code").fill("111111");
  await page.getByText("wrong or has expired").waitFor();
  await captureScreen(page, "sign-in-wrong-code");
});

test("paywall", async ({ page }) => {
  await page.goto("/");
  await submitSignIn(page, createTestEmail());
  await page.getByText("National").waitFor();
  await captureScreen(page, "paywall");

  await page.getByRole("button", { name: "Start 1-month free trial" }).click();
  await page.getByRole("button", { name: "Store refuses" }).click();
  await expect(page.getByText("Test store")).toBeHidden();
  await captureScreen(page, "paywall-refused");
});

test("settings", async ({ page }) => {
  await signIn(page, await createAccount(), "/settings");
  await page.getByText("Everything is synced").waitFor();
  await captureScreen(page, "settings");

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByText("Delete your account?").waitFor();
  await captureScreen(page, "settings-delete-account");

  await page.getByRole("button", { name: "Keep my account" }).click();
  await page.getByRole("button", { name: "Passkeys" }).click();
  await page.getByText("No passkeys yet").waitFor();
  await captureScreen(page, "passkeys-empty");

  await page.getByRole("button", { name: "Add a passkey" }).click();
  await page.getByText("New passkey").waitFor();
  await captureScreen(page, "passkeys-add");
});

test("lapsed plan", async ({ page }) => {
  const account = await createAccount();
  await setPlan(account, "state", "dev:expired");
  await signIn(page, account, "/settings");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByText("Expired").scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-lapsed");
});

test("unknown link and second tab", async ({ page, context }) => {
  await signIn(page, await createAccount(), "/no-such-page");
  await page.getByText("We could not find that page").waitFor();
  await captureScreen(page, "not-found");

  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await secondPage.getByText("open in another tab").waitFor();
  await captureScreen(secondPage, "second-tab");
});
