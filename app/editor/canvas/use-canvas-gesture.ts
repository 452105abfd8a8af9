import { useEffect, useMemo } from "react";
import { Gesture, type GestureTouchEvent, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { CanvasCamera } from "@/app/editor/canvas/use-canvas-camera";
import { useGestureEffects } from "@/app/editor/canvas/use-gesture-effects";
import { useEditorState } from "@/app/editor/EditorContext";
import { followPointers } from "@/src/domain/editor/camera";
import {
  IDLE_GESTURE,
  movePointers,
  pressPointers,
  releasePointers,
  type GestureContext,
  type GestureState,
} from "@/src/domain/editor/gesture-state";
import { getTouchableDrawing } from "@/src/domain/editor/hit-test";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import type { Point } from "@/src/types/card.types";

export const CANVAS_GESTURE_ID = "card-canvas";

type CanvasGesture = {
  gesture: PanGesture;
  /** Where the dragged item would land, in yards. It changes only from grid position to position. */
  dragPosition: SharedValue<Point>;
  stroke: SharedValue<Point[]>;
};

type EditorSnapshot = Omit<GestureContext, "camera" | "size">;

/** Mirrors to the UI thread the part of the editor's state that a gesture reads. */
function useEditorSnapshot(): SharedValue<EditorSnapshot> {
  const card = useEditorState((state) => state.card);
  const lockedTeam = useEditorState((state) => state.lockedTeam);
  const selection = useEditorState((state) => state.selection);
  const isDrawToolActive = useEditorState((state) => state.tool === "draw");
  const snapshot = useMemo(
    () => ({ drawing: getTouchableDrawing(card, lockedTeam), selection, isDrawToolActive }),
    [card, lockedTeam, selection, isDrawToolActive],
  );
  const sharedSnapshot = useSharedValue(snapshot);
  useEffect(() => sharedSnapshot.set(snapshot), [sharedSnapshot, snapshot]);
  return sharedSnapshot;
}

/**
 * Feeds touches to the gesture state machine on the UI thread. The pan recognizer only carries the
 * touches: separate tap, pan and pinch recognizers treat a second finger differently per platform.
 */
export function useCanvasGesture(canvasCamera: CanvasCamera): CanvasGesture {
  const { liveCamera, limits } = canvasCamera;
  const snapshot = useEditorSnapshot();
  const state = useSharedValue(IDLE_GESTURE);
  const dragPosition = useSharedValue<Point>({ x: 0, y: 0 });
  const stroke = useSharedValue<Point[]>([]);
  const { handlePhaseChange, handleSnap } = useGestureEffects(canvasCamera, stroke);

  const gesture = useMemo(() => {
    function getContext(): GestureContext {
      "worklet";
      return { ...snapshot.get(), camera: liveCamera.get(), size: limits.size };
    }

    function enterState(next: GestureState, isReleased: boolean): void {
      "worklet";
      const previous = state.get();
      state.set(next);
      if (previous.phase !== next.phase) {
        scheduleOnRN(handlePhaseChange, previous, next, isReleased);
      }
    }

    function handleTouchesMove(event: GestureTouchEvent): void {
      "worklet";
      const previous = state.get();
      const next = movePointers(previous, event.changedTouches, getContext());
      if (next.phase === "panning") {
        liveCamera.set(followPointers(liveCamera.get(), limits, previous.pointers, next.pointers));
      }
      if (next.phase === "drawing") stroke.set(next.stroke);
      if (next.phase === "dragging" && getDistance(next.position, dragPosition.get()) > 0) {
        dragPosition.set(next.position);
        scheduleOnRN(handleSnap);
      }
      enterState(next, false);
    }

    return Gesture.Pan()
      .withTestId(CANVAS_GESTURE_ID)
      .minDistance(1)
      .onTouchesDown((event) => {
        "worklet";
        enterState(pressPointers(event.allTouches, getContext()), false);
      })
      .onTouchesMove(handleTouchesMove)
      .onTouchesUp((event) => {
        "worklet";
        enterState(releasePointers(state.get(), event.changedTouches), true);
      })
      .onTouchesCancelled(() => {
        "worklet";
        enterState(IDLE_GESTURE, false);
      });
  }, [snapshot, state, dragPosition, stroke, liveCamera, limits, handlePhaseChange, handleSnap]);

  return { gesture, dragPosition, stroke };
}
