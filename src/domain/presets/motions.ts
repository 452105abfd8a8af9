type MotionWaypoint = {
  /** The share of the player's distance from the ball that remains; negative is across the ball. */
  widthRatio: number;
  /** Yards added toward the player's sideline. */
  outward: number;
  y: number;
  isCorner?: false;
};

export type MotionPreset = {
  name: string;
  group: "receiver" | "back";
  waypoints: MotionWaypoint[];
};

/** One yard behind a wing or a quarterback under center, and one yard ahead of a fullback. */
const LANE_Y = -3.5;
const LANE_ENTRY: MotionWaypoint = { widthRatio: 1, outward: -1.5, y: LANE_Y };

export const MOTIONS = {
  jet: {
    name: "Jet",
    group: "receiver",
    waypoints: [LANE_ENTRY, { widthRatio: 0, outward: 0.5, y: LANE_Y }],
  },
  orbit: {
    name: "Orbit",
    group: "receiver",
    waypoints: [
      { widthRatio: 0.6, outward: 1, y: -5.5, isCorner: false },
      { widthRatio: 0.2, outward: 1.5, y: -8.3, isCorner: false },
      { widthRatio: 0, outward: -0.5, y: -9 },
    ],
  },
  across: {
    name: "Across",
    group: "receiver",
    waypoints: [LANE_ENTRY, { widthRatio: -0.8, outward: -1.5, y: LANE_Y }],
  },
  short: {
    name: "Short",
    group: "receiver",
    waypoints: [LANE_ENTRY, { widthRatio: 0.5, outward: 0, y: LANE_Y }],
  },
  return: {
    name: "Return",
    group: "receiver",
    waypoints: [
      LANE_ENTRY,
      { widthRatio: 0.4, outward: 0, y: LANE_Y },
      { widthRatio: 1, outward: 1.5, y: -5 },
    ],
  },
  out: {
    name: "Out",
    group: "back",
    waypoints: [
      { widthRatio: 0, outward: 8, y: -5, isCorner: false },
      { widthRatio: 0, outward: 15, y: LANE_Y },
    ],
  },
} satisfies Record<string, MotionPreset>;

export type MotionId = keyof typeof MOTIONS;
