import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/src/context/ServicesContext";
import type { PrintDocument } from "@/src/domain/print/print.types";
import { getPdfFileName, renderPrintHtml } from "@/src/domain/print/render-html";
import { showToast } from "@/src/stores/toast.store";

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
      const job = {
        html: renderPrintHtml(printDocument),
        pageWidthPoints: printDocument.pageSize.width,
        pageHeightPoints: printDocument.pageSize.height,
      };
      if (destination === "printer") await printer.print(job);
      else await printer.sharePdf?.(job, getPdfFileName(printDocument));
    },
    onError: (_error, destination) =>
      showToast({ tone: "danger", message: FAILURE_MESSAGES[destination] }),
  });
  const isDisabled = isPending || printDocument.pages.length === 0;

  // The browser's own shortcut would print the app's interface instead of the pages.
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
