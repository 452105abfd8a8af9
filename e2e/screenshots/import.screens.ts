import { test, type Page } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { simulateFontScale } from "@/e2e/screenshots/simulate-font-scale";
import { createAccount, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { chooseFile, continueToStep } from "@/e2e/support/import";
import { buildBreakdownCsv } from "@/test-support/breakdown-builder";
import { buildTypedCard } from "@/test-support/call-fixtures";
import { buildScript } from "@/test-support/fakes/sample-documents";

const BREAKDOWN = buildBreakdownCsv({ rowCount: 120 });

const LONG_TEXT_BREAKDOWN = [
  "ODK,OFF FORM,OFF PLAY,DEF FRONT,HASH,Opponent and location of the game that was filmed",
  "D,MAMMOTHUNBALANCEDHEAVYJUMBOPACKAGE TIGHT RT,COUNTER LT,NICKEL OVER,wide side,Central Catholic at home",
  "D,PISTOL TRIPS TIGHT LT,Z JET COUNTER RT X SLANT,3-3-5 STACK,L,Westview Preparatory Academy",
].join("\n");

function buildFile(content: string, name = "Week 4 Central.csv") {
  return { name, mimeType: "text/csv", buffer: Buffer.from(content) };
}

async function openFile(page: Page, file: ReturnType<typeof buildFile>) {
  await signIn(page, await createAccount(), "/import");
  await chooseFile(page, file);
  await page.getByText(/^Step 2 of 6/).waitFor();
}

async function captureSheet(page: Page, name: string) {
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, name);
  await clickControl(page, "Close");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

/** Captures steps 2 to 6 with their default answers, as `STATE/import-STEP.png`. */
async function captureLaterSteps(page: Page, stateName: string) {
  await captureScreen(page, `${stateName}/import-columns`);
  await continueToStep(page, "Choose what to scout");
  await clickControl(page, "The offense's left", "radio");
  await captureScreen(page, `${stateName}/import-filters`);
  await continueToStep(page, "Review the words");
  await captureScreen(page, `${stateName}/import-words`);
  await continueToStep(page, "Pick the plays");
  await captureScreen(page, `${stateName}/import-plays`);
  await continueToStep(page, "Name the script");
  await captureScreen(page, `${stateName}/import-save`);
}

test("import, first step", async ({ page }) => {
  await signIn(page, await createAccount(), "/import/words");
  await page.getByText("No file is open").waitFor();
  await captureScreen(page, "import-no-file");

  await clickControl(page, "Start the import");
  await chooseFile(page, buildFile("x".repeat(6_000_000)));
  await page.getByText(/larger than 5 MB/).waitFor();
  await captureScreen(page, "import-refused-file");

  await page.getByLabel("Or paste calls or cells").fill("Trips Rt Flood");
  await clickControl(page, "Back");
  await page.getByText("Discard these calls?").waitFor();
  await captureScreen(page, "import-discard");
});

test("import, later steps", async ({ page }) => {
  await openFile(page, buildFile(BREAKDOWN));
  await captureScreen(page, "import-columns");
  await clickControl(page, "HASH: Hash");
  await captureSheet(page, "import-column-role");
  await page.getByRole("button", { name: "Header row" }).click();
  await captureSheet(page, "import-header-row");

  await continueToStep(page, "Choose what to scout");
  await page.getByRole("checkbox", { name: /^D \(/ }).click();
  await captureScreen(page, "import-filters");
  await page.getByRole("button", { name: "Filter by a column" }).click();
  await page.getByRole("button", { name: "OPP TEAM" }).click();
  await page.getByRole("checkbox", { name: "CENTRAL" }).click();
  await captureSheet(page, "import-filter-values");

  await clickControl(page, "The offense's left", "radio");
  await continueToStep(page, "Review the words");
  await page.getByRole("button", { name: "Pick meaning" }).first().click();
  await page.getByLabel("Search by name").waitFor();
  await captureScreen(page, "import-word-meaning");
  await page.getByLabel("Search by name").fill("zzz");
  await captureScreen(page, "import-word-no-results");
  await clickControl(page, "Clear search");
  await page.getByRole("radio", { name: /^(Doubles|Inside Zone|4-3 Over|Cover 0)$/ }).click();
  await page.getByLabel(/is confirmed/).waitFor();
  await page.getByLabel("Search by name").waitFor({ state: "hidden" });
  await captureScreen(page, "import-words");

  await continueToStep(page, "Pick the plays");
  await captureScreen(page, "import-plays");

  await continueToStep(page, "Name the script");
  await captureScreen(page, "import-save");
  await clickControl(page, "Create script");
  await page.getByRole("button", { name: "Undo import" }).waitFor();
  await captureScreen(page, "import-script");
});

test("import, long text", async ({ page }) => {
  const fileName = "Central Catholic varsity offense, games 1 to 9 with the playoffs (final).csv";
  await openFile(page, buildFile(LONG_TEXT_BREAKDOWN, fileName));
  await captureLaterSteps(page, "long-text");

  // The store refuses a name with a NUL character.
  await page.getByLabel("Script name").fill("Week\u00004");
  await clickControl(page, "Create script");
  await page.getByText(/^Nothing was imported/).waitFor();
  await captureScreen(page, "import-save-error");
});

test("import, large system font", async ({ page }) => {
  await simulateFontScale(page, 1.5);
  await openFile(page, buildFile(BREAKDOWN));
  await captureLaterSteps(page, "large-font");

  // SQLite runs in a worker, so a dropped message leaves the save in progress.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
  await clickControl(page, "Create script");
  await page.getByRole("progressbar", { name: "Creating the script" }).waitFor();
  await captureScreen(page, "large-font/import-saving");
});

test("typed calls", async ({ page }) => {
  const script = buildScript({ rows: [] });
  await signIn(page, await createAccount([buildTypedCard("Trips Rt Flood"), script]));
  await page.getByRole("searchbox").fill("trips");
  await page.getByRole("img", { name: /^Preview of/ }).waitFor();
  await captureScreen(page, "call-with-results");
  await page.getByRole("searchbox").fill("Trips Rt Flood vs 4-3 Over Cover 3");
  await captureScreen(page, "call-in-library");

  await page.getByRole("searchbox").fill("Mammoth Rt Mesh vs Over");
  await clickControl(page, "Pick meaning");
  await clickControl(page, "Doubles", "radio");
  await page.getByLabel("Mammoth, Formation: Doubles").waitFor();

  await page.goto(`/scripts/${script.id}`);
  await page.getByLabel("Type a call to add a play").fill("Dbls Tight Flod X Post vs Okie C2");
  await page.getByRole("img", { name: /^Preview of/ }).waitFor();
  await captureScreen(page, "call-in-script");

  await page.goto("/terminology");
  await clickControl(page, "Imported words", "radio");
  await captureScreen(page, "terminology-imported-words");
});
