import type { DefensivePosition } from "@/src/domain/presets/defensive-positions";
import type { Technique } from "@/src/domain/presets/techniques";

export type PassSide = "passStrong" | "passWeak";
type StrengthSide = PassSide | "runStrong" | "runWeak";

/** Where one defender aligns before he adjusts to the receivers. */
export type AlignmentRule = {
  position: DefensivePosition;
  /** Absent for a defender over the center. */
  side?: StrengthSide;
  technique: Technique;
  /** Replaces `technique` on a side without a tight end. */
  openTechnique?: Technique;
  /** Yards from the line of scrimmage. Absent for a defender on the line. */
  depth?: number;
};

/** Every front also has a free safety and two corners, whom the coverage aligns. */
export type FrontDefinition = {
  id: string;
  name: string;
  personnelId: string;
  /** The last one drops in an eight-man coverage. */
  rushers: [AlignmentRule, AlignmentRule, AlignmentRule, AlignmentRule];
  underPlayers: [AlignmentRule, AlignmentRule, AlignmentRule];
  /** The player in the strong safety role: deep on one side, or down in the front. */
  safety: { highSide: PassSide } | AlignmentRule;
  /** A short-yardage front, which plays a shallow Cover 0 unless a coverage is called. */
  isGoalLine?: boolean;
};

export type PresetFront = FrontDefinition & { isCustom: false };
