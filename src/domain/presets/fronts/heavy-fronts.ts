import type { FrontDefinition } from "@/src/domain/presets/fronts/front.types";

/** The 4-4, 5-3 and 6-2 fronts: three defensive backs, and a linebacker in the safety role. */
export const HEAVY_FRONTS: FrontDefinition[] = [
  {
    id: "4-4-stack",
    name: "4-4 Stack",
    personnelId: "personnel-4-4",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "6", openTechnique: "5" },
      { position: "tackle", side: "runStrong", technique: "2" },
      { position: "noseTackle", side: "runWeak", technique: "2" },
      { position: "weakEnd", side: "runWeak", technique: "6", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "sam", side: "passStrong", technique: "8", depth: 4 },
      { position: "mike", side: "runStrong", technique: "2", depth: 5 },
      { position: "will", side: "runWeak", technique: "2", depth: 5 },
    ],
    safety: { position: "rover", side: "passWeak", technique: "8", depth: 4 },
  },
  {
    id: "4-4-split",
    name: "4-4 Split",
    personnelId: "personnel-4-4",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "9", openTechnique: "5" },
      { position: "tackle", side: "runStrong", technique: "3" },
      { position: "noseTackle", side: "runWeak", technique: "3" },
      { position: "weakEnd", side: "runWeak", technique: "9", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "sam", side: "passStrong", technique: "8", depth: 4 },
      { position: "mike", side: "runStrong", technique: "A", depth: 4 },
      { position: "will", side: "runWeak", technique: "A", depth: 4 },
    ],
    safety: { position: "rover", side: "passWeak", technique: "8", depth: 4 },
  },
  {
    id: "4-4-g",
    name: "4-4 G",
    personnelId: "personnel-4-4",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "7", openTechnique: "5" },
      { position: "tackle", side: "runStrong", technique: "3" },
      { position: "nose", side: "runWeak", technique: "2i" },
      { position: "weakEnd", side: "runWeak", technique: "7", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "sam", side: "passStrong", technique: "8", depth: 4 },
      { position: "mike", side: "runStrong", technique: "2i", depth: 5 },
      { position: "will", side: "runWeak", technique: "3", depth: 5 },
    ],
    safety: { position: "rover", side: "passWeak", technique: "8", depth: 4 },
  },
  {
    id: "5-3-stack",
    name: "5-3 Stack",
    personnelId: "personnel-5-3",
    rushers: [
      { position: "tackle", side: "runStrong", technique: "4" },
      { position: "nose", technique: "0" },
      { position: "weakTackle", side: "runWeak", technique: "4" },
      { position: "strongEnd", side: "passStrong", technique: "9" },
    ],
    underPlayers: [
      { position: "sam", side: "passStrong", technique: "4", depth: 5 },
      { position: "mike", technique: "0", depth: 5 },
      { position: "weakEnd", side: "passWeak", technique: "9" },
    ],
    safety: { position: "will", side: "passWeak", technique: "4", depth: 5 },
  },
  {
    id: "5-3-eagle",
    name: "5-3 Eagle",
    personnelId: "personnel-5-3",
    rushers: [
      { position: "tackle", side: "runStrong", technique: "3" },
      { position: "nose", technique: "0" },
      { position: "weakTackle", side: "runWeak", technique: "3" },
      { position: "strongEnd", side: "passStrong", technique: "9", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "sam", side: "passStrong", technique: "5", depth: 4 },
      { position: "mike", technique: "0", depth: 4 },
      { position: "weakEnd", side: "passWeak", technique: "9", openTechnique: "5" },
    ],
    safety: { position: "will", side: "passWeak", technique: "5", depth: 4 },
  },
  {
    id: "6-2-wide-tackle",
    name: "6-2 Wide Tackle",
    personnelId: "personnel-6-2",
    rushers: [
      { position: "tackle", side: "runStrong", technique: "7", openTechnique: "4" },
      { position: "strongGuard", side: "runStrong", technique: "2" },
      { position: "weakGuard", side: "runWeak", technique: "2" },
      { position: "weakTackle", side: "runWeak", technique: "7", openTechnique: "4" },
    ],
    underPlayers: [
      { position: "strongEnd", side: "runStrong", technique: "8", openTechnique: "9" },
      { position: "mike", side: "passStrong", technique: "3", depth: 5 },
      { position: "weakEnd", side: "runWeak", technique: "8", openTechnique: "9" },
    ],
    safety: { position: "will", side: "passWeak", technique: "3", depth: 5 },
  },
  {
    id: "6-2-gap-8",
    name: "6-2 Gap 8",
    personnelId: "personnel-6-2",
    rushers: [
      { position: "tackle", side: "runStrong", technique: "B" },
      { position: "strongGuard", side: "runStrong", technique: "A" },
      { position: "weakGuard", side: "runWeak", technique: "A" },
      { position: "weakTackle", side: "runWeak", technique: "B" },
    ],
    underPlayers: [
      { position: "strongEnd", side: "runStrong", technique: "9" },
      { position: "mike", side: "passStrong", technique: "C" },
      { position: "weakEnd", side: "runWeak", technique: "9" },
    ],
    safety: { position: "will", side: "passWeak", technique: "C" },
    isGoalLine: true,
  },
  {
    id: "6-2-goal-line",
    name: "6-2 Goal Line",
    personnelId: "personnel-6-2",
    rushers: [
      { position: "tackle", side: "runStrong", technique: "4" },
      { position: "strongGuard", side: "runStrong", technique: "A" },
      { position: "weakGuard", side: "runWeak", technique: "A" },
      { position: "weakTackle", side: "runWeak", technique: "4" },
    ],
    underPlayers: [
      { position: "strongEnd", side: "runStrong", technique: "9" },
      { position: "mike", side: "passStrong", technique: "3", depth: 4 },
      { position: "weakEnd", side: "runWeak", technique: "9" },
    ],
    safety: { position: "will", side: "passWeak", technique: "3", depth: 4 },
    isGoalLine: true,
  },
];
