import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, MAX_BAR_FONT_SCALE } from "@/component/AppText";
import { Banner } from "@/component/Banner";
import { Icon } from "@/component/Icon";
import { Panel } from "@/component/Panel";
import { ProgressBar } from "@/component/ProgressBar";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useSyncActions, useSyncStatus } from "@/src/hooks/use-sync-status";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { DocumentReference, Progress } from "@/src/types/storage.types";
import { formatCount } from "@/src/utils/format.util";

const OFFLINE_MESSAGE = "Offline. Changes are saved on this device.";

/** What the coach should know about the plan and the sync, at the top of a library screen. */
export function StatusBanners(): ReactElement {
  const navigation = useNavigation();
  const { isShort } = useWindowLayout();
  const { canEdit } = useEntitlement();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const progress = useSyncStatus((status) => status.firstSyncProgress);
  const conflict = useSyncStatus((status) => status.conflicts[0]);
  const rejectedCount = useSyncStatus((status) => status.rejectedDocuments.length);
  const hasOfflineBanner = isOffline && !isShort;
  const hasBanner = !canEdit || hasOfflineBanner || conflict || rejectedCount > 0 || progress;

  return (
    <>
      {isOffline && isShort && <OfflineStrip />}
      {hasBanner && (
        <View className={`gap-2 px-4 ${isShort ? "pt-2" : "pt-3"}`}>
          {!canEdit && <PlanBanner />}
          {hasOfflineBanner && (
            <Banner tone="neutral" icon="cloud-offline-outline" message={OFFLINE_MESSAGE} />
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
      )}
    </>
  );
}

/** The offline notice of a short window, where a banner would take the height of a list row. */
function OfflineStrip(): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5 px-4 pt-1.5">
      <Icon name="cloud-offline-outline" size={16} color="secondary" />
      <AppText
        aria-live="polite"
        variant="labelTiny"
        tone="secondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {OFFLINE_MESSAGE}
      </AppText>
    </View>
  );
}

function PlanBanner(): ReactElement {
  const navigation = useNavigation();
  const { tier } = useEntitlement();
  return (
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
