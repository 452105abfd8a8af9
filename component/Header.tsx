import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText, MAX_BAR_FONT_SCALE } from "@/component/AppText";
import { IconButton } from "@/component/IconButton";
import { useScreenInsets } from "@/src/hooks/use-screen-insets";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type HeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** `HeaderButton` elements. */
  actions?: ReactNode;
  /** A row under the title, such as a search field or the step progress. */
  children?: ReactNode;
};

export function Header({ title, subtitle, onBack, actions, children }: HeaderProps): ReactElement {
  const insets = useScreenInsets();
  const { isShort, isLargeFont } = useWindowLayout();
  return (
    <View
      className="bg-header"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View
        className={isShort ? `gap-1 px-4 pt-1 ${children ? "pb-2" : "pb-1"}` : "gap-2 px-4 py-3"}
      >
        <View className="min-h-12 flex-row items-center gap-2">
          {onBack && (
            <View className="-ml-3 -mr-1">
              <IconButton icon="arrow-back" label="Back" color="headerMuted" onPress={onBack} />
            </View>
          )}
          <View className="flex-1">
            <AppText
              role="heading"
              variant="title"
              tone="paper"
              numberOfLines={isShort ? 1 : 2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText
                variant="bodySmall"
                tone="headerMuted"
                numberOfLines={isLargeFont && !isShort ? 2 : 1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}
