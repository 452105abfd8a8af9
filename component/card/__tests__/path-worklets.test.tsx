import { getPlayerPositions } from "@/src/domain/animation/get-player-positions";
import { buildLinePaths } from "@/src/domain/scene/line-paths";
import { buildZonePath } from "@/src/domain/scene/zone-primitives";

/** Lists what a worklet captures, at any depth, that the UI thread could not use. */
function listUnusableCaptures(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (typeof value !== "function") return value === undefined ? [name] : [];
    return value.__workletHash ? listUnusableCaptures(value) : [name];
  });
}

it.each([
  ["buildLinePaths", buildLinePaths],
  ["buildZonePath", buildZonePath],
  ["getPlayerPositions", getPlayerPositions],
])("%s captures only worklets and defined values", (_name, worklet) => {
  expect(listUnusableCaptures(worklet)).toEqual([]);
});
