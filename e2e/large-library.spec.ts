import { expect, test, type Page } from "@playwright/test";

import { createAccount, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { buildCards } from "@/test-support/fakes/sample-documents";

const CARD_COUNT = 400;

function countMountedTiles(page: Page) {
  return page.getByText(/^Card \d+$/).count();
}

test("the library mounts few tiles while another screen covers it", async ({ page }) => {
  await signIn(page, await createAccount(buildCards(CARD_COUNT)));
  await page.getByText(`${CARD_COUNT} cards`).waitFor();
  await clickControl(page, "Preset Cards");
  await page.getByText("Trips Rt Flood").waitFor();
  expect(await countMountedTiles(page)).toBeLessThan(100);
});

test("the library mounts few tiles under a linked screen", async ({ page }) => {
  await signIn(page, await createAccount(buildCards(CARD_COUNT)), "/presets");
  await page.getByText(`${CARD_COUNT} cards`).waitFor({ state: "attached" });
  expect(await countMountedTiles(page)).toBeLessThan(100);
});

test("the library mounts few tiles while another tab is open", async ({ page }) => {
  await signIn(page, await createAccount(buildCards(CARD_COUNT)));
  await page.getByText(`${CARD_COUNT} cards`).waitFor();
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByText("Everything is synced").waitFor();
  expect(await countMountedTiles(page)).toBeLessThan(100);
});
