import { expect, test, type Page } from "@playwright/test";

import { createAccount, pullDocuments, signIn, type Account } from "@/e2e/support/account";
import {
  getHandleCenter,
  setUpdatedNow,
  startRowDrag,
  startRowTouchDrag,
} from "@/e2e/support/library";
import { buildNamedCards, buildScriptOfCards } from "@/test-support/library-fixtures";

test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

async function openScript(page: Page, cardIds: string[]) {
  const cards = buildNamedCards("Power", "Flood", "Mesh");
  const account = await createAccount([...cards, setUpdatedNow(buildScriptOfCards(...cardIds))]);
  await signIn(page, account, "/scripts/script-1");
  await expect(getPlay(page, "Play 3:")).toBeVisible();
  return account;
}

function getPlay(page: Page, labelStart: string) {
  return page.getByRole("button", { name: new RegExp(`^${labelStart}`) });
}

async function pullCardIds(account: Account) {
  const script = (await pullDocuments(account)).find((document) => document.kind === "script");
  return script?.rows.map(({ cardId }) => cardId);
}

test("a row dragged to the top with the mouse is still first after a reload", async ({ page }) => {
  const account = await openScript(page, ["power", "flood", "mesh"]);
  await startRowDrag(page, 3, (await getHandleCenter(page, 1)).y);
  await page.mouse.up();
  await expect(getPlay(page, "Play 1: Mesh")).toBeVisible();
  // The list shows the new order before its save commits.
  await expect.poll(() => pullCardIds(account)).toEqual(["mesh", "power", "flood"]);

  await page.reload();
  await expect(getPlay(page, "Play 1: Mesh")).toBeVisible();
  await expect(getPlay(page, "Play 3: Flood")).toBeVisible();
});

test("a finger drags a row by its handle instead of scrolling", async ({ page }) => {
  const account = await openScript(page, ["mesh", ...Array(19).fill("power")]);
  const endTouch = await startRowTouchDrag(page, 1, (await getHandleCenter(page, 4)).y);
  await endTouch();
  await expect.poll(async () => (await pullCardIds(account))?.indexOf("mesh")).toBe(3);
});

test("a row held at the bottom edge scrolls to the end of a 500-row script", async ({ page }) => {
  const account = await openScript(page, ["mesh", ...Array(499).fill("power")]);
  await startRowDrag(page, 1, 800);
  await expect(getPlay(page, "Play 500:")).toBeInViewport({ ratio: 1, timeout: 90_000 });
  await page.mouse.up();
  await expect(getPlay(page, "Play 500: Mesh")).toBeInViewport({ ratio: 1 });
  await expect.poll(async () => (await pullCardIds(account))?.indexOf("mesh")).toBe(499);
});
