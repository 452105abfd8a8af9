import type { FrontDefinition } from "@/src/domain/presets/fronts/front.types";

/** The 3-4 and 3-3-5 fronts: three down linemen, and a linebacker as the fourth rusher. */
export const ODD_FRONTS: FrontDefinition[] = [
  {
    id: "3-4-okie",
    name: "3-4 Okie",
    personnelId: "personnel-3-4",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "4" },
      { position: "nose", technique: "0" },
      { position: "weakEnd", side: "runWeak", technique: "4" },
      { position: "jack", side: "runWeak", technique: "9" },
    ],
    underPlayers: [
      { position: "sam", side: "runStrong", technique: "9" },
      { position: "mike", side: "runStrong", technique: "2", depth: 5 },
      { position: "will", side: "runWeak", technique: "2", depth: 5 },
    ],
    safety: { highSide: "passStrong" },
  },
  {
    id: "3-4-under",
    name: "3-4 Under",
    personnelId: "personnel-3-4",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "5" },
      { position: "nose", side: "runStrong", technique: "1" },
      { position: "weakEnd", side: "runWeak", technique: "3" },
      { position: "jack", side: "runWeak", technique: "9" },
    ],
    underPlayers: [
      { position: "sam", side: "runStrong", technique: "9" },
      { position: "mike", side: "runStrong", technique: "2", depth: 5 },
      { position: "will", side: "runWeak", technique: "2", depth: 5 },
    ],
    safety: { highSide: "passStrong" },
  },
  {
    id: "3-4-eagle",
    name: "3-4 Eagle",
    personnelId: "personnel-3-4",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "3" },
      { position: "nose", technique: "0" },
      { position: "weakEnd", side: "runWeak", technique: "3" },
      { position: "jack", side: "runWeak", technique: "9", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "sam", side: "runStrong", technique: "9", openTechnique: "5" },
      { position: "mike", side: "runStrong", technique: "4", depth: 5 },
      { position: "will", side: "runWeak", technique: "2", depth: 5 },
    ],
    safety: { highSide: "passStrong" },
  },
  {
    id: "3-4-tite",
    name: "3-4 Tite",
    personnelId: "personnel-3-4",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "4i" },
      { position: "nose", technique: "0" },
      { position: "weakEnd", side: "runWeak", technique: "4i" },
      { position: "jack", side: "runWeak", technique: "9" },
    ],
    underPlayers: [
      { position: "sam", side: "runStrong", technique: "8", depth: 4 },
      { position: "mike", side: "runStrong", technique: "2", depth: 5 },
      { position: "will", side: "runWeak", technique: "2", depth: 5 },
    ],
    safety: { highSide: "passStrong" },
  },
  {
    id: "3-3-stack",
    name: "3-3 Stack",
    personnelId: "personnel-3-3-5",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "4" },
      { position: "nose", technique: "0" },
      { position: "weakEnd", side: "runWeak", technique: "4" },
      { position: "mike", technique: "0", depth: 5 },
    ],
    underPlayers: [
      { position: "nickel", side: "passStrong", technique: "8", depth: 4 },
      { position: "sam", side: "runStrong", technique: "4", depth: 5 },
      { position: "will", side: "runWeak", technique: "4", depth: 5 },
    ],
    safety: { position: "strongSafety", side: "passWeak", technique: "8", depth: 4 },
  },
  {
    id: "3-3-mint",
    name: "3-3 Mint",
    personnelId: "personnel-3-3-5",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "4i" },
      { position: "nose", technique: "0" },
      { position: "weakEnd", side: "runWeak", technique: "4i" },
      { position: "jack", side: "passWeak", technique: "9", depth: 4 },
    ],
    underPlayers: [
      { position: "nickel", side: "passStrong", technique: "8", depth: 4 },
      { position: "mike", side: "runStrong", technique: "2", depth: 5 },
      { position: "will", side: "runWeak", technique: "2", depth: 5 },
    ],
    safety: { highSide: "passWeak" },
  },
  {
    id: "3-3-penny",
    name: "3-3 Penny",
    personnelId: "personnel-3-3-5",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "4i" },
      { position: "nose", technique: "0" },
      { position: "weakEnd", side: "runWeak", technique: "4i" },
      { position: "jack", side: "passStrong", technique: "9" },
    ],
    underPlayers: [
      { position: "nickel", side: "passStrong", technique: "8", depth: 4 },
      { position: "mike", technique: "0", depth: 5 },
      { position: "sam", side: "passWeak", technique: "9" },
    ],
    safety: { highSide: "passWeak" },
  },
];
