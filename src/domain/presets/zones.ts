export type ZoneDefinition = {
  name: string;
  label: string;
  /** The distance of the zone's center from the ball, toward its side. 0 for a middle zone. */
  offset: number;
  depth: number;
  width: number;
  height: number;
};

function defineZone(
  name: string,
  label: string,
  [offset, depth]: [number, number],
  [width, height]: [number, number],
): ZoneDefinition {
  return { name, label, offset, depth, width, height };
}

export const DEEP_ZONES = {
  "outside-third": defineZone("Outside Third", "1/3", [17.5, 19], [17, 12]),
  "middle-third": defineZone("Middle Third", "1/3", [0, 19], [17, 12]),
  half: defineZone("Half", "1/2", [13, 19], [25, 12]),
  "outside-quarter": defineZone("Outside Quarter", "1/4", [19.5, 18], [13, 12]),
  "inside-quarter": defineZone("Inside Quarter", "1/4", [6.5, 18], [13, 12]),
  tampa: defineZone("Tampa", "TM", [0, 15], [8, 10]),
};

export const UNDER_ZONES = {
  flat: defineZone("Flat", "FL", [21, 3], [10, 6]),
  "curl-flat": defineZone("Curl-Flat", "CF", [15, 5], [13, 6]),
  "seam-flat": defineZone("Seam-Flat", "SF", [13, 8], [12, 7]),
  curl: defineZone("Curl", "CU", [10, 9], [9, 6]),
  hook: defineZone("Hook", "HK", [5, 9], [8, 6]),
  middle: defineZone("Middle Hook", "MH", [0, 9], [8, 6]),
  hole: defineZone("Hole", "HO", [0, 8], [8, 4]),
  robber: defineZone("Robber", "RB", [0, 10], [10, 5]),
  spy: defineZone("Spy", "SP", [0, 3], [4, 3]),
};

export const ZONES = { ...DEEP_ZONES, ...UNDER_ZONES };

export type ZoneId = keyof typeof ZONES;
