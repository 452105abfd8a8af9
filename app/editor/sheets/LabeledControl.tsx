import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";

type LabeledControlProps = { label: string; children: ReactNode };

/** A control under a label that is set like a text field's. */
export function LabeledControl({ label, children }: LabeledControlProps): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText variant="labelSmall" tone="secondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}
