import { useWindowDimensions } from "react-native";

import { WIDE_LAYOUT_MIN_WIDTH } from "@/src/constants/theme.constants";

type WindowLayout = {
  isWide: boolean;
  isLandscape: boolean;
  isShort: boolean;
  isLargeFont: boolean;
};

/** Below this height, as on a phone in landscape, headers and empty states use less of it. */
const SHORT_LAYOUT_MAX_HEIGHT = 500;

/** From this system font scale, text that shares a row with a control takes more lines. */
const LARGE_FONT_MIN_SCALE = 1.2;

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
    isLandscape: width > height,
    isShort: height <= SHORT_LAYOUT_MAX_HEIGHT,
    isLargeFont: fontScale >= LARGE_FONT_MIN_SCALE,
  };
}
