import { mirrorPoint, mirrorX } from "@/src/domain/geometry/geometry.util";
import type { CardContent, CardDrawing } from "@/src/types/card.types";
import type { Direction, Shade } from "@/src/types/document.types";

const OPPOSITE_SHADES: Record<Shade, Shade> = { none: "none", left: "right", right: "left" };

/** Each pair has equal lengths, so a flip never pushes a name past its length limit. */
const OPPOSITE_DIRECTION_WORDS: Record<string, string> = {
  Rt: "Lt",
  Lt: "Rt",
  RT: "LT",
  LT: "RT",
  rt: "lt",
  lt: "rt",
};

export function getOppositeDirection(direction: Direction): Direction {
  return direction === "left" ? "right" : "left";
}

export function flipName(name: string): string {
  return name.replace(/\b[RL]t\b/gi, (word) => OPPOSITE_DIRECTION_WORDS[word] ?? word);
}

export function mirrorDrawing(drawing: CardDrawing): CardDrawing {
  return {
    players: drawing.players.map((player) => ({
      ...mirrorPoint(player),
      shaded: OPPOSITE_SHADES[player.shaded],
    })),
    lines: drawing.lines.map((line) => ({ ...line, points: line.points.map(mirrorPoint) })),
    zones: drawing.zones.map((zone) => ({ ...zone, cx: mirrorX(zone.cx) })),
  };
}

export function flipCard<T extends CardContent>(card: T): T {
  return {
    ...card,
    ...mirrorDrawing(card),
    ...(card.playDirection && { playDirection: getOppositeDirection(card.playDirection) }),
    name: flipName(card.name),
    flipped: !card.flipped,
  };
}
