import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import { TONE_STYLES, type Tone } from "@/component/tone-styles";
import type { CallFindings } from "@/src/domain/play-calls/call.types";

function CallNote({ text, tone }: { text: string; tone: Tone }): ReactElement {
  const { icon, foreground } = TONE_STYLES[tone];
  return (
    <View className="flex-row gap-1.5">
      <Icon name={icon} size={16} color={foreground} />
      <AppText variant="caption" tone={foreground} className="min-w-0 flex-1">
        {text}
      </AppText>
    </View>
  );
}

/** What a card leaves out of its call, then what it assumes. */
export function CallNotes({ issues, assumptions }: CallFindings): ReactElement | null {
  if (issues.length + assumptions.length === 0) return null;
  return (
    <View className="gap-1">
      {issues.map((text, index) => (
        <CallNote key={`issue${index}`} text={text} tone="warning" />
      ))}
      {assumptions.map((text, index) => (
        <CallNote key={`assumption${index}`} text={text} tone="neutral" />
      ))}
    </View>
  );
}
