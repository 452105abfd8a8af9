import { useWindowDimensions } from "react-native";

import { WIDE_LAYOUT_MIN_WIDTH } from "@/src/constants/theme.constants";

type WindowLayout = { isWide: boolean; isLandscape: boolean; isShort: boolean };

/** Below this height, as on a phone in landscape, headers and empty states use less of it. */
const SHORT_LAYOUT_MAX_HEIGHT = 500;

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
    isLandscape: width > height,
    isShort: height <= SHORT_LAYOUT_MAX_HEIGHT,
  };
}
