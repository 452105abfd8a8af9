import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import { RowThumbnail } from "@/component/library/RowThumbnail";
import { Sheet } from "@/component/modal/Sheet";
import type { PracticeEntry } from "@/src/domain/practice/practice-entries";
import { HASH_LABELS } from "@/src/domain/scripts/hash-labels";

type EntryRowProps = { entry: PracticeEntry; isCurrent: boolean; onPress: () => void };

function EntryRow({ entry, isCurrent, onPress }: EntryRowProps): ReactElement {
  const { number, card, row, sectionTitle } = entry;
  const details = row
    ? [HASH_LABELS[row.hash], row.situation].filter(Boolean).join(" · ")
    : sectionTitle;
  return (
    <Pressable
      role="radio"
      aria-label={`Play ${number}: ${card.name}`}
      aria-checked={isCurrent}
      accessibilityHint={details}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 border-t border-border py-1.5 pl-2 pr-4 ${isCurrent ? "bg-primaryTint" : "hover:bg-background active:bg-primaryTint"}`}
    >
      <AppText variant="cardTitle" tone="primary" className="min-w-9 text-center">
        {number}
      </AppText>
      <RowThumbnail cardId={card.id} hash={row?.hash} />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {card.name}
        </AppText>
        <AppText variant="bodySmall" tone="secondary" numberOfLines={2}>
          {details}
        </AppText>
      </View>
      {isCurrent && <Icon name="checkmark-circle" color="primary" />}
    </Pressable>
  );
}

type EntryListSheetProps = {
  isVisible: boolean;
  title: string;
  entries: PracticeEntry[];
  currentIndex: number;
  onSelect: (index: number) => void;
  onClose: () => void;
};

/** Every play of the practice. It opens scrolled to the current one. */
export function EntryListSheet(props: EntryListSheetProps): ReactElement {
  const { isVisible, title, entries, currentIndex, onSelect, onClose } = props;
  function handleSelect(index: number): void {
    onSelect(index);
    onClose();
  }
  return (
    <Sheet isVisible={isVisible} title={title} layout="list" onClose={onClose}>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        initialScrollIndex={Math.max(0, currentIndex - 1)}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            isCurrent={index === currentIndex}
            onPress={() => handleSelect(index)}
          />
        )}
      />
    </Sheet>
  );
}
