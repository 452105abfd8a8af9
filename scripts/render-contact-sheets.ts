/** Writes a PNG file for every contact sheet, or for those whose name contains the argument. */
import path from "node:path";

import { chromium } from "@playwright/test";

import { getChromiumLaunchOptions } from "@/scripts/chromium";
import { listContactSheets } from "@/scripts/contact-sheets/list-sheets";
import { renderSheetHtml } from "@/scripts/contact-sheets/render-sheet";
import { createCard } from "@/src/domain/card/create-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";

const OUTPUT_DIRECTORY = "contact-sheets";

async function renderContactSheets(nameFilter: string): Promise<void> {
  const sheets = listContactSheets().filter(({ name }) => name.includes(nameFilter));
  if (sheets.length === 0) throw new Error(`No contact sheet's name contains "${nameFilter}".`);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: 2000, height: 400 } });
    for (const { name, requests } of sheets) {
      const cards = requests.map((request) => createCard(request, PRESET_CATALOG));
      await page.setContent(renderSheetHtml(cards, { aspectRatio: 5 / 3 }));
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), fullPage: true });
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${sheets.length} sheets to ${OUTPUT_DIRECTORY}/.`);
}

void renderContactSheets(process.argv[2] ?? "");
