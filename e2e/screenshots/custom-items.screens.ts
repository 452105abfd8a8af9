import { test } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, setPlan, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { clickPlayer, getPlayer } from "@/e2e/support/editor";
import { buildCustom, buildCustoms } from "@/test-support/sample-customs";

test("custom items", async ({ page }) => {
  const account = await createAccount([
    buildCustom("formation", "Rhino", { formationId: "wishbone" }),
    buildCustom("formation", "Tango", { formationId: "bunch" }),
    buildCustom("formation", "Unbalanced Heavy Right With the Tackle Over", { formationId: "ace" }),
    buildCustom("front", "Tiger", { fillsAllFormations: true }),
  ]);
  await setPlan(account, "state");
  await signIn(page, account, "/custom-items");
  await page.getByText("3 of 10").waitFor();
  await captureScreen(page, "custom-items");

  await clickControl(page, "Rhino");
  await captureScreen(page, "custom-formation");

  await clickControl(page, "Back");
  await clickControl(page, "Fronts", "radio");
  await clickControl(page, "Tiger");
  await captureScreen(page, "custom-front");

  await clickControl(page, "Back");
  await clickControl(page, "Coverages", "radio");
  await captureScreen(page, "custom-items-empty");

  await clickControl(page, "New coverage");
  await clickControl(page, "Empty", "radio");
  await captureScreen(page, "custom-items-new");
});

test("custom items above the limit", async ({ page }) => {
  const account = await createAccount(buildCustoms("formation", 12));
  await setPlan(account, "state");
  await signIn(page, account, "/custom-items");
  await page.getByText("12 of 10").waitFor();
  await captureScreen(page, "custom-items-above-limit");

  await clickControl(page, "Custom 1");
  await clickControl(page, "Delete");
  await page.getByRole("button", { name: "Keep it" }).waitFor();
  await captureScreen(page, "custom-item-delete");
});

test("custom items on the Division plan", async ({ page }) => {
  const account = await createAccount();
  await setPlan(account, "division");
  await signIn(page, account, "/custom-items");
  await page.getByText("0 formations").waitFor();
  await captureScreen(page, "custom-items-division");
});

test("custom item editor and its draft", async ({ page }) => {
  const path = "/custom-item-editor/coverage?formationId=i-pro&frontId=4-3-over&coverageId=cover-2";
  await signIn(page, await createAccount(), path);
  await getPlayer(page, "M", "defense").waitFor();
  await captureScreen(page, "custom-item-editor");

  await clickPlayer(page, "M", "defense");
  await page.keyboard.press("Shift+ArrowUp");
  await page.goto("/custom-items");
  await page.getByText("You have unsaved work on a new coverage.").waitFor();
  await captureScreen(page, "custom-items-draft");

  await clickControl(page, "Resume");
  await page.getByText("Your unsaved changes are back.").waitFor();
  await captureScreen(page, "custom-item-editor-restored");
});
