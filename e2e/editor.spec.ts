import { expect, test, type Page } from "@playwright/test";

import { pullDocuments } from "@/e2e/support/account";
import {
  clickPlayer,
  dragMouseAlong,
  getPlayer,
  holdMouseAlong,
  locatePlayer,
  measureField,
  openEditor,
} from "@/e2e/support/editor";
import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import { createFloodCard, createLineupCard } from "@/test-support/editor-cards";

const H_POSITION = { x: 14, y: -2.5 };

function expectH(page: Page, position: string) {
  return expect(getPlayer(page, "H")).toHaveAccessibleName(`H, offense, ${position}`);
}

test("the mouse drags a player, and his route follows before the drop", async ({ page }) => {
  await openEditor(page, createFloodCard());
  await holdMouseAlong(page, [H_POSITION, { x: 11.8, y: -4 }]);
  // Path data is in scene units, 40 to the yard, with y pointing down.
  await expect(page.locator(`path[stroke="${PLAYER_COLORS.green}"][d^="M480 160"]`)).toBeAttached();
  await page.mouse.up();
  await expectH(page, "12 right, 4 deep");
});

test("a drag that leaves the field ends at the sideline", async ({ page }) => {
  await openEditor(page, createLineupCard());
  await dragMouseAlong(page, [H_POSITION, { x: 29, y: -2.5 }]);
  await expectH(page, "26.5 right, 2.5 deep");
});

test("the wheel zooms around the pointer, up to 4×", async ({ page }) => {
  await openEditor(page, createLineupCard());
  const { scale } = await measureField(page);
  const { x, y } = await locatePlayer(page, "C");
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -3000);
  await expect.poll(async () => (await measureField(page)).scale / scale).toBeCloseTo(4, 1);
  const zoomedCenter = await locatePlayer(page, "C");
  expect(Math.hypot(zoomedCenter.x - x, zoomedCenter.y - y)).toBeLessThan(4);
});

test("arrow keys nudge the selection, with undo and redo", async ({ page }) => {
  await openEditor(page, createLineupCard());
  await clickPlayer(page, "H");
  await page.keyboard.press("ArrowLeft");
  await page.keyboard.press("Shift+ArrowDown");
  await expectH(page, "13.5 right, 4.5 deep");
  await page.keyboard.press("ControlOrMeta+z");
  await expectH(page, "13.5 right, 2.5 deep");
  await page.keyboard.press("ControlOrMeta+Shift+z");
  await expectH(page, "13.5 right, 4.5 deep");
});

test("keys delete a player and save the card to the server", async ({ page }) => {
  const account = await openEditor(page, createLineupCard());
  await clickPlayer(page, "H");
  await page.keyboard.press("Delete");
  await page.keyboard.press("ControlOrMeta+s");
  await expect.poll(() => pullDocuments(account)).toMatchObject([{ players: { length: 10 } }]);
});

test("the browser's Back button asks about unsaved changes", async ({ page }) => {
  await openEditor(page, createLineupCard());
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Trips Rt", exact: true }).click();
  await page.getByRole("button", { name: "Flip" }).click();
  await page.goBack();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expectH(page, "14 left, 2.5 deep");
  await expect(page).toHaveURL(/\/cards\/card-1$/);
});

test("a reload keeps unsaved changes", async ({ page }) => {
  await openEditor(page, createLineupCard());
  await page.getByRole("button", { name: "Flip" }).click();
  await page.reload();
  await expectH(page, "14 left, 2.5 deep");
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true, viewport: { width: 844, height: 390 } });

  test("a second finger cancels a drag and pinches", async ({ page, context }) => {
    await openEditor(page, createLineupCard());
    const { scale } = await measureField(page);
    const { x, y } = await locatePlayer(page, "H");
    const session = await context.newCDPSession(page);
    const sendTouches = (type: "touchStart" | "touchMove" | "touchEnd", ...xValues: number[]) =>
      session.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: xValues.map((touchX, id) => ({ id, x: touchX, y })),
      });

    await sendTouches("touchStart", x);
    await sendTouches("touchMove", x - 40);
    await sendTouches("touchStart", x - 40, x - 140);
    await sendTouches("touchMove", x + 10, x - 190);
    await sendTouches("touchEnd");

    await expect.poll(async () => (await measureField(page)).scale / scale).toBeCloseTo(2, 1);
    await expectH(page, "14 right, 2.5 deep");
  });
});
