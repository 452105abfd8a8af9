import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { AppText } from "@/component/AppText";
import { ToolIcon, type ToolIconName } from "@/component/rail/ToolIcon";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

const VARIANT_STYLES = {
  plain: { container: "hover:bg-nightRaised", tone: "headerMuted" },
  active: { container: "bg-accent", tone: "night" },
  primary: { container: "bg-nightAction", tone: "paper" },
} as const;

export type RailButtonProps = {
  label: string;
  icon: ToolIconName;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  isDisabled?: boolean;
  /** Makes the button one of the mutually exclusive tools. */
  isSelected?: boolean;
};

export function RailButton(props: RailButtonProps): ReactElement {
  const { label, icon, onPress, isDisabled = false, isSelected } = props;
  const { container, tone } = VARIANT_STYLES[isSelected ? "active" : (props.variant ?? "plain")];
  const size = useWindowLayout().isLandscape ? "max-h-[60px]" : "h-[52px] max-w-20";
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-1 items-center justify-center gap-px rounded-xl ${size} ${container} ${isDisabled ? "opacity-40" : "active:opacity-60"}`}
    >
      <ToolIcon name={icon} size={24} color={tone} />
      <AppText variant="labelTiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </Pressable>
  );
}
