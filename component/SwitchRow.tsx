import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A row that toggles as a whole, which is a larger target than the switch alone. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 hover:bg-background active:bg-primaryTint"
    >
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="bodySmall" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      <View
        className={`w-12 rounded-full p-0.5 ${isOn ? "items-end bg-primary" : "items-start bg-borderStrong"}`}
      >
        <View className="h-6 w-6 rounded-full bg-paper" />
      </View>
    </Pressable>
  );
}
