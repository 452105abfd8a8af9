import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useServices } from "@/src/context/ServicesContext";
import { DEFAULT_PRINT_OPTIONS } from "@/src/domain/print/print-options";
import type { PrintOptions } from "@/src/domain/print/print.types";
import { loadPrintPreferences, savePrintPreferences } from "@/src/services/print/print-preferences";

export type PrintOptionsState = {
  options: PrintOptions;
  changeOptions: (changes: Partial<PrintOptions>) => void;
};

/** The defaults, overlaid with this device's last preferences and with the coach's changes. */
export function usePrintOptions(isCollection: boolean): PrintOptionsState {
  const { keyValueStorage, crashReporter } = useServices();
  const [changedOptions, setChangedOptions] = useState<Partial<PrintOptions>>({});
  const { data: preferences } = useQuery({
    queryKey: ["printPreferences"],
    queryFn: () => loadPrintPreferences(keyValueStorage),
    gcTime: 0,
  });

  const options = useMemo(() => {
    const mergedOptions = { ...DEFAULT_PRINT_OPTIONS, ...preferences, ...changedOptions };
    // Band numbers are stored in a script or playbook, so a selection of cards prints only as cards.
    return isCollection ? mergedOptions : { ...mergedOptions, format: "cards" as const };
  }, [preferences, changedOptions, isCollection]);

  function changeOptions(changes: Partial<PrintOptions>): void {
    setChangedOptions((current) => ({ ...current, ...changes }));
    savePrintPreferences(keyValueStorage, { ...options, ...changes }).catch((error: unknown) =>
      crashReporter.reportError(error, "storage"),
    );
  }

  return { options, changeOptions };
}
