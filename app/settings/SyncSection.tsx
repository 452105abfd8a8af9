import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import type { IconName } from "@/component/Icon";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { COLORS } from "@/src/constants/theme.constants";
import { useCurrentTime } from "@/src/hooks/use-current-time";
import { useSyncActions, useSyncStatus } from "@/src/hooks/use-sync-status";
import { getRejectionMessage } from "@/src/services/error-messages";
import type { SyncStatus } from "@/src/services/sync/sync-engine";
import { formatCount, formatRelativeTime } from "@/src/utils/format.util";

const MAX_LISTED_REJECTIONS = 20;

function describeSyncState({
  pendingCount,
  isOffline,
  failureCount,
  lastSyncedAt,
}: SyncStatus): string {
  if (pendingCount > 0) return formatCount(pendingCount, "pending change");
  if (isOffline) return "Offline";
  if (failureCount > 0) return "Could not sync";
  return lastSyncedAt ? "Everything is synced" : "Syncing";
}

function getSyncIcon(isOffline: boolean, isUpToDate: boolean): IconName {
  if (isOffline) return "cloud-offline-outline";
  return isUpToDate ? "cloud-done-outline" : "cloud-upload-outline";
}

export function SyncSection(): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { syncNow } = useSyncActions();
  const status = useSyncStatus();
  const { lastSyncedAt, rejectedDocuments, pendingCount, failureCount, isOffline } = status;
  const isUpToDate = pendingCount === 0 && failureCount === 0 && !isOffline;
  // A rejected document has its own row, which says how to send it again.
  const retryNotice = rejectedDocuments.length > 0 ? "" : " Chalkdeck keeps trying.";
  return (
    <ListSection
      title="Sync"
      footnote={isUpToDate ? undefined : `Your changes are safe on this device.${retryNotice}`}
    >
      <ListRow
        icon={getSyncIcon(isOffline, isUpToDate)}
        title={describeSyncState(status)}
        subtitle={
          lastSyncedAt ? `Last synced ${formatRelativeTime(lastSyncedAt, now)}` : "Not synced yet"
        }
      />
      {rejectedDocuments.slice(0, MAX_LISTED_REJECTIONS).map(({ id, name, rejectionCode }) => (
        <ListRow
          key={id}
          icon="warning-outline"
          isDestructive
          title={name ?? "A setting"}
          subtitle={`Did not sync. ${getRejectionMessage(rejectionCode)}`}
          onPress={
            rejectionCode === "limit_reached" ? () => navigation.navigate("CustomItems") : undefined
          }
        />
      ))}
      <ListRow
        icon="sync-outline"
        title="Sync now"
        isDisabled={status.isSyncing}
        trailing={
          status.isSyncing ? <ActivityIndicator color={COLORS.primary} aria-hidden /> : null
        }
        onPress={syncNow}
      />
    </ListSection>
  );
}
