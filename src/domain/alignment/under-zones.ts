import type { FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import { sortFromSide, type Defender } from "@/src/domain/alignment/defender";
import { assignZone } from "@/src/domain/alignment/secondary";
import type { ZoneId } from "@/src/domain/presets/zones";

/** Used when the defenders left over do not match the coverage's zones, by their count. */
const FALLBACK_ZONES: ZoneId[][] = [
  [],
  ["middle"],
  ["curl", "curl"],
  ["curl-flat", "middle", "curl-flat"],
  ["curl-flat", "hook", "hook", "curl-flat"],
  ["flat", "curl", "middle", "curl", "flat"],
];

function fitZones(
  formation: FormationAnalysis,
  zoneIds: ZoneId[],
  defenders: Defender[],
): ZoneId[] {
  if (zoneIds.length === defenders.length) return zoneIds;
  const [first, second] = defenders;
  if (first && zoneIds.includes("tampa") && defenders.length < zoneIds.length) {
    if (!second) return ["tampa"];
    const isFirstWider =
      Math.abs(first.x - formation.centerX) > Math.abs(second.x - formation.centerX);
    return isFirstWider ? ["curl", "tampa"] : ["tampa", "curl"];
  }
  return FALLBACK_ZONES[defenders.length] ?? [];
}

/** Sorts `defenders` from the passing strength, with a buzz safety second from his sideline. */
function orderDefenders(
  formation: FormationAnalysis,
  defenders: Defender[],
  buzzSafety: Defender | undefined,
): Defender[] {
  const ordered = sortFromSide(defenders, formation.passStrong);
  if (!buzzSafety || !defenders.includes(buzzSafety) || defenders.length < 3) return ordered;
  const others = ordered.filter((defender) => defender !== buzzSafety);
  const isStrong = (buzzSafety.x - formation.centerX) * formation.passStrong.sign > 0;
  const index = isStrong ? 1 : others.length - 1;
  return [...others.slice(0, index), buzzSafety, ...others.slice(index)];
}

/** Assigns `zoneIds` across the field in the defenders' order, so that no two drops cross. */
export function assignUnderZones(
  formation: FormationAnalysis,
  defenders: Defender[],
  zoneIds: ZoneId[],
  buzzSafety?: Defender,
): void {
  const ordered = orderDefenders(formation, defenders, buzzSafety);
  const fittedZoneIds = fitZones(formation, zoneIds, ordered);
  ordered.forEach((defender, index) => {
    const side = index < ordered.length / 2 ? formation.passStrong : formation.passWeak;
    assignZone(defender, side, fittedZoneIds[index] ?? "hole");
  });
}
