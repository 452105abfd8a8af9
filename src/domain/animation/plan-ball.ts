/** Decides who has the ball when, and delays the players who must wait for it. */
import type { Keyframe, TracksBySlotId } from "@/src/domain/animation/animation.types";
import { getEngagedPosition, type PlayerAssignments } from "@/src/domain/animation/assignments";
import {
  flyPath,
  getFlightSeconds,
  type BallLeg,
  type Possession,
} from "@/src/domain/animation/ball-legs";
import { runPath } from "@/src/domain/animation/run-path";
import { getTopSpeed } from "@/src/domain/animation/speeds";
import {
  createKeyframe,
  delayAfterSnap,
  findNearestKeyframe,
  getKeyframeAt,
  getLastKeyframe,
  getTrackPosition,
  truncateTrack,
} from "@/src/domain/animation/track";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import { sampleLine } from "@/src/domain/scene/line-curve";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine, CardPlayer } from "@/src/types/document.types";

/** A player within this many yards of an end of a flight throws, kicks or catches it. */
const MAX_REACH = 2.5;
/** The least time between receiving the ball and letting it go. */
const HANDLING_SECONDS = { toss: 0.2, kick: 0.9 };

/** `holder` is the last of `legs` until the ball is dead. */
type BallPlan = {
  runners: PlayerAssignments[];
  tracks: TracksBySlotId;
  legs: BallLeg[];
  holder?: Possession;
};

function givePossession(plan: BallPlan, slotId: string, startSeconds: number): void {
  plan.holder = { slotId, startSeconds };
  plan.legs.push(plan.holder);
}

function findRunner(plan: BallPlan, slotId: string | undefined): PlayerAssignments | undefined {
  return plan.runners.find(({ player }) => player.slotId === slotId);
}

function delayPlayer({ tracks }: BallPlan, slotId: string, delaySeconds: number): void {
  tracks.set(slotId, delayAfterSnap(tracks.get(slotId)!, delaySeconds));
}

/** Takes a quarterback to the back at `mesh`, and from there into the second half of his fake. */
function meetBack(
  plan: BallPlan,
  { player, assignments }: PlayerAssignments,
  mesh: Keyframe,
): void {
  const track = truncateTrack(plan.tracks.get(player.slotId)!, 0);
  const start = getLastKeyframe(track);
  const speeds = { topSpeed: getTopSpeed(player) };
  const isInReach = getDistance(start, mesh) <= MAX_REACH;
  const approach = runPath(start, isInReach ? [] : [getEngagedPosition(start, mesh)], speeds);
  const arrival = getLastKeyframe(approach);
  const fakePath = assignments.flatMap(({ path }) => path);
  const fake = runPath(
    createKeyframe(arrival, Math.max(arrival.seconds, mesh.seconds)),
    isInReach ? fakePath : fakePath.slice(Math.floor(fakePath.length / 2)),
    speeds,
  );
  plan.tracks.set(player.slotId, [...track, ...approach, ...fake]);
}

/** The exchange is where the back passes the holder, who carries out his fake only afterward. */
function handOff(plan: BallPlan, holder: Possession, backSlotId: string): void {
  const origin = getTrackPosition(plan.tracks.get(holder.slotId)!, 0);
  const mesh = findNearestKeyframe(plan.tracks.get(backSlotId)!, origin, holder.startSeconds);
  const runner = findRunner(plan, holder.slotId)!;
  if (runner.assignments[0]?.purpose === "fake") meetBack(plan, runner, mesh);
  const holderPosition = getTrackPosition(plan.tracks.get(holder.slotId)!, mesh.seconds);
  const exchangeSeconds = getFlightSeconds([holderPosition, mesh], "toss");
  holder.endSeconds = Math.max(holder.startSeconds, mesh.seconds - exchangeSeconds);
  givePossession(plan, backSlotId, holder.endSeconds + exchangeSeconds);
}

type Catch = { slotId: string; keyframe: Keyframe };

function findCatch(plan: BallPlan, passer: CardPlayer, catchPoint: Point): Catch | undefined {
  const catches = plan.runners
    .filter(({ player }) => player !== passer && player.team === passer.team)
    .filter(({ assignments }) => assignments.at(-1)?.kind !== "block")
    .map(({ player: { slotId } }) => ({
      slotId,
      keyframe: findNearestKeyframe(plan.tracks.get(slotId)!, catchPoint, 0),
    }))
    .filter(({ keyframe }) => getDistance(keyframe, catchPoint) <= MAX_REACH);
  return findLowestCost(catches, ({ keyframe }) => getDistance(keyframe, catchPoint));
}

/** Returns when the holder, and the kicker for whom he holds, have come to `origin`. */
function getReadySeconds(plan: BallPlan, holder: Possession, origin: Point): number {
  const arrivalTimes = plan.runners
    .filter(({ player }) => player.slotId === holder.slotId || player.role === "kicker")
    .map(({ player }) => findNearestKeyframe(plan.tracks.get(player.slotId)!, origin, 0))
    .filter((keyframe) => getDistance(keyframe, origin) <= MAX_REACH)
    .map(({ seconds }) => seconds);
  return Math.max(0, ...arrivalTimes);
}

/** Times a pass, pitch or kick along `path`, so that it arrives together with its receiver. */
function releaseBall(plan: BallPlan, holder: Possession, path: Point[]): void {
  const passer = findRunner(plan, holder.slotId)!.player;
  const reception = findCatch(plan, passer, path[path.length - 1]!);
  const type = !reception && ["kicker", "holder"].includes(passer.role) ? "kick" : "toss";
  holder.endSeconds = Math.max(
    holder.startSeconds + HANDLING_SECONDS[type],
    getReadySeconds(plan, holder, path[0]!),
    (reception?.keyframe.seconds ?? 0) - getFlightSeconds(path, type),
  );
  // The ball leaves from wherever the passer is by then, and arrives in the receiver's hands.
  const flight = flyPath(path, holder.endSeconds, type);
  plan.legs.push(...flight.slice(1, reception ? -1 : undefined));
  plan.holder = undefined;
  if (!reception) return;
  const catchSeconds = getLastKeyframe(flight).seconds;
  delayPlayer(plan, reception.slotId, catchSeconds - reception.keyframe.seconds);
  givePossession(plan, reception.slotId, catchSeconds);
}

/** A return card does not draw the kick. The deep men wait for it. */
function kickToReturner(plan: BallPlan, returner: CardPlayer): void {
  const { holder, runners, tracks } = plan;
  const middleX = runners.reduce((sum, { player }) => sum + player.x, 0) / runners.length;
  const kick = holder
    ? getKeyframeAt(tracks.get(holder.slotId)!, holder.startSeconds + HANDLING_SECONDS.kick)
    : createKeyframe({ x: middleX, y: 0 }, 0);
  if (holder) holder.endSeconds = kick.seconds;
  else plan.legs.push(kick);
  const catchSeconds = kick.seconds + getFlightSeconds([kick, returner], "kick");
  for (const { player } of runners) {
    if (player === returner || player.role === "returner") {
      delayPlayer(plan, player.slotId, catchSeconds);
    }
  }
  givePossession(plan, returner.slotId, catchSeconds);
}

/** Without a quarterback or a holder, a fake kick is snapped directly to its carrier or passer. */
function snapBall(plan: BallPlan, players: CardPlayer[], ballLines: ActionLine[]): void {
  const offense = players.filter(({ team }) => team === "offense");
  const findByRole = (role: string): CardPlayer | undefined =>
    offense.find((player) => player.role === role);
  const center = findByRole("center");
  const receiver =
    findByRole("quarterback") ??
    findByRole("holder") ??
    offense.find(({ slotId }) => ballLines.some((line) => line.playerSlotId === slotId)) ??
    findByRole("kicker");
  if (center) plan.legs.push(createKeyframe({ x: center.x, y: center.y + 1 }, 0));
  if (!receiver) return;
  // Without a center, as in the 7-on-7 view, the quarterback starts with the ball.
  const startSeconds = center ? getFlightSeconds([center, receiver], "toss") : 0;
  givePossession(plan, receiver.slotId, startSeconds);
}

/** The ball follows the flights that are drawn. Without one it goes to the carrier. */
export function planBall(
  { players, lines }: CardDrawing,
  runners: PlayerAssignments[],
  tracks: TracksBySlotId,
): BallLeg[] {
  const plan: BallPlan = { runners, tracks, legs: [] };
  const flights = lines.filter(({ purpose }) => purpose === "ballFlight");
  const carries = lines.filter(({ purpose }) => purpose === "carry");
  snapBall(plan, players, [...flights, ...carries]);

  for (const line of flights.length > 0 ? flights : carries) {
    const owner = findRunner(plan, line.playerSlotId)?.player;
    if (owner?.team === "defense") {
      if (line.purpose === "carry") kickToReturner(plan, owner);
      break;
    }
    if (plan.holder && owner && owner.slotId !== plan.holder.slotId) {
      handOff(plan, plan.holder, owner.slotId);
    }
    if (plan.holder && line.purpose === "ballFlight") {
      releaseBall(plan, plan.holder, sampleLine(line.points));
    }
  }
  return plan.legs;
}
