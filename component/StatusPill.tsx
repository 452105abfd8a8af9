import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { TONE_STYLES, type Tone } from "@/component/tone-styles";

/** "Needs drawing" still fits a tile of the smallest phone at this scale. */
const MAX_FONT_SCALE = 1.3;

type StatusPillProps = { label: string; tone?: Tone };

export function StatusPill({ label, tone = "neutral" }: StatusPillProps): ReactElement {
  const { background, foreground } = TONE_STYLES[tone];
  return (
    <View className={`shrink rounded-full px-2.5 py-0.5 ${background}`}>
      <AppText
        variant="labelTiny"
        tone={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}
