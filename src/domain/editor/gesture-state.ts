/** The canvas's gestures as a state machine. Every function runs on the UI thread. */
import { DRAG_START_DISTANCE } from "@/src/constants/editor.constants";
import { getOffset } from "@/src/domain/card/field-bounds";
import { toFieldPoint } from "@/src/domain/editor/camera";
import { getDropPosition } from "@/src/domain/editor/drag-target";
import { findHitTarget } from "@/src/domain/editor/hit-test";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import type { CardDrawing, Point, Size } from "@/src/types/card.types";
import type { Camera, EditTarget, Pointer } from "@/src/types/editor.types";

/** `origin`, `position` and `stroke` are in yards. `origin` is where the pointer went down. */
export type GestureState = { pointers: Pointer[] } & (
  | { phase: "idle" }
  | { phase: "pointing"; origin: Point }
  | { phase: "dragging"; origin: Point; target: EditTarget; position: Point }
  | { phase: "drawing"; stroke: Point[] }
  | { phase: "panning" }
);

export type GestureContext = {
  drawing: CardDrawing;
  selection: EditTarget | null;
  isDrawToolActive: boolean;
  camera: Camera;
  size: Size;
};

export const IDLE_GESTURE: GestureState = { phase: "idle", pointers: [] };

/** `pointers` holds every pointer that is down. A second one cancels the gesture and pans. */
export function pressPointers(pointers: Pointer[], context: GestureContext): GestureState {
  "worklet";
  const [pointer] = pointers;
  if (!pointer || pointers.length > 1) return { phase: "panning", pointers };
  return {
    phase: "pointing",
    pointers,
    origin: toFieldPoint(context.camera, context.size, pointer),
  };
}

function startGesture(origin: Point, pointers: Pointer[], context: GestureContext): GestureState {
  "worklet";
  if (context.isDrawToolActive) return { phase: "drawing", pointers, stroke: [origin] };
  const target = findHitTarget(context.drawing, context.selection, origin, context.camera.scale);
  if (!target) return { phase: "panning", pointers };
  return { phase: "dragging", pointers, origin, target, position: origin };
}

export function movePointers(
  state: GestureState,
  movedPointers: Pointer[],
  context: GestureContext,
): GestureState {
  "worklet";
  const pointers = state.pointers.map(
    (pointer) => movedPointers.find((moved) => moved.id === pointer.id) ?? pointer,
  );
  if (!pointers[0]) return state;
  const fieldPoint = toFieldPoint(context.camera, context.size, pointers[0]);
  const isStarting =
    state.phase === "pointing" &&
    getDistance(state.origin, fieldPoint) * context.camera.scale >= DRAG_START_DISTANCE;
  const current = isStarting ? startGesture(state.origin, pointers, context) : state;

  if (current.phase === "drawing") {
    return { ...current, pointers, stroke: [...current.stroke, fieldPoint] };
  }
  if (current.phase === "dragging") {
    const offset = getOffset(current.origin, fieldPoint);
    const position = getDropPosition(context.drawing, current.target, offset);
    return { ...current, pointers, position };
  }
  return { ...current, pointers };
}

export function releasePointers(state: GestureState, releasedPointers: Pointer[]): GestureState {
  "worklet";
  const pointers = state.pointers.filter(
    (pointer) => !releasedPointers.some((released) => released.id === pointer.id),
  );
  return pointers.length === 0 ? IDLE_GESTURE : { ...state, pointers };
}
