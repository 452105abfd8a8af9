import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useEditorState } from "@/app/editor/EditorContext";
import { useSelectedPlayer } from "@/app/editor/use-selected-item";
import { RailButton } from "@/component/rail/RailButton";
import { getToolMenu } from "@/src/domain/editor/assignment-menu";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import type { EditorTool } from "@/src/types/editor.types";
import { capitalizeText } from "@/src/utils/format.util";

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <RailButton label="Back" icon="chevron-back" onPress={navigation.goBack} />;
}

/** Route and Block become Blitz and Stunt for a defender, and on a defensive card. */
export function ToolButton({ tool }: { tool: EditorTool }): ReactElement {
  const cardTeam = useEditorState(({ card }) => (card.side === "defense" ? "defense" : "offense"));
  const team = useSelectedPlayer()?.team ?? cardTeam;
  const isSelected = useEditorState((state) => state.tool === tool);
  const selectTool = useEditorState((state) => state.selectTool);
  const name = getToolMenu(tool, team) ?? tool;
  return (
    <RailButton
      label={capitalizeText(name)}
      icon={name}
      isSelected={isSelected}
      onPress={() => selectTool(tool)}
    />
  );
}

export function HistoryButtons(): ReactElement {
  const canUndo = useEditorState((state) => state.undoStack.length > 0);
  const canRedo = useEditorState((state) => state.redoStack.length > 0);
  const undo = useEditorState((state) => state.undo);
  const redo = useEditorState((state) => state.redo);
  return (
    <>
      <RailButton label="Undo" icon="arrow-undo-outline" isDisabled={!canUndo} onPress={undo} />
      <RailButton label="Redo" icon="arrow-redo-outline" isDisabled={!canRedo} onPress={redo} />
    </>
  );
}

type SaveButtonProps = { isSaved: boolean; onSave: () => void };

export function SaveButton({ isSaved, onSave }: SaveButtonProps): ReactElement {
  const navigation = useNavigation();
  const { canEdit } = useEntitlement();
  if (!canEdit) {
    return (
      <RailButton
        label="Locked"
        icon="lock-closed"
        onPress={() => navigation.navigate("Paywall")}
      />
    );
  }
  return isSaved ? (
    <RailButton label="Saved" icon="checkmark-done" onPress={onSave} />
  ) : (
    <RailButton label="Save" icon="checkmark" variant="primary" onPress={onSave} />
  );
}
