/** A kickoff has no snap. The kick takes its place, and the kicker's approach comes before it. */
import type { TracksBySlotId } from "@/src/domain/animation/animation.types";
import { flyPath, type BallLeg } from "@/src/domain/animation/ball-legs";
import { runPath } from "@/src/domain/animation/run-path";
import { ACCELERATION, getTopSpeed } from "@/src/domain/animation/speeds";
import {
  createKeyframe,
  delayAfterSnap,
  getLastKeyframe,
  isStationary,
  shiftTrack,
} from "@/src/domain/animation/track";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { getUnitVector, offsetPoint, sampleLine } from "@/src/domain/scene/line-curve";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { CardPlayer } from "@/src/types/document.types";

/** Yards behind the ball at which the kicker plants and the coverage is at the kick. */
const PLANT_DISTANCE = 1.2;
const ONSIDE_MARGIN = 1.8;

/** `path` starts at the tee. */
type FreeKick = { kicker: CardPlayer; path: Point[] };

/** Finds a kicker's ball flight on a card without a snapper. Its first corner is the tee. */
export function findFreeKick({ players, lines }: CardDrawing): FreeKick | undefined {
  if (players.some(({ role }) => role === "center")) return undefined;
  const kicker = players.find(({ role }) => role === "kicker");
  const flight = lines.find(
    ({ purpose, playerSlotId }) => purpose === "ballFlight" && playerSlotId === kicker?.slotId,
  );
  if (!kicker || !flight) return undefined;
  return { kicker, path: sampleLine(flight.points.slice(flight.points.length > 2 ? 1 : 0)) };
}

function approachTee(kicker: CardPlayer, tee: Point, tracks: TracksBySlotId): void {
  const hasOwnLine = !isStationary(tracks.get(kicker.slotId)!);
  if (hasOwnLine || getDistance(kicker, tee) <= PLANT_DISTANCE) return;
  const plant = offsetPoint(tee, getUnitVector(tee, kicker), PLANT_DISTANCE, 0);
  const topSpeed = getTopSpeed(kicker);
  const track = runPath(createKeyframe(kicker, 0), [plant], { topSpeed, endSpeed: topSpeed });
  tracks.set(kicker.slotId, shiftTrack(track, -getLastKeyframe(track).seconds));
}

/**
 * Players behind the tee get a running start that keeps them onside. Teammates ahead of it, as on
 * the pro kickoff, wait until the ball lands.
 */
export function planFreeKick(
  { kicker, path }: FreeKick,
  players: CardPlayer[],
  tracks: TracksBySlotId,
): BallLeg[] {
  const tee = path[0]!;
  const flight = flyPath(path, 0, "kick");
  for (const { slotId, team, y } of players) {
    if (team !== kicker.team || slotId === kicker.slotId) continue;
    const track = tracks.get(slotId)!;
    const headStartSeconds = Math.sqrt((2 * Math.max(0, tee.y - y - ONSIDE_MARGIN)) / ACCELERATION);
    tracks.set(
      slotId,
      y > tee.y
        ? delayAfterSnap(track, getLastKeyframe(flight).seconds)
        : shiftTrack(track, -headStartSeconds),
    );
  }
  approachTee(kicker, tee, tracks);
  return flight;
}
