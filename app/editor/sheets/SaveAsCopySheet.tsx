import { useNavigation } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";

import { useEditorState, useEditorStore, useSheetProps } from "@/app/editor/EditorContext";
import { AppText } from "@/component/AppText";
import { NameSheet } from "@/component/modal/NameSheet";
import { useServices } from "@/src/context/ServicesContext";
import { getCopyName } from "@/src/domain/library/copy-name";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { showToast } from "@/src/stores/toast.store";
import type { RootScreenProps } from "@/src/types/navigation.types";

/** Saves what is on screen as a new card and goes on editing that one. */
export function SaveAsCopySheet(): ReactElement {
  const navigation = useNavigation<RootScreenProps<"Editor">["navigation"]>();
  const store = useEditorStore();
  const documents = useDocumentStore();
  const { createId } = useServices();
  const initialName = useEditorState(({ card, savedCard }) =>
    card.name === savedCard?.name ? getCopyName(card.name, [card.name]) : card.name,
  );
  const copyId = useRef<string>(null);

  async function handleSubmit(name: string): Promise<void> {
    // Without `callKey`, an imported call keeps finding the original.
    const { callKey: _callKey, ...content } = store.getState().card;
    const copy = await documents.saveDocument({ ...content, kind: "card", id: createId(), name });
    copyId.current = copy.id;
    store.getState().abandonChanges();
  }

  function handleHidden(): void {
    if (copyId.current === null) return;
    navigation.setParams({ cardId: copyId.current });
    showToast({ message: "Saved. You are now editing the copy." });
  }

  return (
    <NameSheet
      title="Save as copy"
      submitLabel="Save copy"
      initialName={initialName}
      maxLength={MAX_NAME_LENGTH}
      onSubmit={handleSubmit}
      onHidden={handleHidden}
      {...useSheetProps("copy")}
    >
      <AppText variant="bodySmall" tone="muted">
        Your changes go to the copy. The original stays as it was last saved.
      </AppText>
    </NameSheet>
  );
}
