import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { CardText } from "@/app/practice/CardText";
import { clampValue } from "@/src/domain/geometry/geometry.util";
import type { PracticeEntry } from "@/src/domain/practice/practice-entries";
import { measureText } from "@/src/domain/print/font-metrics";
import { HASH_LABELS } from "@/src/domain/scripts/hash-labels";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

export const CALL_BAR_HEIGHT = 54;
const MAX_CALL_FONT_SIZE = 38;
/** Two lines of this size fit the bar. */
const MIN_CALL_FONT_SIZE = 22;
/** Covers the difference between the font's metrics and a device's text engine. */
const CALL_WIDTH_RATIO = 0.96;
const DETAIL_FONT_SIZE = 24;
const SECOND_DETAIL_FONT_SIZE = 20;
const LONG_DETAIL_FONT_SIZE = 17;
const MAX_SHORT_DETAIL_LENGTH = 18;

type ScaledProps = { textScale: number };

/** The call shrinks to fit one line, then takes two, then truncates. */
function Call({ call, textScale }: ScaledProps & { call: string }): ReactElement {
  const [width, setWidth] = useState(0);
  const fittedSize = Math.floor(
    (width * CALL_WIDTH_RATIO) / measureText(call, "display", textScale),
  );
  const fontSize = clampValue(fittedSize, MIN_CALL_FONT_SIZE, MAX_CALL_FONT_SIZE) * textScale;
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <CardText role="heading" fontSize={fontSize} numberOfLines={2}>
        {call}
      </CardText>
    </View>
  );
}

function getDetailFontSize(text: string): number {
  return text.length > MAX_SHORT_DETAIL_LENGTH ? LONG_DETAIL_FONT_SIZE : DETAIL_FONT_SIZE;
}

/** A script's down and distance and hash, or a playbook's section. */
function Situation({ entry, textScale }: ScaledProps & { entry: PracticeEntry }): ReactElement {
  const { row, sectionTitle } = entry;
  const hashOrSection = row ? HASH_LABELS[row.hash] : (sectionTitle ?? "");
  return (
    <>
      {row?.situation ? (
        <CardText
          fontSize={getDetailFontSize(row.situation) * textScale}
          className="max-w-full shrink"
        >
          {row.situation}
        </CardText>
      ) : null}
      <CardText
        fontSize={
          (row?.situation ? SECOND_DETAIL_FONT_SIZE : getDetailFontSize(hashOrSection)) * textScale
        }
        tone="primary"
        className="max-w-full shrink-0"
      >
        {hashOrSection}
      </CardText>
    </>
  );
}

type CallBarProps = ScaledProps & { entry: PracticeEntry; entryCount: number; call: string };

/** The head of the card. In portrait the situation has a row of its own. */
export function CallBar({ entry, entryCount, call, textScale }: CallBarProps): ReactElement {
  const { isLandscape } = useWindowLayout();
  const height = CALL_BAR_HEIGHT * textScale;
  const situation = <Situation entry={entry} textScale={textScale} />;
  return (
    <View className="border-b-2 border-ink">
      <View className="flex-row items-center gap-3 pr-3" style={{ height }}>
        <View
          accessible
          aria-label={`Play ${entry.number} of ${entryCount}`}
          className="items-center justify-center self-stretch bg-accent px-2"
          style={{ minWidth: height }}
        >
          <CardText fontSize={30 * textScale} tone="night">
            {entry.number}
          </CardText>
          <CardText variant="labelTiny" fontSize={12 * textScale} tone="night">
            of {entryCount}
          </CardText>
        </View>
        <Call call={call} textScale={textScale} />
        {isLandscape && <View className="max-w-[30%] items-end">{situation}</View>}
      </View>
      {!isLandscape && (
        <View className="flex-row items-center justify-between gap-3 border-t border-border px-3 py-1.5">
          {situation}
        </View>
      )}
    </View>
  );
}
