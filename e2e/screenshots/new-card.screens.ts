import { test } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { simulateFontScale } from "@/e2e/screenshots/simulate-font-scale";
import { createAccount, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";

test("offense wizard", async ({ page }) => {
  await signIn(page, await createAccount(), "/new-card");
  await page.getByText("What are you drawing?").waitFor();
  await captureScreen(page, "wizard-start");

  await clickControl(page, "Offense");
  await captureScreen(page, "wizard-personnel");

  await clickControl(page, "11 Personnel");
  await clickControl(page, "Gun Deuce", "radio");
  await captureScreen(page, "wizard-formation");

  await clickControl(page, "Add a play or a defense");
  await captureScreen(page, "wizard-play");

  await clickControl(page, "Verticals", "radio");
  await captureScreen(page, "wizard-front");

  await clickControl(page, "4-3 Over", "radio");
  await clickControl(page, "Cover 0", "radio");
  await captureScreen(page, "wizard-coverage");
});

test("defense wizard", async ({ page }) => {
  await signIn(page, await createAccount(), "/new-card");
  await clickControl(page, "Defense");
  await captureScreen(page, "wizard-defense-personnel");

  await clickControl(page, "4-3");
  await clickControl(page, "4-3 Over", "radio");
  await captureScreen(page, "wizard-defense-front");

  await clickControl(page, "Add a formation or a coverage");
  await captureScreen(page, "wizard-defense-formation");

  await clickControl(page, "Empty", "radio");
  await clickControl(page, "Call a pressure instead");
  await captureScreen(page, "wizard-pressure");
});

test("special teams wizard", async ({ page }) => {
  await signIn(page, await createAccount(), "/new-card");
  await clickControl(page, "Special Teams");
  await captureScreen(page, "wizard-special-teams");
});

test("wizard footer in a large font", async ({ page }) => {
  await simulateFontScale(page, 1.5);
  await signIn(page, await createAccount(), "/new-card?start=defense&step=front");
  await clickControl(page, "4-3 Over", "radio");
  await captureScreen(page, "large-font/wizard-defense-front");
});

test("preset cards", async ({ page }) => {
  await signIn(page, await createAccount(), "/presets");
  await page.getByText(/\d cards$/).waitFor();
  await captureScreen(page, "presets");

  await clickControl(page, "Formation");
  await page.getByRole("radio", { name: "Any" }).waitFor();
  await captureScreen(page, "presets-filter");

  await clickControl(page, "Trips", "radio");
  await page.getByRole("searchbox").fill("flood");
  await page.getByRole("button", { name: /Flood/ }).first().click();
  await page.getByRole("button", { name: "Use" }).waitFor();
  await captureScreen(page, "presets-preview");

  await clickControl(page, "Close");
  await page.getByRole("searchbox").fill("statue of liberty");
  await page.getByText("No preset cards match").waitFor();
  await captureScreen(page, "presets-no-results");
});
