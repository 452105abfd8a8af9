import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon, type IconName } from "@/component/Icon";

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** "button" suits a chip that opens a picker. */
  role?: "radio" | "checkbox" | "button";
  trailingIcon?: IconName;
};

export function Chip({
  label,
  isSelected,
  onPress,
  role = "radio",
  trailingIcon,
}: ChipProps): ReactElement {
  const container = isSelected
    ? "border-primary bg-primary"
    : "border-borderStrong bg-paper hover:bg-primaryTint";
  const tone = isSelected ? "paper" : "secondary";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      // The padding makes a 44-point target, and the margin keeps it out of the layout.
      className="-my-[3px] py-[3px] active:opacity-70"
    >
      <View
        className={`min-h-[38px] min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-4 ${container}`}
      >
        <AppText variant="labelSmall" tone={tone} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={tone} />}
      </View>
    </Pressable>
  );
}
