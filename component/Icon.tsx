import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { COLORS } from "@/src/constants/theme.constants";

export type IconName = keyof typeof Ionicons.glyphMap;
export type ColorName = keyof typeof COLORS;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control that holds it carries the accessibility label. */
export function Icon({ name, size = 22, color = "ink" }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={COLORS[color]} aria-hidden />;
}
