import type { SynonymTable } from "@/src/domain/play-calls/parser/synonyms.types";

export const FORMATION_SYNONYMS: SynonymTable = {
  exact: {
    empty: ["Empty 32", "Empty 3x2", "Empty Trips", "Trips Empty", "Mty"],
    quads: ["Quad", "Empty Quads", "Empty 41", "Empty 4x1"],
    doubles: ["Dbls", "Dbl", "Dubs", "Deuces", "Duece", "Doubles Open", "Double Slot"],
    trips: ["Trip", "Trps", "Trips Open", "Triples"],
    stacks: ["Stack", "Double Stack"],
    singleback: ["Single Back", "One Back"],
    trey: ["Tray", "Trey Open"],
    "nub-trips": ["Trips Nub", "Trips Closed", "Closed Trips"],
    "empty-trey": ["Trey Empty"],
    "i-slot": ["Slot I"],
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
    "inside-zone": ["IZ", "ISZ", "In Zone", "Ins Zone", "I Zone", "Tight Zone", "Zone Inside"],
    "outside-zone": ["OZ", "OSZ", "Stretch", "Out Zone", "O Zone", "Wide Zone", "Zone Outside"],
    "zone-read": ["ZR", "IZ Read", "IZR", "Inside Zone Read", "Read Option"],
    iso: ["Isolation", "Lead Iso"],
    dive: ["FB Dive"],
    power: ["Pwr", "Power O"],
    "split-zone": ["Zone Split", "IZ Split", "Split IZ", "Zone Slice"],
    sneak: ["QB Sneak", "Q Sneak"],
    counter: ["Ctr", "Cntr", "GT", "Counter GT", "GT Counter", "Counter Trey"],
    trap: ["FB Trap"],
    toss: ["Toss Sweep"],
    "buck-sweep": ["Buck", "Bucksweep"],
    "jet-sweep": ["Fly Sweep"],
    veer: ["Inside Veer", "ISV", "Triple Option"],
    "q-power": ["QB Power"],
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
    "slant-flat": ["Slant Arrow"],
    snag: ["Spot"],
    shallow: ["Shallow Cross"],
    cross: ["Y Cross"],
    bootleg: ["Boot", "Naked", "PA Boot"],
    "power-pass": ["PA Power"],
    "bubble-screen": ["Bubble"],
    "tunnel-screen": ["Tunnel", "Jailbreak"],
    "slip-screen": ["Slip", "RB Screen", "Slow Screen"],
    "rpo-bubble": ["Bubble RPO", "IZ Bubble", "Zone Bubble", "Inside Zone Bubble"],
    "rpo-glance": ["Glance RPO", "IZ Glance", "Zone Glance"],
    "rpo-stick": ["Stick RPO", "IZ Stick", "Zone Stick"],
    "field-goal": ["Field Goal", "FG", "PAT", "XP", "Extra Point", "Extra Pt"],
    "hands-team": ["Hands"],
  },
  assumed: {
    "inside-zone": ["Zone"],
    iso: ["Lead", "Blast"],
    toss: ["Pitch"],
    bootleg: ["Waggle"],
    slants: ["Slant"],
    hitches: ["Hitch"],
    comebacks: ["Comeback"],
  },
  contextual: { "jet-sweep": ["Jet", "Sweep"] },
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
