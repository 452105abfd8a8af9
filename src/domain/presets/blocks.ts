type BlockGroup = "line" | "pull" | "other";

/** The defenders that a block can take. A block with "none" protects an area. */
type BlockTargetLevel = "line" | "edge" | "second" | "any" | "none";

/** How the blocker gets to his defender. */
type BlockApproach = "direct" | "combo" | "pull" | "arc";

type BlockWaypoint = {
  /** "player" is relative to the blocker; "hole" is relative to the hole on the line of scrimmage. */
  origin: "player" | "hole";
  /** Yards toward the play side. */
  playside: number;
  downfield: number;
  isCorner?: false;
};

type BlockPreset = {
  name: string;
  group: BlockGroup;
  targetLevel: BlockTargetLevel;
  approach: BlockApproach;
  /** The defender's shoulder that the block ends on: 1 play side, -1 back side, 0 the nearest. */
  shoulder: number;
  /** The path without a front. With one, the block takes the defender nearest its last point. */
  waypoints: BlockWaypoint[];
};

function fromPlayer(playside: number, downfield: number): BlockWaypoint {
  return { origin: "player", playside, downfield };
}

function fromHole(playside: number, downfield: number): BlockWaypoint {
  return { origin: "hole", playside, downfield };
}

function defineBlock(
  name: string,
  waypoints: BlockWaypoint[],
  overrides: Partial<BlockPreset> = {},
): BlockPreset {
  const defaults = { group: "line", targetLevel: "line", approach: "direct", shoulder: 0 } as const;
  return { name, waypoints, ...defaults, ...overrides };
}

const PULL = { group: "pull", approach: "pull" } as const;
const SECOND_LEVEL = { group: "other", targetLevel: "second" } as const;

export const BLOCKS = {
  base: defineBlock("Base", [fromPlayer(0, 2)]),
  reach: defineBlock("Reach", [fromPlayer(1, 1.1), fromPlayer(1.4, 2.4)], { shoulder: 1 }),
  down: defineBlock("Down", [fromPlayer(-1.5, 2)]),
  zone: defineBlock("Zone", [fromPlayer(0.9, 2.2)], { shoulder: 0.5 }),
  combo: defineBlock("Combo", [fromPlayer(-0.2, 2.4), fromPlayer(-1.5, 5)], {
    targetLevel: "second",
    approach: "combo",
  }),
  climb: defineBlock("Climb", [fromPlayer(0, 5)], { targetLevel: "second" }),
  hinge: defineBlock("Hinge", [fromPlayer(0.3, -1.5), fromPlayer(-1.4, -1.9)], {
    targetLevel: "none",
  }),
  wedge: defineBlock("Wedge", [fromPlayer(-0.8, 2)]),
  set: defineBlock("Pass Set", [fromPlayer(0.3, -1.6)], { targetLevel: "none" }),
  kick: defineBlock("Kick", [fromHole(1.5, 1)], { ...PULL, targetLevel: "edge", shoulder: -1 }),
  wrap: defineBlock("Wrap", [fromHole(0, 4)], { ...PULL, targetLevel: "second" }),
  lead: defineBlock("Lead", [fromHole(0, 3.5)], SECOND_LEVEL),
  seal: defineBlock("Seal", [fromPlayer(-0.7, 2.5), fromPlayer(-3, 5)], SECOND_LEVEL),
  arc: defineBlock("Arc", [{ ...fromPlayer(3, 2), isCorner: false }, fromPlayer(4, 6)], {
    ...SECOND_LEVEL,
    approach: "arc",
  }),
  stalk: defineBlock("Stalk", [fromPlayer(0, 6)], { group: "other", targetLevel: "any" }),
  crack: defineBlock("Crack", [fromPlayer(-0.5, 2.5), fromPlayer(-5, 5)], SECOND_LEVEL),
};

export type BlockId = keyof typeof BLOCKS;
