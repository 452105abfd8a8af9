import { randomUUID } from "node:crypto";

import { test } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, createTestEmail, setPlan, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";

test("sign-in", async ({ page, context }) => {
  await page.goto("/");
  await page.getByLabel("Email", { exact: true }).waitFor();
  await captureScreen(page, "sign-in");

  await page.getByLabel("Email", { exact: true }).fill(createTestEmail());
  await context.setOffline(true);
  await clickControl(page, "Email me a code");
  await page.getByText("Could not reach sign-in").waitFor();
  await captureScreen(page, "sign-in-offline");

  await context.setOffline(false);
  await clickControl(page, "Email me a code");
  await page.getByLabel("Six-digit code").waitFor();
  await captureScreen(page, "sign-in-code");

  await page.getByLabel("Six-digit code").fill("111111");
  await page.getByText("wrong or has expired").waitFor();
  await captureScreen(page, "sign-in-wrong-code");
});

test("settings", async ({ page }) => {
  await signIn(page, await createAccount(), "/settings");
  await page.getByText("Everything is synced").waitFor();
  await captureScreen(page, "settings");

  await clickControl(page, "Sign out");
  await page.getByText("Sign out?").waitFor();
  await captureScreen(page, "settings-sign-out");

  await clickControl(page, "Stay signed in");
  await clickControl(page, "Delete account");
  await page.getByText("Delete your account?").waitFor();
  await captureScreen(page, "settings-delete-account");

  await clickControl(page, "Keep my account");
  await clickControl(page, "Passkeys");
  await page.getByText("No passkeys yet").waitFor();
  await captureScreen(page, "passkeys-empty");

  await clickControl(page, "Add a passkey");
  await page.getByText("New passkey").waitFor();
  await captureScreen(page, "passkeys-add");
});

test("lapsed plan", async ({ page }) => {
  const account = await createAccount();
  await setPlan(account, "state", "dev:expired");
  await signIn(page, account, "/settings");
  await clickControl(page, "Close");
  await page.getByText("Expired").scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-lapsed");
});

test("passkeys", async ({ page, context }) => {
  const createdAt = "2026-08-12T18:00:00Z";
  const passkeys = [
    { id: randomUUID(), name: "Sideline phone", createdAt, lastUsedAt: "2026-09-04T18:00:00Z" },
    { id: randomUUID(), name: "The shared laptop in the defensive staff's film room", createdAt },
  ];
  await page.route("**/auth/passkey/credentials", (route) => route.fulfill({ json: { passkeys } }));
  await signIn(page, await createAccount(), "/passkeys");
  await page.getByText("Sideline phone").waitFor();
  await captureScreen(page, "passkeys");

  await clickControl(page, "Remove Sideline phone");
  await page.getByText("It will no longer sign you in").waitFor();
  await captureScreen(page, "passkeys-remove");

  await context.setOffline(true);
  await clickControl(page, "Remove");
  await page.getByText("It will no longer sign you in").waitFor({ state: "hidden" });
  await page.getByText("Could not reach Chalkdeck").waitFor();
  await captureScreen(page, "passkeys-remove-offline");
});
