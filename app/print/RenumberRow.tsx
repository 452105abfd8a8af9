import { useState, type ReactElement } from "react";

import { ListRow } from "@/component/ListRow";
import { Dialog } from "@/component/modal/Dialog";
import { Panel } from "@/component/Panel";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { showErrorToast } from "@/src/stores/toast.store";

export function RenumberRow({ onRenumber }: { onRenumber: () => Promise<void> }): ReactElement {
  const guardEdit = useEditGuard();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isConfirmed, setIsConfirmed] = useState(false);

  function handleConfirm(): void {
    setIsConfirmed(true);
    setIsConfirming(false);
  }

  // Renumbering removes this row, so it waits until the dialog is gone.
  function handleHidden(): void {
    if (!isConfirmed) return;
    setIsConfirmed(false);
    onRenumber().catch(showErrorToast);
  }

  return (
    <Panel>
      <ListRow
        icon="refresh"
        title="Renumber from 1"
        subtitle="Calls keep their band numbers until you do"
        onPress={() => guardEdit(() => setIsConfirming(true))}
      />
      <Dialog
        isVisible={isConfirming}
        tone="warning"
        title="Renumber the calls?"
        message="Wristbands and script sheets that you have already printed will no longer match."
        onClose={() => setIsConfirming(false)}
        onHidden={handleHidden}
        actions={[
          { label: "Renumber", onPress: handleConfirm },
          { label: "Cancel", variant: "secondary", onPress: () => setIsConfirming(false) },
        ]}
      />
    </Panel>
  );
}
