import { useState, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { EmptyState } from "@/component/EmptyState";
import { ErrorState } from "@/component/ErrorState";
import { Header } from "@/component/Header";
import { COLLECTION_LABELS } from "@/component/library/collection-labels";
import { PanelList } from "@/component/library/PanelList";
import { RowThumbnail, SMALL_THUMBNAIL_WIDTH } from "@/component/library/RowThumbnail";
import { useHasRowThumbnails } from "@/component/library/use-has-row-thumbnails";
import { ListRow } from "@/component/ListRow";
import { Screen } from "@/component/Screen";
import { SegmentedControl } from "@/component/SegmentedControl";
import { Skeleton } from "@/component/Skeleton";
import { StatusBanners } from "@/component/StatusBanners";
import { useCurrentTime } from "@/src/hooks/use-current-time";
import { useDeletedDocuments, useDocumentStore } from "@/src/hooks/use-documents";
import { useIsFirstSyncLoading } from "@/src/hooks/use-first-sync";
import { useUndoableChange } from "@/src/hooks/use-save-change";
import type { RootScreenProps } from "@/src/types/navigation.types";
import type { DocumentReference } from "@/src/types/storage.types";
import { capitalizeText, formatRelativeTime } from "@/src/utils/format.util";

const KIND_OPTIONS = [
  { value: "card", label: "Cards" },
  { value: "script", label: "Scripts" },
  { value: "playbook", label: "Playbooks" },
] as const;

type DeletedKind = (typeof KIND_OPTIONS)[number]["value"];

export function RecentlyDeletedScreen(props: RootScreenProps<"RecentlyDeleted">): ReactElement {
  const { navigation, route } = props;
  // The parameter may come from a link, so an unknown value falls back to cards.
  const initialOption = KIND_OPTIONS.find(({ value }) => value === route.params?.kind);
  const [kind, setKind] = useState<DeletedKind>(initialOption?.value ?? "card");
  return (
    <Screen header={<Header title="Recently deleted" onBack={navigation.goBack} />}>
      <View className="w-full max-w-3xl self-center">
        <StatusBanners />
        <View className="px-4 pt-3">
          <SegmentedControl label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
        </View>
      </View>
      <DeletedList key={kind} kind={kind} />
    </Screen>
  );
}

function DeletedList({ kind }: { kind: DeletedKind }): ReactElement {
  const { data: documents, isError, refetch } = useDeletedDocuments(kind);
  const store = useDocumentStore();
  const saveUndoableChange = useUndoableChange();
  const hasThumbnails = useHasRowThumbnails() && kind === "card";
  const isFirstSyncLoading = useIsFirstSyncLoading();
  const now = useCurrentTime();

  function restoreDocument({ id, name }: DocumentReference): void {
    void saveUndoableChange({
      message: `Restored “${name}”`,
      save: () => store.restoreDocuments([id]),
      undo: () => store.deleteDocuments([id]),
    });
  }

  function renderRow(document: DocumentReference): ReactElement {
    return (
      <ListRow
        title={document.name ?? ""}
        subtitle={capitalizeText(formatRelativeTime(document.updatedAt, now))}
        icon={kind === "card" ? undefined : COLLECTION_LABELS[kind].icon}
        leading={
          hasThumbnails && (
            <RowThumbnail cardId={document.id} width={SMALL_THUMBNAIL_WIDTH} className="-ml-1.5" />
          )
        }
        trailing={
          <Pressable
            role="button"
            aria-label={`Restore ${document.name}`}
            onPress={() => restoreDocument(document)}
            className="min-h-11 justify-center px-1 hover:opacity-80 active:opacity-60"
          >
            <AppText variant="labelSmall" tone="primary">
              Restore
            </AppText>
          </Pressable>
        }
      />
    );
  }

  if (isError) return <ErrorState title={`Could not load deleted ${kind}s`} onRetry={refetch} />;
  if (!documents || (documents.length === 0 && isFirstSyncLoading))
    return <Skeleton shape="rows" />;
  if (documents.length === 0) {
    return (
      <EmptyState
        icon="trash-outline"
        title={`No deleted ${kind}s`}
        message={`A ${kind} that you delete stays here, so you can restore it later.`}
      />
    );
  }
  return <PanelList items={documents} renderRow={renderRow} bottomPadding={12} />;
}
