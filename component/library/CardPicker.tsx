import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "@/component/Button";
import { EmptyState } from "@/component/EmptyState";
import { CardFilterBar } from "@/component/library/CardFilterBar";
import { CardGrid } from "@/component/library/CardGrid";
import { CardTile } from "@/component/library/CardTile";
import { SearchField } from "@/component/SearchField";
import { areAllSelected, toggleIds } from "@/src/domain/library/selection";
import { useCardSearch } from "@/src/hooks/use-card-search";
import { useCurrentTime } from "@/src/hooks/use-current-time";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type CardPickerProps = {
  /** In the order of selection. Ids that are not those of the coach's cards are kept as they are. */
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
  /** Offered when the coach has no cards. */
  emptyAction?: ButtonProps;
};

/** A searchable multi-select grid of the coach's cards. It fills a `Sheet` with the list layout. */
export function CardPicker({ selectedIds, onChange, emptyAction }: CardPickerProps): ReactElement {
  const search = useCardSearch();
  const now = useCurrentTime();
  const { isShort } = useWindowLayout();
  const resultIds = search.cards.map((card) => card.id);
  const hasCards = search.allCards.length > 0;
  // In a short window the filters scroll with the cards, and make way for "No cards match".
  const hasFilterHeader = isShort && hasCards && (resultIds.length > 0 || search.query === "");
  return (
    <>
      {hasCards && (
        <View className="min-h-[52px] flex-row items-center pl-4">
          <View className="flex-1">
            <SearchField
              surface="paper"
              label="Search my cards"
              value={search.query}
              onChangeText={search.setQuery}
            />
          </View>
          <Button
            variant="text"
            label={areAllSelected(selectedIds, resultIds) ? "Select none" : "Select all"}
            isDisabled={resultIds.length === 0}
            onPress={() => onChange(toggleIds(selectedIds, resultIds))}
          />
        </View>
      )}
      {hasCards && !isShort && <CardFilterBar search={search} />}
      <CardGrid
        search={search}
        header={hasFilterHeader && <CardFilterBar search={search} />}
        renderTile={(card) => (
          <CardTile
            card={card}
            now={now}
            isSelected={selectedIds.has(card.id)}
            onPress={() => onChange(toggleIds(selectedIds, [card.id]))}
          />
        )}
        emptyState={
          <EmptyState
            icon="albums-outline"
            title="You have no cards yet"
            message="Cards that you draw or copy from the presets show here."
            action={emptyAction}
          />
        }
      />
    </>
  );
}
