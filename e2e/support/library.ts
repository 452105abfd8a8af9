import type { Page } from "@playwright/test";

import type { Playbook, PlayScript } from "@/src/types/document.types";

const DRAG_STEP_COUNT = 24;

/** Fixtures carry the fake clock's time, which the real server would treat as old or as skewed. */
export function setUpdatedNow<Document extends PlayScript | Playbook>(
  document: Document,
): Document {
  return { ...document, updatedAt: new Date().toISOString() };
}

/** Returns the center of the drag handle of a script's row. */
export async function getHandleCenter(page: Page, sequenceNumber: number) {
  const handle = page.getByRole("button", { name: `Move play ${sequenceNumber}:` });
  const { x, y, width, height } = (await handle.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses a row's handle and moves the mouse to `targetY`, without releasing it. */
export async function startRowDrag(page: Page, sequenceNumber: number, targetY: number) {
  const { x, y } = await getHandleCenter(page, sequenceNumber);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, targetY, { steps: DRAG_STEP_COUNT });
  await page.getByTestId("lifted-row").waitFor();
}

/** Like `startRowDrag` with a finger. Returns a function that lifts the finger. */
export async function startRowTouchDrag(page: Page, sequenceNumber: number, targetY: number) {
  const { x, y } = await getHandleCenter(page, sequenceNumber);
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex += 1) {
    const touchPoints = [{ x, y: y + ((targetY - y) * stepIndex) / DRAG_STEP_COUNT }];
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await page.getByTestId("lifted-row").waitFor();
  return () => session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
