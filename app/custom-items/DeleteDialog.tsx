import { useState, type ReactElement } from "react";

import type { CustomItem } from "@/app/custom-items/custom-item.util";
import { Dialog } from "@/component/modal/Dialog";

type DeleteDialogProps = {
  item: CustomItem;
  /** Runs once the dialog has closed, because iOS cannot pop a screen under a closing modal. */
  onHidden: (isConfirmed: boolean) => void;
};

/** Opens when it mounts, and confirms a deletion that cannot be undone. */
export function DeleteDialog({ item: { kind, name }, onHidden }: DeleteDialogProps): ReactElement {
  const [answer, setAnswer] = useState<"delete" | "keep">();
  return (
    <Dialog
      isVisible={answer === undefined}
      tone="danger"
      icon="trash-outline"
      title={`Delete “${name}”?`}
      message={`You have more ${kind}s than your plan allows, so this cannot be undone. Cards made from it keep their drawing.`}
      onClose={() => setAnswer("keep")}
      onHidden={() => onHidden(answer === "delete")}
      actions={[
        { label: `Delete ${kind}`, variant: "danger", onPress: () => setAnswer("delete") },
        { label: "Keep it", variant: "secondary", onPress: () => setAnswer("keep") },
      ]}
    />
  );
}
