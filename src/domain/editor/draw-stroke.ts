import { STROKE_TOLERANCE } from "@/src/constants/editor.constants";
import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import { connectLineEnd, findLineOwner } from "@/src/domain/card/connect-line";
import { addLine, getLineStart } from "@/src/domain/card/edit-line";
import { snapToField } from "@/src/domain/card/field-bounds";
import { cleanStroke } from "@/src/domain/editor/clean-stroke";
import { getPlayerHitRadius } from "@/src/domain/editor/hit-test";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { LINE_APPEARANCES, type LineAppearance } from "@/src/domain/plays/create-line";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine } from "@/src/types/document.types";
import type { StrokeKind } from "@/src/types/editor.types";

export const STROKE_APPEARANCES: Record<StrokeKind, LineAppearance> = {
  route: LINE_APPEARANCES.route,
  block: LINE_APPEARANCES.block,
  motion: LINE_APPEARANCES.motion,
  carry: LINE_APPEARANCES.carry,
  fake: LINE_APPEARANCES.fake,
  pitch: LINE_APPEARANCES.ballFlight,
  coverage: LINE_APPEARANCES.drop,
  blitz: LINE_APPEARANCES.rush,
  stunt: { ...LINE_APPEARANCES.rush, kind: "stunt" },
};

/** `points` are in yards, and `scale` is the screen points per yard at which they were drawn. */
type Stroke = { lineId: string; kind: StrokeKind; points: Point[]; scale: number };

/** Adds the line that a freehand stroke means. A stroke that starts on a player belongs to him. */
export function drawStroke<T extends CardDrawing>(card: T, stroke: Stroke): T {
  const [origin] = stroke.points;
  if (!origin) return card;
  const appearance = STROKE_APPEARANCES[stroke.kind];
  const owner = findLineOwner(card, origin, getPlayerHitRadius(stroke.scale));
  const starts = owner ? [owner, getLineStart(card, owner, appearance)] : [snapToField(origin)];
  const { x, y } = findLowestCost(starts, (start) => getDistance(start, origin))!;
  const points = cleanStroke(stroke.points, { x, y }, STROKE_TOLERANCE / stroke.scale);
  if (points.length === 0) return card;

  const line: ActionLine = {
    id: stroke.lineId,
    ...(owner && { playerSlotId: owner.slotId }),
    ...appearance,
    points,
    color: owner?.color ?? PLAYER_COLORS.black,
  };
  return addLine(card, connectLineEnd(card, line));
}
