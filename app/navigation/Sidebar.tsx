import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { TABS } from "@/app/navigation/tabs.config";
import { AppText, MAX_BAR_FONT_SCALE } from "@/component/AppText";
import { Icon, type IconName } from "@/component/Icon";
import { Logo } from "@/component/Logo";

export function Sidebar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="bg-night" style={{ paddingTop: insets.top, paddingLeft: insets.left }}>
      <View className="w-56 gap-3 p-3">
        <View className="flex-row items-center gap-2 px-2 py-2">
          <Logo size={34} />
          <AppText variant="cardTitle" tone="paper" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Chalkdeck
          </AppText>
        </View>
        <View role="tablist" className="gap-1">
          {TABS.map(({ name, icon, activeIcon }, index) => (
            <SidebarItem
              key={name}
              label={name}
              icon={index === state.index ? activeIcon : icon}
              isActive={index === state.index}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
        <View className="border-t border-nightBorder pt-3">
          <SidebarItem
            label="Print view"
            icon="print-outline"
            onPress={() => navigation.navigate("Print")}
          />
        </View>
      </View>
    </View>
  );
}

type SidebarItemProps = {
  label: string;
  icon: IconName;
  /** Set for a tab; absent for a button that opens a screen. */
  isActive?: boolean;
  onPress: () => void;
};

function SidebarItem({ label, icon, isActive, onPress }: SidebarItemProps): ReactElement {
  const tone = isActive ? "paper" : "headerMuted";
  return (
    <Pressable
      role={isActive === undefined ? "button" : "tab"}
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-3 rounded-xl px-3 active:opacity-70 ${isActive ? "bg-nightAction" : "hover:bg-nightRaised"}`}
    >
      <Icon name={icon} color={tone} />
      <AppText variant="label" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Pressable>
  );
}
