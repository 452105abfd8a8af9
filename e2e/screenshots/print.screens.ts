import { expect, test, type Page } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { WIDE_LAYOUT_MIN_WIDTH } from "@/src/constants/theme.constants";
import { buildCards, buildScript } from "@/test-support/fakes/sample-documents";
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

test("choosing what to print", async ({ page }) => {
  await openPrint(page, "/print");
  await clickControl(page, "Choose cards");
  await clickControl(page, "Select all");
  await captureScreen(page, "print-choose-cards");
  await clickControl(page, "Preview 12 cards");
  await expect(page.getByRole("button", { name: "Select none" })).toBeHidden();
  await captureScreen(page, "print-cards");
  await clickControl(page, "Change");
  await expect(page.getByRole("button", { name: "Close" })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "print-change-source");
  await clickControl(page, "Varsity Offense");
  await expect(page.getByText("What to print")).toBeHidden();
  await captureScreen(page, "print-playbook");
});

test("the formats of a script", async ({ page }) => {
  await openPrint(page, "/print?scriptId=script-1");
  await clickControl(page, "Script sheet", "radio");
  await captureScreen(page, "print-script-sheet");
  await clickControl(page, "Wristbands", "radio");
  await captureScreen(page, "print-wristbands");
  await clickControl(page, "Custom", "radio");
  await page.getByLabel("Width in inches").fill("12");
  await clickControl(page, "Use this size");
  await captureScreen(page, "print-wristband-size-error");
});

test("an enlarged page", async ({ page, viewport }) => {
  test.skip(viewport!.width >= WIDE_LAYOUT_MIN_WIDTH, "A wide window shows pages at full size.");
  await openPrint(page, "/print?scriptId=script-1");
  await clickControl(page, "Page 2 of 3");
  await expect(page.getByRole("img", { name: "Page 2 of 3" })).toBeInViewport();
  await captureScreen(page, "print-enlarged");
});

test("calls that do not fit a wristband", async ({ page }) => {
  await openPrint(page, "/print?scriptId=script-1", 100);
  await clickControl(page, "Wristbands", "radio");
  await captureScreen(page, "print-wristband-full");
});

test("renumbering the calls of cards that need drawing", async ({ page }) => {
  const cards = buildCards(3, { needsDrawing: true });
  const script = buildScript({
    rows: buildRows(listIds(cards)),
    callNumbers: { "card:card-2": 7 },
  });
  await signIn(page, await createAccount([...cards, script]), "/print?scriptId=script-1");
  await clickControl(page, "Wristbands", "radio");
  await captureScreen(page, "print-needs-drawing");
  await clickControl(page, "Renumber from 1");
  await expect(page.getByRole("button", { name: "Cancel" })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "print-renumber");
});

test("an empty script", async ({ page }) => {
  await openPrint(page, "/print?scriptId=script-2");
  await expect(page.getByText("Nothing to print yet")).toBeVisible();
  await captureScreen(page, "print-empty");
});
