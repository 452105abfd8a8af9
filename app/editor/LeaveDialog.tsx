import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";

import { useEditorState, useEditorStore, useSheetProps } from "@/app/editor/EditorContext";
import { Dialog } from "@/component/modal/Dialog";
import { hasUnsavedChanges } from "@/src/stores/editor.store";

type LeaveDialogProps = {
  /** "card", "front"… */
  subject: string;
  /** Resolves with `false` if the editor has to stay open. */
  onSave: () => Promise<boolean>;
};

/** Asks before any navigation that would close the editor with unsaved changes. */
export function LeaveDialog({ subject, onSave }: LeaveDialogProps): ReactElement {
  const navigation = useNavigation();
  const store = useEditorStore();
  const sheetProps = useSheetProps("leave");
  const isNew = useEditorState((state) => state.savedCard === null);
  const blockedAction = useRef<NavigationAction>(null);
  const choice = useRef<"save" | "discard">(null);

  usePreventRemove(useEditorState(hasUnsavedChanges), ({ data: { action } }) => {
    // A save that leaves at once gets here before this component has rendered its result.
    if (!hasUnsavedChanges(store.getState())) return navigation.dispatch(action);
    blockedAction.current = action;
    store.getState().showSheet("leave");
  });

  function handleChoose(chosen: "save" | "discard"): void {
    choice.current = chosen;
    sheetProps.onClose();
  }

  // iOS cannot pop a screen while a modal on it is still closing.
  async function handleHidden(): Promise<void> {
    const chosen = choice.current;
    choice.current = null;
    if (chosen === "discard") store.getState().abandonChanges();
    const canLeave = chosen === "discard" || (chosen === "save" && (await onSave()));
    if (canLeave && blockedAction.current) navigation.dispatch(blockedAction.current);
  }

  return (
    <Dialog
      {...sheetProps}
      tone="warning"
      title={isNew ? `Save this ${subject}?` : "Save your changes?"}
      message={
        isNew
          ? `This ${subject} is not in your library yet.`
          : `What you changed on this ${subject} will be lost if you don't.`
      }
      onHidden={() => void handleHidden()}
      actions={[
        { label: isNew ? `Save ${subject}` : "Save changes", onPress: () => handleChoose("save") },
        { label: "Don't save", variant: "secondary", onPress: () => handleChoose("discard") },
        { label: "Keep editing", variant: "text", onPress: sheetProps.onClose },
      ]}
    />
  );
}
