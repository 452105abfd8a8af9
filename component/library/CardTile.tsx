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
        titleClassName="pr-4"
        role={isSelected === undefined ? "button" : "checkbox"}
        isSelected={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        detail={
          <View className="flex-row flex-wrap items-center justify-between gap-1">
            {card.needsDrawing ? <NeedsDrawingPill /> : <SidePill side={card.side} />}
            <AppText variant="caption" tone={isSelected ? "secondary" : "muted"}>
              {capitalizeText(formatRelativeTime(card.updatedAt, now))}
            </AppText>
          </View>
        }
      >
        <CardThumbnail cardId={card.id} />
      </ThumbnailTile>
      {onOpenMenu && <MenuButton label={`Actions for ${card.name}`} onPress={onOpenMenu} />}
    </View>
  );
}

/** Sits under the picture, beside the title, where it covers no player. */
function MenuButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <View pointerEvents="box-none" className="absolute top-0 w-full items-end">
      <View
        pointerEvents="none"
        className="w-full"
        style={{ aspectRatio: THUMBNAIL_ASPECT_RATIO }}
      />
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className="h-11 w-11 items-end pr-2 pt-2.5 hover:opacity-80 active:opacity-50"
      >
        <Icon name="ellipsis-horizontal" size={16} color="secondary" />
      </Pressable>
    </View>
  );
}
