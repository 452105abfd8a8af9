/** Prints from the app to a real PDF, and reads that with Poppler's command-line tools. */
import { execFileSync } from "node:child_process";

import { expect, test, type Page } from "@playwright/test";

const DOTS_PER_INCH = 300;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

function runPoppler(command: string, ...parameters: string[]) {
  return execFileSync(command, parameters, { maxBuffer: MAX_OUTPUT_BYTES });
}

/** Presses Print, and returns the path of the PDF that Chromium makes of the printed frame. */
export async function printToPdf(page: Page) {
  // Headless Chromium has no print dialog, so the call is recorded instead.
  await page.addInitScript(() => {
    window.print = () => window.frameElement?.setAttribute("data-printed", "true");
  });
  await page.getByRole("button", { name: "Print", exact: true }).click();
  const frame = page.getByTitle("Pages to print");
  await expect(frame).toHaveAttribute("data-printed");

  const pdfPage = await page.context().newPage();
  await pdfPage.setContent((await frame.getAttribute("srcdoc"))!);
  await pdfPage.evaluate(() => document.fonts.ready);
  const path = test.info().outputPath("printed.pdf");
  await pdfPage.pdf({ path, preferCSSPageSize: true });
  await pdfPage.close();
  return path;
}

export function readPageTexts(path: string) {
  return runPoppler("pdftotext", "-raw", path, "-").toString().split("\f").slice(0, -1);
}

export function listEmbeddedFonts(path: string) {
  const table = runPoppler("pdffonts", path).toString();
  return Array.from(table.matchAll(/^\w+\+(\S+).* yes yes /gm), (match) => match[1]).sort();
}

/** Returns the vector graphics of a page as SVG. `pageNumber` starts at 1. */
export function readPageGraphics(path: string, pageNumber: number) {
  const range = ["-f", String(pageNumber), "-l", String(pageNumber)];
  return runPoppler("pdftocairo", "-svg", ...range, path, "-").toString();
}

/** Returns the longest unbroken horizontal and vertical strokes of the first page, in inches. */
export function measureLongestStrokes(path: string) {
  const image = runPoppler("pdftoppm", "-gray", "-r", String(DOTS_PER_INCH), "-l", "1", path);
  const [width, height] = image.toString("ascii", 3, 20).split(/\s/).map(Number);
  const pixels = image.subarray(-width * height);
  const columnRuns = new Array(width).fill(0);
  const longestRuns = { horizontal: 0, vertical: 0 };
  for (let y = 0; y < height; y += 1) {
    let rowRun = 0;
    for (let x = 0; x < width; x += 1) {
      const isDark = pixels[y * width + x] < 128;
      rowRun = isDark ? rowRun + 1 : 0;
      columnRuns[x] = isDark ? columnRuns[x] + 1 : 0;
      longestRuns.horizontal = Math.max(longestRuns.horizontal, rowRun);
      longestRuns.vertical = Math.max(longestRuns.vertical, columnRuns[x]);
    }
  }
  return {
    width: longestRuns.horizontal / DOTS_PER_INCH,
    height: longestRuns.vertical / DOTS_PER_INCH,
  };
}
