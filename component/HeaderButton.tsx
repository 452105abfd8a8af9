import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { AppText, MAX_BAR_FONT_SCALE } from "@/component/AppText";
import { Icon, type IconName } from "@/component/Icon";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type HeaderButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLabelVisible?: boolean;
};

export function HeaderButton({
  icon,
  label,
  onPress,
  isLabelVisible = false,
}: HeaderButtonProps): ReactElement {
  const { isLargeFont } = useWindowLayout();
  const isIconVisible = !(isLabelVisible && isLargeFont);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full bg-headerMuted/20 px-3 hover:bg-headerMuted/25 active:opacity-70"
    >
      {isIconVisible && <Icon name={icon} size={20} color="paper" />}
      {isLabelVisible && (
        <AppText variant="labelSmall" tone="paper" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}
