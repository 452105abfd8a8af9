import { expect, test, type Page } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, setPlan, signIn } from "@/e2e/support/account";
import { getHandleCenter, setUpdatedNow, startRowTouchDrag } from "@/e2e/support/library";
import type { StoredDocument } from "@/src/types/document.types";
import { buildScript } from "@/test-support/fakes/sample-documents";
import { buildPlaybook, buildRows } from "@/test-support/library-fixtures";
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

function buildLibrary(): StoredDocument[] {
  const cards = buildSampleCards(48).map((card, index) => ({
    ...card,
    needsDrawing: index === 4,
    deleted: index >= 46,
  }));
  const cardIds = cards.map(({ id }) => id);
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

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).locator("visible=true").last().click();
}

async function captureDialog(page: Page, name: string) {
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, name);
}

async function closeDialog(page: Page, buttonName = "Close") {
  await pressButton(page, buttonName);
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("empty library", async ({ page }) => {
  await signIn(page, await createAccount());
  await page.getByText("No play cards yet").waitFor();
  await captureScreen(page, "cards-empty");

  await page.getByRole("tab", { name: "Scripts" }).click();
  await page.getByText("No scripts yet").waitFor();
  await captureScreen(page, "scripts-empty");

  await page.getByRole("tab", { name: "Playbooks" }).click();
  await pressButton(page, "New Playbook");
  await page.getByLabel("Name", { exact: true }).fill("Varsity Offense");
  await captureDialog(page, "playbook-new");

  await pressButton(page, "Create");
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureScreen(page, "playbook-empty");
});

test("cards", async ({ page, context }) => {
  await signIn(page, await createAccount(buildLibrary()));
  await page.getByText("46 cards · Synced").waitFor();
  await captureScreen(page, "cards");

  await page
    .getByRole("button", { name: /^Actions for/ })
    .first()
    .click();
  await captureDialog(page, "cards-menu");
  await pressButton(page, "Delete");
  await page.getByText("will also be removed").waitFor();
  await captureScreen(page, "cards-delete");
  await closeDialog(page, "Cancel");

  await pressButton(page, "Select, sort and more");
  await captureDialog(page, "cards-options");
  await closeDialog(page, "Select cards");
  await page.getByRole("checkbox").nth(0).click();
  await page.getByRole("checkbox").nth(1).click();
  await captureScreen(page, "cards-selection");
  await pressButton(page, "Add to script");
  await captureDialog(page, "cards-add-to-script");
  await closeDialog(page);
  await pressButton(page, "Back");

  await context.setOffline(true);
  await page.getByRole("searchbox").fill("xylophone");
  await page.getByText("No cards match").waitFor();
  await captureScreen(page, "cards-offline-no-results");

  await pressButton(page, "Select, sort and more");
  await closeDialog(page, "Recently deleted");
  await page
    .getByRole("button", { name: /^Restore/ })
    .first()
    .waitFor();
  await captureScreen(page, "recently-deleted");
});

test("scripts", async ({ page }) => {
  await signIn(page, await createAccount(buildLibrary()), "/scripts");
  await page.getByText("3 scripts · Synced").waitFor();
  await captureScreen(page, "scripts");

  await pressButton(page, "Tuesday Team");
  await page.getByText("Guard stays tight").waitFor();
  await captureScreen(page, "script");

  const { y } = await getHandleCenter(page, 1);
  const endTouch = await startRowTouchDrag(page, 1, y + 80);
  await captureScreen(page, "script-dragging");
  await endTouch();
  await page.getByTestId("lifted-row").waitFor({ state: "detached" });

  await pressButton(page, /^Play 2:/);
  await captureDialog(page, "script-row");
  await closeDialog(page);

  await pressButton(page, "Add cards");
  await page.getByRole("checkbox").nth(1).click();
  await captureDialog(page, "script-add-cards");
  await page.getByRole("radio", { name: "Presets" }).click();
  await page.getByRole("checkbox").first().click();
  await captureDialog(page, "script-add-presets");

  await page.goto("/scripts/script-2");
  await page.getByText("deleted cards were removed").waitFor();
  await captureScreen(page, "script-deleted-cards");
  await pressButton(page, "Review");
  await captureDialog(page, "script-deleted-cards-review");
});

test("playbook", async ({ page }) => {
  await signIn(page, await createAccount(buildLibrary()), "/playbooks/playbook-1");
  await page.getByText("5 cards · 3 sections").waitFor();
  await captureScreen(page, "playbook");
  await pressButton(page, "Actions for section Runs");
  await captureDialog(page, "playbook-section-menu");
});

test("read-only library", async ({ page }) => {
  const account = await createAccount(buildLibrary());
  await setPlan(account, "state", "dev:expired");
  await signIn(page, account);
  await pressButton(page, "Close");
  await page.getByText("46 cards · Synced").waitFor();
  await captureScreen(page, "cards-read-only");
});
