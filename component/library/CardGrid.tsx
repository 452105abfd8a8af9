import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/component/EmptyState";
import { ErrorState } from "@/component/ErrorState";
import { Skeleton } from "@/component/Skeleton";
import { TileGrid } from "@/component/TileGrid";
import type { CardSearch } from "@/src/hooks/use-card-search";
import { useIsFirstSyncLoading } from "@/src/hooks/use-first-sync";
import type { CardSummary } from "@/src/types/storage.types";

type CardGridProps = {
  search: CardSearch;
  renderTile: (card: CardSummary) => ReactElement;
  /** Shown when the coach has no cards at all. */
  emptyState: ReactElement;
  /** Scrolls away with the tiles, and stays above any other state. */
  header?: ReactNode;
  bottomPadding?: number;
};

/** The results of a card search, or its loading, error, empty or no-results state. */
export function CardGrid(props: CardGridProps): ReactElement {
  const { search, renderTile, emptyState, header, bottomPadding } = props;
  if (search.cards.length === 0) {
    return (
      <>
        {header}
        <GridPlaceholder search={search} emptyState={emptyState} />
      </>
    );
  }
  return (
    <TileGrid
      items={search.cards}
      getKey={(card) => card.id}
      renderTile={renderTile}
      resetKey={`${search.filter}/${search.sortOrder}/${search.query}`}
      header={header ? <View className="-mx-3">{header}</View> : null}
      bottomPadding={bottomPadding}
    />
  );
}

function GridPlaceholder(props: Pick<CardGridProps, "search" | "emptyState">): ReactElement {
  const { summaries, allCards, setQuery, setFilter } = props.search;
  const isFirstSyncLoading = useIsFirstSyncLoading();

  function handleShowAll(): void {
    setQuery("");
    setFilter("all");
  }

  if (summaries.isError) {
    return <ErrorState title="Could not load your cards" onRetry={summaries.refetch} />;
  }
  if (allCards.length === 0) {
    return summaries.isPending || isFirstSyncLoading ? (
      <Skeleton shape="tiles" />
    ) : (
      props.emptyState
    );
  }
  return (
    <EmptyState
      icon="search"
      title="No cards match"
      message="Search looks in names, tags, notes, formations, fronts and coverages."
      action={{ label: "Show all cards", variant: "secondary", onPress: handleShowAll }}
    />
  );
}
