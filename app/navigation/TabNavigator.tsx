import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { CardsScreen } from "@/app/cards/cards-screen";
import { DETACHES_INACTIVE_TABS, renderScreenFrame } from "@/app/navigation/covered-screens";
import { Sidebar } from "@/app/navigation/Sidebar";
import { TabBar } from "@/app/navigation/TabBar";
import { PlaybooksScreen } from "@/app/playbooks/playbooks-screen";
import { ScriptsScreen } from "@/app/scripts/scripts-screen";
import { SettingsScreen } from "@/app/settings/settings-screen";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { TabParamList } from "@/src/types/navigation.types";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <Tab.Navigator
      tabBar={(barProps) => (isWide ? <Sidebar {...barProps} /> : <TabBar {...barProps} />)}
      backBehavior="history"
      screenLayout={renderScreenFrame}
      detachInactiveScreens={DETACHES_INACTIVE_TABS}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
    >
      <Tab.Screen name="Cards" component={CardsScreen} />
      <Tab.Screen name="Scripts" component={ScriptsScreen} />
      <Tab.Screen name="Playbooks" component={PlaybooksScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
