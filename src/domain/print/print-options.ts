import type { PrintOptions } from "@/src/domain/print/print.types";

export const WRISTBAND_SIZES = {
  adult: { widthInches: 4.75, heightInches: 2.75 },
  youth: { widthInches: 3.5, heightInches: 2.5 },
} as const;

/** In inches. The largest insert fits both papers with its cut marks. */
export const WRISTBAND_WIDTH_RANGE = { minimum: 1.5, maximum: 7 };
export const WRISTBAND_HEIGHT_RANGE = { minimum: 1, maximum: 5 };
export const MAX_WRISTBAND_COPY_COUNT = 60;

export const DEFAULT_PRINT_OPTIONS: PrintOptions = {
  format: "cards",
  paper: "letter",
  cardsPerPage: 4,
  hasCover: true,
  hasSheetDiagrams: true,
  isScoutDefense: false,
  isBlackAndWhite: false,
  wristband: { ...WRISTBAND_SIZES.adult, panelCount: 1, content: "calls", copyCount: 4 },
};
