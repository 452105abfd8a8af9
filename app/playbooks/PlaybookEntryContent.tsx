import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { IconButton } from "@/component/IconButton";
import { NeedsDrawingPill } from "@/component/library/NeedsDrawingPill";
import { RowThumbnail, SMALL_THUMBNAIL_WIDTH } from "@/component/library/RowThumbnail";
import { useHasRowThumbnails } from "@/component/library/use-has-row-thumbnails";
import { SidePill } from "@/component/SidePill";
import type { SectionReference } from "@/src/domain/playbooks/edit-playbook";
import type { PlaybookEntry } from "@/src/domain/playbooks/playbook-entries";
import type { CardSummary } from "@/src/types/storage.types";
import { formatCount, preventNumberBreaks } from "@/src/utils/format.util";

export const PLAYBOOK_ROW_HEIGHT = 84;

type PlaybookEntryContentProps = {
  entry: PlaybookEntry;
  /** Fits `COMPACT_ROW_HEIGHT`, with a card's pill beside its name. */
  isCompact: boolean;
  onOpenMenu: (entry: PlaybookEntry) => void;
  onAddCards: (section: SectionReference) => void;
};

export const PlaybookEntryContent = memo(function PlaybookEntryContent(
  props: PlaybookEntryContentProps,
) {
  const { entry, isCompact, onOpenMenu } = props;
  if (!entry.card) return <SectionHeading {...props} />;
  return (
    <SectionCard card={entry.card} isCompact={isCompact} onOpenMenu={() => onOpenMenu(entry)} />
  );
});

function SectionHeading({
  entry,
  onOpenMenu,
  onAddCards,
}: PlaybookEntryContentProps): ReactElement {
  const { title, cards } = entry.section;
  return (
    <View className="flex-1 flex-row items-end pb-0.5 pl-1">
      <View className="flex-1">
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="bodySmall" tone="muted" numberOfLines={1}>
          {cards.length === 0 ? "Tap + or drag a card here" : formatCount(cards.length, "card")}
        </AppText>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for section ${title}`}
        onPress={() => onOpenMenu(entry)}
      />
      <IconButton
        icon="add-circle"
        color="primary"
        label={`Add cards to ${title}`}
        onPress={() => onAddCards(entry.section)}
      />
    </View>
  );
}

type SectionCardProps = { card: CardSummary; isCompact: boolean; onOpenMenu: () => void };

function SectionCard({ card, isCompact, onOpenMenu }: SectionCardProps): ReactElement {
  const navigation = useNavigation();
  const hasThumbnail = useHasRowThumbnails();
  return (
    <View className="flex-1 flex-row items-center">
      <Pressable
        role="button"
        aria-label={card.name}
        onPress={() => navigation.navigate("Editor", { cardId: card.id })}
        className="flex-1 flex-row items-center gap-2.5 self-stretch pl-2.5 hover:bg-background active:bg-primaryTint"
      >
        {hasThumbnail && (
          <RowThumbnail cardId={card.id} width={isCompact ? SMALL_THUMBNAIL_WIDTH : undefined} />
        )}
        <View
          className={`flex-1 ${isCompact ? "flex-row items-center justify-between gap-2" : "gap-0.5"}`}
        >
          <AppText variant="labelSmall" numberOfLines={2} className="shrink">
            {preventNumberBreaks(card.name)}
          </AppText>
          <View className="flex-row">
            {card.needsDrawing ? <NeedsDrawingPill /> : <SidePill side={card.side} />}
          </View>
        </View>
      </Pressable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for ${card.name}`}
        onPress={onOpenMenu}
      />
    </View>
  );
}
