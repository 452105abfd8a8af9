import { expect, test, type Page } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { simulateFontScale } from "@/e2e/screenshots/simulate-font-scale";
import { createAccount, setPlan, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import {
  clickField,
  clickPlayer,
  dragMouseAlong,
  holdMouseAlong,
  locatePlayer,
  openEditor,
} from "@/e2e/support/editor";
import { buildRouteDocuments } from "@/e2e/support/route-documents";
import { createFloodCard, createLineupCard } from "@/test-support/editor-cards";

/** Captures the open sheet whose heading is `title`. */
async function captureSheet(page: Page, title: string, name: string) {
  await page.getByRole("heading", { name: title, exact: true }).waitFor();
  await captureScreen(page, name);
}

async function closeSheet(page: Page) {
  await clickControl(page, "Close");
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("editor on offense", async ({ page }) => {
  await openEditor(page, createFloodCard());
  await captureScreen(page, "editor");
  await clickPlayer(page, "H");
  await captureScreen(page, "editor-player-selected");

  await clickControl(page, "Route", "radio");
  await captureSheet(page, "Route for H", "editor-route-menu");
  await clickControl(page, "Block", "radio");
  await clickControl(page, "Close menu");
  await clickPlayer(page, "LG");
  await captureSheet(page, "Block for LG", "editor-block-menu");

  await clickControl(page, "Select", "radio");
  await holdMouseAlong(page, [
    { x: 19, y: -1 },
    { x: 23, y: -3 },
  ]);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/editor-dragging.png` });
  await page.mouse.up();

  await clickControl(page, "Draw", "radio");
  await dragMouseAlong(page, [
    { x: -2, y: -5 },
    { x: -8, y: -4 },
    { x: -12, y: -2 },
    { x: -14, y: 1 },
    { x: -14.5, y: 5 },
    { x: -14.5, y: 16 },
  ]);
  await captureScreen(page, "editor-draw");

  const { x, y } = await locatePlayer(page, "LT");
  await clickControl(page, "Select", "radio");
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -500);
  await page.getByRole("button", { name: "Show the whole card" }).waitFor();
  await captureScreen(page, "editor-zoomed");

  await clickControl(page, "Back");
  await captureSheet(page, "Save your changes?", "editor-unsaved-changes");
});

test("editor on defense", async ({ page }) => {
  await openEditor(
    page,
    createLineupCard({ side: "defense", frontId: "nickel-over", coverageId: "cover-3-sky" }),
  );
  await clickField(page, { x: -22, y: 20 });
  await captureScreen(page, "editor-zone-selected");
  await clickControl(page, "Label");
  await captureSheet(page, "Zone label", "editor-zone-sheet");
  await closeSheet(page);

  await clickControl(page, "Zone", "radio");
  await clickPlayer(page, "M", "defense");
  await captureSheet(page, "Zone for M", "editor-zone-menu");
  await clickControl(page, "Blitz", "radio");
  await captureSheet(page, "Blitz for M", "editor-blitz-menu");
  await clickControl(page, "Stunt", "radio");
  await clickControl(page, "Close menu");
  await clickPlayer(page, "T", "defense");
  await captureSheet(page, "Stunt for T", "editor-stunt-menu");
});

test("editor sheets", async ({ page }) => {
  await openEditor(page, createFloodCard());
  await clickField(page, { x: -14, y: 12 });
  await captureScreen(page, "editor-line-selected");
  await clickControl(page, "Style");
  await captureSheet(page, "Line style", "editor-line-sheet");
  await closeSheet(page);

  await clickPlayer(page, "H");
  await clickControl(page, "Edit H");
  await captureSheet(page, "Edit H", "editor-player-sheet");
  await closeSheet(page);
  await clickControl(page, "Remove H");

  await clickControl(page, "Field");
  await captureSheet(page, "Field options", "editor-field-sheet");
  await closeSheet(page);

  await clickControl(page, "Lineup");
  await captureSheet(page, "Lineup", "editor-lineup");
  await clickControl(page, "Add a player");
  await captureSheet(page, "Add a player", "editor-add-player");
  await clickControl(page, "Put H back");
  await clickControl(page, "Lineup");
  await clickControl(page, "Apply play");
  await captureSheet(page, "Apply play", "editor-apply-play");
  await closeSheet(page);

  await clickControl(page, "More");
  await captureSheet(page, "More", "editor-more");
  await clickControl(page, "Name, notes and tags");
  await captureSheet(page, "Name, notes and tags", "editor-details");
  await closeSheet(page);

  await clickControl(page, "More");
  await clickControl(page, "Save as custom");
  await captureSheet(page, "Save as custom", "editor-save-as-custom");
  await clickControl(page, "Save front as custom");
  await captureSheet(page, "New custom front", "editor-new-custom");
});

test("special teams without a plan", async ({ page }) => {
  const account = await createAccount([
    createLineupCard({ side: "special", formationId: undefined, conceptId: "kickoff-deep" }),
  ]);
  await setPlan(account, "state", "dev:expired");
  await signIn(page, account, "/cards/card-1");
  await clickControl(page, "Close");
  await page.getByText("Locked").waitFor();
  await captureScreen(page, "editor-special-teams");
});

test("editor sheets with long text and a large font", async ({ page }) => {
  const documents = buildRouteDocuments({ hasLongText: true });
  const { name, notes } = documents.find((document) => document.kind === "card")!;
  const customsAndTerms = documents.filter(({ kind }) => ["front", "termOverride"].includes(kind));
  await simulateFontScale(page, 1.5);
  await openEditor(page, createFloodCard({ name, notes }), customsAndTerms);

  await clickPlayer(page, "H");
  await captureScreen(page, "editor-long/player-selected");
  await clickControl(page, "Edit H");
  await captureSheet(page, "Edit H", "editor-long/player-sheet");
  await closeSheet(page);
  await clickControl(page, "Route", "radio");
  await captureSheet(page, "Route for H", "editor-long/route-menu");
  await clickControl(page, "Draw", "radio");
  await captureScreen(page, "editor-long/draw");

  await clickControl(page, "Lineup");
  await captureSheet(page, "Lineup", "editor-long/lineup");
  await clickControl(page, "Formation");
  await captureSheet(page, "Formation", "editor-long/formation");
  await closeSheet(page);

  await clickControl(page, "More");
  await clickControl(page, "Name, notes and tags");
  await captureSheet(page, "Name, notes and tags", "editor-long/details");
  await closeSheet(page);
  await clickControl(page, "More");
  await clickControl(page, "Save as copy");
  await captureSheet(page, "Save as copy", "editor-long/save-as-copy");
  await closeSheet(page);
  await clickControl(page, "More");
  await clickControl(page, "Save as custom");
  await captureSheet(page, "Save as custom", "editor-long/save-as-custom");
  await clickControl(page, "Save onto a custom front");
  await captureSheet(page, "Save onto a custom front", "editor-long/save-onto-custom");
});
