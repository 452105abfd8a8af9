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

const SIZE_CLASSES = {
  regular: { landscape: "max-h-[60px]", portrait: "h-[52px] max-w-20" },
  large: { landscape: "max-h-36", portrait: "mx-0.5 h-16" },
};

type RailButtonProps = {
  label: string;
  icon: ToolIconName;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  isDisabled?: boolean;
  /** Makes the button one of the mutually exclusive tools. */
  isSelected?: boolean;
  /** Makes the button a switch. */
  isOn?: boolean;
  /** Lets the button fill its share of the rail, so that it can be hit without looking. */
  isLarge?: boolean;
};

function getRole({ isSelected, isOn }: RailButtonProps): "radio" | "switch" | "button" {
  if (isSelected !== undefined) return "radio";
  return isOn === undefined ? "button" : "switch";
}

export function RailButton(props: RailButtonProps): ReactElement {
  const { label, icon, onPress, isDisabled = false, isLarge = false } = props;
  const isChecked = props.isSelected ?? props.isOn;
  const { container, tone } = VARIANT_STYLES[isChecked ? "active" : (props.variant ?? "plain")];
  const sizes = SIZE_CLASSES[isLarge ? "large" : "regular"];
  const { isLandscape } = useWindowLayout();
  const size = isLandscape ? sizes.landscape : sizes.portrait;
  return (
    <Pressable
      role={getRole(props)}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-1 items-center justify-center gap-px rounded-xl ${size} ${container} ${isDisabled ? "opacity-40" : "active:opacity-60"}`}
    >
      <ToolIcon name={icon} size={24} color={tone} />
      <AppText
        variant="labelTiny"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        // In portrait, larger labels of neighboring buttons would touch.
        maxFontSizeMultiplier={isLandscape || isLarge ? 1.15 : 1}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
