import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText, MAX_BAR_FONT_SCALE } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import type { SheetAction } from "@/component/modal/ActionSheet";
import { useScreenInsets } from "@/src/hooks/use-screen-insets";
import { useToastClearance } from "@/src/hooks/use-toast-clearance";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type SelectionBarProps = { actions: SheetAction[]; isDisabled: boolean };

/** The actions on the selected cards, along the bottom edge. */
export function SelectionBar({ actions, isDisabled }: SelectionBarProps): ReactElement {
  const insets = useScreenInsets();
  const { isLandscape } = useWindowLayout();
  const handleLayout = useToastClearance();
  const direction = isLandscape ? "flex-row gap-2" : "gap-0.5";
  const opacity = isDisabled ? "opacity-40" : "hover:bg-primaryTint active:opacity-60";
  return (
    <View className="border-t border-border bg-paper" style={{ paddingBottom: insets.bottom }}>
      <View onLayout={handleLayout} className="w-full max-w-3xl flex-row self-center px-2 py-1">
        {actions.map(({ title, icon, isDestructive, onPress }) => (
          <Pressable
            key={title}
            role="button"
            aria-label={title}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-h-11 shrink grow items-center justify-center rounded-xl p-1.5 ${direction} ${opacity}`}
          >
            <Icon name={icon} color={isDestructive ? "dangerStrong" : "primary"} />
            <AppText
              variant="labelTiny"
              tone={isDestructive ? "danger" : "primary"}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="shrink text-center"
            >
              {title}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
