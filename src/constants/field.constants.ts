import type { FieldOptions, HashLevel } from "@/src/types/document.types";

export const GRID_STEP = 0.5;
export const SIDELINE_X = 26.67;
/** The last grid position inside the sideline. */
export const MAX_PLAYER_X = 26.5;
export const MIN_FIELD_Y = -20;
export const MAX_FIELD_Y = 45;

export const MARKER_RADIUS = 0.85;
export const MIN_PLAYER_DISTANCE = 1.5;
export const LINE_OF_SCRIMMAGE_PLAYER_Y = -1;
export const MAX_PLAYERS_PER_TEAM = 11;

type HashGeometry = { hashX: number; numberX: number; ballX: number };

export const HASH_GEOMETRY: Record<HashLevel, HashGeometry> = {
  hs: { hashX: 8.89, numberX: 18.67, ballX: 9 },
  college: { hashX: 6.67, numberX: 18.67, ballX: 6.5 },
  pro: { hashX: 3.08, numberX: 13.67, ballX: 3 },
};

export const DEFAULT_FIELD_OPTIONS: FieldOptions = {
  hashMarks: true,
  yardLines: true,
  numbers: true,
  cardInfo: true,
  hashLevel: "hs",
};
