import { test, type Page } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, pushDocuments, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { openEditor } from "@/e2e/support/editor";
import { buildRouteDocuments } from "@/e2e/support/route-documents";
import { navigateInApp } from "@/e2e/support/routes";
import { createFloodCard } from "@/test-support/editor-cards";
import { buildSampleCards } from "@/test-support/sample-library";

async function saveAndLeaveEditor(page: Page) {
  await clickControl(page, "Save");
  await page.getByRole("button", { name: "Saved" }).waitFor();
  await clickControl(page, "Back");
}

test("first sync", async ({ page }) => {
  // Every page after the first stays without a response.
  await page.route(/\/sync\/pull\?.*since=[1-9]/, () => undefined);
  await signIn(page, await createAccount(buildSampleCards(520)));
  await page.getByText("Downloading your library").waitFor();
  await captureScreen(page, "cards-first-sync");
});

test("conflict", async ({ page }) => {
  const card = createFloodCard();
  const account = await openEditor(page, card);
  await clickControl(page, "Flip");
  await pushDocuments(account, [{ ...card, notes: "On two", updatedAt: new Date().toISOString() }]);
  await saveAndLeaveEditor(page);
  await page.getByText("was changed on two devices").waitFor();
  await captureScreen(page, "cards-conflict");

  await clickControl(page, "Review");
  await page.getByRole("button", { name: "Restore this version" }).first().waitFor();
  await captureScreen(page, "version-history");
});

test("earlier versions with long text", async ({ page }) => {
  const documents = buildRouteDocuments({ hasLongText: true });
  const account = await createAccount(documents);
  const editedDocuments = documents
    .filter(({ id }) => ["card-1", "script-1", "playbook-1"].includes(id))
    .map((document) => ({ ...document, name: "Renamed", updatedAt: new Date().toISOString() }));
  await pushDocuments(account, editedDocuments);
  await signIn(page, account, "/settings");
  await page.getByText("Everything is synced").waitFor();
  for (const { id, kind } of editedDocuments) {
    await navigateInApp(page, `/history/${id}`);
    await page.getByRole("button", { name: "Restore this version" }).waitFor();
    await captureScreen(page, `version-history-${kind}`);
  }
});

test("rejected document", async ({ page }) => {
  const card = createFloodCard();
  await openEditor(page, card);
  const results = [{ id: card.id, status: "rejected", code: "invalid_document" }];
  await page.route("**/sync/push", (route) =>
    route.fulfill({ json: { serverTime: new Date().toISOString(), results } }),
  );
  await clickControl(page, "Flip");
  await saveAndLeaveEditor(page);
  await page.getByText("1 change could not sync").waitFor();
  await captureScreen(page, "cards-rejected");

  await clickControl(page, "Details");
  await page.getByText("Did not sync").waitFor();
  await captureScreen(page, "settings-rejected");
});
