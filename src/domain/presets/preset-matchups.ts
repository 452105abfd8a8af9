import type { CardRequest } from "@/src/types/card.types";

/** The fronts that each offensive personnel usually sees. Its blocked plays take them in turn. */
export const FRONTS_BY_PERSONNEL: Record<string, string[]> = {
  "personnel-00": ["nickel-over", "3-3-stack", "dime-over"],
  "personnel-10": ["nickel-over", "3-3-stack", "3-3-mint", "nickel-even"],
  "personnel-11": ["nickel-over", "4-3-over", "3-4-okie", "3-3-stack", "nickel-under"],
  "personnel-12": ["4-3-over", "3-4-okie", "4-3-under", "4-4-stack"],
  "personnel-20": ["nickel-over", "4-3-over", "3-3-stack"],
  "personnel-21": ["4-3-over", "4-3-under", "3-4-okie", "4-4-stack"],
  "personnel-22": ["4-3-under", "4-4-stack", "5-3-stack"],
  "personnel-30": ["4-3-even", "3-4-okie", "4-4-stack"],
  "personnel-31": ["4-4-stack", "3-4-okie", "4-3-over", "5-3-stack"],
  "personnel-32": ["5-3-stack", "4-4-stack", "3-4-okie"],
};

/** The formations against which each front's calls are drawn, in turn. */
export const FORMATIONS_BY_DEFENSIVE_PERSONNEL: Record<string, string[]> = {
  "personnel-4-3": ["i-pro", "gun-deuce", "trey", "ace"],
  "personnel-3-4": ["gun-deuce", "i-pro", "trey", "ace"],
  "personnel-nickel": ["doubles", "trips", "gun-deuce", "trey"],
  "personnel-3-3-5": ["doubles", "trips", "y-off"],
  "personnel-dime": ["trips", "doubles", "empty"],
  "personnel-4-4": ["i-pro", "wing-t", "gun-deuce"],
  "personnel-5-3": ["i-pro", "wishbone", "wing-t"],
  "personnel-6-2": ["i-tight", "power-i", "double-wing"],
};

/**
 * Concepts that fit a formation but make poor presets: a tight backfield has no room for them, a
 * tight end would carry the ball, or they repeat another concept.
 */
export const OMITTED_CONCEPT_IDS: Record<string, string[]> = {
  empty: ["q-draw"],
  quads: ["q-draw"],
  "empty-trey": ["q-draw"],
  "single-wing": [
    "buck-sweep",
    "counter",
    "counter-gh",
    "dart",
    "jet-sweep",
    "rocket-toss",
    "slip-screen",
    "toss",
    "wing-power",
    "zone-read",
  ],
  "double-wing": ["buck-sweep", "counter", "slip-screen", "split-zone"],
  "goal-line": ["wing-power"],
  "y-off": ["rocket-toss"],
  "ace-wing": ["rocket-toss"],
  "pistol-wing": ["rocket-toss"],
  wishbone: ["bootleg"],
};

export const PRESET_COVERAGE_IDS = ["cover-3-sky", "cover-2", "cover-4", "cover-1"];
export const GOAL_LINE_COVERAGE_IDS = ["cover-0"];

function callRun(formationId: string, conceptId: string, frontId: string): CardRequest {
  return { side: "offense", formationId, conceptId, frontId };
}

function callPass(formationId: string, conceptId: string): CardRequest {
  return { side: "offense", formationId, conceptId };
}

/** The classic calls that open the list, in this order. */
export const FEATURED_CALLS: CardRequest[] = [
  callPass("trips", "flood"),
  callRun("i-pro", "power", "4-3-over"),
  callPass("doubles", "mesh"),
  { side: "defense", formationId: "i-pro", frontId: "4-3-over", coverageId: "cover-3-sky" },
  callRun("gun-deuce", "zone-read", "nickel-over"),
  callPass("doubles", "verticals"),
  callRun("wing-t", "buck-sweep", "4-4-stack"),
  { side: "defense", formationId: "doubles", frontId: "nickel-over", conceptId: "strong-fire" },
  callPass("bunch", "snag"),
  callRun("flexbone", "veer", "4-3-even"),
  callPass("singleback", "bootleg"),
  { side: "special", conceptId: "kickoff-deep" },
  callRun("trey", "counter", "nickel-under"),
  callPass("gun-deuce", "smash"),
  callRun("trips", "rpo-bubble", "nickel-over"),
  callRun("ace", "outside-zone", "3-4-okie"),
];
