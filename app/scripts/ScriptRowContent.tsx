import { memo, type ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { clamp } from "react-native-reanimated";

import { AppText } from "@/component/AppText";
import { RowThumbnail, SMALL_THUMBNAIL_WIDTH } from "@/component/library/RowThumbnail";
import { useHasRowThumbnails } from "@/component/library/use-has-row-thumbnails";
import { StatusPill } from "@/component/StatusPill";
import { HASH_LABELS } from "@/src/domain/scripts/hash-labels";
import type { VisibleRow } from "@/src/domain/scripts/visible-rows";
import type { CardSummary } from "@/src/types/storage.types";
import { preventNumberBreaks } from "@/src/utils/format.util";

export const SCRIPT_ROW_HEIGHT = 104;
/** The width of everything in a row but its thumbnail, with both pills uncut. */
const RESERVED_WIDTH = 284;
const MAX_THUMBNAIL_WIDTH = 128;

export type ScriptRowSummary = VisibleRow<CardSummary>;

type ScriptRowContentProps = {
  row: ScriptRowSummary;
  /** Ahead of `row.seq` while a move is being saved. */
  sequenceNumber: number;
  /** Fits `COMPACT_ROW_HEIGHT`, with the pills beside the name. */
  isCompact: boolean;
  onPress: (row: ScriptRowSummary) => void;
};

export const ScriptRowContent = memo(function ScriptRowContent(props: ScriptRowContentProps) {
  const { row, sequenceNumber, isCompact, onPress } = props;
  const { card, hash, situation, ownCall, notes } = row;
  const { width, fontScale } = useWindowDimensions();
  const hasThumbnail = useHasRowThumbnails();
  const thumbnailWidth = isCompact
    ? SMALL_THUMBNAIL_WIDTH
    : clamp(width - RESERVED_WIDTH * fontScale, SMALL_THUMBNAIL_WIDTH, MAX_THUMBNAIL_WIDTH);
  const details = [HASH_LABELS[hash], situation, ownCall && `Our call ${ownCall}`, notes];
  return (
    <Pressable
      role="button"
      aria-label={`Play ${sequenceNumber}: ${card.name}`}
      accessibilityHint={details.filter(Boolean).join(", ")}
      onPress={() => onPress({ ...row, seq: sequenceNumber })}
      className="flex-1 flex-row items-center hover:bg-background active:bg-primaryTint"
    >
      <AppText variant="cardTitle" tone="primary" className="min-w-9 px-0.5 text-center">
        {sequenceNumber}
      </AppText>
      {hasThumbnail && <RowThumbnail cardId={card.id} hash={hash} width={thumbnailWidth} />}
      <View className={`flex-1 pl-2.5 ${isCompact ? "" : "gap-[3px]"}`}>
        <AppText variant="labelSmall" numberOfLines={isCompact ? 1 : 2}>
          {preventNumberBreaks(card.name)}
        </AppText>
        {!isCompact && <RowPills row={row} />}
        <RowRemarks row={row} />
      </View>
      {isCompact && (
        <View className="max-w-[45%] pl-2">
          <RowPills row={row} />
        </View>
      )}
    </Pressable>
  );
});

function RowPills({ row }: { row: ScriptRowSummary }): ReactElement {
  return (
    <View className="flex-row gap-1">
      <View className="shrink-0">
        <StatusPill label={HASH_LABELS[row.hash]} />
      </View>
      {row.situation !== "" && <StatusPill label={row.situation} tone="warning" />}
    </View>
  );
}

function RowRemarks({ row }: { row: ScriptRowSummary }): ReactElement | null {
  const { card, ownCall, notes } = row;
  if (!card.needsDrawing && !ownCall && !notes) return null;
  return (
    <AppText variant="caption" tone="muted" numberOfLines={1}>
      {card.needsDrawing && (
        <AppText variant="labelTiny" tone="warning">
          Needs drawing{ownCall || notes ? " · " : ""}
        </AppText>
      )}
      {ownCall ? (
        <AppText variant="labelTiny" tone="primary">
          Our call: {ownCall}
          {notes ? " · " : ""}
        </AppText>
      ) : null}
      {notes}
    </AppText>
  );
}
