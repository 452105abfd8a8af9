import { expect, test, type Page } from "@playwright/test";

import { createAccount, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { chooseFile, continueToStep } from "@/e2e/support/import";
import { printToPdf, readPageTexts } from "@/e2e/support/pdf";
import { buildScript } from "@/test-support/fakes/sample-documents";

const FORMATIONS = { DBLS: "Doubles", TRIPS: "Trips", TREY: "Trey", MAMMOTH: "Bunch" };
const PLAYS = { IZ: "Inside Zone", OZ: "Outside Zone", MESH: "Mesh", SNAG: "Snag", FLOOD: "Flood" };
const DIRECTIONS = { R: "Rt", L: "Lt" };

/** 40 distinct calls, each as the cells of a breakdown and as the name of its card. */
const CALLS = Object.entries(FORMATIONS).flatMap(([formation, formationName]) =>
  Object.entries(DIRECTIONS).flatMap(([direction, directionName]) =>
    Object.entries(PLAYS).map(([play, playName]) => ({
      line: `D,1,10,L,${formation},${direction},${play}`,
      name: `${formationName} ${directionName} ${playName}`,
    })),
  ),
);
const BREAKDOWN = ["ODK,DN,DIST,HASH,OFF FORM,OFF STR,OFF PLAY", ...CALLS.map(({ line }) => line)];

async function openBreakdown(page: Page) {
  await signIn(page, await createAccount(), "/scripts");
  await clickControl(page, "Import");
  const buffer = Buffer.from(BREAKDOWN.join("\r\n"));
  await chooseFile(page, { name: "Week 4.csv", mimeType: "text/csv", buffer });
  await continueToStep(page, "Choose what to scout");
  await clickControl(page, "The offense's left", "radio");
  await continueToStep(page, "Review the words");
}

test("a 40-row file becomes a printed script", async ({ page }) => {
  await openBreakdown(page);
  await clickControl(page, "Pick meaning");
  await page.getByLabel("Search by name").fill("bunch");
  await clickControl(page, "Bunch", "radio");
  await continueToStep(page, "Pick the plays");
  await continueToStep(page, "Name the script");
  await clickControl(page, "Create script");
  await expect(page.getByRole("button", { name: "Undo import" })).toBeVisible();

  await clickControl(page, "Print");
  await clickControl(page, "4", "radio");
  await expect(page.getByRole("img", { name: "Page 1 of 10" })).toBeVisible();
  const text = readPageTexts(await printToPdf(page)).join("\n");

  const namePattern = new RegExp(CALLS.map(({ name }) => name).join("|"), "g");
  expect(text.match(namePattern)).toEqual(CALLS.map(({ name }) => name));
});

test("an .xlsx file is read under the content security policy", async ({ page }) => {
  const response = await page.request.get("/import");
  expect(response.headers()["content-security-policy"]).not.toContain("'unsafe-eval'");
  await signIn(page, await createAccount(), "/import");

  await chooseFile(page, "test-support/import-samples/index-row.xlsx");

  await expect(page.getByText("Step 2 of 6 · 2 rows")).toBeVisible();
  await expect(page.getByText(/^Bunch Lt Snag/)).toBeVisible();
});

test("the browser's Back returns one step, with its answers", async ({ page }) => {
  await openBreakdown(page);
  await page.goBack();
  await expect(page.getByRole("radio", { name: "The offense's left" })).toBeChecked();
});

test("calls are typed into a script one after another", async ({ page }) => {
  const script = buildScript({ rows: [] });
  await signIn(page, await createAccount([script]), `/scripts/${script.id}`);
  await page.getByLabel("Type a call to add a play").click();

  await page.keyboard.type("trips rt flood");
  await page.getByRole("img", { name: "Preview of Trips Rt Flood" }).waitFor();
  await page.keyboard.type("\ndbls l mesh\n");

  await expect(page.getByLabel("Play 1: Trips Rt Flood", { exact: true })).toBeVisible();
  await expect(page.getByLabel("Play 2: Doubles Lt Mesh", { exact: true })).toBeVisible();
});
