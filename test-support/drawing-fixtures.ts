import { DEFAULT_FIELD_OPTIONS } from "@/src/constants/field.constants";
import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import type { ActionLine, CardPlayer, PlayCard, Zone } from "@/src/types/document.types";

export function createTestPlayer(overrides: Partial<CardPlayer> = {}): CardPlayer {
  return {
    slotId: "X",
    role: "wideReceiver",
    team: "offense",
    letter: "X",
    color: PLAYER_COLORS.blue,
    shaded: "none",
    x: -18,
    y: -1,
    ...overrides,
  };
}

export function createTestLine(overrides: Partial<ActionLine> = {}): ActionLine {
  return {
    id: "X-route",
    playerSlotId: "X",
    kind: "route",
    style: "solid",
    end: "arrow",
    color: PLAYER_COLORS.blue,
    points: [
      { x: -18, y: -1 },
      { x: -18, y: 12 },
    ],
    ...overrides,
  };
}

export function createTestZone(overrides: Partial<Zone> = {}): Zone {
  return { id: "third", shape: "ellipse", cx: 0, cy: 19, w: 17, h: 12, label: "1/3", ...overrides };
}

/** A card with one receiver and his route. */
export function createTestCard(overrides: Partial<PlayCard> = {}): PlayCard {
  return {
    id: "card-1",
    kind: "card",
    schemaVersion: 1,
    name: "Trips Rt Flood",
    side: "offense",
    needsDrawing: false,
    players: [createTestPlayer()],
    lines: [createTestLine()],
    zones: [],
    flipped: false,
    fieldOptions: DEFAULT_FIELD_OPTIONS,
    notes: "",
    tags: [],
    thumbnail: "",
    createdAt: "2026-09-01T12:00:00.000Z",
    updatedAt: "2026-09-01T12:00:00.000Z",
    deleted: false,
    ...overrides,
  };
}
