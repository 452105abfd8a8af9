import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { TABS } from "@/app/navigation/tabs.config";
import { AppText, MAX_BAR_FONT_SCALE } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import { useToastClearance } from "@/src/hooks/use-toast-clearance";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { isShort } = useWindowLayout();
  const handleLayout = useToastClearance();
  return (
    <View
      className="border-t border-border bg-paper"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" onLayout={handleLayout} className="flex-row">
        {TABS.map(({ name, icon, activeIcon }, index) => {
          const isActive = index === state.index;
          const tone = isActive ? "primary" : "muted";
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              className={`flex-1 items-center justify-center active:opacity-60 ${isShort ? "min-h-11 flex-row gap-2" : "min-h-14 gap-0.5"}`}
            >
              <Icon name={isActive ? activeIcon : icon} size={24} color={tone} />
              <AppText variant="labelTiny" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {name}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
