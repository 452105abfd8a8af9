import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { CANVAS_GESTURE_ID } from "@/app/editor/canvas/use-canvas-gesture";
import { createLineupCard } from "@/test-support/editor-cards";
import { renderEditor } from "@/test-support/editor-driver";
import { findInvalidCaptures } from "@/test-support/worklet-captures";

/** These reach the JavaScript thread through `scheduleOnRN`, and are never called directly. */
const SCHEDULED_FUNCTION_NAMES = ["scheduleOnRN", "handlePhaseChange", "handleSnap"];

it("calls only worklets from the touch handlers", async () => {
  await renderEditor(createLineupCard());
  const { handlers } = getByGestureTestId(CANVAS_GESTURE_ID) as {
    handlers: Record<string, unknown>;
  };
  const names = ["onTouchesDown", "onTouchesMove", "onTouchesUp", "onTouchesCancelled"];
  const invalidCaptures = names.flatMap((name) =>
    findInvalidCaptures(handlers[name], name, SCHEDULED_FUNCTION_NAMES),
  );
  expect(invalidCaptures).toEqual([]);
});
