import { z } from "zod";

import { MAX_WRISTBAND_COPY_COUNT, wristbandSizeSchema } from "@/src/domain/print/print-options";
import type { PrintOptions } from "@/src/domain/print/print.types";
import type { KeyValueStorage } from "@/src/types/services.types";
import { parseJson } from "@/src/utils/json.util";

const STORAGE_KEY = "printPreferences";

/** The options that describe the device's printer and the team's bands, rather than one job. */
const preferencesSchema = z.object({
  paper: z.enum(["letter", "a4"]),
  cardsPerPage: z.literal([1, 2, 4]),
  isBlackAndWhite: z.boolean(),
  wristband: wristbandSizeSchema.extend({
    panelCount: z.literal([1, 2, 3]),
    content: z.enum(["calls", "diagrams"]),
    copyCount: z.int().min(1).max(MAX_WRISTBAND_COPY_COUNT),
  }),
});

export async function loadPrintPreferences(
  storage: KeyValueStorage,
): Promise<Partial<PrintOptions>> {
  return parseJson(preferencesSchema, await storage.getItem(STORAGE_KEY)) ?? {};
}

export function savePrintPreferences(
  storage: KeyValueStorage,
  options: PrintOptions,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(preferencesSchema.parse(options)));
}
