import { expect, test, type Page } from "@playwright/test";

import { createAccount, signIn } from "@/e2e/support/account";
import { buildPracticeDocuments } from "@/test-support/practice-documents";

test.use({ viewport: { width: 844, height: 390 } });

test.beforeEach(async ({ page }) => {
  const account = await createAccount(buildPracticeDocuments().documents);
  await signIn(page, account, "/practice?scriptId=script-1");
  await expectCall(page, "I Rt Power");
});

function expectCall(page: Page, name: string) {
  return expect(page.getByRole("heading", { name })).toBeVisible();
}

async function dragMouse(page: Page, startX: number, endX: number, y: number) {
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 8 });
  await page.mouse.up();
}

test("turns cards by swipe, click and key, and reopens at the same one", async ({ page }) => {
  await dragMouse(page, 600, 300, 200);
  await expectCall(page, "Doubles Mesh");
  await page.mouse.click(600, 200);
  await expectCall(page, "Strong Fire");
  await page.keyboard.press("ArrowLeft");
  await expectCall(page, "Doubles Mesh");
  await page.reload();
  await expectCall(page, "Doubles Mesh");
});

test("plays a card to its end, and scrubs back to the alignment", async ({ page }) => {
  const tailback = page.getByTestId("playback-player-R");
  const getTailbackY = async () => (await tailback.boundingBox())!.y;
  await page.keyboard.press("Space");
  await expect(page.getByRole("button", { name: "Replay" })).toBeVisible();
  const endY = await getTailbackY();

  const { x, y, width, height } = (await page.getByRole("slider").boundingBox())!;
  await dragMouse(page, x + width - 10, x + 2, y + height / 2);
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", "0");
  await expect.poll(getTailbackY).toBeGreaterThan(endY + 100);
});
