import { EVEN_FRONTS } from "@/src/domain/presets/fronts/even-fronts";
import type { PresetFront } from "@/src/domain/presets/fronts/front.types";
import { HEAVY_FRONTS } from "@/src/domain/presets/fronts/heavy-fronts";
import { ODD_FRONTS } from "@/src/domain/presets/fronts/odd-fronts";
import { DEFENSIVE_PERSONNELS } from "@/src/domain/presets/personnels";

const FRONT_DEFINITIONS = [...EVEN_FRONTS, ...ODD_FRONTS, ...HEAVY_FRONTS];

export const PRESET_FRONTS: PresetFront[] = DEFENSIVE_PERSONNELS.flatMap((personnel) =>
  FRONT_DEFINITIONS.filter((front) => front.personnelId === personnel.id).map(
    (front): PresetFront => ({ ...front, isCustom: false }),
  ),
);
