import type { Page } from "@playwright/test";

import { createAccount, signIn } from "@/e2e/support/account";
import type { Point } from "@/src/types/card.types";
import type { PlayCard, StoredDocument } from "@/src/types/document.types";

/** The center and the right tackle of every preset formation are this many yards apart. */
const CENTER_TO_TACKLE_YARDS = 4;
const CENTER_Y = -1;

/** Signs in to a new account that holds `card`, and waits for the editor to show it. */
export async function openEditor(
  page: Page,
  card: PlayCard,
  otherDocuments: StoredDocument[] = [],
) {
  const account = await createAccount([...otherDocuments, card]);
  await signIn(page, account, `/cards/${card.id}`);
  await page
    .getByRole("button", { name: /, offense, / })
    .first()
    .waitFor();
  return account;
}

export function getPlayer(page: Page, letter: string, team = "offense") {
  return page
    .getByRole("button", { name: new RegExp(`^${letter}, (number \\d+, )?${team}`) })
    .first();
}

export async function locatePlayer(page: Page, letter: string, team = "offense"): Promise<Point> {
  const box = (await getPlayer(page, letter, team).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Returns the pixels per yard, and a function from field positions to page positions. */
export async function measureField(page: Page) {
  const center = await locatePlayer(page, "C");
  const scale = Math.abs((await locatePlayer(page, "RT")).x - center.x) / CENTER_TO_TACKLE_YARDS;
  const toPagePoint = ({ x, y }: Point) => ({
    x: center.x + x * scale,
    y: center.y - (y - CENTER_Y) * scale,
  });
  return { scale, toPagePoint };
}

export async function clickPlayer(page: Page, letter: string, team = "offense") {
  const { x, y } = await locatePlayer(page, letter, team);
  await page.mouse.click(x, y);
}

export async function clickField(page: Page, position: Point) {
  const { x, y } = (await measureField(page)).toPagePoint(position);
  await page.mouse.click(x, y);
}

/** Presses the mouse on the first field position and moves it through the others. */
export async function holdMouseAlong(page: Page, positions: Point[]) {
  const [start, ...points] = positions.map((await measureField(page)).toPagePoint);
  await page.mouse.move(start!.x, start!.y);
  await page.mouse.down();
  for (const { x, y } of points) await page.mouse.move(x, y, { steps: 8 });
}

export async function dragMouseAlong(page: Page, positions: Point[]) {
  await holdMouseAlong(page, positions);
  await page.mouse.up();
}
