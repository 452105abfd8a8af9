import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CardPrompts } from "@/app/cards/CardPrompts";
import { CardsHeader } from "@/app/cards/CardsHeader";
import { SelectionBar } from "@/app/cards/SelectionBar";
import { useCardActions } from "@/app/cards/use-card-actions";
import { useCardSelection } from "@/app/cards/use-card-selection";
import { DraftBanner } from "@/app/editor/DraftBanner";
import { LibraryCallPreview } from "@/component/calls/LibraryCallPreview";
import { useTypedCall } from "@/component/calls/use-typed-call";
import { EmptyState } from "@/component/EmptyState";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/component/FloatingButton";
import { CardFilterBar } from "@/component/library/CardFilterBar";
import { CardGrid } from "@/component/library/CardGrid";
import { CardTile } from "@/component/library/CardTile";
import { Screen } from "@/component/Screen";
import { ScrollContent } from "@/component/ScrollContent";
import { StatusBanners } from "@/component/StatusBanners";
import { isLikelyCall } from "@/src/domain/play-calls/parse-call";
import { useCardSearch } from "@/src/hooks/use-card-search";
import { useCurrentTime } from "@/src/hooks/use-current-time";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { CardSummary } from "@/src/types/storage.types";

export function CardsScreen(): ReactElement {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const { isShort } = useWindowLayout();
  const now = useCurrentTime();
  const search = useCardSearch();
  const selection = useCardSelection(search.allCards);
  const actions = useCardActions(selection.endSelection);
  const { selectedIds, selectedCards } = selection;
  const typedCall = useTypedCall(selectedIds ? "" : search.query);
  const hasResults = search.cards.length > 0;

  function renderTile(card: CardSummary): ReactElement {
    const toggleCard = (): void => selection.toggleCards([card.id]);
    const openCard = (): void => navigation.navigate("Editor", { cardId: card.id });
    return (
      <CardTile
        card={card}
        now={now}
        isSelected={selectedIds?.has(card.id)}
        onPress={selectedIds ? toggleCard : openCard}
        onLongPress={toggleCard}
        onOpenMenu={selectedIds ? undefined : () => actions.openMenu(card)}
      />
    );
  }

  const toolbar = (
    <>
      <StatusBanners />
      <DraftBanner />
      {search.allCards.length > 0 && <CardFilterBar search={search} />}
    </>
  );
  const header = <CardsHeader search={search} selection={selection} />;
  const callPreview = typedCall && isLikelyCall(typedCall.call) && (
    <LibraryCallPreview typedCall={typedCall} isCompact={hasResults} search={search} />
  );
  if (callPreview && !hasResults) {
    return (
      <Screen header={header}>
        {search.filter !== "all" && <CardFilterBar search={search} />}
        <ScrollContent>{callPreview}</ScrollContent>
      </Screen>
    );
  }
  const gridHeader = (
    <>
      {isShort && toolbar}
      {callPreview && <View className="px-4 pb-1">{callPreview}</View>}
    </>
  );
  return (
    <Screen header={header}>
      {!isShort && toolbar}
      <CardGrid
        search={search}
        header={gridHeader}
        renderTile={renderTile}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        emptyState={
          <EmptyState
            icon="albums-outline"
            title="No play cards yet — tap New Card."
            message="Draw a play from any formation or front, or start from one of more than 1,000 preset cards."
          />
        }
      />
      {selectedIds ? (
        <SelectionBar
          actions={actions.getBulkActions(selectedCards)}
          isDisabled={selectedCards.length === 0}
        />
      ) : (
        <FloatingButton
          label="New Card"
          onPress={() => guardEdit(() => navigation.navigate("NewCard"))}
        />
      )}
      <CardPrompts actions={actions} onAdded={selection.endSelection} />
    </Screen>
  );
}
