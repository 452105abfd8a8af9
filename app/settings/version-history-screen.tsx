import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RevisionPreview } from "@/app/settings/RevisionPreview";
import { AppText } from "@/component/AppText";
import { Button } from "@/component/Button";
import { EmptyState } from "@/component/EmptyState";
import { ErrorState } from "@/component/ErrorState";
import { Header } from "@/component/Header";
import { Panel } from "@/component/Panel";
import { Screen } from "@/component/Screen";
import { Skeleton } from "@/component/Skeleton";
import { StatusPill } from "@/component/StatusPill";
import { REVISION_RETENTION_DAYS } from "@/src/generated/limits.gen";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useRestoreRevision, useRevisions } from "@/src/hooks/use-revisions";
import { getErrorMessage } from "@/src/services/error-messages";
import type { DocumentRevision } from "@/src/services/sync/revisions";
import { showErrorToast, showToast } from "@/src/stores/toast.store";
import type { RootScreenProps } from "@/src/types/navigation.types";
import { formatDateTime } from "@/src/utils/date.util";

export function VersionHistoryScreen({
  navigation,
  route,
}: RootScreenProps<"VersionHistory">): ReactElement {
  const guardEdit = useEditGuard();
  const restoration = useRestoreRevision();

  function handleRestored(): void {
    showToast({ message: "Version restored." });
    navigation.goBack();
  }

  function handleRestore(revision: DocumentRevision): void {
    if (restoration.isPending) return;
    guardEdit(() =>
      restoration.mutate(revision, { onSuccess: handleRestored, onError: showErrorToast }),
    );
  }

  return (
    <Screen
      header={
        <Header
          title="Version history"
          subtitle={`Earlier versions, kept for ${REVISION_RETENTION_DAYS} days`}
          onBack={navigation.goBack}
        />
      }
    >
      <RevisionList documentId={route.params.documentId} onRestore={handleRestore} />
    </Screen>
  );
}

type RevisionListProps = { documentId: string; onRestore: (revision: DocumentRevision) => void };

function RevisionList({ documentId, onRestore }: RevisionListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const revisions = useRevisions(documentId);
  if (revisions.isPending) return <Skeleton shape="rows" />;
  if (revisions.isError) {
    return (
      <ErrorState
        title="Could not load the history"
        message={getErrorMessage(revisions.error)}
        onRetry={revisions.refetch}
      />
    );
  }
  if (revisions.data.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title="No earlier versions"
        message="Each time a change syncs, the version that it replaced is kept here."
      />
    );
  }
  return (
    <FlashList
      data={revisions.data}
      keyExtractor={(revision) => String(revision.id)}
      renderItem={({ item }) => <RevisionItem revision={item} onRestore={() => onRestore(item)} />}
      onEndReached={() => revisions.hasNextPage && revisions.fetchNextPage()}
      contentContainerStyle={{ padding: 16, paddingBottom: insets.bottom }}
    />
  );
}

type RevisionItemProps = { revision: DocumentRevision; onRestore: () => void };

function RevisionItem({
  revision: { document, reason },
  onRestore,
}: RevisionItemProps): ReactElement {
  return (
    <Panel className="mb-4 w-full max-w-xl gap-3 self-center p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="labelSmall" tone="secondary">
          {formatDateTime(document.updatedAt)}
        </AppText>
        {reason === "superseded" && <StatusPill label="Lost to a newer edit" tone="warning" />}
        {document.deleted && <StatusPill label="Deleted" tone="danger" />}
      </View>
      <RevisionPreview document={document} />
      {!document.deleted && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label="Restore this version"
          onPress={onRestore}
        />
      )}
    </Panel>
  );
}
