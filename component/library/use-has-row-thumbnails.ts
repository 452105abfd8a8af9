import { useWindowDimensions } from "react-native";

/** The window's width divided by its font scale. A 390-point phone reaches it at a scale of 1.25. */
const MIN_SCALED_WIDTH = 310;

/** False where large text needs the whole width of a list row. */
export function useHasRowThumbnails(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_SCALED_WIDTH;
}
