import { getPlayerPositions } from "@/src/domain/animation/get-player-positions";
import { moveTarget } from "@/src/domain/editor/drag-target";
import { buildLinePaths } from "@/src/domain/scene/line-paths";
import { buildPolylinePath } from "@/src/domain/scene/shape-paths";
import { buildZonePath } from "@/src/domain/scene/zone-primitives";
import { findInvalidCaptures } from "@/test-support/worklet-captures";

it.each(
  Object.entries({
    moveTarget,
    buildLinePaths,
    buildZonePath,
    buildPolylinePath,
    getPlayerPositions,
  }),
)("%s captures only worklets and defined values", (name, worklet) => {
  expect(findInvalidCaptures(worklet, name)).toEqual([]);
});
