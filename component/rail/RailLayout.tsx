import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useToastClearance } from "@/src/hooks/use-toast-clearance";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

const EDGE_MARGIN = 6;
const SIDE_RAIL_CLASSES = "min-w-14 gap-0.5";
/** The negative margin leaves 44 points for each of eight buttons in a 360-point window. */
const HORIZONTAL_RAIL_CLASSES = "-mx-0.5 flex-row";

function BottomRail({ children }: { children: ReactNode }): ReactElement {
  const handleLayout = useToastClearance(EDGE_MARGIN);
  return (
    <View onLayout={handleLayout} className={`${HORIZONTAL_RAIL_CLASSES} justify-center`}>
      {children}
    </View>
  );
}

type RailLayoutProps = { startRail: ReactNode; endRail: ReactNode; children: ReactNode };

/** Puts a card between two rails: left and right in landscape, above and below in portrait. */
export function RailLayout({ startRail, endRail, children }: RailLayoutProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isLandscape, isShort } = useWindowLayout();
  const isFocused = useIsFocused();
  // From iOS 26 a swipe anywhere goes back by default, which would compete with the card's gestures.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  const padding = {
    paddingTop: Math.max(insets.top, EDGE_MARGIN),
    paddingBottom: Math.max(insets.bottom, EDGE_MARGIN),
    paddingLeft: Math.max(insets.left, EDGE_MARGIN),
    paddingRight: Math.max(insets.right, EDGE_MARGIN),
  };
  return (
    <View className={`flex-1 gap-1.5 bg-night ${isLandscape ? "flex-row" : ""}`} style={padding}>
      {isFocused && <StatusBar style="light" hidden={isShort} />}
      <View
        className={isLandscape ? SIDE_RAIL_CLASSES : `${HORIZONTAL_RAIL_CLASSES} justify-between`}
      >
        {startRail}
      </View>
      {children}
      {isLandscape ? (
        <View className={SIDE_RAIL_CLASSES}>{endRail}</View>
      ) : (
        <BottomRail>{endRail}</BottomRail>
      )}
    </View>
  );
}
