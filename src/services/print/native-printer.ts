import { File, Paths } from "expo-file-system";
import { Orientation, printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { embedFonts } from "@/src/domain/print/render-html";
import { loadPrintFonts } from "@/src/services/print/print-fonts";
import type { Printer, PrintJob } from "@/src/types/services.types";

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";

async function readDataUrl(uri: string): Promise<string> {
  return `data:font/ttf;base64,${await new File(uri).base64()}`;
}

/** Each PDF replaces the last one of its name in the cache directory. */
async function writePdf(job: PrintJob, fileName: string): Promise<string> {
  const { uri } = await printToFileAsync({
    html: embedFonts(job.html, await loadPrintFonts(readDataUrl)),
    width: job.pageWidthPoints,
    height: job.pageHeightPoints,
    // Android would otherwise apply the system font scale, and text would overflow its box.
    textZoom: 100,
  });
  const file = new File(Paths.cache, fileName);
  await new File(uri).move(file, { overwrite: true });
  return file.uri;
}

/** Prints a PDF rather than the HTML, which Android would lay out again for its default paper. */
async function printJob(job: PrintJob): Promise<void> {
  const uri = await writePdf(job, "Chalkdeck.pdf");
  const isLandscape = job.pageWidthPoints > job.pageHeightPoints;
  try {
    await printAsync({
      uri,
      orientation: isLandscape ? Orientation.landscape : Orientation.portrait,
    });
  } catch (error) {
    const isCancelled =
      error instanceof Error && "code" in error && error.code === PRINT_CANCELLED_CODE;
    if (!isCancelled) throw error;
  }
}

async function sharePdf(job: PrintJob, fileName: string): Promise<void> {
  await shareAsync(await writePdf(job, fileName), {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
}

export function createNativePrinter(): Printer {
  return { print: printJob, sharePdf };
}
