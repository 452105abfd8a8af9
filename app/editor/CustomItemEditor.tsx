import { useNavigation } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";

import { getAlignmentName, listItemAlignments } from "@/app/custom-items/custom-item.util";
import { HistoryButtons, SaveButton, ToolButton } from "@/app/editor/bars/EditorButtons";
import { CardPaper } from "@/app/editor/CardPaper";
import { useEditorState, useShowEditSheet } from "@/app/editor/EditorContext";
import { EditorLayout } from "@/app/editor/EditorLayout";
import { LeaveDialog } from "@/app/editor/LeaveDialog";
import { DrawingSheets } from "@/app/editor/sheets/DrawingSheets";
import { NewCustomSheet } from "@/app/editor/sheets/NewCustomSheet";
import { useEditorDraft } from "@/app/editor/use-editor-draft";
import { useEditorShortcuts } from "@/app/editor/use-editor-shortcuts";
import { useSaveCustomItem } from "@/app/editor/use-save-custom-item";
import { RailButton } from "@/component/rail/RailButton";
import { EDITOR_TOOLS } from "@/src/constants/editor.constants";
import type { Catalog } from "@/src/domain/catalog/catalog";
import type { CustomItemRequest } from "@/src/domain/editor/custom-item-card";
import { useCatalog } from "@/src/hooks/use-catalog";
import { hasUnsavedChanges } from "@/src/stores/editor.store";
import type { EditorTool } from "@/src/types/editor.types";

function getAlignmentTitle(
  { kind, formationId, frontId }: CustomItemRequest,
  catalog: Catalog,
): string {
  if (kind === "formation") return "";
  if (formationId === undefined) return "Default alignment";
  return getAlignmentName(catalog, {
    formationId,
    frontId: kind === "coverage" ? frontId : undefined,
  });
}

/** False for a new item, and for a new alignment of a stored item. */
function isStored(
  { kind, itemId, formationId, frontId }: CustomItemRequest,
  catalog: Catalog,
): boolean {
  if (itemId === undefined) return false;
  if (kind === "formation" || formationId === undefined) return true;
  return listItemAlignments(catalog, itemId).some(
    (alignment) => alignment.formationId === formationId && alignment.frontId === frontId,
  );
}

type CustomItemEditorProps = { cardId: string; request: CustomItemRequest };

export function CustomItemEditor({ cardId, request }: CustomItemEditorProps): ReactElement {
  const { kind, itemId } = request;
  const navigation = useNavigation();
  const catalog = useCatalog();
  const abandonChanges = useEditorState((state) => state.abandonChanges);
  const showEditSheet = useShowEditSheet();
  const saveItem = useSaveCustomItem(request);
  const isSaved = !useEditorState(hasUnsavedChanges) && isStored(request, catalog);
  const isCreated = useRef(false);
  // Only a coverage stores lines and zones.
  const tools: EditorTool[] = kind === "coverage" ? EDITOR_TOOLS : ["select"];

  async function handleSave(): Promise<void> {
    if (!isSaved && (await saveItem())) navigation.goBack();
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
        saveButton={<SaveButton isSaved={isSaved} onSave={handleSave} />}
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
          info={getAlignmentTitle(request, catalog)}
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
