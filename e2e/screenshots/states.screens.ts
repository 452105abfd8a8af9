/** Captures every route in each state that all screens share, as STATE/ROUTE.png. */
import { test, type Locator, type Page } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { simulateFontScale } from "@/e2e/screenshots/simulate-font-scale";
import { createAccount, setPlan, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { buildRouteDocuments } from "@/e2e/support/route-documents";
import { forEachRoute, navigateInApp, ROUTES, waitForVisibleText } from "@/e2e/support/routes";

const LARGE_FONT_SCALE = 1.5;
const SERVER_READ_PATTERN = /\/auth\/passkey|\/revisions/;

test.slow();

function captureEachRoute(page: Page, stateName: string) {
  return forEachRoute(page, (name) => captureScreen(page, `${stateName}/${name}`));
}

/** Settings reads no cards or scripts, so the next route finds nothing in the query cache. */
async function signInAndSync(page: Page, documents = buildRouteDocuments()) {
  await signIn(page, await createAccount(documents), "/settings");
  await waitForVisibleText(page, "Everything is synced");
}

/** SQLite runs in a worker, so a dropped message leaves its query without a result. */
function stallDatabase(page: Page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
}

function failDatabase(page: Page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error("The database is unavailable.");
    };
  });
}

/** Opens each route that reads data, and captures it once `stateIndicator` is visible. */
async function captureEachReadingRoute(page: Page, stateName: string, stateIndicator: Locator) {
  for (const { name, path } of ROUTES.filter((route) => route.readsData)) {
    await navigateInApp(page, path);
    await stateIndicator.last().waitFor();
    await captureScreen(page, `${stateName}/${name}`);
  }
}

test("loading", async ({ page }) => {
  await signInAndSync(page);
  await stallDatabase(page);
  await page.route(SERVER_READ_PATTERN, () => undefined);
  const skeleton = page.getByRole("progressbar", { name: "Loading", exact: true });
  await captureEachReadingRoute(page, "loading", skeleton);
});

test("error", async ({ page }) => {
  await signInAndSync(page);
  await failDatabase(page);
  await page.route(SERVER_READ_PATTERN, (route) => route.fulfill({ status: 500 }));
  await captureEachReadingRoute(page, "error", page.getByRole("button", { name: "Retry" }));
});

test("offline", async ({ page, context }) => {
  await signInAndSync(page);
  await context.setOffline(true);
  for (const { name, path, loadedText, needsServer } of ROUTES) {
    await navigateInApp(page, path);
    await waitForVisibleText(page, needsServer ? "Retry" : loadedText);
    await captureScreen(page, `offline/${name}`);
  }
});

test("read-only plan", async ({ page }) => {
  const account = await createAccount(buildRouteDocuments());
  await setPlan(account, "state", "dev:expired");
  await signIn(page, account);
  await clickControl(page, "Close");
  await captureEachRoute(page, "read-only");
});

test("long text", async ({ page }) => {
  await signInAndSync(page, buildRouteDocuments({ hasLongText: true }));
  await captureEachRoute(page, "long-text");
});

test("large system font", async ({ page }) => {
  await simulateFontScale(page, LARGE_FONT_SCALE);
  await page.goto("/");
  await page.getByLabel("Email", { exact: true }).waitFor();
  await captureScreen(page, "large-font/sign-in");
  await signInAndSync(page);
  await captureEachRoute(page, "large-font");
});
