import { test } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, setPlan, signIn } from "@/e2e/support/account";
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

  await page.getByRole("button", { name: "Rhino" }).click();
  await captureScreen(page, "custom-formation");

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("radio", { name: "Fronts" }).click();
  await page.getByRole("button", { name: "Tiger" }).click();
  await captureScreen(page, "custom-front");

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("radio", { name: "Coverages" }).click();
  await captureScreen(page, "custom-items-empty");

  await page.getByRole("button", { name: "New coverage" }).click();
  await page.getByRole("radio", { name: "Empty", exact: true }).click();
  await captureScreen(page, "custom-items-new");
});

test("custom items above the limit", async ({ page }) => {
  const account = await createAccount(buildCustoms("formation", 12));
  await setPlan(account, "state");
  await signIn(page, account, "/custom-items");
  await page.getByText("12 of 10").waitFor();
  await captureScreen(page, "custom-items-above-limit");
});

test("custom items on the Division plan", async ({ page }) => {
  const account = await createAccount();
  await setPlan(account, "division");
  await signIn(page, account, "/custom-items");
  await page.getByText("0 of 0").waitFor();
  await captureScreen(page, "custom-items-division");
});

test("custom items with a lapsed plan", async ({ page }) => {
  const account = await createAccount(buildCustoms("formation", 2));
  await setPlan(account, "state", "dev:expired");
  await signIn(page, account, "/custom-items");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByText("2 of 10").waitFor();
  await captureScreen(page, "custom-items-read-only");
});
