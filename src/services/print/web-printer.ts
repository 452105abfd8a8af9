import { embedFonts } from "@/src/domain/print/render-html";
import { loadPrintFonts } from "@/src/services/print/print-fonts";
import type { Printer, PrintJob } from "@/src/types/services.types";

const FRAME_ID = "print-frame";
const PAGES_ID = "print-pages";
const PAGES_ONLY_STYLE = `<style>
  @media screen { #${PAGES_ID} { display: none; } }
  @media print {
    html, body { height: auto; overflow: visible; background: none; }
    body > :not(#${PAGES_ID}) { display: none !important; }
  }
</style>`;

async function readDataUrl(uri: string): Promise<string> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Font request for ${uri} returned status ${response.status}.`);
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function loadFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.title = "Pages to print";
  // The pages run no script. Printing needs both of these permissions.
  frame.sandbox.add("allow-same-origin", "allow-modals");
  // Firefox and Safari print nothing from a frame with `display: none`.
  frame.style.cssText = "position:fixed;width:0;height:0;border:0";
  frame.inert = true;
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

/** Prints from a frame of its own, so that none of the app's interface is printed. */
async function printHtml(html: string): Promise<void> {
  const frame = await loadFrame(html);
  const frameWindow = frame.contentWindow;
  if (!frameWindow) throw new Error("The print frame was removed before it loaded.");
  const fontLoads: Promise<FontFace>[] = [];
  frameWindow.document.fonts.forEach((font) => fontLoads.push(font.load()));
  await Promise.all(fontLoads);
  frameWindow.print();
}

/** `beforeprint` cannot wait for a frame, so the pages join the app's document and use its fonts. */
function interceptSystemPrint(createJob: () => PrintJob): () => void {
  const pages = document.createElement("div");
  pages.id = PAGES_ID;
  const showPages = (): void => {
    pages.innerHTML = PAGES_ONLY_STYLE + createJob().html;
    document.body.append(pages);
    window.addEventListener("afterprint", () => pages.remove(), { once: true });
  };
  window.addEventListener("beforeprint", showPages);
  return () => window.removeEventListener("beforeprint", showPages);
}

export function createWebPrinter(): Printer {
  // Read at start-up, because the browser may be offline by the time of printing.
  const preloadedFonts = loadPrintFonts(readDataUrl).catch(() => null);
  return {
    async print(job) {
      const fonts = (await preloadedFonts) ?? (await loadPrintFonts(readDataUrl));
      await printHtml(embedFonts(job.html, fonts));
    },
    interceptSystemPrint,
  };
}
