import type { ReactElement } from "react";
import { useDerivedValue, type SharedValue } from "react-native-reanimated";

import { LivePath } from "@/app/editor/canvas/LivePath";
import { SceneSvg } from "@/component/card/SceneSvg";
import { COLORS } from "@/src/constants/theme.constants";
import { toSceneLength, toViewBox } from "@/src/domain/scene/scene-units";
import type { Viewport } from "@/src/domain/scene/scene.types";
import { buildPolylinePath } from "@/src/domain/scene/shape-paths";
import type { Point } from "@/src/types/card.types";

/** In screen points. */
const STROKE_WIDTH = 4;

type StrokePreviewProps = { stroke: SharedValue<Point[]>; region: Viewport; scale: number };

/** Shows the freehand stroke under the finger, before it is cleaned. */
export function StrokePreview({ stroke, region, scale }: StrokePreviewProps): ReactElement {
  const data = useDerivedValue(() =>
    stroke.get().length > 1 ? buildPolylinePath(stroke.get()) : "",
  );
  const style = { stroke: COLORS.accent, strokeWidth: toSceneLength(STROKE_WIDTH / scale) };
  return (
    <SceneSvg viewBox={toViewBox(region)}>
      <LivePath data={data} style={style} />
    </SceneSvg>
  );
}
