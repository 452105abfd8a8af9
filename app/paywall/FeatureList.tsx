import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";

const FEATURES = [
  "1,000+ preset cards for all three phases",
  "Scripts, playbooks and printing",
  "Works offline, syncs to every device",
];

const SURFACE_STYLES = {
  header: { icon: "accent", text: "paper" },
  background: { icon: "success", text: "ink" },
} as const;

export function FeatureList({ surface }: { surface: keyof typeof SURFACE_STYLES }): ReactElement {
  const styles = SURFACE_STYLES[surface];
  return (
    <View className="gap-1.5">
      {FEATURES.map((feature) => (
        <View key={feature} className="flex-row items-center gap-2">
          <Icon name="checkmark" size={18} color={styles.icon} />
          <AppText tone={styles.text} className="flex-1">
            {feature}
          </AppText>
        </View>
      ))}
    </View>
  );
}
