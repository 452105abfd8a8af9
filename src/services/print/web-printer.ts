import { embedFonts } from "@/src/domain/print/render-html";
import { loadPrintFonts } from "@/src/services/print/print-fonts";
import type { Printer, PrintJob } from "@/src/types/services.types";

const FRAME_ID = "print-frame";

async function readDataUrl(uri: string): Promise<string> {
  // The app loaded these fonts at start-up, so the HTTP cache serves them offline.
  const response = await fetch(uri, { cache: "force-cache" });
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
async function printJob(job: PrintJob): Promise<void> {
  const frame = await loadFrame(embedFonts(job.html, await loadPrintFonts(readDataUrl)));
  const frameWindow = frame.contentWindow;
  if (!frameWindow) throw new Error("The print frame was removed before it loaded.");
  const fontLoads: Promise<FontFace>[] = [];
  frameWindow.document.fonts.forEach((font) => fontLoads.push(font.load()));
  await Promise.all(fontLoads);
  frameWindow.print();
}

export function createWebPrinter(): Printer {
  return { print: printJob };
}
