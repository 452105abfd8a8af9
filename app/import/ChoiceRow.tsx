import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";

const ROLE_ICONS = {
  radio: { checked: "radio-button-on", unchecked: "radio-button-off" },
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
} as const;

type ChoiceMarkProps = { role: keyof typeof ROLE_ICONS; isChecked: boolean };

export function ChoiceMark({ role, isChecked }: ChoiceMarkProps): ReactElement {
  const { checked, unchecked } = ROLE_ICONS[role];
  return (
    <Icon
      name={isChecked ? checked : unchecked}
      size={24}
      color={isChecked ? "primary" : "muted"}
    />
  );
}

type ChoiceRowProps = ChoiceMarkProps & { title: string; subtitle?: string; onPress: () => void };

/** A list row that is a radio button or a checkbox. */
export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  const { role, isChecked, title, subtitle, onPress } = props;
  return (
    <Pressable
      role={role}
      aria-label={title}
      aria-checked={isChecked}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2 hover:bg-background active:bg-primaryTint"
    >
      <ChoiceMark role={role} isChecked={isChecked} />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="bodySmall" tone="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
