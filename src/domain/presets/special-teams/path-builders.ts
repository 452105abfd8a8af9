import type { LineRole } from "@/src/domain/plays/create-line";
import type { SpecialTeamsPath } from "@/src/domain/presets/special-teams/special-teams.types";
import type { LinePoint, PlayerSlot } from "@/src/types/document.types";

export function pointAt(x: number, y: number): LinePoint {
  return { x, y };
}

export function curveAt(x: number, y: number): LinePoint {
  return { x, y, isCorner: false };
}

export function createPath(role: LineRole, ...waypoints: LinePoint[]): SpecialTeamsPath {
  return { role, waypoints };
}

export function getSide(player: PlayerSlot): number {
  return Math.sign(player.x);
}

export function getWidth(player: PlayerSlot): number {
  return Math.abs(player.x);
}
