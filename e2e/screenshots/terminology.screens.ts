import { test } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, signIn } from "@/e2e/support/account";
import { buildTermOverride } from "@/test-support/sample-customs";

test("terminology", async ({ page }) => {
  const account = await createAccount([
    buildTermOverride("formation", "quads", "Flood Four Wide Open Field Formation With Motion"),
    buildTermOverride("formation", "trips", "Trio"),
  ]);
  await signIn(page, account, "/terminology");
  await page.getByText("2 names changed").waitFor();
  await captureScreen(page, "terminology");

  await page.getByRole("button", { name: "Empty", exact: true }).click();
  await page.getByText("Rename formation").waitFor();
  await captureScreen(page, "terminology-rename");

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("searchbox").fill("cover 3");
  await page.getByText("Cover 3 Sky").waitFor();
  await captureScreen(page, "terminology-search");

  await page.getByRole("searchbox").fill("statue");
  await page.getByText("No names match").waitFor();
  await captureScreen(page, "terminology-no-results");
});
