import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useScreenInsets } from "@/src/hooks/use-screen-insets";
import { useToastClearance } from "@/src/hooks/use-toast-clearance";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type StickyFooterProps = { children: ReactNode; isStacked?: boolean };

export function StickyFooter({ children, isStacked = false }: StickyFooterProps): ReactElement {
  const insets = useScreenInsets();
  const handleLayout = useToastClearance();
  const padding = useWindowLayout().isShort ? "py-1.5" : "py-3";
  const direction = isStacked ? "gap-1" : "flex-row gap-2";
  return (
    <View
      className="border-t border-border bg-paper"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View
        onLayout={handleLayout}
        className={`w-full max-w-3xl self-center px-4 ${padding} ${direction}`}
      >
        {children}
      </View>
    </View>
  );
}
