import { expect, test, type Page } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { simulateFontScale } from "@/e2e/screenshots/simulate-font-scale";
import { createAccount, setPlan, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { getHandleCenter, setUpdatedNow, startRowTouchDrag } from "@/e2e/support/library";
import type { StoredDocument } from "@/src/types/document.types";
import { buildScript } from "@/test-support/fakes/sample-documents";
import { buildPlaybook, buildRows, listIds } from "@/test-support/library-fixtures";
import { buildSampleCards } from "@/test-support/sample-library";

const ROW_DETAILS = [
  { hash: "L", situation: "1st & 10", notes: "Guard stays tight" },
  { hash: "L", situation: "2nd & 7", notes: "Read the flat defender" },
  { hash: "M", situation: "3rd & 4", notes: "Sit down vs zone", ownCall: "Cover 3 Sky" },
  {
    hash: "R",
    situation: "3rd & 12",
    notes: "Corner first, then work back to the flat and the checkdown",
  },
  { hash: "M", situation: "", notes: "" },
  { hash: "R", situation: "4th & 1", notes: "On two" },
] as const;

const UNMATCHED_QUERY = "xylophone";

function buildLibrary(): StoredDocument[] {
  const cards = buildSampleCards(48).map((card, index) => ({
    ...card,
    needsDrawing: index === 4,
    deleted: index >= 46,
  }));
  const cardIds = listIds(cards);
  const rows = buildRows(cardIds.slice(0, 6)).map((row, index) => ({
    ...row,
    ...ROW_DETAILS[index],
  }));
  const collections = [
    buildScript({ rows }),
    buildScript({
      id: "script-2",
      name: "Week 3 Wednesday inside run and play action vs scout front",
      rows: buildRows(cardIds.slice(8)),
    }),
    buildScript({ id: "script-3", name: "Two-minute" }),
    buildPlaybook({ Runs: cardIds.slice(0, 2), Passes: cardIds.slice(2, 5), "Red Zone": [] }),
  ];
  return [...cards, ...collections.map(setUpdatedNow)];
}

async function openLibrary(page: Page, path?: string) {
  await signIn(page, await createAccount(buildLibrary()), path);
}

/** Waits for `expectedText`, then captures the screen as `name`. */
async function captureWithText(page: Page, name: string, expectedText: string) {
  await page.getByText(expectedText).waitFor();
  await captureScreen(page, name);
}

async function captureDialog(page: Page, name: string) {
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, name);
}

async function closeDialog(page: Page, buttonName = "Close") {
  await clickControl(page, buttonName);
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function createCollection(page: Page, buttonName: string, name: string) {
  await clickControl(page, buttonName);
  await page.getByLabel("Name", { exact: true }).fill(name);
  await closeDialog(page, "Create");
}

test("empty cards", async ({ page }) => {
  await signIn(page, await createAccount());
  await captureWithText(page, "cards-empty", "No play cards yet");

  await clickControl(page, "Select, sort and more");
  await closeDialog(page, "Recently deleted");
  await captureWithText(page, "recently-deleted-empty", "No deleted cards");
});

test("empty scripts", async ({ page }) => {
  await signIn(page, await createAccount(), "/scripts");
  await captureWithText(page, "scripts-empty", "No scripts yet");

  await createCollection(page, "New Script", "Tuesday Team");
  await captureWithText(page, "script-empty", "No plays yet");

  await clickControl(page, "Add cards");
  await captureWithText(page, "script-add-cards-empty", "You have no cards yet");
});

test("empty playbooks", async ({ page }) => {
  await signIn(page, await createAccount(), "/playbooks");
  await captureWithText(page, "playbooks-empty", "No playbooks yet");

  await createCollection(page, "New Playbook", "Varsity Offense");
  await captureWithText(page, "playbook-empty", "This playbook is empty");

  await clickControl(page, "Add section");
  await captureDialog(page, "playbook-new-section");
});

test("cards", async ({ page }) => {
  await openLibrary(page);
  await captureWithText(page, "cards", "46 cards · Synced");

  await page
    .getByRole("button", { name: /^Actions for/ })
    .first()
    .click();
  await captureDialog(page, "cards-menu");
  await clickControl(page, "Delete");
  await captureWithText(page, "cards-delete", "will also be removed");
  await closeDialog(page, "Cancel");

  await clickControl(page, "Select, sort and more");
  await captureDialog(page, "cards-options");
  await closeDialog(page, "Select cards");
  await page.getByRole("checkbox").nth(0).click();
  await page.getByRole("checkbox").nth(1).click();
  await captureScreen(page, "cards-selection");
  await clickControl(page, "Add to script");
  await captureDialog(page, "cards-add-to-script");
  await closeDialog(page);
  await clickControl(page, "Back");

  await page.getByRole("searchbox").fill(UNMATCHED_QUERY);
  await captureWithText(page, "cards-no-results", "No cards match");

  await clickControl(page, "Select, sort and more");
  await closeDialog(page, "Recently deleted");
  await expect(page.getByRole("button", { name: /^Restore/ })).toHaveCount(2);
  await captureScreen(page, "recently-deleted");
});

test("scripts", async ({ page }) => {
  await openLibrary(page, "/scripts");
  await captureWithText(page, "scripts", "3 scripts · Synced");

  await page.getByRole("searchbox").fill(UNMATCHED_QUERY);
  await captureWithText(page, "scripts-no-results", "No scripts match");

  await page.goto("/scripts/script-2");
  await captureWithText(page, "script-deleted-cards", "deleted cards were removed");
  await clickControl(page, "Review");
  await captureDialog(page, "script-deleted-cards-review");
});

test("script", async ({ page }) => {
  await openLibrary(page, "/scripts/script-1");
  await captureWithText(page, "script", "Guard stays tight");

  const { y } = await getHandleCenter(page, 1);
  const endTouch = await startRowTouchDrag(page, 1, y + 45);
  await captureScreen(page, "script-dragging");
  await endTouch();
  await page.getByTestId("lifted-row").waitFor({ state: "detached" });

  await page.getByRole("button", { name: /^Play 2:/ }).click();
  await captureDialog(page, "script-row");
  await closeDialog(page);

  await clickControl(page, "Add cards");
  await page.getByRole("checkbox").nth(1).click();
  await captureDialog(page, "script-add-cards");
  await page.getByLabel("Search my cards").fill(UNMATCHED_QUERY);
  await captureWithText(page, "script-add-cards-no-results", "No cards match");

  await clickControl(page, "Presets", "radio");
  await page.getByRole("checkbox").first().click();
  await captureDialog(page, "script-add-presets");
  await page.getByLabel("Search presets").fill(UNMATCHED_QUERY);
  await captureWithText(page, "script-add-presets-no-results", "No preset cards match");
});

test("playbooks", async ({ page }) => {
  await openLibrary(page, "/playbooks");
  await captureWithText(page, "playbooks", "1 playbook · Synced");

  await page.getByRole("searchbox").fill(UNMATCHED_QUERY);
  await captureWithText(page, "playbooks-no-results", "No playbooks match");

  await clickControl(page, "Show all playbooks");
  await clickControl(page, "Varsity");
  await captureWithText(page, "playbook", "5 cards · 3 sections");
  await clickControl(page, "Actions for section Runs");
  await captureDialog(page, "playbook-section-menu");
});

test("script row without a plan", async ({ page }) => {
  const account = await createAccount(buildLibrary());
  await setPlan(account, "state", "dev:expired");
  await signIn(page, account);
  await page.getByText("Every plan has every feature").waitFor();
  await page.goto("/scripts/script-1");
  await page.getByRole("button", { name: /^Play 1:/ }).click();
  await captureDialog(page, "script-row-read-only");
});

test("library sheets in a large font", async ({ page }) => {
  await simulateFontScale(page, 1.5);
  await openLibrary(page);
  await page.getByText("46 cards · Synced").waitFor();
  await clickControl(page, "Select, sort and more");
  await closeDialog(page, "Select cards");
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "large-font/cards-selection");

  await page.goto("/scripts/script-1");
  await page.getByRole("button", { name: /^Play 1:/ }).click();
  await captureDialog(page, "large-font/script-row");
  await closeDialog(page);
  await clickControl(page, "Add cards");
  await captureDialog(page, "large-font/script-add-cards");
});
