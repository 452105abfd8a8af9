import { expect, test, type Page } from "@playwright/test";

import { createTestEmail, submitSignIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { clickPlayer, dragMouseAlong, getPlayer } from "@/e2e/support/editor";
import { printToPdf, readPageGraphics, readPageTexts } from "@/e2e/support/pdf";

/** H's green, #15803D, as Poppler writes it. */
const ROUTE_PAINT = /stroke(:|=")rgb\(8\.\d+%, ?50\.\d+%/;

async function subscribe(page: Page, email: string) {
  await page.goto("/");
  await submitSignIn(page, email);
  await clickControl(page, "Start 1-month free trial");
  await clickControl(page, "Purchase succeeds");
  await expect(page.getByText("No play cards yet — tap New Card.")).toBeVisible();
}

async function drawCard(page: Page) {
  await clickControl(page, "New Card");
  await clickControl(page, "Offense");
  await clickControl(page, "10 Personnel");
  await clickControl(page, "Trips", "radio");
  await clickControl(page, "Create");
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole("button", { name: /, offense, / })).toHaveCount(11);

  await getPlayer(page, "H").hover({ force: true });
  await dragMouseAlong(page, [
    { x: 14, y: -2.5 },
    { x: 12.3, y: -2.5 },
  ]);
  await clickControl(page, "Route", "radio");
  await clickPlayer(page, "H");
  await clickControl(page, "Slant", "radio");
  await clickControl(page, "Flip");
  await clickControl(page, "Undo");
  await clickControl(page, "Flip");
  await expect(getPlayer(page, "H")).toHaveAccessibleName("H, offense, 12.5 left, 2.5 deep");
  await clickControl(page, "Save");
  await page.getByRole("button", { name: "Saved" }).waitFor();
}

test("a coach signs in, draws a card on a phone and prints it from a computer", async ({
  browser,
}) => {
  const email = createTestEmail();
  const phone = await browser.newPage({ viewport: { width: 390, height: 844 } });
  await subscribe(phone, email);
  await drawCard(phone);

  const computer = await (await browser.newContext()).newPage();
  await computer.goto("/");
  await submitSignIn(computer, email);
  await expect(computer.getByText("Trips Lt")).toBeVisible();
  await clickControl(computer, "Print view");
  await clickControl(computer, "Choose cards");
  await clickControl(computer, "Select all");
  await clickControl(computer, "Preview 1 card");
  const pdfPath = await printToPdf(computer);

  expect(readPageTexts(pdfPath)).toEqual([expect.stringContaining("Trips Lt")]);
  expect(readPageGraphics(pdfPath, 1)).toMatch(ROUTE_PAINT);
});
