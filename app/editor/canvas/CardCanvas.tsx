import { useMemo, useRef, type ReactElement } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { CameraLayer, CameraStage } from "@/app/editor/canvas/CameraLayer";
import { DragOverlay } from "@/app/editor/canvas/DragOverlay";
import { DrawingLayer } from "@/app/editor/canvas/DrawingLayer";
import { FieldLayer } from "@/app/editor/canvas/FieldLayer";
import { PlayerButtons } from "@/app/editor/canvas/PlayerButtons";
import { StrokePreview } from "@/app/editor/canvas/StrokePreview";
import type { CanvasCamera } from "@/app/editor/canvas/use-canvas-camera";
import { useCanvasGesture } from "@/app/editor/canvas/use-canvas-gesture";
import { useWheelZoom } from "@/app/editor/canvas/use-wheel-zoom";
import { useEditorState } from "@/app/editor/EditorContext";
import { getOverview } from "@/src/domain/editor/camera";

const GESTURE_VIEW_STYLE = { flex: 1, overflow: "hidden" } as const;

/** The whole field at 1× resolution. It fills in what a pan or a pinch brings into view. */
function OverviewLayer({ scale }: { scale: number }): ReactElement {
  const overview = useMemo(() => getOverview(scale), [scale]);
  return (
    <CameraLayer {...overview}>
      {(region) => (
        <>
          <FieldLayer region={region} />
          <DrawingLayer region={region} scale={scale} />
        </>
      )}
    </CameraLayer>
  );
}

/** The field, with the drawing as separate layers on top of it, and the gestures that edit it. */
export function CardCanvas({ canvasCamera }: { canvasCamera: CanvasCamera }): ReactElement {
  const { liveCamera, camera, limits, isMoving } = canvasCamera;
  const { scale } = camera;
  const dragTarget = useEditorState((state) => state.dragTarget);
  const isDrawToolActive = useEditorState((state) => state.tool === "draw");
  const { gesture, dragPosition, stroke } = useCanvasGesture(canvasCamera);
  const viewRef = useRef<View>(null);
  useWheelZoom(viewRef, canvasCamera);

  return (
    <View ref={viewRef} className="flex-1 overflow-hidden">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={GESTURE_VIEW_STYLE}>
          <CameraStage liveCamera={liveCamera}>
            {isMoving && <OverviewLayer scale={limits.minScale} />}
            <CameraLayer camera={camera} size={limits.size}>
              {(region) => (
                <>
                  <FieldLayer region={region} />
                  <DrawingLayer region={region} scale={scale} />
                  {dragTarget && (
                    <DragOverlay
                      target={dragTarget}
                      position={dragPosition}
                      region={region}
                      scale={scale}
                    />
                  )}
                  {isDrawToolActive && (
                    <StrokePreview stroke={stroke} region={region} scale={scale} />
                  )}
                </>
              )}
            </CameraLayer>
          </CameraStage>
        </View>
      </GestureDetector>
      <PlayerButtons camera={camera} size={limits.size} />
    </View>
  );
}
