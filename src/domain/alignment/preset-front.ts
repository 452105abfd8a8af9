import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import type { FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import {
  DEFENSIVE_LINE_DEPTH,
  type Defender,
  type DefensiveUnit,
  type FrontAlignment,
} from "@/src/domain/alignment/defender";
import { getTechniqueX } from "@/src/domain/alignment/landmarks";
import {
  DEFENSIVE_POSITIONS,
  type DefensivePosition,
} from "@/src/domain/presets/defensive-positions";
import type { AlignmentRule, FrontDefinition } from "@/src/domain/presets/fronts/front.types";
import type { Point } from "@/src/types/card.types";

/** The coverage gives the secondary its positions. */
const UNALIGNED: Point = { x: 0, y: 0 };

function createDefender(position: DefensivePosition, unit: DefensiveUnit, point: Point): Defender {
  const { slotId, role, letter } = DEFENSIVE_POSITIONS[position];
  const { x, y } = point;
  const color = PLAYER_COLORS.black;
  return { slotId, role, x, y, letter, color, unit, isRushing: unit === "rusher" };
}

function resolveRule(
  formation: FormationAnalysis,
  rule: AlignmentRule,
  unit: DefensiveUnit,
): Defender {
  const side = formation[rule.side ?? "runStrong"];
  const technique = side.tightEnd ? rule.technique : (rule.openTechnique ?? rule.technique);
  return createDefender(rule.position, unit, {
    x: getTechniqueX(formation, side, technique),
    y: rule.depth ?? DEFENSIVE_LINE_DEPTH,
  });
}

export function alignPresetFront(
  formation: FormationAnalysis,
  front: FrontDefinition,
): FrontAlignment {
  const { safety } = front;
  const isSafetyHigh = "highSide" in safety;
  return {
    defenders: [
      ...front.rushers.map((rule) => resolveRule(formation, rule, "rusher")),
      ...front.underPlayers.map((rule) => resolveRule(formation, rule, "under")),
      createDefender("strongCorner", "passStrongCorner", UNALIGNED),
      createDefender("weakCorner", "passWeakCorner", UNALIGNED),
      isSafetyHigh
        ? createDefender("strongSafety", "strongSafety", UNALIGNED)
        : resolveRule(formation, safety, "strongSafety"),
      createDefender("freeSafety", "freeSafety", UNALIGNED),
    ],
    safetySide: formation[isSafetyHigh ? safety.highSide : (safety.side ?? "passWeak")],
    isSafetyDown: !isSafetyHigh,
    isGoalLine: front.isGoalLine ?? false,
  };
}
