import { expect, test, type Page } from "@playwright/test";

import { createAccount, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import {
  listEmbeddedFonts,
  measureLongestStrokes,
  printToPdf,
  readPageGraphics,
  readPageTexts,
} from "@/e2e/support/pdf";
import type { PlayCard } from "@/src/types/document.types";
import { buildCard, buildCards } from "@/test-support/fakes/sample-documents";
import { buildScriptOfCards, listIds } from "@/test-support/library-fixtures";
import { buildPlaybookOfCards } from "@/test-support/print-fixtures";

const PLAIN_FIELD = {
  hashMarks: false,
  yardLines: false,
  numbers: false,
  cardInfo: false,
  hashLevel: "hs",
} as const;
/** The PDF holds hash marks as filled shapes, and yard lines as strokes of a paler gray. */
const HASH_MARK_PAINT = /fill(:|=")rgb\(81\./;
const YARD_LINE_PAINT = /stroke(:|=")rgb\(89\./;

async function openScript(page: Page, cards: PlayCard[]) {
  const account = await createAccount([...cards, buildScriptOfCards(...listIds(cards))]);
  await signIn(page, account, "/print?scriptId=script-1");
}

/** Reports which of the field options show on a page of the PDF. */
function readFieldOptions(path: string, pageNumber: number) {
  const text = readPageTexts(path)[pageNumber - 1];
  const graphics = readPageGraphics(path, pageNumber);
  return {
    hashMarks: HASH_MARK_PAINT.test(graphics),
    yardLines: YARD_LINE_PAINT.test(graphics),
    numbers: /4\s?0/.test(text),
    cardInfo: text.includes("10 Personnel"),
  };
}

test("acceptance 12: a playbook prints 4 cards a page, each with its field options", async ({
  page,
}) => {
  const players = [-20, 20].map((x) => ({ ...buildCard().players[0], slotId: `slot${x}`, x }));
  const cards = buildCards(7, { formationId: "trips", players });
  const markedCards = cards.slice(0, 5);
  const plainCards = cards.slice(5).map((card) => ({ ...card, fieldOptions: PLAIN_FIELD }));
  const playbook = buildPlaybookOfCards({ Runs: markedCards, Passes: plainCards });
  await signIn(page, await createAccount([...markedCards, ...plainCards, playbook]), "/print");

  await page.getByRole("button", { name: "Varsity Offense" }).click();
  await page.getByRole("radio", { name: "4", exact: true }).click();
  await expect(page.getByRole("img", { name: "Page 1 of 5" })).toBeVisible();
  const path = await printToPdf(page);

  expect(readPageTexts(path).map((text) => text.match(/Card \d/g)?.join())).toEqual([
    undefined,
    "Card 1,Card 2,Card 3,Card 4,Card 5,Card 6,Card 7",
    "Card 1,Card 2,Card 3,Card 4",
    "Card 5",
    "Card 6,Card 7",
  ]);
  expect(readFieldOptions(path, 3)).toEqual({
    hashMarks: true,
    yardLines: true,
    numbers: true,
    cardInfo: true,
  });
  expect(readFieldOptions(path, 5)).toEqual({
    hashMarks: false,
    yardLines: false,
    numbers: false,
    cardInfo: false,
  });
});

test("a name with markup prints as typed", async ({ page }) => {
  await openScript(page, [buildCard({ name: '<b>&" Power' })]);
  expect(readPageTexts(await printToPdf(page))[0]).toContain('<b>&" Power');
});

test("the fonts are embedded, also offline", async ({ page, context }) => {
  await openScript(page, buildCards(1));
  await expect(page.getByRole("img", { name: "Page 1 of 1" })).toBeVisible();
  await context.setOffline(true);
  expect(listEmbeddedFonts(await printToPdf(page))).toEqual([
    "BarlowCondensed-Bold",
    "Inter-Regular",
  ]);
});

for (const paper of ["Letter", "A4"]) {
  test(`a wristband measures 4.75 by 2.75 inches on ${paper}`, async ({ page }) => {
    await openScript(page, buildCards(12));
    await page.getByRole("radio", { name: "Wristbands" }).click();
    await page.getByRole("radio", { name: paper }).click();

    const { width, height } = measureLongestStrokes(await printToPdf(page));

    // The tolerance is the width of the outline plus one dot.
    expect(Math.abs(width - 4.75)).toBeLessThanOrEqual(0.011);
    expect(Math.abs(height - 2.75)).toBeLessThanOrEqual(0.011);
  });
}

test("a reload keeps the chosen script", async ({ page }) => {
  const cards = buildCards(5);
  await signIn(
    page,
    await createAccount([...cards, buildScriptOfCards(...listIds(cards))]),
    "/print",
  );
  await page.getByRole("button", { name: "Tuesday Team" }).click();
  await expect(page).toHaveURL(/scriptId=script-1/);
  await page.reload();
  await expect(page.getByText("5 cards · 2 pages")).toBeVisible();
});

test("the browser's own Print command prints the pages and not the app", async ({ page }) => {
  await openScript(page, buildCards(5));
  await expect(page.getByText("5 cards · 2 pages")).toBeVisible();
  const path = test.info().outputPath("window.pdf");
  await page.pdf({ path, preferCSSPageSize: true });

  expect(readPageTexts(path).map((text) => text.match(/Card \d|Wristbands/g)?.join())).toEqual([
    "Card 1,Card 2,Card 3,Card 4",
    "Card 5",
  ]);
});

test("a reload of 300 chosen cards offers the choice again", async ({ page }) => {
  await signIn(page, await createAccount(buildCards(300)));
  await expect(page.getByText(/^300 cards/)).toBeVisible();
  await clickControl(page, "Print view");
  await clickControl(page, "Choose cards");
  await clickControl(page, "Select all");
  await clickControl(page, "Preview 300 cards");
  await expect(page.getByText("300 cards · 75 pages")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Choose what to print")).toBeVisible();
});
