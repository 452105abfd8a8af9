import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon, type ColorName, type IconName } from "@/component/Icon";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = "muted",
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const opacity = isDisabled ? "opacity-40" : "hover:opacity-80 active:opacity-50";
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${opacity}`}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
