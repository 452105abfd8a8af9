import type { FrontDefinition } from "@/src/domain/presets/fronts/front.types";

/** The 4-3, Nickel and Dime fronts: four down linemen. */
export const EVEN_FRONTS: FrontDefinition[] = [
  {
    id: "4-3-over",
    name: "4-3 Over",
    personnelId: "personnel-4-3",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "9", openTechnique: "5" },
      { position: "tackle", side: "runStrong", technique: "3" },
      { position: "nose", side: "runWeak", technique: "1" },
      { position: "weakEnd", side: "runWeak", technique: "6", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "sam", side: "runStrong", technique: "5", depth: 5 },
      { position: "mike", technique: "0", depth: 5 },
      { position: "will", side: "runWeak", technique: "3", depth: 5 },
    ],
    safety: { highSide: "passStrong" },
  },
  {
    id: "4-3-under",
    name: "4-3 Under",
    personnelId: "personnel-4-3",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "5" },
      { position: "nose", side: "runStrong", technique: "1" },
      { position: "tackle", side: "runWeak", technique: "3" },
      { position: "weakEnd", side: "runWeak", technique: "9", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "sam", side: "runStrong", technique: "9" },
      { position: "mike", side: "runStrong", technique: "3", depth: 5 },
      { position: "will", side: "runWeak", technique: "2i", depth: 5 },
    ],
    safety: { highSide: "passStrong" },
  },
  {
    id: "4-3-even",
    name: "4-3 Even",
    personnelId: "personnel-4-3",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "6", openTechnique: "5" },
      { position: "tackle", side: "runStrong", technique: "2" },
      { position: "noseTackle", side: "runWeak", technique: "2" },
      { position: "weakEnd", side: "runWeak", technique: "6", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "sam", side: "runStrong", technique: "4", depth: 5 },
      { position: "mike", technique: "0", depth: 5 },
      { position: "will", side: "runWeak", technique: "4", depth: 5 },
    ],
    safety: { highSide: "passStrong" },
  },
  {
    id: "4-3-wide-9",
    name: "4-3 Wide 9",
    personnelId: "personnel-4-3",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "9" },
      { position: "tackle", side: "runStrong", technique: "3" },
      { position: "nose", side: "runWeak", technique: "2i" },
      { position: "weakEnd", side: "runWeak", technique: "9" },
    ],
    underPlayers: [
      { position: "sam", side: "runStrong", technique: "5", depth: 5 },
      { position: "mike", technique: "0", depth: 5 },
      { position: "will", side: "runWeak", technique: "4", depth: 5 },
    ],
    safety: { highSide: "passStrong" },
  },
  {
    id: "4-3-bear-46",
    name: "4-3 Bear 46",
    personnelId: "personnel-4-3",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "3" },
      { position: "nose", technique: "0" },
      { position: "tackle", side: "runWeak", technique: "3" },
      { position: "weakEnd", side: "runWeak", technique: "9", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "sam", side: "runStrong", technique: "9" },
      { position: "will", side: "runStrong", technique: "5" },
      { position: "mike", side: "runStrong", technique: "4", depth: 5 },
    ],
    safety: { position: "strongSafety", side: "runWeak", technique: "4", depth: 5 },
  },
  {
    id: "nickel-over",
    name: "Nickel Over",
    personnelId: "personnel-nickel",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "6", openTechnique: "5" },
      { position: "tackle", side: "runStrong", technique: "3" },
      { position: "nose", side: "runWeak", technique: "1" },
      { position: "weakEnd", side: "runWeak", technique: "6", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "nickel", side: "passStrong", technique: "8", depth: 4 },
      { position: "mike", side: "runStrong", technique: "2i", depth: 5 },
      { position: "will", side: "runWeak", technique: "3", depth: 5 },
    ],
    safety: { highSide: "passWeak" },
  },
  {
    id: "nickel-under",
    name: "Nickel Under",
    personnelId: "personnel-nickel",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "6", openTechnique: "5" },
      { position: "nose", side: "runStrong", technique: "1" },
      { position: "tackle", side: "runWeak", technique: "3" },
      { position: "weakEnd", side: "runWeak", technique: "6", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "nickel", side: "passStrong", technique: "8", depth: 4 },
      { position: "mike", side: "runStrong", technique: "3", depth: 5 },
      { position: "will", side: "runWeak", technique: "2i", depth: 5 },
    ],
    safety: { highSide: "passWeak" },
  },
  {
    id: "nickel-even",
    name: "Nickel Even",
    personnelId: "personnel-nickel",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "6", openTechnique: "5" },
      { position: "tackle", side: "runStrong", technique: "2i" },
      { position: "noseTackle", side: "runWeak", technique: "2i" },
      { position: "weakEnd", side: "runWeak", technique: "6", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "nickel", side: "passStrong", technique: "8", depth: 4 },
      { position: "mike", side: "runStrong", technique: "3", depth: 5 },
      { position: "will", side: "runWeak", technique: "3", depth: 5 },
    ],
    safety: { highSide: "passWeak" },
  },
  {
    id: "nickel-mug",
    name: "Nickel Mug",
    personnelId: "personnel-nickel",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "9" },
      { position: "tackle", side: "runStrong", technique: "3" },
      { position: "noseTackle", side: "runWeak", technique: "3" },
      { position: "weakEnd", side: "runWeak", technique: "9" },
    ],
    underPlayers: [
      { position: "nickel", side: "passStrong", technique: "8", depth: 4 },
      { position: "mike", side: "runStrong", technique: "A", depth: 3 },
      { position: "will", side: "runWeak", technique: "A", depth: 3 },
    ],
    safety: { highSide: "passWeak" },
  },
  {
    id: "dime-over",
    name: "Dime Over",
    personnelId: "personnel-dime",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "9", openTechnique: "5" },
      { position: "tackle", side: "runStrong", technique: "3" },
      { position: "nose", side: "runWeak", technique: "1" },
      { position: "weakEnd", side: "runWeak", technique: "9", openTechnique: "5" },
    ],
    underPlayers: [
      { position: "nickel", side: "passStrong", technique: "8", depth: 4 },
      { position: "mike", technique: "0", depth: 5 },
      { position: "dime", side: "passWeak", technique: "8", depth: 4 },
    ],
    safety: { highSide: "passStrong" },
  },
  {
    id: "dime-wide",
    name: "Dime Wide",
    personnelId: "personnel-dime",
    rushers: [
      { position: "strongEnd", side: "runStrong", technique: "9" },
      { position: "tackle", side: "runStrong", technique: "3" },
      { position: "noseTackle", side: "runWeak", technique: "3" },
      { position: "weakEnd", side: "runWeak", technique: "9" },
    ],
    underPlayers: [
      { position: "nickel", side: "passStrong", technique: "8", depth: 4 },
      { position: "mike", technique: "0", depth: 5 },
      { position: "dime", side: "passWeak", technique: "8", depth: 4 },
    ],
    safety: { highSide: "passStrong" },
  },
];
