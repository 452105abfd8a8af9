import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, MAX_BAR_FONT_SCALE } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import { IconButton } from "@/component/IconButton";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

const FEATURES = [
  "1,000+ preset cards for all three phases",
  "Scripts, playbooks and printing",
  "Works offline, syncs to every device",
];

export function PaywallHero({ onClose }: { onClose: () => void }): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <View className="bg-header">
      <View className={`w-full max-w-3xl gap-1.5 self-center px-4 ${isShort ? "py-2" : "py-5"}`}>
        <View className="mb-1 flex-row items-start">
          <AppText
            role="heading"
            variant="hero"
            tone="paper"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="flex-1"
          >
            Every plan has every feature
          </AppText>
          <View className="-mr-2">
            <IconButton icon="close" label="Close" color="headerMuted" onPress={onClose} />
          </View>
        </View>
        {!isShort &&
          FEATURES.map((feature) => (
            <View key={feature} className="flex-row items-center gap-2">
              <Icon name="checkmark" size={18} color="accent" />
              <AppText tone="paper" className="flex-1">
                {feature}
              </AppText>
            </View>
          ))}
      </View>
    </View>
  );
}
