import type { FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import {
  DEFENSIVE_LINE_DEPTH,
  toCardDefender,
  type Assignment,
  type Defender,
  type RushAssignment,
  type ZoneAssignment,
} from "@/src/domain/alignment/defender";
import { getSideAt } from "@/src/domain/alignment/landmarks";
import { findClearestPath, getRushPath } from "@/src/domain/alignment/rush-path";
import { getZoneCenter } from "@/src/domain/alignment/zone-center";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { CONTACT_DISTANCE } from "@/src/domain/plays/block-path";
import { createLine } from "@/src/domain/plays/create-line";
import { ZONES } from "@/src/domain/presets/zones";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type {
  ActionLine,
  CardPlayer,
  LinePoint,
  PlayerSlot,
  Zone,
} from "@/src/types/document.types";

export type AssignmentDrawing = { lines: ActionLine[]; zones: Zone[] };

/** The card that an assignment is drawn on. `players` holds both teams. */
export type DefenseContext = { formation: FormationAnalysis; players: readonly PlayerSlot[] };

export const MATCHED_MAN_KEY = "man:match";
/** A shorter drop has no room for an arrowhead outside the marker. */
const MIN_ARROW_LENGTH = 2;
/** Where a man line may bend, to either side, to pass a defender on the line. */
const MAN_BEND_OFFSETS = [1.2, -1.2, 1.8, -1.8];

/** The id of the line that a coverage or a pressure gives to `slotId`. */
function getCalledLineId(slotId: string): string {
  return `${slotId}-call`;
}

function getZoneId(slotId: string): string {
  return `${slotId}-zone`;
}

/** The point `distance` yards from `to`, toward `from`. */
function getPointBefore(from: Point, to: Point, distance: number): Point {
  const ratio = Math.min(0.6, distance / (getDistance(from, to) || 1));
  return { x: to.x + (from.x - to.x) * ratio, y: to.y + (from.y - to.y) * ratio };
}

export function createZone(
  { formation, players }: DefenseContext,
  defender: CardPlayer,
  assignment: ZoneAssignment,
): Zone {
  const { label, width, height } = ZONES[assignment.zoneId];
  const center = getZoneCenter(formation, players, assignment);
  return {
    id: getZoneId(defender.slotId),
    playerSlotId: defender.slotId,
    shape: "ellipse",
    cx: center.x,
    cy: center.y,
    w: width,
    h: height,
    label,
  };
}

export function createDropLine(
  id: string,
  defender: CardPlayer,
  zone: Zone,
  presetKey: string,
): ActionLine {
  const center = { x: zone.cx, y: zone.cy };
  const points = [{ x: defender.x, y: defender.y }, center];
  const line = createLine({ id, player: defender, role: "drop", points, presetKey });
  return getDistance(defender, center) < MIN_ARROW_LENGTH ? { ...line, end: "none" } : line;
}

/** Bends around a teammate, who would otherwise seem to be the one who covers `target`. */
function getManPath(
  context: DefenseContext,
  defender: CardPlayer,
  target: PlayerSlot,
): LinePoint[] {
  const start = { x: defender.x, y: defender.y };
  const directPath = [start, getPointBefore(start, target, CONTACT_DISTANCE)];
  const teammates = context.players.filter(
    (player) => player.y > 0 && player.slotId !== defender.slotId,
  );
  if (defender.y <= DEFENSIVE_LINE_DEPTH + 1) {
    return directPath;
  }
  const ratio = (defender.y - DEFENSIVE_LINE_DEPTH) / (defender.y - target.y);
  const crossingX = defender.x + (target.x - defender.x) * ratio;
  const { sign } = getSideAt(context.formation, crossingX);
  const bentPaths = MAN_BEND_OFFSETS.map((offset) => {
    const bend = { x: crossingX + sign * offset, y: DEFENSIVE_LINE_DEPTH, isCorner: false };
    return [start, bend, getPointBefore(bend, target, CONTACT_DISTANCE)];
  });
  return findClearestPath([directPath, ...bentPaths], teammates);
}

/** A `target` who is not among the context's players gets a line but is not named by it. */
export function createManLine(
  context: DefenseContext,
  request: { id: string; defender: CardPlayer; target: PlayerSlot; presetKey: string },
): ActionLine {
  const { id, defender, target, presetKey } = request;
  const points = getManPath(context, defender, target);
  const line = createLine({ id, player: defender, role: "man", points, presetKey });
  return context.players.includes(target) ? { ...line, targetSlotId: target.slotId } : line;
}

/** Points `line` at `target`, keeping its id and appearance. */
export function retargetManLine(
  context: DefenseContext,
  line: ActionLine,
  owner: PlayerSlot,
  target: PlayerSlot,
): ActionLine {
  const request = {
    id: line.id,
    defender: toCardDefender(owner),
    target,
    presetKey: MATCHED_MAN_KEY,
  };
  const { kind, style, end, color } = line;
  return { ...createManLine(context, request), kind, style, end, color };
}

/** Gives a line or zone to `slotId`. An id that named the former owner names the new one. */
export function reassignOwner<Item extends ActionLine | Zone>(item: Item, slotId: string): Item {
  const prefix = `${item.playerSlotId}-`;
  const id = item.id.startsWith(prefix) ? `${slotId}-${item.id.slice(prefix.length)}` : item.id;
  return { ...item, id, playerSlotId: slotId };
}

/** Names the gap from the rusher's own side, so that the key stays true when the card flips. */
function getRushKey(
  formation: FormationAnalysis,
  defender: PlayerSlot,
  { side, gap, isLoop }: RushAssignment,
  kind: "blitz" | "stunt",
): string {
  const isFar = getSideAt(formation, defender.x, side) !== side;
  const item = `${isLoop ? "loop-" : ""}${isFar ? "far-" : ""}${gap}`;
  return `${kind === "stunt" ? "stunt" : "rush"}:${item}`;
}

export function createRushLine(
  { formation, players }: DefenseContext,
  request: { id: string; defender: CardPlayer; rush: RushAssignment; kind: "blitz" | "stunt" },
): ActionLine {
  const { id, defender, rush, kind } = request;
  const points = getRushPath(formation, defender, rush, players);
  const presetKey = getRushKey(formation, defender, rush, kind);
  return { ...createLine({ id, player: defender, role: "rush", points, presetKey }), kind };
}

function drawAssignment(
  context: DefenseContext,
  defender: CardPlayer,
  assignment: Assignment,
): AssignmentDrawing {
  const id = getCalledLineId(defender.slotId);
  if (assignment.type === "zone") {
    const zone = createZone(context, defender, assignment);
    const line = createDropLine(id, defender, zone, `zone:${assignment.zoneId}`);
    return { lines: [line], zones: [zone] };
  }
  if (assignment.type === "man") {
    const request = { id, defender, target: assignment.target, presetKey: MATCHED_MAN_KEY };
    return { lines: [createManLine(context, request)], zones: [] };
  }
  const kind = assignment.isLoop ? "stunt" : "blitz";
  return { lines: [createRushLine(context, { id, defender, rush: assignment, kind })], zones: [] };
}

/** Draws `defenders` with their assignments. `otherPlayers` is the rest of the card. */
export function drawDefenders(
  formation: FormationAnalysis,
  defenders: Defender[],
  otherPlayers: readonly PlayerSlot[],
): CardDrawing {
  const players = defenders.map(toCardDefender);
  const context = { formation, players: [...otherPlayers, ...players] };
  const drawings = players.flatMap((player, index) => {
    const assignment = defenders[index]?.assignment;
    return assignment ? [drawAssignment(context, player, assignment)] : [];
  });
  return {
    players,
    lines: drawings.flatMap((drawing) => drawing.lines),
    zones: drawings.flatMap((drawing) => drawing.zones),
  };
}
