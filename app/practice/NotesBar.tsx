import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { CardText } from "@/app/practice/CardText";
import { Icon } from "@/component/Icon";
import { NeedsDrawingPill } from "@/component/library/NeedsDrawingPill";

const BAR_CLASSES = "flex-1 flex-row items-center gap-2 border-t border-borderStrong px-3";

type NotesBarProps = {
  notes: string[];
  /** Shown when there are no notes. */
  cardInfo: string;
  needsDrawing: boolean;
  textScale: number;
  onPress: () => void;
};

/** The foot of the card: two lines of notes, which a press opens in full. */
export function NotesBar(props: NotesBarProps): ReactElement | null {
  const { notes, cardInfo, needsDrawing, textScale, onPress } = props;
  const pill = needsDrawing && <NeedsDrawingPill />;
  if (notes.length === 0) {
    if (cardInfo === "" && !needsDrawing) return null;
    return (
      <View className={BAR_CLASSES}>
        {pill}
        <CardText fontSize={20 * textScale} tone="secondary" numberOfLines={2} className="flex-1">
          {cardInfo}
        </CardText>
      </View>
    );
  }
  const summary = notes.join(" · ").replace(/\s+/g, " ");
  return (
    <Pressable
      role="button"
      aria-label={`Notes: ${summary}`}
      onPress={() => onPress()}
      className={`${BAR_CLASSES} bg-warningTint hover:opacity-90 active:opacity-60`}
    >
      {pill}
      <CardText variant="label" fontSize={17 * textScale} numberOfLines={2} className="flex-1">
        {summary}
      </CardText>
      <Icon name="chevron-up" size={20} color="secondary" />
    </Pressable>
  );
}
