import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import { CardThumbnail, THUMBNAIL_ASPECT_RATIO } from "@/component/library/CardThumbnail";
import { NeedsDrawingPill } from "@/component/library/NeedsDrawingPill";
import { SidePill } from "@/component/SidePill";
import { ThumbnailTile } from "@/component/ThumbnailTile";
import type { CardSummary } from "@/src/types/storage.types";
import { capitalizeText, formatRelativeTime } from "@/src/utils/format.util";

type CardTileProps = {
  card: CardSummary;
  /** Epoch milliseconds, for the time since the last change. */
  now: number;
  onPress: () => void;
  onLongPress?: () => void;
  /** Adds a menu button. */
  onOpenMenu?: () => void;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
};

export function CardTile(props: CardTileProps): ReactElement {
  const { card, now, onPress, onLongPress, onOpenMenu, isSelected } = props;
  return (
    <View className="grow">
      <ThumbnailTile
        title={card.name}
        role={isSelected === undefined ? "button" : "checkbox"}
        isSelected={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        detail={
          <View className="flex-row flex-wrap items-center justify-between gap-1">
            <SidePill side={card.side} />
            <AppText variant="caption" tone={isSelected ? "secondary" : "muted"}>
              {capitalizeText(formatRelativeTime(card.updatedAt, now))}
            </AppText>
          </View>
        }
      >
        <CardThumbnail cardId={card.id} />
        {card.needsDrawing && (
          <View className="absolute left-1.5 right-9 top-2 flex-row">
            <NeedsDrawingPill />
          </View>
        )}
      </ThumbnailTile>
      {onOpenMenu && <MenuButton label={`Actions for ${card.name}`} onPress={onOpenMenu} />}
    </View>
  );
}

/** Sits in the picture's bottom corner, beside the backfield, where it rarely covers a line. */
function MenuButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <View
      pointerEvents="box-none"
      className="absolute top-0 w-full items-end justify-end"
      style={{ aspectRatio: THUMBNAIL_ASPECT_RATIO }}
    >
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className="h-11 w-11 items-end justify-end pb-0.5 pr-1.5 hover:opacity-80 active:opacity-50"
      >
        <View className="h-4 w-7 items-center justify-center rounded-full bg-control/90">
          <Icon name="ellipsis-horizontal" size={15} color="secondary" />
        </View>
      </Pressable>
    </View>
  );
}
