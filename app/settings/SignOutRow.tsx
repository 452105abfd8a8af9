import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { ListRow } from "@/component/ListRow";
import { Dialog } from "@/component/modal/Dialog";
import { useSession } from "@/src/context/SessionContext";
import { useSyncStatus } from "@/src/hooks/use-sync-status";
import { showErrorToast } from "@/src/stores/toast.store";
import { formatCount } from "@/src/utils/format.util";

export function SignOutRow(): ReactElement {
  const navigation = useNavigation();
  const { signOut } = useSession();
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleSignOut(): void {
    setIsConfirming(false);
    // In a browser, the next sign-in opens the current URL.
    navigation.navigate("Tabs", { screen: "Cards" });
    signOut().catch(showErrorToast);
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        tone={pendingCount > 0 ? "warning" : "info"}
        icon="log-out-outline"
        title={
          pendingCount > 0
            ? `Sign out with ${formatCount(pendingCount, "pending change")}?`
            : "Sign out?"
        }
        message={
          pendingCount > 0
            ? "What has not synced stays only on this device until you sign in here again."
            : "Everything is synced. You need a connection to sign in again."
        }
        onClose={() => setIsConfirming(false)}
        actions={[
          { label: "Yes, sign out", onPress: handleSignOut },
          { label: "Stay signed in", variant: "secondary", onPress: () => setIsConfirming(false) },
        ]}
      />
    </>
  );
}
