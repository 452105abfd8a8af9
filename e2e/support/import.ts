import type { FileChooser, Page } from "@playwright/test";

import { clickControl } from "@/e2e/support/controls";

export async function chooseFile(page: Page, file: Parameters<FileChooser["setFiles"]>[0]) {
  const fileChooser = page.waitForEvent("filechooser");
  await clickControl(page, "Choose a file");
  await (await fileChooser).setFiles(file);
}

/** Presses the footer's button once, and waits for the step titled `title`. */
export async function continueToStep(page: Page, title: string) {
  await page.waitForURL(/\/import\/\w+/);
  await page.getByRole("button", { name: /^(Continue|Skip the rest)$/ }).click();
  await page.getByRole("heading", { name: title }).waitFor();
}
