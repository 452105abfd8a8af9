import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { COLORS } from "@/src/constants/theme.constants";

/** The mark of `assets/logo.svg`: two stacked cards with a route. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect
        x={24}
        y={9}
        width={66}
        height={72}
        rx={13}
        fill={COLORS.nightAction}
        transform="rotate(10 57 45)"
      />
      <Rect x={9} y={19} width={70} height={74} rx={13} fill={COLORS.paper} />
      <Circle cx={30} cy={74} r={7.5} fill="none" stroke={COLORS.header} strokeWidth={5} />
      <Path
        d="M30 66V51L54 40"
        fill="none"
        stroke={COLORS.header}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path d="M69 33L57 49L49 31Z" fill={COLORS.accent} />
    </Svg>
  );
}
