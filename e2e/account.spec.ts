import { type BrowserContext, expect, test, type Page } from "@playwright/test";

import { createAccount, signIn, submitSignIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { buildCard } from "@/test-support/fakes/sample-documents";

async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send("WebAuthn.enable");
  await session.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function signOut(page: Page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("button", { name: "Yes, sign out" }).click();
  await page.getByRole("button", { name: "Email me a code" }).waitFor();
}

async function openWaitingTab(context: BrowserContext) {
  const tab = await context.newPage();
  await tab.goto("/");
  await tab.getByText("Chalkdeck is open in another tab").waitFor();
  return tab;
}

/** Playwright gives every page the focus, where a browser gives it to one tab. */
function setTabFocus(tab: Page, hasFocus: boolean) {
  return tab.evaluate((type) => dispatchEvent(new Event(type)), hasFocus ? "focus" : "blur");
}

async function openLibrary(page: Page) {
  await signIn(page, await createAccount([buildCard()]));
  await page.getByText("Power Rt").first().waitFor();
}

test("signs in with a passkey added in Settings", async ({ page }) => {
  await addVirtualAuthenticator(page);
  await signIn(page, await createAccount([buildCard({ name: "Iso Rt" })]), "/passkeys");
  await page.getByRole("button", { name: "Add a passkey" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Remove My passkey" }).waitFor();
  await page.getByRole("button", { name: "Back" }).click();
  await signOut(page);

  await page.getByRole("button", { name: "Use a passkey" }).click();
  await expect(page.getByText("Iso Rt")).toBeVisible();
});

test("shows the next account none of the previous account's cards", async ({ page }) => {
  await signIn(page, await createAccount([buildCard({ name: "Iso Rt" })]));
  await page.getByText("Iso Rt").waitFor();
  await signOut(page);

  await submitSignIn(page, (await createAccount()).email);
  await expect(page.getByText("No play cards yet — tap New Card.")).toBeVisible();
});

test("moves the app to a second tab on Use here", async ({ page, context }) => {
  await signIn(page, await createAccount([buildCard({ name: "Iso Rt" })]));
  await page.getByText("Iso Rt").waitFor();

  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await secondPage.getByRole("button", { name: "Use here" }).click();
  await expect(secondPage.getByText("Iso Rt")).toBeVisible();
  await expect(page.getByText("Chalkdeck is open in another tab")).toBeVisible();
});

test("moves the app past a waiting second tab to a third on Use here", async ({
  page,
  context,
}) => {
  await openLibrary(page);
  await openWaitingTab(context);
  const thirdTab = await openWaitingTab(context);
  await clickControl(thirdTab, "Use here");
  await expect(thirdTab.getByText("Power Rt").first()).toBeVisible();
});

test("opens the app in a waiting tab when the first tab closes", async ({ page, context }) => {
  await openLibrary(page);
  const secondTab = await openWaitingTab(context);
  await page.close();
  await expect(secondTab.getByText("Power Rt").first()).toBeVisible();
});

test("keeps the app in a reloaded tab while a background tab waits", async ({ page, context }) => {
  await openLibrary(page);
  await setTabFocus(await openWaitingTab(context), false);
  await page.reload();
  await expect(page.getByText("Power Rt").first()).toBeVisible();
});

test("opens the app in a background tab that gets the focus after the first closed", async ({
  page,
  context,
}) => {
  await openLibrary(page);
  const secondTab = await openWaitingTab(context);
  await setTabFocus(secondTab, false);
  await page.close();
  await setTabFocus(secondTab, true);
  await expect(secondTab.getByText("Power Rt").first()).toBeVisible();
});

test("keeps the session and the screen through a reload", async ({ page }) => {
  await signIn(page, await createAccount());
  await page.getByRole("tab", { name: "Settings" }).click();
  await expect(page).toHaveURL(/\/settings$/);
  await page.reload();
  await expect(page.getByText("Everything is synced")).toBeVisible();
});

test("returns to the previous screen on the browser's Back", async ({ page }) => {
  await signIn(page, await createAccount(), "/settings");
  await page.getByRole("button", { name: "Passkeys" }).click();
  await expect(page).toHaveURL(/\/passkeys$/);
  await page.goBack();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});
