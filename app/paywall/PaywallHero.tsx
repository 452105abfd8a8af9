import type { ReactElement } from "react";
import { View } from "react-native";

import { FeatureList } from "@/app/paywall/FeatureList";
import { AppText, MAX_BAR_FONT_SCALE } from "@/component/AppText";
import { IconButton } from "@/component/IconButton";
import { useScreenInsets } from "@/src/hooks/use-screen-insets";

type PaywallHeroProps = { isCompact: boolean; onClose: () => void };

/** A compact hero leaves out the features, and is low enough to be the screen's fixed header. */
export function PaywallHero({ isCompact, onClose }: PaywallHeroProps): ReactElement {
  const insets = useScreenInsets();
  const sideInsets = isCompact && { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View className="bg-header" style={sideInsets}>
      <View
        className={`w-full max-w-3xl gap-2.5 self-center px-4 ${isCompact ? "py-1.5" : "py-5"}`}
      >
        <View className={`flex-row ${isCompact ? "items-center" : "items-start"}`}>
          <AppText
            role="heading"
            variant={isCompact ? "cardTitle" : "hero"}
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
        {!isCompact && <FeatureList surface="header" />}
      </View>
    </View>
  );
}
