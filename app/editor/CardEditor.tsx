import type { ReactElement } from "react";

import { HistoryButtons, SaveButton, ToolButton } from "@/app/editor/bars/EditorButtons";
import { CardPaper } from "@/app/editor/CardPaper";
import { useApplyEdit, useEditorState, useShowEditSheet } from "@/app/editor/EditorContext";
import { EditorLayout } from "@/app/editor/EditorLayout";
import { PlayButton } from "@/app/editor/EditorPlayback";
import { LeaveDialog } from "@/app/editor/LeaveDialog";
import { DetailsSheet } from "@/app/editor/sheets/DetailsSheet";
import { DrawingSheets } from "@/app/editor/sheets/DrawingSheets";
import { FieldSheet } from "@/app/editor/sheets/FieldSheet";
import { LineupSheets } from "@/app/editor/sheets/LineupSheets";
import { MoreSheet } from "@/app/editor/sheets/MoreSheet";
import { SaveAsCopySheet } from "@/app/editor/sheets/SaveAsCopySheet";
import { SaveAsCustomSheets } from "@/app/editor/sheets/SaveAsCustomSheets";
import { useCardStorage } from "@/app/editor/use-card-storage";
import { useEditorDraft } from "@/app/editor/use-editor-draft";
import { useEditorShortcuts } from "@/app/editor/use-editor-shortcuts";
import { RailButton } from "@/component/rail/RailButton";
import { EDITOR_TOOLS } from "@/src/constants/editor.constants";
import { getCardInfo } from "@/src/domain/card/card-info";
import { flipCard } from "@/src/domain/card/flip-card";
import { useCatalog } from "@/src/hooks/use-catalog";
import { hasUnsavedChanges } from "@/src/stores/editor.store";

export function CardEditor({ cardId }: { cardId: string }): ReactElement {
  const catalog = useCatalog();
  const name = useEditorState((state) => state.card.name);
  const info = useEditorState(({ card }) =>
    card.fieldOptions.cardInfo ? getCardInfo(card, catalog) : "",
  );
  const isSaved = !useEditorState(hasUnsavedChanges);
  const showSheet = useEditorState((state) => state.showSheet);
  const showEditSheet = useShowEditSheet();
  const applyEdit = useApplyEdit();
  const saveCard = useCardStorage(cardId);
  useEditorDraft(cardId);
  useEditorShortcuts(saveCard);

  return (
    <>
      <EditorLayout
        saveButton={<SaveButton isSaved={isSaved} onSave={saveCard} />}
        tools={
          <>
            {EDITOR_TOOLS.map((tool) => (
              <ToolButton key={tool} tool={tool} />
            ))}
            <RailButton
              label="Lineup"
              icon="people-outline"
              onPress={() => showEditSheet("lineup")}
            />
          </>
        }
        actions={
          <>
            <HistoryButtons />
            <RailButton label="Flip" icon="flip" onPress={() => applyEdit(flipCard)} />
            <PlayButton />
            <RailButton
              label="Field"
              icon="options-outline"
              onPress={() => showEditSheet("field")}
            />
            <RailButton label="More" icon="ellipsis-horizontal" onPress={() => showSheet("more")} />
          </>
        }
      >
        <CardPaper title={name} info={info} onPressTitle={() => showSheet("details")} />
      </EditorLayout>
      <DrawingSheets />
      <LineupSheets />
      <FieldSheet />
      <DetailsSheet />
      <MoreSheet cardId={cardId} onSave={saveCard} />
      <SaveAsCopySheet />
      <SaveAsCustomSheets />
      <LeaveDialog subject="card" onSave={saveCard} />
    </>
  );
}
