export type Blocker = "center" | "guard" | "tackle" | "tightEnd" | "outermost";

/** `offset` is in yards from the blocker's center, positive toward the sideline. */
type TechniqueDefinition = { blocker: Blocker; offset: number };

/** Numbers are shades on a blocker and letters are gaps. A 7 is inside the tight end. */
export const TECHNIQUES = {
  "0": { blocker: "center", offset: 0 },
  "1": { blocker: "center", offset: 0.5 },
  A: { blocker: "center", offset: 1 },
  "2i": { blocker: "guard", offset: -0.5 },
  "2": { blocker: "guard", offset: 0 },
  "3": { blocker: "guard", offset: 0.5 },
  B: { blocker: "guard", offset: 1 },
  "4i": { blocker: "tackle", offset: -0.5 },
  "4": { blocker: "tackle", offset: 0 },
  "5": { blocker: "tackle", offset: 0.5 },
  C: { blocker: "tackle", offset: 1 },
  "7": { blocker: "tightEnd", offset: -0.5 },
  "6": { blocker: "tightEnd", offset: 0 },
  "9": { blocker: "outermost", offset: 0.5 },
  D: { blocker: "tightEnd", offset: 1 },
  "8": { blocker: "outermost", offset: 2.5 },
} as const satisfies Record<string, TechniqueDefinition>;

export type Technique = keyof typeof TECHNIQUES;

/** From the center outward. The edge is outside the last attached blocker. */
export const GAPS = ["a", "b", "c", "edge"] as const;

export type Gap = (typeof GAPS)[number];
