import { test, type Page } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, pushDocuments, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { openEditor } from "@/e2e/support/editor";
import { createFloodCard } from "@/test-support/editor-cards";
import { buildSampleCards } from "@/test-support/sample-library";

/** Leaves the requests that match `url` without a response. */
function stallRequests(page: Page, url: string | RegExp) {
  return page.route(url, () => undefined);
}

async function saveAndLeaveEditor(page: Page) {
  await clickControl(page, "Save");
  await page.getByRole("button", { name: "Saved" }).waitFor();
  await clickControl(page, "Back");
}

async function captureLoading(page: Page, name: string) {
  await page.getByRole("progressbar", { name: "Loading", exact: true }).last().waitFor();
  await captureScreen(page, name);
}

const LOADING_PATHS = {
  cards: "/",
  script: "/scripts/script-1",
  editor: "/cards/card-1",
};

for (const [name, path] of Object.entries(LOADING_PATHS)) {
  test(`loading ${name}`, async ({ page }) => {
    await stallRequests(page, "**/sync/pull*");
    await signIn(page, await createAccount(), path);
    await captureLoading(page, `${name}-loading`);
  });
}

test("first sync", async ({ page }) => {
  await stallRequests(page, /\/sync\/pull\?.*since=[1-9]/);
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

test("version history that fails to load", async ({ page }) => {
  await page.route("**/revisions*", (route) => route.abort());
  await signIn(page, await createAccount([createFloodCard()]), "/history/card-1");
  await page.getByText("Could not load the history").waitFor();
  await captureScreen(page, "version-history-error");

  await page.unrouteAll();
  await clickControl(page, "Retry");
  await page.getByText("No earlier versions").waitFor();
  await captureScreen(page, "version-history-empty");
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
  await page.getByText("did not sync").waitFor();
  await captureScreen(page, "settings-rejected");
});
