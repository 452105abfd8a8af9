import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import type { CardSelection } from "@/app/cards/use-card-selection";
import { HeaderButton } from "@/component/HeaderButton";
import { SearchHeader } from "@/component/library/SearchHeader";
import { ActionSheet, type SheetAction } from "@/component/modal/ActionSheet";
import { SearchField } from "@/component/SearchField";
import type { CardSortOrder } from "@/src/domain/library/card-sort";
import { areAllSelected } from "@/src/domain/library/selection";
import type { CardSearch } from "@/src/hooks/use-card-search";
import { useLibrarySubtitle } from "@/src/hooks/use-library-subtitle";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import { formatCount } from "@/src/utils/format.util";

const SORT_ORDERS: { order: CardSortOrder; title: string }[] = [
  { order: "updated", title: "Sort by last changed" },
  { order: "created", title: "Sort by newest" },
  { order: "name", title: "Sort by name" },
];

type CardsHeaderProps = { search: CardSearch; selection: CardSelection };

export function CardsHeader({ search, selection }: CardsHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { isShort, isLargeFont } = useWindowLayout();
  const subtitle = useLibrarySubtitle(search.summaries.data?.length, "card");
  const searchField = (
    <SearchField
      label={selection.selectedIds ? "Search cards" : "Search, or type a call"}
      value={search.query}
      onChangeText={search.setQuery}
    />
  );

  if (selection.selectedIds) {
    const resultIds = search.cards.map(({ id }) => id);
    return (
      <SearchHeader
        title={`${selection.selectedCards.length} selected`}
        subtitle={`of ${formatCount(search.allCards.length, "card")}`}
        onBack={selection.endSelection}
        searchField={searchField}
        actions={
          <HeaderButton
            isLabelVisible
            icon="checkmark-done"
            label={areAllSelected(selection.selectedIds, resultIds) ? "Select none" : "Select all"}
            onPress={() => selection.toggleCards(resultIds)}
          />
        }
      />
    );
  }
  return (
    <SearchHeader
      title="Cards"
      subtitle={subtitle}
      searchField={searchField}
      actions={
        <HeaderButton
          isLabelVisible={!(isShort && isLargeFont)}
          icon="grid-outline"
          label="Preset Cards"
          onPress={() => navigation.navigate("Presets")}
        />
      }
      searchActions={<ListOptionsButton search={search} selection={selection} />}
    />
  );
}

function ListOptionsButton({ search, selection }: CardsHeaderProps): ReactElement {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions: SheetAction[] = [
    {
      title: "Select cards",
      subtitle: "Add to a script or playbook, print or delete",
      icon: "checkmark-circle-outline",
      isDisabled: search.allCards.length === 0,
      onPress: () => selection.toggleCards([]),
    },
    ...SORT_ORDERS.map(({ order, title }): SheetAction => ({
      title,
      subtitle: order === search.sortOrder ? "Current order" : undefined,
      icon: order === search.sortOrder ? "radio-button-on" : "radio-button-off",
      onPress: () => search.setSortOrder(order),
    })),
    {
      title: "Recently deleted",
      icon: "trash-outline",
      onPress: () => navigation.navigate("RecentlyDeleted"),
    },
  ];
  return (
    <>
      <HeaderButton
        icon="ellipsis-horizontal"
        label="Select, sort and more"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title="Cards"
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
