import type { Direction, PlayCard, Side } from "@/src/types/document.types";

/** A position in yards from the ball: +x is the offense's right, +y is downfield. */
export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** The values that the app writes to `PlayerSlot.role`. */
export type PlayerRole =
  | "center"
  | "guard"
  | "tackle"
  | "quarterback"
  | "runningBack"
  | "tightEnd"
  | "wideReceiver"
  | "defensiveLineman"
  | "linebacker"
  | "cornerback"
  | "nickelback"
  | "safety"
  | "kicker"
  | "holder"
  | "returner"
  | "specialist";

export type CardDrawing = Pick<PlayCard, "players" | "lines" | "zones">;

/** A card without the fields that the document store assigns on save. */
export type CardContent = Omit<
  PlayCard,
  "id" | "kind" | "schemaVersion" | "createdAt" | "updatedAt" | "deleted" | "thumbnail"
>;

/** The choices from which `createCard` draws a card. */
export type CardRequest = {
  side: Side;
  formationId?: string;
  /** The formation's strength call, "Rt" or "Lt". Defaults to "right". */
  direction?: Direction;
  frontId?: string;
  coverageId?: string;
  /** An offensive concept, a defensive pressure or a special-teams play. */
  conceptId?: string;
  /** The side of the finished card that a run goes to. Defaults to the run strength. */
  playDirection?: Direction;
};
