import { MAX_PLAYER_X } from "@/src/constants/field.constants";
import type { FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import type { ZoneAssignment } from "@/src/domain/alignment/defender";
import { hasTrips } from "@/src/domain/alignment/secondary";
import { ZONES, type ZoneId } from "@/src/domain/presets/zones";
import type { Point } from "@/src/types/card.types";

/** These zones slide toward the three receivers of a 3x1 or 4x1 formation. */
const PUSHED_ZONE_IDS: ZoneId[] = ["curl-flat", "seam-flat", "curl", "hook", "middle"];
const TRIPS_PUSH = 2.5;
const MARKER_CLEARANCE = 2;
/** Tried in order: toward the sideline for a side's zone, half as far downfield for a middle one. */
const CLEARING_SHIFTS = [0, 1, -1, 2, -2, 3, -3, 4, -4];

function getPushX(formation: FormationAnalysis, zoneId: ZoneId): number {
  const isPushed =
    hasTrips(formation) &&
    formation.passWeak.receivers.length <= 1 &&
    PUSHED_ZONE_IDS.includes(zoneId);
  return isPushed ? formation.passStrong.sign * TRIPS_PUSH : 0;
}

/** The zone's landmark, shifted if one of `markers` would hide its label or the drop's arrow. */
export function getZoneCenter(
  formation: FormationAnalysis,
  markers: readonly Point[],
  { side, zoneId }: ZoneAssignment,
): Point {
  const { offset, depth, width, height } = ZONES[zoneId];
  const pushX = getPushX(formation, zoneId);
  const getCenter = (shift: number): Point =>
    offset === 0
      ? { x: pushX, y: depth + shift / 2 }
      : { x: pushX + side.sign * (offset + shift), y: depth };
  // The label is a quarter of the height beyond the center.
  const isClear = ({ x, y }: Point): boolean =>
    Math.abs(x) + width / 2 <= MAX_PLAYER_X &&
    markers.every(
      (marker) =>
        Math.abs(marker.x - x) >= MARKER_CLEARANCE ||
        marker.y <= y - MARKER_CLEARANCE ||
        marker.y >= y + height / 4 + MARKER_CLEARANCE,
    );
  return getCenter(CLEARING_SHIFTS.find((shift) => isClear(getCenter(shift))) ?? 0);
}
