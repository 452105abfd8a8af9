import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import { preventNumberBreaks } from "@/src/utils/format.util";

type ThumbnailTileProps = {
  title: string;
  /** Layout classes, such as padding that clears a control. */
  titleClassName?: string;
  /** The picture. It sets its own aspect ratio. */
  children: ReactNode;
  /** A caption, or a row of pills. */
  detail?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  /** A control at the top right. It is a sibling of the tile, since buttons cannot nest. */
  cornerAction?: ReactNode;
};

export function ThumbnailTile({
  title,
  titleClassName = "",
  children,
  detail,
  onPress,
  onLongPress,
  role = "button",
  isSelected = false,
  cornerAction,
}: ThumbnailTileProps): ReactElement {
  const container = isSelected
    ? "border-primary bg-primaryTint"
    : "border-border bg-paper hover:border-progress";
  return (
    <View className="grow">
      <Pressable
        role={role}
        aria-label={title}
        aria-checked={role === "button" ? undefined : isSelected}
        onPress={() => onPress()}
        onLongPress={onLongPress}
        className={`grow overflow-hidden rounded-xl border active:opacity-70 ${container}`}
      >
        <View className="border-b border-border bg-paper">{children}</View>
        <View className="grow justify-between gap-1 px-2.5 py-2">
          <AppText variant="labelSmall" numberOfLines={2} className={titleClassName}>
            {preventNumberBreaks(title)}
          </AppText>
          {typeof detail === "string" ? (
            <AppText variant="caption" tone="secondary" numberOfLines={2}>
              {detail}
            </AppText>
          ) : (
            detail
          )}
        </View>
        {(isSelected || role === "checkbox") && <SelectionMark isSelected={isSelected} />}
      </Pressable>
      {isSelected && (
        <View
          pointerEvents="none"
          className="absolute inset-0 rounded-xl border-2 border-primary"
        />
      )}
      {cornerAction ? <View className="absolute right-0 top-0">{cornerAction}</View> : null}
    </View>
  );
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const container = isSelected ? "border-primary bg-primary" : "border-muted bg-paper";
  return (
    <View
      className={`absolute right-2 top-2 h-6 w-6 items-center justify-center rounded-full border ${container}`}
    >
      {isSelected && <Icon name="checkmark" size={16} color="paper" />}
    </View>
  );
}
