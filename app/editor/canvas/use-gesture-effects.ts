import { selectionAsync } from "expo-haptics";
import { useMemo } from "react";
import { Platform } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import type { CanvasCamera } from "@/app/editor/canvas/use-canvas-camera";
import { useApplyEdit, useEditorStore } from "@/app/editor/EditorContext";
import { useServices } from "@/src/context/ServicesContext";
import { addLinePoint } from "@/src/domain/card/edit-line";
import { snapToField } from "@/src/domain/card/field-bounds";
import { commitDrag } from "@/src/domain/editor/commit-drag";
import { drawStroke } from "@/src/domain/editor/draw-stroke";
import type { GestureState } from "@/src/domain/editor/gesture-state";
import { findHitTarget, getTouchableDrawing } from "@/src/domain/editor/hit-test";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import type { Point } from "@/src/types/card.types";
import type { EditTarget } from "@/src/types/editor.types";

/** What the UI thread asks of the JavaScript thread. */
export type GestureEffects = {
  /** `isReleased` is false when `previous` was cancelled or has grown into `next`. */
  handlePhaseChange: (previous: GestureState, next: GestureState, isReleased: boolean) => void;
  handleSnap: () => void;
};

function playSnapHaptic(): void {
  // A browser offers only a 50 ms buzz, which runs together at the pace of a drag.
  if (Platform.OS === "web") return;
  // A device without a haptic engine rejects the call, which is no reason to stop a drag.
  selectionAsync().catch(() => undefined);
}

export function useGestureEffects(
  { liveCamera, startMoving, stopMoving }: CanvasCamera,
  stroke: SharedValue<Point[]>,
): GestureEffects {
  const store = useEditorStore();
  const applyEdit = useApplyEdit();
  const guardEdit = useEditGuard();
  const { createId } = useServices();

  return useMemo(() => {
    function handleTap(position: Point): void {
      const { card, lockedTeam, selection, tool, selectTarget } = store.getState();
      if (tool === "draw") return;
      const drawing = getTouchableDrawing(card, lockedTeam);
      const target = findHitTarget(drawing, selection, position, liveCamera.get().scale);
      if (target?.type === "line" && target.id === selection?.id) {
        applyEdit((current) => addLinePoint(current, target.id, snapToField(position)));
      }
      selectTarget(target?.type === "zoneCorner" ? selection : (target ?? null));
    }

    function startDrag(target: EditTarget): void {
      const isHandle = target.type === "linePoint" || target.type === "zoneCorner";
      store.setState({
        dragTarget: target,
        isMenuOpen: false,
        ...(!isHandle && { selection: target }),
      });
    }

    function completeGesture(gesture: GestureState): void {
      const { dragTarget, strokeKind } = store.getState();
      if (gesture.phase === "pointing") handleTap(gesture.origin);
      if (gesture.phase === "dragging" && dragTarget) {
        applyEdit((card) => commitDrag(card, dragTarget, gesture.position));
      }
      if (gesture.phase === "drawing") {
        const { scale } = liveCamera.get();
        const finishedStroke = {
          lineId: createId(),
          kind: strokeKind,
          points: gesture.stroke,
          scale,
        };
        applyEdit((card) => drawStroke(card, finishedStroke));
      }
    }

    return {
      handlePhaseChange(previous, next, isReleased) {
        if (isReleased) completeGesture(previous);
        if (previous.phase === "dragging") store.setState({ dragTarget: null });
        if (previous.phase === "drawing") stroke.set([]);
        if (previous.phase === "panning") stopMoving();
        if (next.phase === "dragging") guardEdit(() => startDrag(next.target));
        if (next.phase === "panning") startMoving();
      },
      handleSnap() {
        if (store.getState().dragTarget) playSnapHaptic();
      },
    };
  }, [store, applyEdit, guardEdit, createId, liveCamera, stroke, startMoving, stopMoving]);
}
