import { useState, type ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";

export const TITLE_BAR_HEIGHT = 44;

/** The largest font scale at which two lines fit in `TITLE_BAR_HEIGHT`. */
const MAX_TITLE_FONT_SCALE = 1.15;
/** The display font's average character width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.4;
/** The padding, the gaps and the pencil, in points. */
const NON_TEXT_WIDTH = 60;

const TEXT_STYLES = {
  regular: { title: { fontSize: 22 }, info: { fontSize: 16 } },
  compact: { title: { fontSize: 18, lineHeight: 21 }, info: { fontSize: 14, lineHeight: 16 } },
};

export type TitleBarProps = { title: string; info: string; onPressTitle?: () => void };

function estimateRegularWidth(title: string, info: string, fontScale: number): number {
  const { regular } = TEXT_STYLES;
  const fontSizeSum = title.length * regular.title.fontSize + info.length * regular.info.fontSize;
  const textWidth = fontSizeSum * CHARACTER_WIDTH_RATIO * Math.min(fontScale, MAX_TITLE_FONT_SCALE);
  return textWidth + NON_TEXT_WIDTH;
}

/**
 * The card's name, and its lineup in the team's terms. Where they do not fit side by side, they
 * are set smaller and stacked before they are truncated.
 */
export function TitleBar({ title, info, onPressTitle }: TitleBarProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const isCompact = estimateRegularWidth(title, info, fontScale) > width;
  const textStyles = TEXT_STYLES[isCompact ? "compact" : "regular"];
  const textProps = {
    variant: "cardTitle",
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE,
    className: "shrink",
  } as const;

  const contentClasses = `flex-1 px-3 ${isCompact ? "justify-center" : "flex-row items-center justify-between gap-3"}`;
  const content = (
    <>
      <View className="shrink flex-row items-center gap-2">
        <AppText {...textProps} style={textStyles.title}>
          {title}
        </AppText>
        {onPressTitle && <Icon name="pencil" size={15} color="muted" />}
      </View>
      {info !== "" && (
        <AppText {...textProps} tone="secondary" style={textStyles.info}>
          {info}
        </AppText>
      )}
    </>
  );
  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      className="flex-1 border-b border-secondary"
    >
      {onPressTitle ? (
        <Pressable
          role="button"
          aria-label={`${[title, info].filter(Boolean).join(". ")}. Edit name, notes and tags`}
          onPress={() => onPressTitle()}
          className={`${contentClasses} hover:opacity-80 active:opacity-50`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClasses}>{content}</View>
      )}
    </View>
  );
}
