import { useRemoveSelection } from "@/app/editor/bars/use-selection-actions";
import { useApplyEdit, useEditorStore } from "@/app/editor/EditorContext";
import { GRID_STEP } from "@/src/constants/field.constants";
import { nudgeTarget } from "@/src/domain/editor/commit-drag";
import { useKeyCommands } from "@/src/hooks/use-key-commands";
import type { Point } from "@/src/types/card.types";
import type { KeyPress } from "@/src/types/services.types";

const ARROW_DIRECTIONS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: 1 },
  ArrowDown: { x: 0, y: -1 },
};

/** In yards. */
const SHIFT_NUDGE_DISTANCE = 2;

/** Handles the keys for undo, redo, save, delete and nudge while no sheet is open. */
export function useEditorShortcuts(onSave: () => void): void {
  const store = useEditorStore();
  const applyEdit = useApplyEdit();
  const removeSelection = useRemoveSelection();

  function findCommand({ key, hasCommandKey, hasShiftKey }: KeyPress): (() => void) | undefined {
    const { undo, redo, selection, selectTarget } = store.getState();
    const commandsByKey: Record<string, () => void> = {
      z: hasShiftKey ? redo : undo,
      y: redo,
      s: onSave,
    };
    if (hasCommandKey) return commandsByKey[key];
    if (!selection) return undefined;
    if (key === "Delete" || key === "Backspace") return removeSelection;
    if (key === "Escape") return () => selectTarget(null);
    const direction = ARROW_DIRECTIONS[key];
    if (!direction) return undefined;
    const distance = hasShiftKey ? SHIFT_NUDGE_DISTANCE : GRID_STEP;
    const offset = { x: direction.x * distance, y: direction.y * distance };
    return () => applyEdit((card) => nudgeTarget(card, selection, offset));
  }

  useKeyCommands((keyPress) => {
    const { openSheet, dragTarget } = store.getState();
    return openSheet || dragTarget ? undefined : findCommand(keyPress);
  });
}
