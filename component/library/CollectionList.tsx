import type { ReactElement } from "react";

import type { ButtonProps } from "@/component/Button";
import { EmptyState } from "@/component/EmptyState";
import { ErrorState } from "@/component/ErrorState";
import { FLOATING_BUTTON_CLEARANCE } from "@/component/FloatingButton";
import { IconButton } from "@/component/IconButton";
import { COLLECTION_LABELS } from "@/component/library/collection-labels";
import { PanelList } from "@/component/library/PanelList";
import { RowThumbnail } from "@/component/library/RowThumbnail";
import { useCollectionNavigation } from "@/component/library/use-collection-navigation";
import { useHasRowThumbnails } from "@/component/library/use-has-row-thumbnails";
import { ListRow } from "@/component/ListRow";
import { Skeleton } from "@/component/Skeleton";
import {
  getCollectionCardIds,
  type Collection,
  type CollectionKind,
} from "@/src/domain/library/collections";
import { getVisibleCards } from "@/src/domain/scripts/visible-rows";
import { useCardSummariesById } from "@/src/hooks/use-card-summaries-by-id";
import { useCurrentTime } from "@/src/hooks/use-current-time";
import { useCardSummaries, useDocuments } from "@/src/hooks/use-documents";
import { useIsFirstSyncLoading } from "@/src/hooks/use-first-sync";
import { capitalizeText, formatCount, formatRelativeTime } from "@/src/utils/format.util";
import { createSearchMatcher, normalizeText } from "@/src/utils/search.util";

type CollectionListProps = {
  kind: CollectionKind;
  query: string;
  emptyAction?: ButtonProps;
  onClearQuery: () => void;
  onOpenMenu: (collection: Collection) => void;
};

/** The coach's scripts or playbooks whose name matches `query`, or the state that replaces them. */
export function CollectionList(props: CollectionListProps): ReactElement {
  const { kind, query, emptyAction, onClearQuery, onOpenMenu } = props;
  const { title, icon, entryNoun, purpose } = COLLECTION_LABELS[kind];
  const { openCollection } = useCollectionNavigation(kind);
  const { data: collections, isError, refetch } = useDocuments(kind);
  const summaries = useCardSummaries();
  const cardsById = useCardSummariesById();
  const isFirstSyncLoading = useIsFirstSyncLoading();
  const hasThumbnails = useHasRowThumbnails();
  const now = useCurrentTime();

  function renderRow(collection: Collection): ReactElement {
    const cards = getVisibleCards(getCollectionCardIds(collection), cardsById);
    const time = capitalizeText(formatRelativeTime(collection.updatedAt, now));
    return (
      <ListRow
        title={collection.name}
        subtitle={`${formatCount(cards.length, entryNoun)} · ${time}`}
        leading={
          hasThumbnails && <RowThumbnail cardId={cards[0]?.id} icon={icon} className="-ml-1.5" />
        }
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={`Actions for ${collection.name}`}
            onPress={() => onOpenMenu(collection)}
          />
        }
        onPress={() => openCollection(collection.id)}
      />
    );
  }

  if (isError || summaries.isError) {
    return (
      <ErrorState
        title={`Could not load your ${kind}s`}
        onRetry={isError ? refetch : summaries.refetch}
      />
    );
  }
  if (!collections || summaries.isPending || (collections.length === 0 && isFirstSyncLoading)) {
    return <Skeleton shape="rows" />;
  }
  if (collections.length === 0) {
    return (
      <EmptyState
        icon={icon}
        title={`No ${kind}s yet — tap New\u00a0${title}.`}
        message={purpose}
        action={emptyAction}
      />
    );
  }
  const isMatch = createSearchMatcher(query);
  const matches = collections.filter(({ name }) => isMatch(normalizeText(name)));
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={`No ${kind}s match`}
        message="Check the spelling, or try fewer words."
        action={{ label: `Show all ${kind}s`, variant: "secondary", onPress: onClearQuery }}
      />
    );
  }
  return (
    <PanelList items={matches} renderRow={renderRow} bottomPadding={FLOATING_BUTTON_CLEARANCE} />
  );
}
