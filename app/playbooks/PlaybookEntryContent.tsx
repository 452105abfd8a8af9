import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { IconButton } from "@/component/IconButton";
import { NeedsDrawingPill } from "@/component/library/NeedsDrawingPill";
import { RowThumbnail } from "@/component/library/RowThumbnail";
import { SidePill } from "@/component/SidePill";
import type { SectionReference } from "@/src/domain/playbooks/edit-playbook";
import type { PlaybookEntry } from "@/src/domain/playbooks/playbook-entries";
import type { CardSummary } from "@/src/types/storage.types";
import { formatCount } from "@/src/utils/format.util";

export const PLAYBOOK_ROW_HEIGHT = 80;

type PlaybookEntryContentProps = {
  entry: PlaybookEntry;
  onOpenMenu: (entry: PlaybookEntry) => void;
  onAddCards: (section: SectionReference) => void;
};

export const PlaybookEntryContent = memo(function PlaybookEntryContent(
  props: PlaybookEntryContentProps,
) {
  const { entry, onOpenMenu } = props;
  if (!entry.card) return <SectionHeading {...props} />;
  return <SectionCard card={entry.card} onOpenMenu={() => onOpenMenu(entry)} />;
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

function SectionCard({
  card,
  onOpenMenu,
}: {
  card: CardSummary;
  onOpenMenu: () => void;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-1 flex-row items-center">
      <Pressable
        role="button"
        aria-label={card.name}
        onPress={() => navigation.navigate("Editor", { cardId: card.id })}
        className="flex-1 flex-row items-center gap-2.5 self-stretch pl-2 hover:bg-background active:bg-primaryTint"
      >
        <RowThumbnail cardId={card.id} />
        <View className="flex-1 gap-0.5">
          <AppText variant="labelSmall" numberOfLines={2}>
            {card.name}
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
