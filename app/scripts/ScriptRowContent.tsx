import { memo, type ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { clamp } from "react-native-reanimated";

import { AppText } from "@/component/AppText";
import { RowThumbnail } from "@/component/library/RowThumbnail";
import { StatusPill } from "@/component/StatusPill";
import { HASH_LABELS } from "@/src/domain/scripts/hash-labels";
import type { VisibleRow } from "@/src/domain/scripts/visible-rows";
import type { CardSummary } from "@/src/types/storage.types";

export const SCRIPT_ROW_HEIGHT = 100;
/** The width of everything in a row but its thumbnail, with both pills uncut. */
const RESERVED_WIDTH = 284;
const MIN_THUMBNAIL_WIDTH = 72;
const MAX_THUMBNAIL_WIDTH = 128;
/** From this font scale, a row that is too narrow for both omits its thumbnail to fit its text. */
const LARGE_FONT_SCALE = 1.3;

export type ScriptRowSummary = VisibleRow<CardSummary>;

type ScriptRowContentProps = {
  row: ScriptRowSummary;
  /** Ahead of `row.seq` while a move is being saved. */
  sequenceNumber: number;
  onPress: (row: ScriptRowSummary) => void;
};

export const ScriptRowContent = memo(function ScriptRowContent(props: ScriptRowContentProps) {
  const { row, sequenceNumber, onPress } = props;
  const { card, hash, situation, ownCall, notes } = row;
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - RESERVED_WIDTH * fontScale;
  const hasThumbnail = fontScale < LARGE_FONT_SCALE || availableWidth >= MIN_THUMBNAIL_WIDTH;
  const thumbnailWidth = clamp(availableWidth, MIN_THUMBNAIL_WIDTH, MAX_THUMBNAIL_WIDTH);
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
      <View className="flex-1 gap-[3px] pl-2.5">
        <AppText variant="labelSmall" numberOfLines={2}>
          {card.name}
        </AppText>
        <View className="flex-row gap-1">
          <StatusPill label={HASH_LABELS[hash]} />
          {situation !== "" && <StatusPill label={situation} tone="warning" />}
        </View>
        <RowRemarks row={row} />
      </View>
    </Pressable>
  );
});

function RowRemarks({ row }: { row: ScriptRowSummary }): ReactElement | null {
  const { card, ownCall, notes } = row;
  if (!card.needsDrawing && !ownCall && !notes) return null;
  return (
    <AppText variant="caption" tone="muted" numberOfLines={1}>
      {card.needsDrawing && (
        <AppText variant="labelTiny" tone="danger">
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
