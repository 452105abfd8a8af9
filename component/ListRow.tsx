import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon, type IconName } from "@/component/Icon";
import { preventNumberBreaks } from "@/src/utils/format.util";

/** A disabled row keeps the contrast of its subtitle, which gives the reason. */
const ROW_COLORS = {
  default: { icon: "primary", title: "ink" },
  destructive: { icon: "dangerStrong", title: "danger" },
  disabled: { icon: "borderStrong", title: "muted" },
} as const;

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon, for example with a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron. It sits outside the pressable area, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

/** A row without a frame: put it in a `ListSection`, or in a `Panel` of its own. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const rightPadding = trailing ? "pr-2" : "pr-4";
  const contentClasses = `min-h-14 flex-1 flex-row items-center gap-3 py-2.5 pl-4 ${rightPadding}`;
  const colors = isDisabled
    ? ROW_COLORS.disabled
    : ROW_COLORS[isDestructive ? "destructive" : "default"];
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={colors.icon} />}
      <View className="flex-1">
        <AppText variant="label" tone={colors.title} numberOfLines={2}>
          {preventNumberBreaks(title)}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="bodySmall" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {onPress && trailing === undefined && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={title}
          accessibilityHint={subtitle}
          disabled={isDisabled}
          onPress={() => onPress()}
          className={`${contentClasses} ${isDisabled ? "" : "hover:bg-background active:bg-primaryTint"}`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClasses}>{content}</View>
      )}
      {trailing ? <View className="pr-3">{trailing}</View> : null}
    </View>
  );
}
