import { expect, test, type Page } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, signIn } from "@/e2e/support/account";
import { WIDE_LAYOUT_MIN_WIDTH } from "@/src/constants/theme.constants";
import { buildScript } from "@/test-support/fakes/sample-documents";
import { buildRows, listIds } from "@/test-support/library-fixtures";
import { buildDrawnCards, buildPlaybookOfCards } from "@/test-support/print-fixtures";

async function openPrint(page: Page, path: string, cardCount = 12) {
  const cards = buildDrawnCards(cardCount);
  const script = buildScript({ rows: buildRows(listIds(cards), { situation: "1st & 10" }) });
  const playbook = buildPlaybookOfCards({ Runs: cards.slice(0, 4), Passes: cards.slice(4) });
  const emptyScript = buildScript({
    id: "script-2",
    name: "Week 9 Thursday Red Zone and Two-Minute Walk-Through Period",
  });
  const account = await createAccount([...cards, script, emptyScript, playbook]);
  await signIn(page, account, path);
}

async function chooseOption(page: Page, name: string) {
  await page.getByRole("radio", { name, exact: true }).click();
}

test("choosing what to print", async ({ page }) => {
  await openPrint(page, "/print");
  await expect(page.getByRole("button", { name: "Tuesday Team" })).toBeVisible();
  await captureScreen(page, "print-choose");
  await page.getByRole("button", { name: "Choose cards" }).click();
  await page.getByRole("button", { name: "Select all" }).click();
  await captureScreen(page, "print-choose-cards");
  await page.getByRole("button", { name: "Preview 12 cards" }).click();
  await expect(page.getByRole("button", { name: "Select none" })).toBeHidden();
  await captureScreen(page, "print-cards");
  await page.getByRole("button", { name: "Change" }).click();
  await page.getByRole("button", { name: "Varsity Offense" }).click();
  await expect(page.getByText("What to print")).toBeHidden();
  await captureScreen(page, "print-playbook");
});

test("the formats of a script", async ({ page }) => {
  await openPrint(page, "/print?scriptId=script-1");
  await expect(page.getByText("12 cards · 3 pages")).toBeVisible();
  await captureScreen(page, "print-script");
  await chooseOption(page, "Script sheet");
  await captureScreen(page, "print-script-sheet");
  await chooseOption(page, "Wristbands");
  await captureScreen(page, "print-wristbands");
  await chooseOption(page, "Custom");
  await page.getByLabel("Width in inches").fill("12");
  await page.getByRole("button", { name: "Use this size" }).click();
  await captureScreen(page, "print-wristband-size-error");
});

test("an enlarged page", async ({ page, viewport }) => {
  test.skip(viewport!.width >= WIDE_LAYOUT_MIN_WIDTH, "A wide window shows pages at full size.");
  await openPrint(page, "/print?scriptId=script-1");
  await page.getByRole("button", { name: "Page 2 of 3" }).click();
  await expect(page.getByRole("img", { name: "Page 2 of 3" })).toBeInViewport();
  await captureScreen(page, "print-enlarged");
});

test("calls that do not fit a wristband", async ({ page }) => {
  await openPrint(page, "/print?scriptId=script-1", 100);
  await chooseOption(page, "Wristbands");
  await captureScreen(page, "print-wristband-full");
});

test("an empty script", async ({ page }) => {
  await openPrint(page, "/print?scriptId=script-2");
  await expect(page.getByText("Nothing to print yet")).toBeVisible();
  await captureScreen(page, "print-empty");
});
