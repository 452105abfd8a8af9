import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useScreenInsets } from "@/src/hooks/use-screen-insets";

/** A scrolling column with the screen gutter, centered at a readable width on wide windows. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const insets = useScreenInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-3xl gap-5 self-center p-4">{children}</View>
    </ScrollView>
  );
}
