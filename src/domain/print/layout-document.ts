import { listBandCalls, type CallNumbers } from "@/src/domain/print/band-calls";
import { layoutCardPages } from "@/src/domain/print/card-pages";
import type { PrintDocument, PrintOptions, PrintSource } from "@/src/domain/print/print.types";
import { layoutScriptSheet } from "@/src/domain/print/script-sheet";
import { layoutWristbands } from "@/src/domain/print/wristband-pages";
import type { PlayCard } from "@/src/types/document.types";

type LayoutRequest = {
  source: PrintSource;
  options: PrintOptions;
  /** Holds a number for every call of `source`; see `assignCallNumbers`. */
  callNumbers: CallNumbers;
  libraryCards: readonly PlayCard[];
};

export function layoutDocument(request: LayoutRequest): PrintDocument {
  const { source, options, callNumbers, libraryCards } = request;
  switch (options.format) {
    case "cards":
      return layoutCardPages(source, options);
    case "sheet":
      return layoutScriptSheet(source, callNumbers, options);
    case "wristband":
      return layoutWristbands(
        source.title,
        listBandCalls(source, callNumbers, libraryCards),
        options,
      );
  }
}
