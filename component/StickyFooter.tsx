import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useScreenInsets } from "@/src/hooks/use-screen-insets";

type StickyFooterProps = { children: ReactNode; isStacked?: boolean };

export function StickyFooter({ children, isStacked = false }: StickyFooterProps): ReactElement {
  const insets = useScreenInsets();
  return (
    <View
      className="border-t border-border bg-paper"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View
        className={`w-full max-w-3xl self-center px-4 py-3 ${isStacked ? "gap-1" : "flex-row items-center gap-2"}`}
      >
        {children}
      </View>
    </View>
  );
}
