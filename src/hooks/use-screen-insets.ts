import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context";

import { useWindowLayout } from "@/src/hooks/use-window-layout";

/** The window's safe area insets, without the one that a tab's sidebar or tab bar already covers. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const { isWide } = useWindowLayout();
  if (!isTabScreen) return insets;
  return isWide ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
}
