import { test, type Page } from "@playwright/test";

import { captureScreen } from "@/e2e/screenshots/capture-screen";
import { createAccount, signIn } from "@/e2e/support/account";

async function openSettings(page: Page) {
  await signIn(page, await createAccount(), "/settings");
  await page.getByText("Everything is synced").waitFor();
}

test("database that is slow to open", async ({ page }) => {
  await openSettings(page);
  await page.addInitScript(() => {
    Worker.prototype.postMessage = () => undefined;
  });
  await page.reload();
  await page.getByLabel("Opening Chalkdeck").waitFor();
  await captureScreen(page, "launch-opening");
});

test("database that fails to open", async ({ page }) => {
  await openSettings(page);
  await page.addInitScript(() => {
    Worker.prototype.postMessage = () => {
      throw new Error("The database is unavailable.");
    };
  });
  await page.reload();
  await page.getByText("Could not open your library").waitFor();
  await captureScreen(page, "launch-storage-error");
});

test("render error", async ({ page }) => {
  await openSettings(page);
  // The Cards tab formats its card count while it renders.
  await page.evaluate(() => {
    Object.assign(Number.prototype, { toLocaleString: undefined });
  });
  await page.getByRole("tab", { name: "Cards" }).click();
  await page.getByText("Something went wrong").waitFor();
  await captureScreen(page, "launch-render-error");
});

test("browser without Web Locks", async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, "locks"));
  await page.goto("/");
  await page.getByText("Chalkdeck cannot run here").waitFor();
  await captureScreen(page, "launch-unsupported");
});

test("unknown link and second tab", async ({ page, context }) => {
  await signIn(page, await createAccount(), "/no-such-page");
  await page.getByText("We could not find that page").waitFor();
  await captureScreen(page, "not-found");

  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await secondPage.getByText("open in another tab").waitFor();
  await captureScreen(secondPage, "launch-second-tab");
});
