import {
  COVER_0,
  COVER_1,
  COVER_2_MAN,
  COVER_3_SKY,
  FIRE_ZONE,
  type CoverageDefinition,
} from "@/src/domain/presets/coverages";
import type { PassSide } from "@/src/domain/presets/fronts/front.types";
import type { Gap } from "@/src/domain/presets/techniques";

export type PressurePath = { side: PassSide; gap: Gap; isLoop?: boolean };

/** The three under players are named by their order from the passing strength. */
export type Blitzer = "strongUnder" | "middleUnder" | "weakUnder" | "safety" | "weakCorner";

type RusherCall = PressurePath | "drop";

type PressureDefinition = {
  id: string;
  name: string;
  /** The front's four rushers, from the passing strength to the other side. */
  rushers: [RusherCall, RusherCall, RusherCall, RusherCall];
  blitzers: Partial<Record<Blitzer, PressurePath>>;
  coverage: CoverageDefinition;
  /** Where a high strong safety rotates, to replace a blitzer or to blitz himself. */
  safetySide?: PassSide;
};

export type Pressure = PressureDefinition & { coverageId: string };

const STRONG_A: PressurePath = { side: "passStrong", gap: "a" };
const STRONG_B: PressurePath = { side: "passStrong", gap: "b" };
const STRONG_EDGE: PressurePath = { side: "passStrong", gap: "edge" };
const WEAK_A: PressurePath = { side: "passWeak", gap: "a" };
const WEAK_B: PressurePath = { side: "passWeak", gap: "b" };
const WEAK_EDGE: PressurePath = { side: "passWeak", gap: "edge" };

const PRESSURE_DEFINITIONS: PressureDefinition[] = [
  {
    id: "strong-edge",
    name: "Strong Edge",
    rushers: [STRONG_B, STRONG_A, WEAK_B, WEAK_EDGE],
    blitzers: { strongUnder: STRONG_EDGE },
    coverage: FIRE_ZONE,
    safetySide: "passStrong",
  },
  {
    id: "weak-edge",
    name: "Weak Edge",
    rushers: [STRONG_EDGE, STRONG_A, WEAK_A, WEAK_B],
    blitzers: { weakUnder: WEAK_EDGE },
    coverage: FIRE_ZONE,
    safetySide: "passWeak",
  },
  {
    id: "mike-plug",
    name: "Mike Plug",
    rushers: [STRONG_EDGE, STRONG_B, WEAK_A, WEAK_EDGE],
    blitzers: { middleUnder: STRONG_A },
    coverage: COVER_1,
  },
  {
    id: "will-plug",
    name: "Will Plug",
    rushers: [STRONG_EDGE, STRONG_B, WEAK_A, WEAK_EDGE],
    blitzers: { weakUnder: WEAK_B },
    coverage: COVER_1,
    safetySide: "passWeak",
  },
  {
    id: "strong-fire",
    name: "Strong Fire",
    rushers: [STRONG_A, WEAK_A, WEAK_EDGE, "drop"],
    blitzers: { strongUnder: STRONG_EDGE, middleUnder: STRONG_B },
    coverage: FIRE_ZONE,
    safetySide: "passStrong",
  },
  {
    id: "weak-fire",
    name: "Weak Fire",
    rushers: ["drop", STRONG_EDGE, STRONG_A, WEAK_A],
    blitzers: { weakUnder: WEAK_EDGE, middleUnder: WEAK_B },
    coverage: FIRE_ZONE,
    safetySide: "passWeak",
  },
  {
    id: "cross-dog",
    name: "Cross Dog",
    rushers: [STRONG_EDGE, STRONG_B, WEAK_EDGE, "drop"],
    blitzers: { middleUnder: WEAK_A, weakUnder: STRONG_A },
    coverage: FIRE_ZONE,
    safetySide: "passStrong",
  },
  {
    id: "double-a",
    name: "Double A",
    rushers: [STRONG_EDGE, STRONG_B, WEAK_B, WEAK_EDGE],
    blitzers: { middleUnder: STRONG_A, weakUnder: WEAK_A },
    coverage: COVER_0,
    safetySide: "passWeak",
  },
  {
    id: "double-edge",
    name: "Double Edge",
    rushers: [STRONG_B, STRONG_A, WEAK_A, WEAK_B],
    blitzers: { strongUnder: STRONG_EDGE, weakUnder: WEAK_EDGE },
    coverage: COVER_0,
    safetySide: "passStrong",
  },
  {
    id: "overload",
    name: "Overload",
    rushers: [STRONG_A, WEAK_A, WEAK_B, WEAK_EDGE],
    blitzers: { strongUnder: STRONG_EDGE, middleUnder: STRONG_B },
    coverage: COVER_0,
    safetySide: "passStrong",
  },
  {
    id: "safety-edge",
    name: "Safety Edge",
    rushers: [STRONG_B, STRONG_A, WEAK_B, WEAK_EDGE],
    blitzers: { safety: STRONG_EDGE },
    coverage: COVER_1,
    safetySide: "passStrong",
  },
  {
    id: "safety-plug",
    name: "Safety Plug",
    rushers: [STRONG_EDGE, STRONG_B, WEAK_B, WEAK_EDGE],
    blitzers: { safety: STRONG_A },
    coverage: COVER_1,
    safetySide: "passStrong",
  },
  {
    id: "corner-cat",
    name: "Corner Cat",
    rushers: [STRONG_EDGE, STRONG_A, WEAK_A, WEAK_B],
    blitzers: { weakCorner: WEAK_EDGE },
    coverage: FIRE_ZONE,
    safetySide: "passWeak",
  },
  {
    id: "creeper",
    name: "Creeper",
    rushers: [STRONG_A, WEAK_A, WEAK_EDGE, "drop"],
    blitzers: { strongUnder: STRONG_EDGE },
    coverage: COVER_3_SKY,
    safetySide: "passStrong",
  },
  {
    id: "double-tex",
    name: "Double TEX",
    rushers: [{ ...STRONG_A, isLoop: true }, STRONG_EDGE, WEAK_EDGE, { ...WEAK_A, isLoop: true }],
    blitzers: {},
    coverage: COVER_2_MAN,
  },
];

export const PRESSURES: Pressure[] = PRESSURE_DEFINITIONS.map((pressure) => ({
  ...pressure,
  coverageId: pressure.coverage.id,
}));

export function getPressure(id: string | undefined): Pressure | undefined {
  return PRESSURES.find((pressure) => pressure.id === id);
}
