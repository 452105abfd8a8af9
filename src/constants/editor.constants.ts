import type { EditorTool } from "@/src/types/editor.types";

export const EDITOR_TOOLS: EditorTool[] = ["select", "route", "block", "zone", "draw"];

// These distances are in screen points, so that they are the same at any zoom.
export const DRAG_START_DISTANCE = 6;
export const PLAYER_HIT_RADIUS = 22;
export const LINE_HIT_DISTANCE = 12;
export const STROKE_TOLERANCE = 4;
export const HANDLE_RADIUS = 7;

export const MAX_ZOOM = 4;
export const MAX_UNDO_STEP_COUNT = 200;
export const DRAFT_INTERVAL_MILLISECONDS = 10_000;
