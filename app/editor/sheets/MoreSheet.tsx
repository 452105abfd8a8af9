import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useEditorState, useSheetProps, useShowEditSheet } from "@/app/editor/EditorContext";
import { ActionSheet, type SheetAction } from "@/component/modal/ActionSheet";
import { hasUnsavedChanges } from "@/src/stores/editor.store";

type MoreSheetProps = { cardId: string; onSave: () => Promise<boolean> };

export function MoreSheet({ cardId, onSave }: MoreSheetProps): ReactElement {
  const navigation = useNavigation();
  const showSheet = useEditorState((state) => state.showSheet);
  const showEditSheet = useShowEditSheet();
  const saveNote = useEditorState(hasUnsavedChanges) ? "Saves the card first." : undefined;

  /** The screens that these actions open read the stored card. */
  async function navigateAfterSave(navigate: () => void): Promise<void> {
    if (await onSave()) navigate();
  }

  const actions: SheetAction[] = [
    {
      title: "Name, notes and tags",
      icon: "pricetag-outline",
      onPress: () => showSheet("details"),
    },
    { title: "Save as copy", icon: "copy-outline", onPress: () => showEditSheet("copy") },
    {
      title: "Save as custom",
      subtitle: "Reuse this formation, front or coverage.",
      icon: "bookmark-outline",
      onPress: () => showEditSheet("custom"),
    },
    {
      title: "Print",
      subtitle: saveNote,
      icon: "print-outline",
      onPress: () => navigateAfterSave(() => navigation.navigate("Print", { cardIds: [cardId] })),
    },
    {
      title: "Version history",
      subtitle: saveNote,
      icon: "time-outline",
      onPress: () =>
        navigateAfterSave(() => navigation.navigate("VersionHistory", { documentId: cardId })),
    },
  ];
  return <ActionSheet title="More" actions={actions} {...useSheetProps("more")} />;
}
