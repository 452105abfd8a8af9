import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon, type IconName } from "@/component/Icon";
import { COLORS } from "@/src/constants/theme.constants";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

const VARIANT_STYLES = {
  primary: { container: "bg-primary", tone: "paper" },
  secondary: { container: "border border-borderStrong bg-paper", tone: "secondary" },
  danger: { container: "bg-danger", tone: "paper" },
  text: { container: "", tone: "primary" },
  night: { container: "bg-nightAction", tone: "paper" },
  nightOutline: { container: "border border-nightBorder", tone: "paper" },
  nightText: { container: "", tone: "headerMuted" },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Layout classes, such as `flex-1`. */
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
  className = "",
}: ButtonProps): ReactElement {
  const { container, tone } = VARIANT_STYLES[variant];
  const { isShort, isLargeFont } = useWindowLayout();
  // A large label needs the width of the icon and the padding in a footer of two buttons.
  const isIconVisible = !isBusy && !isLargeFont;
  const padding = isLargeFont && variant !== "text" ? "p-2" : "px-4 py-2";
  const height = isShort ? "min-h-11" : "min-h-[50px]";
  const opacity = isDisabled ? "opacity-40" : "hover:opacity-90 active:opacity-70";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl ${padding} ${height} ${container} ${opacity} ${className}`}
    >
      {isBusy && <ActivityIndicator color={COLORS[tone]} aria-hidden />}
      {icon && isIconVisible && <Icon name={icon} size={20} color={tone} />}
      <AppText variant="label" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
