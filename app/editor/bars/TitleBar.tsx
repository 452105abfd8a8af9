import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";

export const TITLE_BAR_HEIGHT = 44;

const MAX_TITLE_FONT_SCALE = 1.3;
/** A longer title is set smaller before it is truncated. */
const MAX_LARGE_TITLE_LENGTH = 28;

export type TitleBarProps = { title: string; info: string; onPressTitle?: () => void };

/** The head of the card: its name, and its lineup in the team's terms. */
export function TitleBar({ title, info, onPressTitle }: TitleBarProps): ReactElement {
  const titleText = (
    <AppText
      variant="cardTitle"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      className="shrink"
      style={title.length > MAX_LARGE_TITLE_LENGTH && { fontSize: 18 }}
    >
      {title}
    </AppText>
  );
  const titleClasses = "shrink flex-row items-center gap-2 self-stretch";
  return (
    <View className="flex-1 flex-row items-center gap-3 border-b border-secondary px-3">
      {onPressTitle ? (
        <Pressable
          role="button"
          aria-label={`${title}. Edit name, notes and tags`}
          onPress={() => onPressTitle()}
          className={`${titleClasses} hover:opacity-80 active:opacity-50`}
        >
          {titleText}
          <Icon name="pencil" size={15} color="muted" />
        </Pressable>
      ) : (
        <View className={titleClasses}>{titleText}</View>
      )}
      <AppText
        variant="cardTitle"
        tone="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        className="flex-1 text-right"
        style={{ fontSize: 16 }}
      >
        {info}
      </AppText>
    </View>
  );
}
