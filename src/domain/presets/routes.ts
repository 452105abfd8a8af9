type RouteGroup = "quick" | "medium" | "deep" | "back" | "screen";

type RouteWaypoint = {
  /** Yards from the player toward his sideline. */
  outward: number;
  /** Yards from the line of scrimmage, so that a break has the same depth from any alignment. */
  depth: number;
  isCorner?: false;
  /** Measures `outward` from the ball, so that a crossing route crosses from any alignment. */
  isFromBall?: true;
};

export type RoutePreset = { name: string; group: RouteGroup; waypoints: RouteWaypoint[] };

function breakAt(outward: number, depth: number): RouteWaypoint {
  return { outward, depth };
}

function curveAt(outward: number, depth: number): RouteWaypoint {
  return { outward, depth, isCorner: false };
}

function crossTo(farSideWidth: number, depth: number): RouteWaypoint {
  return { outward: -farSideWidth, depth, isFromBall: true };
}

function defineRoute(name: string, group: RouteGroup, ...waypoints: RouteWaypoint[]): RoutePreset {
  return { name, group, waypoints };
}

export const ROUTES = {
  hitch: defineRoute("Hitch", "quick", breakAt(0, 6), breakAt(-1.7, 4.3)),
  slant: defineRoute("Slant", "quick", breakAt(0, 2), breakAt(-6, 7)),
  "quick-out": defineRoute("Quick Out", "quick", breakAt(0, 5), breakAt(7.5, 5)),
  "quick-in": defineRoute("Quick In", "quick", breakAt(0, 5), breakAt(-7, 5)),
  flat: defineRoute("Flat", "quick", curveAt(2.5, 1), breakAt(8, 2.5)),
  stick: defineRoute("Stick", "quick", breakAt(0, 6), breakAt(2.5, 5.5)),
  snag: defineRoute("Snag", "quick", breakAt(-4, 6), breakAt(-5.8, 4.4)),
  sit: defineRoute("Sit", "quick", breakAt(-1.5, 6), breakAt(-3.5, 4.6)),
  whip: defineRoute("Whip", "quick", breakAt(-3, 4), breakAt(3, 4)),
  shallow: defineRoute("Shallow", "quick", curveAt(-2, 1.5), curveAt(-7, 3.3), crossTo(9.5, 4)),
  curl: defineRoute("Curl", "medium", breakAt(0, 12), breakAt(-2, 10)),
  comeback: defineRoute("Comeback", "medium", breakAt(0, 15), breakAt(2.5, 12)),
  out: defineRoute("Out", "medium", breakAt(0, 10), breakAt(8, 10)),
  dig: defineRoute("Dig", "medium", breakAt(0, 12), breakAt(-11, 12)),
  sail: defineRoute("Sail", "medium", curveAt(0, 7), curveAt(2, 10.5), breakAt(10, 13)),
  over: defineRoute("Over", "medium", curveAt(-1, 4), curveAt(-7, 10.5), crossTo(11, 15.5)),
  go: defineRoute("Go", "deep", breakAt(0, 22)),
  seam: defineRoute("Seam", "deep", curveAt(0, 8), breakAt(-0.5, 20)),
  fade: defineRoute("Fade", "deep", curveAt(1.5, 3), curveAt(3.2, 10), breakAt(4, 20)),
  post: defineRoute("Post", "deep", breakAt(0, 11), breakAt(-7, 21)),
  corner: defineRoute("Corner", "deep", breakAt(0, 10), breakAt(7, 18)),
  wheel: defineRoute(
    "Wheel",
    "deep",
    curveAt(4.5, 1),
    curveAt(7.5, 5),
    curveAt(8, 11),
    breakAt(8, 20),
  ),
  sluggo: defineRoute("Sluggo", "deep", breakAt(0, 2), breakAt(-2.5, 4.5), breakAt(-1, 20)),
  "out-up": defineRoute("Out-Up", "deep", breakAt(0, 5), breakAt(4, 5), breakAt(4, 20)),
  "post-corner": defineRoute(
    "Post-Corner",
    "deep",
    breakAt(0, 10),
    breakAt(-2, 13),
    breakAt(5, 20),
  ),
  swing: defineRoute("Swing", "back", curveAt(4, -6.3), curveAt(8, -5.8), breakAt(12, -3.8)),
  angle: defineRoute("Angle", "back", breakAt(4.5, 1), breakAt(-1.5, 6)),
  check: defineRoute("Check", "back", breakAt(1, -1), breakAt(1, 4), breakAt(-1, 3.5)),
  arrow: defineRoute("Arrow", "back", curveAt(4.3, -2.9), curveAt(6.5, 0.3), breakAt(12.5, 2.5)),
  bubble: defineRoute("Bubble", "screen", curveAt(2, -4.3), curveAt(4.5, -4.9), breakAt(7.3, -3.9)),
  tunnel: defineRoute(
    "Tunnel",
    "screen",
    breakAt(0, 1.5),
    curveAt(-2.2, -2.8),
    curveAt(-5.5, -4.2),
    breakAt(-8.3, -3.2),
  ),
  now: defineRoute("Now", "screen", breakAt(-1.5, -4.6)),
  slip: defineRoute("Slip", "screen", curveAt(2, -3.6), breakAt(7, -3)),
};

export type RouteId = keyof typeof ROUTES;
