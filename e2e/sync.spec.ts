import { type Browser, expect, test } from "@playwright/test";

import { type Account, createAccount, pullDocuments, signIn } from "@/e2e/support/account";
import { clickControl } from "@/e2e/support/controls";
import { buildCard, buildCards } from "@/test-support/fakes/sample-documents";

const EMPTY_LIBRARY_TEXT = "No play cards yet — tap New Card.";

/** Each browser context has its own storage, so it is a separate device. */
async function openDevice(browser: Browser, account: Account) {
  const page = await (await browser.newContext()).newPage();
  await signIn(page, account);
  return page;
}

test("acceptance 8: a card saved offline reaches a second device on reconnect", async ({
  browser,
}) => {
  const account = await createAccount();
  const phone = await openDevice(browser, account);
  const laptop = await openDevice(browser, account);
  await phone.getByText(EMPTY_LIBRARY_TEXT).waitFor();
  await laptop.getByText(EMPTY_LIBRARY_TEXT).waitFor();

  await phone.context().setOffline(true);
  await clickControl(phone, "New Card");
  await clickControl(phone, "Offense");
  await clickControl(phone, "10 Personnel");
  await clickControl(phone, "Doubles", "radio");
  await clickControl(phone, "Create");
  await clickControl(phone, "Save");
  await phone.getByRole("button", { name: "Saved" }).waitFor();
  expect(await pullDocuments(account)).toEqual([]);

  await phone.context().setOffline(false);
  await expect(laptop.getByText("Doubles Rt").first()).toBeVisible({ timeout: 60_000 });
});

test("keeps a library of several pages on the device, newest first", async ({ page }) => {
  const cards = buildCards(450, { updatedAt: "2026-01-01T00:00:00.000Z" });
  const newestCard = buildCard({
    id: "newest",
    name: "Newest 🏈",
    updatedAt: "2026-02-01T00:00:00Z",
  });
  await signIn(page, await createAccount([...cards, newestCard]));
  await page.getByText("Newest 🏈").waitFor();

  await page.route("**/sync/**", (route) => route.abort());
  await page.reload();
  await expect(page.getByText("Newest 🏈")).toBeInViewport();
});
