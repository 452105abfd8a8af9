import { expect, test, type Page } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { buildCard, buildScript } from "@/test-support/fakes/sample-documents";
import { buildRows } from "@/test-support/library-fixtures";
import { buildPracticeDocuments, drawPreset } from "@/test-support/practice-documents";

const { documents } = buildPracticeDocuments();

async function scrubTo(page: Page, ratio: number) {
  const slider = page.getByRole("slider");
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * ratio, y: height / 2 } });
}

test("a script's plays, still and playing", async ({ page }) => {
  await signIn(page, await createAccount(documents), "/practice?scriptId=script-1");
  for (const [index, name] of ["run", "pass", "blitz", "kickoff"].entries()) {
    if (index > 0) await clickControl(page, "Next");
    await expect(page.getByLabel(`Play ${index + 1} of 4`)).toBeVisible();
    await captureScreen(page, `practice-${name}`);
    await clickControl(page, "Play");
    await scrubTo(page, 0.55);
    await captureScreen(page, `practice-${name}-playing`);
  }
  await clickControl(page, "Stop");
  await clickControl(page, "Plays");
  await expect(page.getByRole("radio", { name: /Kickoff Deep/ })).toBeInViewport({ ratio: 0.9 });
  await captureScreen(page, "practice-list");
  await page.getByRole("radio", { name: /Strong Fire/ }).click();
  await page.getByRole("switch", { name: "Scout D" }).click();
  await page.getByRole("switch", { name: "7-on-7" }).click();
  await clickControl(page, "Play");
  await scrubTo(page, 0.55);
  await captureScreen(page, "practice-scout-seven-on-seven");
});

test("long text", async ({ page }) => {
  const name = "Gun Trips Right Nasty Z Short Motion Jet Sweep Rt Kill Power";
  const notes = "Reach the end and climb.\nIf the force player widens, cut inside. ".repeat(7);
  const rows = buildRows(["card-1"], {
    hash: "R",
    situation: "4th & goal from the 3, two-minute drill, no timeouts",
    ownCall: "Over Cobra Fire Zone",
    notes,
  });
  const card = buildCard({ ...drawPreset(/jet-sweep/), name, notes });
  const account = await createAccount([card, buildScript({ rows })]);
  await signIn(page, account, "/practice?scriptId=script-1");
  await expect(page.getByRole("heading", { name })).toBeVisible();
  await page.getByRole("button", { name: /^Notes/ }).click();
  await expect(page.getByRole("button", { name: "Close" })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "practice-notes");
  await clickControl(page, "Close");
  await clickControl(page, "Plays");
  await expect(page.getByRole("radio")).toBeInViewport({ ratio: 0.9 });
  await captureScreen(page, "practice-list-long-text");
});

test("a playbook", async ({ page }) => {
  await signIn(page, await createAccount(documents), "/practice?playbookId=playbook-1");
  await expect(page.getByText("Runs")).toBeVisible();
  await captureScreen(page, "practice-playbook");
});

test("a card that needs drawing", async ({ page }) => {
  const script = buildScript({ rows: buildRows(["card-1"]) });
  const account = await createAccount([buildCard({ needsDrawing: true }), script]);
  await signIn(page, account, "/practice?scriptId=script-1");
  await clickControl(page, "Play");
  await expect(page.getByText("Nobody on this card has a line to run yet.")).toBeVisible();
  await captureScreen(page, "practice-needs-drawing");
});

test("an empty script", async ({ page }) => {
  await signIn(page, await createAccount([buildScript()]), "/practice?scriptId=script-1");
  await expect(page.getByText("Nothing to practice yet")).toBeVisible();
  await captureScreen(page, "practice-empty");
});

test("playback in the editor", async ({ page }) => {
  await signIn(page, await createAccount(documents), "/cards/pass");
  await clickControl(page, "Play");
  await scrubTo(page, 0.7);
  await page.getByRole("switch", { name: "Half speed" }).click();
  await captureScreen(page, "practice-editor-playing");
});
