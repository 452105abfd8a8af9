import { COLORS } from "@/src/constants/theme.constants";

/** Below this contrast ratio with the paper, a stroke disappears in print. */
const MIN_STROKE_CONTRAST = 1.5;

function getLinearChannel(color: string, offset: number): number {
  const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Returns the WCAG relative luminance of a "#RRGGBB" color. */
function getLuminance(color: string): number {
  return (
    0.2126 * getLinearChannel(color, 1) +
    0.7152 * getLinearChannel(color, 3) +
    0.0722 * getLinearChannel(color, 5)
  );
}

const INK_LUMINANCE = getLuminance(COLORS.ink);

function getPaperContrast(luminance: number): number {
  return 1.05 / (luminance + 0.05);
}

/** Returns paper or ink, whichever contrasts more with `backgroundColor`. */
export function getLabelColor(backgroundColor: string): string {
  const luminance = getLuminance(backgroundColor);
  const inkContrast = (luminance + 0.05) / (INK_LUMINANCE + 0.05);
  return getPaperContrast(luminance) >= inkContrast ? COLORS.paper : COLORS.ink;
}

/** Returns `color`, or ink if `color` would not show on the paper. */
export function getStrokeColor(color: string): string {
  return getPaperContrast(getLuminance(color)) >= MIN_STROKE_CONTRAST ? color : COLORS.ink;
}
