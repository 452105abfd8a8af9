import { expect, test, type Page } from "@playwright/test";

import { createAccount, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";

async function openFrontStep(page: Page) {
  await signIn(page, await createAccount());
  await clickControl(page, "New Card");
  await clickControl(page, "Offense");
  await clickControl(page, "10 Personnel");
  await clickControl(page, "Doubles", "radio");
  await clickControl(page, "Add a play or a defense");
  await clickControl(page, "Verticals", "radio");
  await expect(page.getByRole("heading", { name: "Add a front" })).toBeVisible();
}

test("the browser's Back returns one wizard step at a time", async ({ page }) => {
  await openFrontStep(page);

  await page.goBack();
  await expect(page.getByRole("radio", { name: "Verticals" })).toBeChecked();
  await page.goBack();
  await expect(page.getByRole("radio", { name: "Doubles" })).toBeChecked();
  await page.goBack();
  await expect(page.getByRole("heading", { name: "Pick personnel" })).toBeVisible();
});

test("a reload keeps the wizard's choices and its Back", async ({ page }) => {
  await openFrontStep(page);

  await page.reload();
  await expect(page.getByText("Optional · Doubles Rt Verticals")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("heading", { name: "Add a play" })).toBeVisible();
});

test("the browser's Back from a new card returns to the Library", async ({ page }) => {
  await openFrontStep(page);
  await clickControl(page, "Create");
  await clickControl(page, "Save");
  await page.getByRole("button", { name: "Saved" }).waitFor();

  await page.goBack();
  await expect(page.getByRole("button", { name: "New Card", exact: true })).toBeVisible();
});
