import {
  useApplyEdit,
  useEditorState,
  useEditorStore,
  useShowEditSheet,
} from "@/app/editor/EditorContext";
import {
  useSelectedLine,
  useSelectedPlayer,
  useSelectedZone,
} from "@/app/editor/use-selected-item";
import type { ToolIconName } from "@/component/rail/ToolIcon";
import {
  addLinePoint,
  MIN_LINE_POINT_COUNT,
  removeLine,
  toggleLineCorner,
} from "@/src/domain/card/edit-line";
import { clearAssignments, cycleShade } from "@/src/domain/card/edit-player";
import { updateZone } from "@/src/domain/card/edit-zone";
import { removeTarget } from "@/src/domain/editor/remove-target";
import { canShadeTeam } from "@/src/stores/editor.store";

export type SelectionAction = {
  label: string;
  icon: ToolIconName;
  onPress: () => void;
  isIconOnly?: boolean;
};

/** Returns a function that deletes the selection. A line stays selected when it loses a point. */
export function useRemoveSelection(): () => void {
  const store = useEditorStore();
  const applyEdit = useApplyEdit();
  return () => {
    const { selection } = store.getState();
    if (!selection) return;
    if (selection.type === "linePoint") {
      store.setState({ selection: { type: "line", id: selection.id } });
    }
    applyEdit((card) => removeTarget(card, selection));
  };
}

function createDeleteAction(label: string, onPress: () => void): SelectionAction {
  return { label, icon: "trash-outline", isIconOnly: true, onPress };
}

function usePlayerActions(): SelectionAction[] {
  const player = useSelectedPlayer();
  const hasAssignments = useEditorState(({ card }) =>
    [...card.lines, ...card.zones].some((item) => item.playerSlotId === player?.slotId),
  );
  const canShade = useEditorState((state) => canShadeTeam(state, player?.team));
  const applyEdit = useApplyEdit();
  const showEditSheet = useShowEditSheet();
  const removeSelection = useRemoveSelection();
  if (!player) return [];

  const { slotId, letter } = player;
  const shadeAction: SelectionAction = {
    label: "Shade",
    icon: "contrast",
    onPress: () => applyEdit((card) => cycleShade(card, slotId)),
  };
  const clearAction: SelectionAction = {
    label: "Clear lines",
    icon: "eraser",
    onPress: () => applyEdit((card) => clearAssignments(card, slotId)),
  };
  return [
    {
      label: `Edit ${letter}`,
      icon: "person-circle-outline",
      onPress: () => showEditSheet("player"),
    },
    ...(canShade ? [shadeAction] : []),
    ...(hasAssignments ? [clearAction] : []),
    createDeleteAction(`Remove ${letter}`, removeSelection),
  ];
}

function useLineActions(): SelectionAction[] {
  const line = useSelectedLine();
  const pointIndex = useEditorState(({ selection }) =>
    selection?.type === "linePoint" ? selection.pointIndex : undefined,
  );
  const applyEdit = useApplyEdit();
  const showEditSheet = useShowEditSheet();
  const removeSelection = useRemoveSelection();
  if (!line) return [];

  const actions: SelectionAction[] = [
    { label: "Style", icon: "color-palette-outline", onPress: () => showEditSheet("line") },
  ];
  if (pointIndex !== undefined && pointIndex > 0 && pointIndex < line.points.length - 1) {
    const isCurve = line.points[pointIndex]?.isCorner === false;
    actions.push({
      label: isCurve ? "Sharpen" : "Curve",
      icon: isCurve ? "corner" : "curve",
      onPress: () => applyEdit((card) => toggleLineCorner(card, line.id, pointIndex)),
    });
  }
  if (pointIndex !== undefined && line.points.length > MIN_LINE_POINT_COUNT) {
    actions.push({
      label: "Remove point",
      icon: "remove-circle-outline",
      onPress: removeSelection,
    });
  } else {
    const onPress = (): void => applyEdit((card) => addLinePoint(card, line.id));
    actions.push({ label: "Add point", icon: "add-circle-outline", onPress });
  }
  return [
    ...actions,
    createDeleteAction("Delete line", () => applyEdit((card) => removeLine(card, line.id))),
  ];
}

function useZoneActions(): SelectionAction[] {
  const zone = useSelectedZone();
  const applyEdit = useApplyEdit();
  const showEditSheet = useShowEditSheet();
  const removeSelection = useRemoveSelection();
  if (!zone) return [];

  const isOval = zone.shape === "ellipse";
  return [
    { label: "Label", icon: "text", onPress: () => showEditSheet("zone") },
    {
      label: isOval ? "Box" : "Oval",
      icon: isOval ? "square-outline" : "zone",
      onPress: () =>
        applyEdit((card) => updateZone(card, zone.id, { shape: isOval ? "rect" : "ellipse" })),
    },
    createDeleteAction("Delete zone", removeSelection),
  ];
}

export function useSelectionActions(): SelectionAction[] {
  return [...usePlayerActions(), ...useLineActions(), ...useZoneActions()];
}
