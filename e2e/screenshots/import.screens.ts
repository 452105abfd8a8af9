import { test } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { chooseFile, continueToStep } from "@/e2e/support/import";
import { buildBreakdownCsv } from "@/test-support/breakdown-builder";
import { buildTypedCard } from "@/test-support/call-documents";
import { buildScript } from "@/test-support/fakes/sample-documents";

function buildFile(content: string) {
  return { name: "Week 4 Central.csv", mimeType: "text/csv", buffer: Buffer.from(content) };
}

test("import", async ({ page }) => {
  await signIn(page, await createAccount(), "/scripts");
  await page.getByRole("button", { name: "Import a script" }).waitFor();
  await captureScreen(page, "import-entry");
  await clickControl(page, "Import a script");
  await chooseFile(page, buildFile("x".repeat(6_000_000)));
  await page.getByText(/larger than 5 MB/).waitFor();
  await captureScreen(page, "import-source");

  await chooseFile(page, buildFile(buildBreakdownCsv({ rowCount: 120 })));
  await page.getByText("Columns in use").waitFor();
  await captureScreen(page, "import-columns");

  await continueToStep(page, "Choose what to scout");
  await page.getByRole("checkbox", { name: /^D \(/ }).click();
  await captureScreen(page, "import-filters");

  await clickControl(page, "The offense's left", "radio");
  await continueToStep(page, "Review the words");
  await page.getByRole("button", { name: "Pick meaning" }).first().click();
  await page.getByLabel("Search by name").waitFor();
  await captureScreen(page, "import-word-meaning");
  await page.getByRole("radio", { name: /^(Doubles|Inside Zone|4-3 Over|Cover 0)$/ }).click();
  await page.getByLabel(/is confirmed/).waitFor();
  await page.getByLabel("Search by name").waitFor({ state: "hidden" });
  await captureScreen(page, "import-words");

  await continueToStep(page, "Pick the plays");
  await clickControl(page, "Top 40");
  await captureScreen(page, "import-plays");

  await continueToStep(page, "Name the script");
  await captureScreen(page, "import-save");
  await clickControl(page, "Create script");
  await page.getByRole("button", { name: "Undo import" }).waitFor();
  await captureScreen(page, "import-script");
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
