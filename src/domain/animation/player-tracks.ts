/** Runs each player's own lines, as if he were alone on the field. */
import type { Track, TracksBySlotId } from "@/src/domain/animation/animation.types";
import type { PlayerAssignments } from "@/src/domain/animation/assignments";
import { runPath } from "@/src/domain/animation/run-path";
import { getAssignmentSpeed } from "@/src/domain/animation/speeds";
import { createKeyframe, getLastKeyframe, shiftTrack } from "@/src/domain/animation/track";

/** After a shift, the rules require the offense to be set for one second. */
const SET_SECONDS = 1;
/** How long a blocker stays on a block before he releases into his next line. */
const BLOCK_HOLD_SECONDS = 0.6;
/** The speed, in yards per second, that the man in motion carries into his assignment. */
const SNAP_SPEED = 4.5;

/** Returns the track of a player's motion, which ends at `endSeconds`. */
function runMotion(runner: PlayerAssignments, endSeconds: number, endSpeed: number): Track {
  const { player, motionPath } = runner;
  const topSpeed = getAssignmentSpeed(player, "motion");
  const track = runPath(createKeyframe(player, 0), motionPath, { topSpeed, endSpeed });
  return shiftTrack(track, endSeconds - getLastKeyframe(track).seconds);
}

function runAssignments(runner: PlayerAssignments, motion: Track, snapSpeed: number): Track {
  let start = createKeyframe(getLastKeyframe(motion), 0);
  const runs = runner.assignments.map(({ kind, path }, index) => {
    const topSpeed = getAssignmentSpeed(runner.player, kind);
    const run = runPath(start, path, { topSpeed, startSpeed: index === 0 ? snapSpeed : 0 });
    const end = getLastKeyframe(run);
    start = createKeyframe(end, end.seconds + (kind === "block" ? BLOCK_HOLD_SECONDS : 0));
    return run;
  });
  return [...motion, ...runs.flat()];
}

/**
 * Only one man may be moving at the snap. Of several, it is the one whose motion was drawn last,
 * unless he is the quarterback. The others shift first and are set.
 */
export function buildPlayerTracks(runners: PlayerAssignments[]): TracksBySlotId {
  const motionRunners = runners
    .filter(({ player, motionPath }) => player.team === "offense" && motionPath.length > 0)
    .sort((first, second) => first.motionLineIndex - second.motionLineIndex);
  const motionMan =
    motionRunners.findLast(({ player }) => player.role !== "quarterback") ?? motionRunners[0];
  const snapSpeed = motionMan?.assignments.length ? SNAP_SPEED : 0;
  const motionStartSeconds = motionMan ? runMotion(motionMan, 0, snapSpeed)[0]!.seconds : 0;

  return new Map(
    runners.map((runner) => {
      const isShifting = runner !== motionMan && motionRunners.includes(runner);
      const speed = runner === motionMan ? snapSpeed : 0;
      const motion = runMotion(runner, isShifting ? motionStartSeconds - SET_SECONDS : 0, speed);
      return [runner.player.slotId, runAssignments(runner, motion, speed)];
    }),
  );
}
