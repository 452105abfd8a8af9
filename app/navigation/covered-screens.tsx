/**
 * In a browser, React Navigation takes a covered screen out of the layout. Its lists then measure
 * every item as 0 points tall and mount all of them. With these settings a covered screen keeps
 * its size and is made invisible instead. The phone's navigators keep their defaults.
 */
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";

const IS_WEB = Platform.OS === "web";

export const STACK_PRESENTATION = IS_WEB ? "transparentModal" : "card";
export const DETACHES_INACTIVE_TABS = !IS_WEB;

function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const visibility = useIsFocused() ? "" : "web:invisible";
  return <View className={`flex-1 bg-background ${visibility}`}>{children}</View>;
}

export function renderScreenFrame({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}
