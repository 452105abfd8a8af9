import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RevisionPanel } from "@/app/settings/RevisionPanel";
import { Banner } from "@/component/Banner";
import { EmptyState } from "@/component/EmptyState";
import { ErrorState } from "@/component/ErrorState";
import { Header } from "@/component/Header";
import { Screen } from "@/component/Screen";
import { Skeleton } from "@/component/Skeleton";
import { COLORS } from "@/src/constants/theme.constants";
import { REVISION_RETENTION_DAYS } from "@/src/generated/limits.gen";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useRestoreRevision, useRevisions } from "@/src/hooks/use-revisions";
import { getErrorMessage } from "@/src/services/error-messages";
import type { DocumentRevision } from "@/src/services/sync/revisions";
import { showErrorToast, showToast } from "@/src/stores/toast.store";
import type { RootScreenProps } from "@/src/types/navigation.types";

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
      <RevisionList
        documentId={route.params.documentId}
        restoringId={restoration.isPending ? restoration.variables.id : undefined}
        onRestore={handleRestore}
      />
    </Screen>
  );
}

type RevisionListProps = {
  documentId: string;
  restoringId: number | undefined;
  onRestore: (revision: DocumentRevision) => void;
};

function RevisionList({ documentId, restoringId, onRestore }: RevisionListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const revisions = useRevisions(documentId);

  function handleEndReached(): void {
    const canFetch = revisions.hasNextPage && !revisions.isFetching && !revisions.isError;
    if (canFetch) void revisions.fetchNextPage();
  }

  if (revisions.isPending) return <Skeleton shape="rows" count={3} />;
  if (revisions.isLoadingError) {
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
  const footer = (
    <View className="w-full max-w-3xl self-center pb-4">
      {revisions.isFetchingNextPage && (
        <ActivityIndicator color={COLORS.primary} aria-label="Loading older versions" />
      )}
      {revisions.isFetchNextPageError && !revisions.isFetching && (
        <Banner
          tone="danger"
          message="Could not load the older versions."
          action={{ label: "Retry", onPress: revisions.fetchNextPage }}
        />
      )}
    </View>
  );
  return (
    <FlashList
      data={revisions.data}
      keyExtractor={(revision) => String(revision.id)}
      renderItem={({ item }) => (
        <RevisionPanel
          revision={item}
          isRestoring={item.id === restoringId}
          onRestore={() => onRestore(item)}
        />
      )}
      onEndReached={handleEndReached}
      ListFooterComponent={footer}
      contentContainerStyle={{ padding: 16, paddingBottom: insets.bottom }}
    />
  );
}
