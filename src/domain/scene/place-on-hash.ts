import {
  GRID_STEP,
  HASH_GEOMETRY,
  MAX_PLAYER_X,
  MIN_PLAYER_DISTANCE,
} from "@/src/constants/field.constants";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine, CardPlayer, Hash, HashLevel, Zone } from "@/src/types/document.types";

/** Within this many yards of the ball, spacing is never compressed. */
const CORE_HALF_WIDTH = 8;
const PERIMETER_WIDTH = MAX_PLAYER_X - CORE_HALF_WIDTH;
const HASH_SIGNS: Record<Hash, number> = { L: -1, M: 0, R: 1 };

type PlayerMove = { from: Point; to: Point };

export function getBallX(hash: Hash, hashLevel: HashLevel): number {
  return HASH_SIGNS[hash] * HASH_GEOMETRY[hashLevel].ballX;
}

/** Moves `x` with the ball, compressing the short side so that it stays in bounds. */
function shiftX(x: number, ballX: number): number {
  const perimeterDistance = Math.abs(x) - CORE_HALF_WIDTH;
  if (perimeterDistance <= 0 || Math.sign(x) !== Math.sign(ballX)) return x + ballX;
  const scale = (PERIMETER_WIDTH - Math.abs(ballX)) / PERIMETER_WIDTH;
  return Math.sign(x) * (CORE_HALF_WIDTH + perimeterDistance * scale) + ballX;
}

/** An offensive player widens while there is room, since deepening would take him off the line. */
function offsetPlayerOutward(player: CardPlayer): CardPlayer {
  const widerX = player.x + Math.sign(player.x) * (GRID_STEP / 2);
  if (player.team === "defense") return { ...player, y: player.y + GRID_STEP };
  if (Math.abs(widerX) <= MAX_PLAYER_X && widerX !== player.x) return { ...player, x: widerX };
  return { ...player, y: player.y - GRID_STEP };
}

/** Places players from the ball outward, separating those whom the compression pushed together. */
function movePlayers(players: CardPlayer[], ballX: number): Map<string, PlayerMove> {
  const moves = new Map<string, PlayerMove>();
  const sortedPlayers = [...players].sort(
    (first, second) =>
      Math.abs(first.y) - Math.abs(second.y) || Math.abs(first.x) - Math.abs(second.x),
  );
  for (const from of sortedPlayers) {
    const neighbors = [...moves.values()].filter(
      (move) => getDistance(move.from, from) >= MIN_PLAYER_DISTANCE,
    );
    let to = { ...from, x: shiftX(from.x, ballX) };
    while (neighbors.some((move) => getDistance(move.to, to) < MIN_PLAYER_DISTANCE)) {
      to = offsetPlayerOutward(to);
    }
    moves.set(from.slotId, { from, to });
  }
  return moves;
}

function followPlayer(point: Point, { from, to }: PlayerMove): Point {
  return { x: to.x + (point.x - from.x), y: to.y + (point.y - from.y) };
}

/** A line stays attached to its player, and keeps its distance from the player whom it targets. */
function moveLine(line: ActionLine, moves: Map<string, PlayerMove>, ballX: number): ActionLine {
  const ownerMove = moves.get(line.playerSlotId ?? "");
  const targetMove = moves.get(line.targetSlotId ?? "");
  const points = line.points.map((point, index) => {
    if (index === 0 && ownerMove && getDistance(point, ownerMove.from) === 0) {
      return { ...point, ...followPlayer(point, ownerMove) };
    }
    if (index === line.points.length - 1 && targetMove) {
      return { ...point, ...followPlayer(point, targetMove) };
    }
    return { ...point, x: shiftX(point.x, ballX) };
  });
  return { ...line, points };
}

function moveZone(zone: Zone, ballX: number): Zone {
  const left = shiftX(zone.cx - zone.w / 2, ballX);
  const right = shiftX(zone.cx + zone.w / 2, ballX);
  return { ...zone, cx: (left + right) / 2, w: right - left };
}

/** Redraws a drawing, which is stored with the ball in the middle, with the ball on `hash`. */
export function placeOnHash(drawing: CardDrawing, hash: Hash, hashLevel: HashLevel): CardDrawing {
  if (hash === "M") return drawing;
  const ballX = getBallX(hash, hashLevel);
  const moves = movePlayers(drawing.players, ballX);
  return {
    players: drawing.players.map((player) => ({ ...player, ...moves.get(player.slotId)?.to })),
    lines: drawing.lines.map((line) => moveLine(line, moves, ballX)),
    zones: drawing.zones.map((zone) => moveZone(zone, ballX)),
  };
}
