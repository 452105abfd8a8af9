import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Icon, type ColorName, type IconName } from "@/component/Icon";
import { COLORS } from "@/src/constants/theme.constants";

/** The symbols of play diagrams, which Ionicons lacks, as strokes on a 24 × 24 grid. */
const GLYPH_PATHS = {
  select: "M6 3v15l4-3.6 2.8 6.4 2.7-1.2-2.8-6.2H18z",
  route: "M7 21v-9l11-7.5M12.5 4.2 18 4.5 16.4 9.8",
  block: "M12 20V6M5.5 6h13",
  zone: "M2.5 12a9.5 6.5 0 1 0 19 0 9.5 6.5 0 1 0-19 0",
  blitz: "M13.5 2.5 5 13.5h6l-.5 8 8.5-11h-6z",
  stunt: "M6 4l11 15.5M17.5 14.5l-.5 5-4.8-1.3M18 4 7 19.5M6.5 14.5l.5 5 4.8-1.3",
  draw: "M11 15l.8-3.8L19 4l3 3-7.2 7.2zM6.5 5C1 8 9.5 10.5 4.5 14.5S6 21 12 19.5",
  flip: "M12 2.5v19M8.5 7 2.5 17h6zM15.5 7l6 10h-6z",
  eraser: "M8.5 19.5 3.5 14.5l10-10 7 7-8 8zM8.5 9.5l7 7M12.5 19.5h8",
  curve: "M4 20C4 9 9 4 20 4",
  corner: "M5 20V5h15",
};

type GlyphName = keyof typeof GLYPH_PATHS;

export type ToolIconName = GlyphName | IconName;

function isGlyph(name: ToolIconName): name is GlyphName {
  return name in GLYPH_PATHS;
}

type ToolIconProps = { name: ToolIconName; size: number; color: ColorName };

export function ToolIcon({ name, size, color }: ToolIconProps): ReactElement {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {isGlyph(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={GLYPH_PATHS[name]}
            fill="none"
            stroke={COLORS[color]}
            strokeWidth={1.7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name={name} size={size} color={color} />
      )}
    </View>
  );
}
