import type { Point } from "@/src/types/card.types";

export type EditorTool = "select" | "route" | "block" | "zone" | "draw";

/** What a freehand stroke becomes. */
export type StrokeKind =
  "route" | "block" | "motion" | "carry" | "fake" | "pitch" | "coverage" | "blitz" | "stunt";

/** A part of a drawing that can be selected and dragged. A player's `id` is his slot id. */
export type EditTarget =
  | { type: "player"; id: string }
  | { type: "line"; id: string }
  | { type: "linePoint"; id: string; pointIndex: number }
  | { type: "zone"; id: string }
  /** `corner` holds the signs of the corner's offset from the zone's center. */
  | { type: "zoneCorner"; id: string; corner: Point };

/** The field position at the center of the canvas, and the screen points per yard. */
export type Camera = Point & { scale: number };

/** A finger or the mouse, in screen points from the canvas's top left corner. */
export type Pointer = Point & { id: number };
