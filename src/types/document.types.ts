export type Side = "offense" | "defense" | "special";
export type Team = "offense" | "defense";
export type Direction = "left" | "right";
export type Shade = "none" | "left" | "right";
export type Hash = "L" | "M" | "R";
export type HashLevel = "hs" | "college" | "pro";
export type LineKind = "route" | "block" | "coverage" | "blitz" | "stunt" | "motion";
export type LineStyle = "solid" | "dashed";
export type LineEnd = "arrow" | "tee" | "none";
export type LinePurpose = "carry" | "fake" | "ballFlight";
export type TermKind = "personnel" | "formation" | "front" | "coverage";
export type AliasColumnKind = "call" | "formation" | "play" | "motion" | "front" | "coverage";
export type AliasTargetKind =
  "formation" | "front" | "coverage" | "concept" | "modifier" | "card" | "ignored";

export type PlayerSlot = {
  slotId: string;
  role: string;
  x: number;
  y: number;
  letter: string;
  number?: number;
  color: string;
};

export type CardPlayer = PlayerSlot & { shaded: Shade; team: Team };

export type LinePoint = {
  x: number;
  y: number;
  /** `false` curves the line through this point. Absent or `true` is a sharp break. */
  isCorner?: boolean;
};

export type ActionLine = {
  id: string;
  playerSlotId?: string;
  targetSlotId?: string;
  kind: LineKind;
  purpose?: LinePurpose;
  /** Absolute yards. The first point is the player's center, or the end of his motion. */
  points: LinePoint[];
  style: LineStyle;
  end: LineEnd;
  color: string;
  /** Names the preset rule that drew the line. Absent on a freehand line. */
  presetKey?: string;
};

export type Zone = {
  id: string;
  playerSlotId?: string;
  shape: "ellipse" | "rect";
  cx: number;
  cy: number;
  w: number;
  h: number;
  label: string;
};

export type FieldOptions = {
  hashMarks: boolean;
  yardLines: boolean;
  numbers: boolean;
  cardInfo: boolean;
  hashLevel: HashLevel;
};

type DocumentBase<Kind extends string> = {
  id: string;
  kind: Kind;
  schemaVersion: 1;
  updatedAt: string;
  deleted: boolean;
};

export type PlayCard = DocumentBase<"card"> & {
  name: string;
  side: Side;
  formationId?: string;
  frontId?: string;
  coverageId?: string;
  conceptId?: string;
  playDirection?: Direction;
  callKey?: string;
  needsDrawing: boolean;
  players: CardPlayer[];
  lines: ActionLine[];
  zones: Zone[];
  flipped: boolean;
  fieldOptions: FieldOptions;
  notes: string;
  tags: string[];
  thumbnail: string;
  createdAt: string;
};

export type CustomFormation = DocumentBase<"formation"> & {
  name: string;
  personnelId: string;
  players: PlayerSlot[];
  isCustom: boolean;
};

export type CustomFront = DocumentBase<"front"> & {
  name: string;
  personnelId: string;
  defaultAlignment: PlayerSlot[];
  alignmentsByFormation: Record<string, PlayerSlot[]>;
  isCustom: boolean;
};

export type CoverageAssignments = { zones: Zone[]; lines: ActionLine[] };

export type CustomCoverage = DocumentBase<"coverage"> & {
  name: string;
  defaultAlignment: PlayerSlot[];
  /** The zones and lines of `defaultAlignment`. */
  zones: Zone[];
  lines: ActionLine[];
  /** Both maps are keyed by "formationId|frontId". */
  alignments: Record<string, PlayerSlot[]>;
  assignments: Record<string, CoverageAssignments>;
  isCustom: boolean;
};

export type TermOverride = DocumentBase<"termOverride"> & {
  targetKind: TermKind;
  targetId: string;
  displayName: string;
};

export type TermAlias = DocumentBase<"termAlias"> & {
  token: string;
  columnKind: AliasColumnKind;
  targetKind: AliasTargetKind;
  targetId?: string;
};

export type ScriptRow = {
  id: string;
  seq: number;
  cardId: string;
  hash: Hash;
  situation: string;
  notes: string;
  ownCall?: string;
};

export type PlayScript = DocumentBase<"script"> & {
  name: string;
  rows: ScriptRow[];
  /** Wristband number of each call key, kept so that a number survives reordering. */
  callNumbers?: Record<string, number>;
};

export type PlaybookSection = { id: string; title: string; cardIds: string[] };

export type Playbook = DocumentBase<"playbook"> & {
  name: string;
  sections: PlaybookSection[];
  callNumbers?: Record<string, number>;
};

export type AccountSettings = DocumentBase<"settings"> & {
  defaultFieldOptions: FieldOptions;
  /** Whose left and right the directions of an imported file mean. */
  importPerspective?: Team;
};

export type StoredDocument =
  | PlayCard
  | CustomFormation
  | CustomFront
  | CustomCoverage
  | TermOverride
  | TermAlias
  | PlayScript
  | Playbook
  | AccountSettings;

export type DocumentKind = StoredDocument["kind"];
export type DocumentOfKind<Kind extends DocumentKind> = Extract<StoredDocument, { kind: Kind }>;
