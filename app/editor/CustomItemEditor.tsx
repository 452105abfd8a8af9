import { useNavigation } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";

import { HistoryButtons, SaveButton, ToolButton } from "@/app/editor/bars/EditorButtons";
import { CardPaper } from "@/app/editor/CardPaper";
import { useEditorState, useEditorStore, useShowEditSheet } from "@/app/editor/EditorContext";
import { EditorLayout } from "@/app/editor/EditorLayout";
import { LeaveDialog } from "@/app/editor/LeaveDialog";
import { DrawingSheets } from "@/app/editor/sheets/DrawingSheets";
import { NewCustomSheet } from "@/app/editor/sheets/NewCustomSheet";
import { useEditorDraft } from "@/app/editor/use-editor-draft";
import { useEditorShortcuts } from "@/app/editor/use-editor-shortcuts";
import { useUpdateCustom } from "@/app/editor/use-update-custom";
import { RailButton } from "@/component/rail/RailButton";
import { EDITOR_TOOLS } from "@/src/constants/editor.constants";
import { getCustomUsage, LIMIT_REACHED_MESSAGE } from "@/src/domain/customs/custom-limits";
import type { CustomItemRequest } from "@/src/domain/editor/custom-item-card";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { showToast } from "@/src/stores/toast.store";
import type { EditorTool } from "@/src/types/editor.types";

/** Returns a function that saves the item, or asks for a new item's name and resolves with `false`. */
function useSaveCustomItem({ kind, itemId }: CustomItemRequest): () => Promise<boolean> {
  const store = useEditorStore();
  const catalog = useCatalog();
  const { customLimit } = useEntitlement();
  const guardEdit = useEditGuard();
  const updateCustom = useUpdateCustom();

  async function saveItem(): Promise<boolean> {
    if (itemId !== undefined) {
      const isSaved = await updateCustom(kind, itemId);
      if (isSaved) store.getState().abandonChanges();
      return isSaved;
    }
    if (getCustomUsage(catalog, kind, customLimit).isAtLimit) {
      showToast({ tone: "danger", message: LIMIT_REACHED_MESSAGE });
    } else {
      store.getState().showSheet("newCustom");
    }
    return false;
  }

  return async () => guardEdit(saveItem) ?? false;
}

type CustomItemEditorProps = { cardId: string; request: CustomItemRequest };

export function CustomItemEditor({ cardId, request }: CustomItemEditorProps): ReactElement {
  const { kind, itemId, formationId } = request;
  const navigation = useNavigation();
  const catalog = useCatalog();
  const abandonChanges = useEditorState((state) => state.abandonChanges);
  const showEditSheet = useShowEditSheet();
  const saveItem = useSaveCustomItem(request);
  const isCreated = useRef(false);
  // Only a coverage stores lines and zones.
  const tools: EditorTool[] = kind === "coverage" ? EDITOR_TOOLS : ["select"];
  const opponent = catalog.getDisplayName("formation", formationId);
  const alignmentName = opponent ? `vs ${opponent}` : "Default alignment";

  async function handleSave(): Promise<void> {
    if (await saveItem()) navigation.goBack();
  }

  function handleCreated(): void {
    isCreated.current = true;
    abandonChanges();
  }

  useEditorDraft(cardId, request);
  useEditorShortcuts(handleSave);

  return (
    <>
      <EditorLayout
        saveButton={<SaveButton isSaved={false} onSave={handleSave} />}
        actions={<HistoryButtons />}
        tools={
          <>
            {tools.map((tool) => (
              <ToolButton key={tool} tool={tool} />
            ))}
            <RailButton
              label="Add"
              icon="person-add-outline"
              onPress={() => showEditSheet("addPlayer")}
            />
          </>
        }
      >
        <CardPaper
          title={itemId === undefined ? `New ${kind}` : catalog.getDisplayName(kind, itemId)}
          info={kind === "formation" ? "" : alignmentName}
        />
      </EditorLayout>
      <DrawingSheets />
      <NewCustomSheet
        kind={kind}
        onSaved={handleCreated}
        onHidden={() => isCreated.current && navigation.goBack()}
      />
      <LeaveDialog subject={kind} onSave={saveItem} />
    </>
  );
}
