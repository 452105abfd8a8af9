import type { FormationAnalysis, FormationSide } from "@/src/domain/alignment/analyze-formation";
import {
  createDropLine,
  createManLine,
  createRushLine,
  createZone,
  MATCHED_MAN_KEY,
  type DefenseContext,
} from "@/src/domain/alignment/assignment-lines";
import type { RushAssignment } from "@/src/domain/alignment/defender";
import { getOtherSide, getSideAt } from "@/src/domain/alignment/landmarks";
import { analyzeOpponent } from "@/src/domain/alignment/reference-formation";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import { GAPS } from "@/src/domain/presets/techniques";
import { ZONES, type ZoneId } from "@/src/domain/presets/zones";
import type { ActionLine, CardPlayer, PlayerSlot, Zone } from "@/src/types/document.types";

const RUSH_KEY_PATTERN = /^(?:rush|stunt):(loop-)?(far-)?(\w+)$/;
const RECEIVER_KEY_PATTERN = /^man:(\d)$/;

/** Also true for a man line that was drawn without an offense, which names no receiver. */
export function isManLine({ kind, targetSlotId, presetKey = "" }: ActionLine): boolean {
  return kind === "coverage" && (targetSlotId !== undefined || presetKey.startsWith("man:"));
}

export function isAssignmentLine({ kind }: ActionLine): boolean {
  return kind === "coverage" || kind === "blitz" || kind === "stunt";
}

export function parseZoneKey(presetKey: string): ZoneId | undefined {
  return (Object.keys(ZONES) as ZoneId[]).find((zoneId) => presetKey === `zone:${zoneId}`);
}

export function parseRushKey(
  formation: FormationAnalysis,
  ownSide: FormationSide,
  presetKey: string,
): RushAssignment | undefined {
  const [, loopPrefix, farPrefix, gapName] = RUSH_KEY_PATTERN.exec(presetKey) ?? [];
  const gap = GAPS.find((candidate) => candidate === gapName);
  const side = farPrefix ? getOtherSide(formation, ownSide) : ownSide;
  return gap && { type: "rush", side, gap, isLoop: loopPrefix !== undefined };
}

/** The eligible whom a "man:" key names: a receiver by number on `side`, or the nearest one. */
export function findManTarget(
  formation: FormationAnalysis,
  defender: PlayerSlot,
  side: FormationSide,
  presetKey: string,
): PlayerSlot | undefined {
  const findNearest = (players: PlayerSlot[]): PlayerSlot | undefined =>
    findLowestCost(players, (player) => Math.abs(player.x - defender.x) - player.y / 10);
  if (presetKey === MATCHED_MAN_KEY) return findNearest(formation.eligibles);
  if (presetKey === "man:back") return findNearest(formation.backs);
  const [, number] = RECEIVER_KEY_PATTERN.exec(presetKey) ?? [];
  return side.receivers.find((receiver) => receiver.number === Number(number))?.player;
}

function drawLineAgain(
  context: DefenseContext,
  defender: CardPlayer,
  line: ActionLine,
  zones: readonly Zone[],
): ActionLine | undefined {
  const { formation } = context;
  const { id, presetKey = "" } = line;
  // A defender over the center has no side of his own, so his line keeps the one that it had.
  const lineSide = getSideAt(formation, line.points[line.points.length - 1]?.x ?? defender.x);
  const centerSide = presetKey.includes("far-") ? getOtherSide(formation, lineSide) : lineSide;
  const side = getSideAt(formation, defender.x, centerSide);
  const zoneId = parseZoneKey(presetKey);
  if (zoneId) {
    const zone =
      zones.find((candidate) => candidate.playerSlotId === defender.slotId) ??
      createZone(context, defender, { type: "zone", side: lineSide, zoneId });
    return createDropLine(id, defender, zone, presetKey);
  }
  const rush = parseRushKey(formation, side, presetKey);
  if (rush) return createRushLine(context, { id, defender, rush, kind: "blitz" });
  const previousTarget = formation.eligibles.find(({ slotId }) => slotId === line.targetSlotId);
  const target =
    (presetKey === MATCHED_MAN_KEY ? previousTarget : undefined) ??
    findManTarget(formation, defender, side, presetKey) ??
    (presetKey.startsWith("man:") ? previousTarget : undefined);
  return target && createManLine(context, { id, defender, target, presetKey });
}

/**
 * Redraws a zone, man, rush or stunt line from the current positions of `players`, keeping its
 * appearance. A drop ends in the defender's zone among `zones`, if he has one there.
 * Returns undefined for any other line, and when the line's defender or receiver is gone.
 */
export function redrawDefensiveLine(
  line: ActionLine,
  players: readonly CardPlayer[],
  zones: readonly Zone[] = [],
): ActionLine | undefined {
  const defender = players.find((player) => player.slotId === line.playerSlotId);
  if (defender?.team !== "defense") return undefined;
  const context = { formation: analyzeOpponent(players), players };
  const redrawn = drawLineAgain(context, defender, line, zones);
  if (!redrawn) return undefined;
  const { targetSlotId: _previousTarget, ...untargetedLine } = line;
  const { points, targetSlotId, end } = redrawn;
  const isDrop = parseZoneKey(line.presetKey ?? "") !== undefined;
  return {
    ...untargetedLine,
    points,
    ...(targetSlotId && { targetSlotId }),
    ...(isDrop && { end }),
  };
}
