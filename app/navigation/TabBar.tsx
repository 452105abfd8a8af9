import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Sidebar } from "@/app/navigation/Sidebar";
import { TABS } from "@/app/navigation/tabs.config";
import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

export function TabBar(tabBarProps: BottomTabBarProps): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  if (isWide) return <Sidebar {...tabBarProps} />;

  const { state, navigation, insets } = tabBarProps;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-paper"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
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
            <AppText variant="labelTiny" tone={tone} maxFontSizeMultiplier={1.3}>
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
