import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/src/context/ServicesContext";
import type { PrintDocument } from "@/src/domain/print/print.types";
import { getPdfFileName, renderPrintHtml } from "@/src/domain/print/render-html";
import { showToast } from "@/src/stores/toast.store";
import type { PrintJob } from "@/src/types/services.types";

type Destination = "printer" | "pdf";

export type PrintActions = {
  isDisabled: boolean;
  /** The destination of the job in progress. */
  activeDestination: Destination | undefined;
  canSharePdf: boolean;
  startJob: (destination: Destination) => void;
};

const FAILURE_MESSAGES: Record<Destination, string> = {
  printer: "Could not start printing. Try again.",
  pdf: "Could not make the PDF. Try again.",
};

const UNSAVED_NUMBERS_MESSAGE = "Could not save the band numbers. Print again.";

function createPrintJob(printDocument: PrintDocument): PrintJob {
  return {
    html: renderPrintHtml(printDocument),
    pageWidthPoints: printDocument.pageSize.width,
    pageHeightPoints: printDocument.pageSize.height,
  };
}

/** `prepareJob` runs before each job, and cancels it by rejecting. */
export function usePrintActions(
  printDocument: PrintDocument,
  prepareJob?: () => Promise<void>,
): PrintActions {
  const { printer, keyboardShortcuts } = useServices();
  const isFocused = useIsFocused();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (destination: Destination) => {
      await prepareJob?.();
      const job = createPrintJob(printDocument);
      if (destination === "printer") await printer.print(job);
      else await printer.sharePdf?.(job, getPdfFileName(printDocument));
    },
    onError: (_error, destination) =>
      showToast({ tone: "danger", message: FAILURE_MESSAGES[destination] }),
  });
  const isDisabled = isPending || printDocument.pages.length === 0;

  // The browser's Print menu item cannot await a promise, so `prepareJob` runs concurrently.
  useEffect(() => {
    if (!isFocused) return undefined;
    return printer.interceptSystemPrint?.(() => {
      prepareJob?.().catch(() => showToast({ tone: "danger", message: UNSAVED_NUMBERS_MESSAGE }));
      return createPrintJob(printDocument);
    });
  }, [isFocused, prepareJob, printDocument, printer]);

  useEffect(() => {
    if (!isFocused) return undefined;
    return keyboardShortcuts.subscribe(({ key, hasCommandKey }) => {
      const isPrintShortcut = hasCommandKey && key === "p";
      if (isPrintShortcut && !isDisabled) mutate("printer");
      return isPrintShortcut;
    });
  }, [isDisabled, isFocused, keyboardShortcuts, mutate]);

  return {
    isDisabled,
    activeDestination: isPending ? variables : undefined,
    canSharePdf: printer.sharePdf !== undefined,
    startJob: mutate,
  };
}
