/**
 * On a phone a worklet runs in another JavaScript runtime, with only what its closure captured.
 * Jest runs it in this one, so these tests read the closures that the Babel plugin produced.
 */
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { isSharedValue } from "react-native-reanimated";

import { CANVAS_GESTURE_ID } from "@/app/editor/canvas/use-canvas-gesture";
import { moveTarget } from "@/src/domain/editor/drag-target";
import { buildLinePaths } from "@/src/domain/scene/line-paths";
import { buildPolylinePath } from "@/src/domain/scene/shape-paths";
import { buildZonePath } from "@/src/domain/scene/zone-primitives";
import { createLineupCard } from "@/test-support/editor-cards";
import { renderEditor } from "@/test-support/editor-driver";

/** These reach the JavaScript thread through `scheduleOnRN`, and are never called directly. */
const SCHEDULED_FUNCTION_NAMES = ["scheduleOnRN", "handlePhaseChange", "handleSnap"];

/** Lists captured functions that are no worklets, and values captured before their definition. */
function findInvalidCaptures(value: unknown, path: string): string[] {
  if (value === undefined) return [`${path} is undefined`];
  if (typeof value !== "function" || isSharedValue(value)) return [];
  const closure = (value as { __closure?: object }).__closure;
  if (!closure) return [`${path} is no worklet`];
  return Object.entries(closure)
    .filter(([name]) => !SCHEDULED_FUNCTION_NAMES.includes(name))
    .flatMap(([name, capturedValue]) => findInvalidCaptures(capturedValue, `${path} > ${name}`));
}

it("calls only worklets from the touch handlers", async () => {
  await renderEditor(createLineupCard());
  const { handlers } = getByGestureTestId(CANVAS_GESTURE_ID) as {
    handlers: Record<string, unknown>;
  };
  const names = ["onTouchesDown", "onTouchesMove", "onTouchesUp", "onTouchesCancelled"];
  expect(names.flatMap((name) => findInvalidCaptures(handlers[name], name))).toEqual([]);
});

it.each(Object.entries({ moveTarget, buildLinePaths, buildZonePath, buildPolylinePath }))(
  "calls only worklets from the drag overlay's %s",
  (name, worklet) => {
    expect(findInvalidCaptures(worklet, name)).toEqual([]);
  },
);
