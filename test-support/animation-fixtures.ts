import type { AnimationTimeline } from "@/src/domain/animation/animation.types";
import { buildAnimationTimeline } from "@/src/domain/animation/build-animation-timeline";
import { getPlayerPositions } from "@/src/domain/animation/get-player-positions";
import { getLastKeyframe, getTrackPosition } from "@/src/domain/animation/track";
import type { Point } from "@/src/types/card.types";
import type { ActionLine, CardPlayer, Zone } from "@/src/types/document.types";
import { createTestLine, createTestPlayer } from "@/test-support/drawing-fixtures";

/** A player is on the defense when he lines up beyond the ball. */
export function placePlayer(slotId: string, role: string, x: number, y: number) {
  return createTestPlayer({ slotId, role, x, y, team: y > 0 ? "defense" : "offense" });
}

export function drawLine(
  playerSlotId: string | undefined,
  points: [number, number][],
  fields: Partial<ActionLine> = {},
) {
  return createTestLine({ playerSlotId, points: points.map(([x, y]) => ({ x, y })), ...fields });
}

function roundPoint({ x, y }: Point) {
  return { x: Math.round(x * 10) / 10 + 0, y: Math.round(y * 10) / 10 + 0 };
}

/** Reads `timeline` in seconds after the snap, to a tenth of a yard. The default is its end. */
export function inspectTimeline(timeline: AnimationTimeline) {
  const { snapSeconds, players, ballTrack } = timeline;
  const getTrack = (slotId: string) => players.find((player) => player.slotId === slotId)!.track;
  return {
    timeline,
    locatePlayer: (slotId: string, seconds = Infinity) =>
      roundPoint(
        getPlayerPositions(timeline, snapSeconds + seconds).find(
          (position) => position.slotId === slotId,
        )!,
      ),
    locateBall: (seconds = Infinity) =>
      roundPoint(getTrackPosition(ballTrack!, snapSeconds + seconds)),
    getFinishSeconds: (slotId: string) => getLastKeyframe(getTrack(slotId)).seconds - snapSeconds,
    getCrossingSeconds: (slotId: string, y: number) =>
      getTrack(slotId).find((keyframe) => keyframe.y >= y)!.seconds - snapSeconds,
  };
}

export function animateDrawing(players: CardPlayer[], lines: ActionLine[], zones: Zone[] = []) {
  return inspectTimeline(buildAnimationTimeline({ players, lines, zones }));
}
