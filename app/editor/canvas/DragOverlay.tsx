import { memo, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";

import { LivePath } from "@/app/editor/canvas/LivePath";
import { useEditorState } from "@/app/editor/EditorContext";
import { ScenePrimitives } from "@/component/card/ScenePrimitives";
import { SceneSvg } from "@/component/card/SceneSvg";
import { COLORS } from "@/src/constants/theme.constants";
import { getDraggedItems, moveTarget } from "@/src/domain/editor/drag-target";
import { buildHaloPrimitive, buildHandlePrimitive } from "@/src/domain/editor/selection-primitives";
import { buildLinePaths } from "@/src/domain/scene/line-paths";
import { getLineAppearance } from "@/src/domain/scene/line-primitives";
import { buildMarkerPrimitives } from "@/src/domain/scene/marker-primitives";
import { toViewBox } from "@/src/domain/scene/scene-units";
import type { ScenePrimitive, SceneTheme, Viewport } from "@/src/domain/scene/scene.types";
import { buildZonePath, getZoneStyle } from "@/src/domain/scene/zone-primitives";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine, Zone } from "@/src/types/document.types";
import type { EditTarget } from "@/src/types/editor.types";

const THEME: SceneTheme = { variant: "full", isBlackAndWhite: false };
/** Half the side of the square that holds a dragged marker with its halo and badge, in yards. */
const MARKER_EXTENT = 3;
const MARKER_VIEW_BOX = toViewBox({
  minX: -MARKER_EXTENT,
  maxX: MARKER_EXTENT,
  minY: -MARKER_EXTENT,
  maxY: MARKER_EXTENT,
});
const ORIGIN: Point = { x: 0, y: 0 };
/** In screen points. */
const GUIDE_WIDTH = 1.5;

const styles = StyleSheet.create({
  marker: { position: "absolute", left: 0, top: 0, alignItems: "center", justifyContent: "center" },
  guide: { position: "absolute", backgroundColor: COLORS.accent, opacity: 0.5 },
});

type PreviewProps = { preview: DerivedValue<CardDrawing>; index: number };

function LiveLine({ preview, index, line }: PreviewProps & { line: ActionLine }): ReactElement {
  const { shape, bodyStyle, endStyle } = getLineAppearance(line, THEME);
  const paths = useDerivedValue(() => buildLinePaths(preview.get().lines[index]!.points, shape));
  const body = useDerivedValue(() => paths.get().body);
  const end = useDerivedValue(() => paths.get().end);
  return (
    <>
      <LivePath data={body} style={bodyStyle} />
      <LivePath data={end} style={endStyle} />
    </>
  );
}

function LiveZone({ preview, index, zone }: PreviewProps & { zone: Zone }): ReactElement {
  const data = useDerivedValue(() => buildZonePath(preview.get().zones[index]!));
  return <LivePath data={data} style={getZoneStyle(zone, THEME)} />;
}

type PositionedProps = { position: SharedValue<Point>; region: Viewport; scale: number };

/** Lines across the field through the dragged point, which the finger itself hides. */
function AlignmentGuides({ region, scale }: Omit<PositionedProps, "position">): ReactElement {
  const width = 2 * (region.maxX - region.minX) * scale;
  const height = 2 * (region.maxY - region.minY) * scale;
  return (
    <>
      <View style={[styles.guide, { width, height: GUIDE_WIDTH }]} />
      <View style={[styles.guide, { width: GUIDE_WIDTH, height }]} />
    </>
  );
}

/** Carries `primitives`, drawn around the origin, by a transform that redraws nothing. */
function LiveMarker(props: PositionedProps & { primitives: ScenePrimitive[] }): ReactElement {
  const { position, region, scale, primitives } = props;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = position.get();
    const translateX = (x - MARKER_EXTENT - region.minX) * scale;
    const translateY = (region.maxY - y - MARKER_EXTENT) * scale;
    return { transform: [{ translateX }, { translateY }] };
  });
  const side = 2 * MARKER_EXTENT * scale;
  return (
    <Animated.View style={[styles.marker, { width: side, height: side }, positionStyle]}>
      <AlignmentGuides region={region} scale={scale} />
      <SceneSvg viewBox={MARKER_VIEW_BOX}>
        <ScenePrimitives primitives={primitives} />
      </SceneSvg>
    </Animated.View>
  );
}

function buildDraggedMarker({ players: [player] }: CardDrawing, scale: number): ScenePrimitive[] {
  if (!player) return [buildHandlePrimitive(ORIGIN, scale, true)];
  const marker = buildMarkerPrimitives({ ...player, ...ORIGIN }, [], THEME);
  return [buildHaloPrimitive(ORIGIN, scale), ...marker];
}

/** The markers of the players who stay, drawn again so that they cover their lines' starts. */
function buildOwnerMarkers(card: CardDrawing, dragged: CardDrawing): ScenePrimitive[] {
  return card.players
    .filter((player) => !dragged.players.includes(player))
    .filter((player) => dragged.lines.some((line) => line.playerSlotId === player.slotId))
    .flatMap((player) => buildMarkerPrimitives(player, card.players, THEME));
}

/** Draws the items that a drag is moving. It renders once, and then follows `position`. */
export const DragOverlay = memo(function DragOverlay(
  props: PositionedProps & { target: EditTarget },
) {
  const { target, position, region, scale } = props;
  const card = useEditorState((state) => state.card);
  const dragged = useMemo(() => getDraggedItems(card, target), [card, target]);
  const preview = useDerivedValue(() => moveTarget(dragged, target, position.get()));

  return (
    <>
      <SceneSvg viewBox={toViewBox(region)}>
        {dragged.zones.map((zone, index) => (
          <LiveZone key={zone.id} preview={preview} index={index} zone={zone} />
        ))}
        {dragged.lines.map((line, index) => (
          <LiveLine key={line.id} preview={preview} index={index} line={line} />
        ))}
        <ScenePrimitives primitives={buildOwnerMarkers(card, dragged)} />
      </SceneSvg>
      <LiveMarker {...props} primitives={buildDraggedMarker(dragged, scale)} />
    </>
  );
});
