import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { Banner } from "@/component/Banner";
import { Panel } from "@/component/Panel";
import { ProgressBar } from "@/component/ProgressBar";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useSyncActions, useSyncStatus } from "@/src/hooks/use-sync-status";
import type { DocumentReference, Progress } from "@/src/types/storage.types";
import { formatCount } from "@/src/utils/format.util";

/** What the coach should know about his plan and his sync, at the top of each library tab. */
export function StatusBanners(): ReactElement | null {
  const navigation = useNavigation();
  const { canEdit, tier } = useEntitlement();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const progress = useSyncStatus((status) => status.firstSyncProgress);
  const conflict = useSyncStatus((status) => status.conflicts[0]);
  const rejectedCount = useSyncStatus((status) => status.rejectedDocuments.length);
  if (canEdit && !isOffline && !progress && !conflict && rejectedCount === 0) return null;

  return (
    <View className="gap-2 px-4 pt-3">
      {!canEdit && (
        <Banner
          tone="warning"
          icon="lock-closed-outline"
          message={
            tier === "none"
              ? "Choose a plan to start drawing."
              : "Your plan has ended. You can still view and print."
          }
          action={{ label: "See plans", onPress: () => navigation.navigate("Paywall") }}
        />
      )}
      {isOffline && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message="Offline. Changes are saved on this device."
        />
      )}
      {conflict && <ConflictBanner conflict={conflict} />}
      {rejectedCount > 0 && (
        <Banner
          tone="danger"
          message={`${formatCount(rejectedCount, "change")} could not sync.`}
          action={{
            label: "Details",
            onPress: () => navigation.navigate("Tabs", { screen: "Settings" }),
          }}
        />
      )}
      {progress && <FirstSyncProgress {...progress} />}
    </View>
  );
}

function ConflictBanner({ conflict }: { conflict: DocumentReference }): ReactElement {
  const navigation = useNavigation();
  const { acknowledgeConflicts } = useSyncActions();
  const subject = conflict.name === null ? "A setting" : `“${conflict.name}”`;

  function handleReview(): void {
    void acknowledgeConflicts([conflict.id]);
    navigation.navigate("VersionHistory", { documentId: conflict.id });
  }

  return (
    <Banner
      icon="git-branch-outline"
      message={`${subject} was changed on two devices. The newer version was kept.`}
      action={{ label: "Review", onPress: handleReview }}
      onDismiss={() => void acknowledgeConflicts([conflict.id])}
    />
  );
}

function FirstSyncProgress({ completedCount, totalCount }: Progress): ReactElement {
  return (
    <Panel className="gap-2 p-3">
      <AppText variant="bodySmall">
        Downloading your library: {completedCount.toLocaleString("en-US")} of{" "}
        {formatCount(totalCount, "item")}
      </AppText>
      <ProgressBar label="Downloading your library" value={completedCount} maximum={totalCount} />
    </Panel>
  );
}
