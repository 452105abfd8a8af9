import type { SynonymTable } from "@/src/domain/play-calls/parser/synonyms.types";
import type { RouteId } from "@/src/domain/presets/routes";

export const FORMATION_SYNONYMS: SynonymTable = {
  exact: {
    empty: ["Empty 32", "Empty 3x2", "Empty Trips", "Trips Empty", "Mty"],
    quads: ["Quad", "Empty Quads", "Empty 41", "Empty 4x1"],
    doubles: ["Dbls", "Dbl", "Dubs", "Deuces", "Duece", "Doubles Open", "Double Slot"],
    trips: ["Trip", "Trps", "Trips Open", "Triples"],
    stacks: ["Stack", "Double Stack"],
    singleback: ["Single Back", "One Back"],
    trey: ["Tray", "Trey Open", "TE Trips", "Trips TE"],
    "nub-trips": ["Trips Nub", "Trips Closed", "Closed Trips"],
    "empty-trey": ["Trey Empty"],
    "i-slot": ["Slot I", "Twins Open", "I Twins Open"],
    "i-pro": ["Pro", "Pro I", "I Form", "I Formation"],
    "i-twins": ["Twins I", "Pro Twins"],
    "strong-i": ["I Strong", "Pro Strong", "Near I", "I Near"],
    "weak-i": ["I Weak", "Pro Weak", "Far I", "I Far"],
    "split-backs": ["Splitbacks", "Split Back", "Pro Split"],
    "i-tight": ["Tight I", "Double Tight I"],
    "goal-line": ["Goalline"],
    flexbone: ["Flex Bone"],
    "wing-t": ["WingT"],
    wishbone: ["Bone", "Wish Bone"],
    "full-house-t": ["Full House", "Fullhouse", "Power T", "Straight T"],
    "double-wing": ["Dbl Wing", "Double Wings"],
  },
  assumed: {
    empty: ["3x2", "5 Wide"],
    quads: ["4x1"],
    doubles: ["2x2", "Spread"],
    trips: ["3x1", "Trio"],
    "gun-deuce": ["Deuce"],
    "i-pro": ["I"],
    "i-twins": ["Twins", "Twin"],
    "strong-i": ["Strong"],
    "weak-i": ["Weak"],
    "i-slot": ["Slot"],
    "i-tight": ["Double Tight", "Double Tite", "Dbl Tight", "Dbl Tite"],
    "y-off": ["Trips Wing", "Wing Trips"],
    "ace-wing": ["Ace Pair"],
    "wing-t": ["Wing"],
    "gun-wing-t": ["Gun Wing"],
  },
};

export const MODIFIER_SYNONYMS: SynonymTable = {
  exact: {
    tight: ["Tite", "Nasty", "Squeeze", "Condensed"],
    stack: ["Stacks", "Stacked"],
    off: ["Y Off", "TE Off"],
    flex: ["Y Flex", "TE Flex"],
    gun: ["Shotgun", "Shot Gun"],
    under: ["Under Center", "UC"],
  },
};

export const PLAY_SYNONYMS: SynonymTable = {
  exact: {
    "inside-zone": [
      "IZ",
      "ISZ",
      "In Zone",
      "Ins Zone",
      "I Zone",
      "Tight Zone",
      "Zone Inside",
      "Zone Lead",
      "Lead Zone",
    ],
    "outside-zone": ["OZ", "OSZ", "Stretch", "Out Zone", "O Zone", "Wide Zone", "Zone Outside"],
    "zone-read": ["ZR", "IZ Read", "IZR", "Inside Zone Read", "Read Option"],
    iso: ["Isolation", "Lead Iso", "Insert"],
    draw: ["Lead Draw", "Delay"],
    power: ["Pwr", "Power O"],
    "split-zone": ["Zone Split", "IZ Split", "Split IZ", "Zone Slice"],
    sneak: ["QB Sneak", "Q Sneak"],
    counter: ["Ctr", "Cntr", "GT", "Counter GT", "GT Counter", "Counter Trey"],
    "counter-gh": ["GH Counter", "Counter GY", "GY Counter", "Counter GF", "GF Counter"],
    toss: ["Toss Sweep", "Toss Lead", "Lead Toss"],
    "rocket-toss": ["Rocket", "Rocket Sweep"],
    "buck-sweep": ["Buck", "Bucksweep"],
    "jet-sweep": ["Fly Sweep"],
    veer: ["Inside Veer", "ISV", "Triple Option", "Triple"],
    "q-power": ["QB Power"],
    "q-counter": ["QB Counter", "QB Ctr", "Q Ctr", "QB GT", "Q GT"],
    "q-sweep": ["QB Sweep"],
    "q-draw": ["QB Draw"],
    "power-read": ["Inverted Veer", "Pwr Read"],
    verticals: [
      "Verts",
      "Vert",
      "4 Verts",
      "Four Verts",
      "4 Verticals",
      "Four Verticals",
      "All Go",
    ],
    hitches: ["All Hitch", "All Hitches"],
    slants: ["Double Slant", "Double Slants", "Dbl Slant", "Dbl Slants", "All Slant", "All Slants"],
    "slant-flat": ["Slant Arrow", "Dragon"],
    "curl-flat": ["Hank"],
    "fade-out": ["Ohio"],
    smash: ["Hitch Corner"],
    mills: ["Post Dig"],
    curls: ["All Curl", "All Curls"],
    outs: ["All Out", "All Outs", "Double Out", "Double Outs"],
    "double-post": ["Dbl Post", "Double Posts"],
    snag: ["Spot"],
    shallow: ["Shallow Cross"],
    bootleg: ["Boot", "Naked", "PA Boot", "Boot Pass", "Naked Boot"],
    "power-pass": ["PA Power"],
    "bubble-screen": ["Bubble"],
    "tunnel-screen": ["Tunnel", "Jailbreak"],
    "now-screen": ["Now", "Smoke Screen", "Quick Screen", "Hitch Screen"],
    "slip-screen": ["Slip", "RB Screen", "HB Screen", "TB Screen", "Slow Screen"],
    "rpo-bubble": ["Bubble RPO", "IZ Bubble", "Zone Bubble", "Inside Zone Bubble"],
    "rpo-glance": ["Glance RPO", "IZ Glance", "Zone Glance", "RPO Slant", "Slant RPO"],
    "rpo-stick": ["Stick RPO", "IZ Stick", "Zone Stick"],
  },
  assumed: {
    "inside-zone": ["Zone"],
    iso: ["Lead", "Blast"],
    "outside-zone": ["Mid Zone"],
    power: ["Off Tackle"],
    counter: ["Counter Read", "GT Read"],
    toss: ["Pitch", "Sweep"],
    "buck-sweep": ["Pin Pull", "Pin and Pull"],
    "slip-screen": ["Screen"],
    "now-screen": ["WR Screen"],
    smash: ["China"],
    "sluggo-seam": ["Sluggo"],
    curls: ["Curl"],
    bootleg: ["Waggle"],
    slants: ["Slant"],
    hitches: ["Hitch"],
    comebacks: ["Comeback"],
  },
};

export const JET_SWEEP_SYNONYMS: SynonymTable = {
  exact: {},
  contextual: { "jet-sweep": ["Jet", "Sweep"] },
};

export const KICKING_SYNONYMS: SynonymTable = {
  exact: {
    "field-goal": ["Field Goal", "FG", "PAT", "XP", "Extra Point", "Extra Pt"],
    "hands-team": ["Hands"],
    "kickoff-squib": ["Squib", "Squib Kick"],
    "punt-return-safe": ["Punt Safe"],
  },
  assumed: {
    "kickoff-deep": ["Kickoff", "Kick Off", "KO"],
    "kick-return-middle": ["Kick Return", "Kickoff Return", "KOR", "KO Rec"],
    "onside-high-hop": ["Onside", "Onside Kick"],
    "spread-punt": ["Punt"],
    "punt-return-middle": ["Punt Return", "Punt Rec"],
    "punt-block-middle": ["Punt Block"],
    "field-goal-block-middle": ["FG Block", "Field Goal Block", "PAT Block", "Extra Pt Block"],
  },
};

/** The concepts that coaches name after the tight end's route, as in "Y Stick", with that route. */
export const FEATURED_ROUTES: Record<string, RouteId> = {
  stick: "stick",
  cross: "over",
  shallow: "shallow",
};

export const ROUTE_SYNONYMS: SynonymTable = {
  exact: {
    go: ["Fly", "Streak", "Vert", "Vertical"],
    hitch: ["Stop"],
    curl: ["Hook"],
    dig: ["In"],
    corner: ["Flag"],
    shallow: ["Drag"],
    "quick-out": ["Speed Out"],
    "out-up": ["Out and Up"],
    swing: ["Flare"],
    check: ["Checkdown", "Check Down"],
    angle: ["Texas"],
    whip: ["Pivot"],
    over: ["Cross"],
  },
};

export const PLAYER_SYNONYMS: SynonymTable = {
  exact: { R: ["RB", "TB", "HB"], F: ["FB"], Y: ["TE"] },
};

/** Labels that say how a pass starts, and not which routes are run. */
export const DROP_NAMES = [
  "1 Step",
  "3 Step",
  "5 Step",
  "7 Step",
  "Dropback",
  "Drop Back",
  "Quick Game",
  "Pass",
];
