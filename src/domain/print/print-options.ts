import { z } from "zod";

import type { PrintOptions, WristbandSize } from "@/src/domain/print/print.types";

const ADULT_WRISTBAND_SIZE = { widthInches: 4.75, heightInches: 2.75 };
const YOUTH_WRISTBAND_SIZE = { widthInches: 3.5, heightInches: 2.5 };
export const WRISTBAND_SIZES: WristbandSize[] = [ADULT_WRISTBAND_SIZE, YOUTH_WRISTBAND_SIZE];

function createInchesSchema(minimum: number, maximum: number): z.ZodNumber {
  const error = `Enter ${minimum} to ${maximum}.`;
  return z.number({ error }).min(minimum, error).max(maximum, error);
}

/** The largest insert fits both papers with its cut marks. */
export const wristbandSizeSchema = z.object({
  widthInches: createInchesSchema(1.5, 7),
  heightInches: createInchesSchema(1, 5),
});

export const MAX_WRISTBAND_COPY_COUNT = 60;

export const DEFAULT_PRINT_OPTIONS: PrintOptions = {
  format: "cards",
  paper: "letter",
  cardsPerPage: 4,
  hasCover: true,
  hasSheetDiagrams: true,
  isScoutDefense: false,
  isBlackAndWhite: false,
  wristband: { ...ADULT_WRISTBAND_SIZE, panelCount: 1, content: "calls", copyCount: 4 },
};
