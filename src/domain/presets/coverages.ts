import type { ZoneId } from "@/src/domain/presets/zones";

export type CornerRule = {
  depth: number;
  leverage: "inside" | "outside";
  /** Absent in man coverage. */
  zone?: ZoneId;
};

export type SafetyRule =
  | {
      shell: "twoHigh";
      depth: number;
      /** The zones go to the safeties by side, whichever of the two aligns there. */
      passStrongZone: ZoneId;
      passWeakZone: ZoneId;
    }
  /** Two high before the snap; the free safety spins to the middle and the other one robs. */
  | { shell: "robber"; depth: number }
  /** The free safety has the middle third, and the strong safety is down. */
  | { shell: "oneHigh" }
  /** As "oneHigh", but the strong safety drops from depth into the hook on his side. */
  | { shell: "buzz" }
  | { shell: "noDeep" };

export type CoverageDefinition = {
  id: string;
  name: string;
  /** One line for a coach who is choosing a coverage. */
  description: string;
  passStrongCorner: CornerRule;
  passWeakCorner: CornerRule;
  safeties: SafetyRule;
  /** From the passing strength to the other side. Absent in man coverage. */
  underZones?: ZoneId[];
  /** The front's last rusher drops, and so do the ends of a five- or six-man line. */
  isThreeManRush?: boolean;
};

export type PresetCoverage = CoverageDefinition & { isCustom: false };

const OFF_MAN: CornerRule = { depth: 5, leverage: "inside" };
const PRESS_OUTSIDE: CornerRule = { depth: 1.5, leverage: "outside" };
const PRESS_INSIDE: CornerRule = { depth: 1.5, leverage: "inside" };
const SQUAT: CornerRule = { depth: 5, leverage: "outside", zone: "flat" };
const DEEP_THIRD: CornerRule = { depth: 7, leverage: "outside", zone: "outside-third" };
const SOFT_THIRD: CornerRule = { depth: 9, leverage: "outside", zone: "outside-third" };
const DEEP_QUARTER: CornerRule = { depth: 7, leverage: "inside", zone: "outside-quarter" };

function defineTwoHigh(depth: number, passStrongZone: ZoneId, passWeakZone: ZoneId): SafetyRule {
  return { shell: "twoHigh", depth, passStrongZone, passWeakZone };
}

export const COVER_0: CoverageDefinition = {
  id: "cover-0",
  name: "Cover 0",
  description: "Man with no deep help; six rush",
  passStrongCorner: OFF_MAN,
  passWeakCorner: OFF_MAN,
  safeties: { shell: "noDeep" },
};

export const COVER_1: CoverageDefinition = {
  id: "cover-1",
  name: "Cover 1",
  description: "Man with a free safety and a hole player",
  passStrongCorner: PRESS_OUTSIDE,
  passWeakCorner: PRESS_OUTSIDE,
  safeties: { shell: "oneHigh" },
};

export const COVER_2_MAN: CoverageDefinition = {
  id: "cover-2-man",
  name: "Cover 2 Man",
  description: "Man under two deep halves",
  passStrongCorner: PRESS_INSIDE,
  passWeakCorner: PRESS_INSIDE,
  safeties: defineTwoHigh(13, "half", "half"),
};

export const COVER_3_SKY: CoverageDefinition = {
  id: "cover-3-sky",
  name: "Cover 3 Sky",
  description: "Three deep; safety or nickel has the flat",
  passStrongCorner: DEEP_THIRD,
  passWeakCorner: DEEP_THIRD,
  safeties: { shell: "oneHigh" },
  underZones: ["curl-flat", "hook", "hook", "curl-flat"],
};

export const COVER_4: CoverageDefinition = {
  id: "cover-4",
  name: "Cover 4",
  description: "Four deep quarters, three under",
  passStrongCorner: DEEP_QUARTER,
  passWeakCorner: DEEP_QUARTER,
  safeties: defineTwoHigh(10, "inside-quarter", "inside-quarter"),
  underZones: ["curl-flat", "middle", "curl-flat"],
};

/** The three-deep, three-under zone behind a five-man pressure. A card calls it Cover 3 Sky. */
export const FIRE_ZONE: CoverageDefinition = {
  ...COVER_3_SKY,
  underZones: ["seam-flat", "middle", "seam-flat"],
};

const COVERAGE_DEFINITIONS: CoverageDefinition[] = [
  COVER_0,
  COVER_1,
  {
    id: "cover-1-robber",
    name: "Cover 1 Robber",
    description: "Man from two high; one safety robs the middle",
    passStrongCorner: PRESS_OUTSIDE,
    passWeakCorner: PRESS_OUTSIDE,
    safeties: { shell: "robber", depth: 12 },
  },
  COVER_2_MAN,
  {
    id: "cover-2",
    name: "Cover 2",
    description: "Two deep halves, five under",
    passStrongCorner: SQUAT,
    passWeakCorner: SQUAT,
    safeties: defineTwoHigh(13, "half", "half"),
    underZones: ["curl", "middle", "curl"],
  },
  {
    id: "tampa-2",
    name: "Tampa 2",
    description: "Cover 2 with a linebacker in the deep middle",
    passStrongCorner: SQUAT,
    passWeakCorner: SQUAT,
    safeties: defineTwoHigh(13, "half", "half"),
    underZones: ["curl", "tampa", "curl"],
  },
  COVER_3_SKY,
  {
    ...COVER_3_SKY,
    id: "cover-3-buzz",
    name: "Cover 3 Buzz",
    description: "Three deep; the safety has the hook",
    safeties: { shell: "buzz" },
  },
  {
    id: "cover-3-cloud",
    name: "Cover 3 Cloud",
    description: "Three deep; a corner has the flat",
    passStrongCorner: SQUAT,
    passWeakCorner: DEEP_THIRD,
    safeties: defineTwoHigh(12, "outside-third", "middle-third"),
    underZones: ["curl", "middle", "curl-flat"],
  },
  COVER_4,
  {
    id: "cover-6",
    name: "Cover 6",
    description: "Quarters to the strength, a half away from it",
    passStrongCorner: DEEP_QUARTER,
    passWeakCorner: SQUAT,
    safeties: defineTwoHigh(12, "inside-quarter", "half"),
    underZones: ["curl-flat", "middle", "curl"],
  },
  {
    id: "drop-8",
    name: "Drop 8",
    description: "Three rush; three deep, five under",
    passStrongCorner: SOFT_THIRD,
    passWeakCorner: SOFT_THIRD,
    safeties: { shell: "oneHigh" },
    underZones: ["flat", "curl", "middle", "curl", "flat"],
    isThreeManRush: true,
  },
];

export const PRESET_COVERAGES: PresetCoverage[] = COVERAGE_DEFINITIONS.map((coverage) => ({
  ...coverage,
  isCustom: false,
}));
