import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/component/Icon";
import { CardThumbnail, THUMBNAIL_ASPECT_RATIO } from "@/component/library/CardThumbnail";
import type { Hash } from "@/src/types/document.types";

const DEFAULT_WIDTH = 84;
/** Fits a row of `COMPACT_ROW_HEIGHT`. */
export const SMALL_THUMBNAIL_WIDTH = 68;

type RowThumbnailProps = {
  cardId: string | undefined;
  hash?: Hash;
  width?: number;
  /** Shown when there is no card. */
  icon?: IconName;
  /** Layout classes, such as a margin. */
  className?: string;
};

/** A framed thumbnail at the start of a list row. */
export function RowThumbnail(props: RowThumbnailProps): ReactElement {
  const { cardId, hash, width = DEFAULT_WIDTH, icon = "albums-outline", className = "" } = props;
  return (
    <View
      className={`overflow-hidden rounded-lg border border-border ${className}`}
      style={{ width }}
    >
      {cardId === undefined ? (
        <View
          className="items-center justify-center bg-primaryTint"
          style={{ aspectRatio: THUMBNAIL_ASPECT_RATIO }}
        >
          <Icon name={icon} color="primary" />
        </View>
      ) : (
        <CardThumbnail cardId={cardId} hash={hash} />
      )}
    </View>
  );
}
