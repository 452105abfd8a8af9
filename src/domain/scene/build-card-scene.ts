import { DEFAULT_FIELD_OPTIONS } from "@/src/constants/field.constants";
import { mirrorDrawing } from "@/src/domain/card/flip-card";
import { buildFieldPrimitives } from "@/src/domain/scene/field-primitives";
import { buildLinePrimitives } from "@/src/domain/scene/line-primitives";
import { buildMarkerPrimitives } from "@/src/domain/scene/marker-primitives";
import { getBallX, placeOnHash } from "@/src/domain/scene/place-on-hash";
import { toViewBox } from "@/src/domain/scene/scene-units";
import type { CardScene, SceneDrawing, SceneOptions } from "@/src/domain/scene/scene.types";
import { fitViewport, getDrawingBounds } from "@/src/domain/scene/viewport";
import { buildZonePrimitives } from "@/src/domain/scene/zone-primitives";
import type { CardDrawing } from "@/src/types/card.types";

export const DEFAULT_CARD_ASPECT_RATIO = 5 / 3;

/** Rotates by 180 degrees. A shade stays on the same shoulder, which is now the other half. */
function rotateDrawing(drawing: CardDrawing): CardDrawing {
  const { players, lines, zones } = mirrorDrawing(drawing);
  return {
    players: players.map((player) => ({ ...player, y: -player.y })),
    lines: lines.map((line) => ({
      ...line,
      points: line.points.map((point) => ({ ...point, y: -point.y })),
    })),
    zones: zones.map((zone) => ({ ...zone, cy: -zone.cy })),
  };
}

/** Turns a drawing into primitives. This is the only code that knows how a card looks. */
export function buildCardScene(drawing: SceneDrawing, options: SceneOptions = {}): CardScene {
  const { variant = "full", hash = "M", isScoutDefense = false, isBlackAndWhite = false } = options;
  const { fieldOptions = DEFAULT_FIELD_OPTIONS } = drawing;
  const theme = { variant, isBlackAndWhite };

  const placedDrawing = placeOnHash(drawing, hash, fieldOptions.hashLevel);
  const orientedDrawing = isScoutDefense ? rotateDrawing(placedDrawing) : placedDrawing;
  const { players, lines, zones } = orientedDrawing;
  const ballX = getBallX(hash, fieldOptions.hashLevel) * (isScoutDefense ? -1 : 1);
  const aspectRatio = options.aspectRatio ?? DEFAULT_CARD_ASPECT_RATIO;
  const region =
    options.viewport ?? fitViewport(getDrawingBounds(orientedDrawing, ballX), aspectRatio);

  return {
    variant,
    viewBox: toViewBox(region),
    field: buildFieldPrimitives({ region, fieldOptions, theme, isRotated: isScoutDefense }),
    zones: zones.map((zone) => ({ id: zone.id, primitives: buildZonePrimitives(zone, theme) })),
    lines: lines.map((line) => ({ id: line.id, primitives: buildLinePrimitives(line, theme) })),
    players: players.map((player) => ({
      id: player.slotId,
      primitives: buildMarkerPrimitives(player, players, theme),
    })),
  };
}
