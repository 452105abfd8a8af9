import { useMemo, useState, type ReactElement } from "react";
import { Pressable, View, type LayoutChangeEvent } from "react-native";

import { CanvasHint } from "@/app/editor/bars/CanvasHint";
import { CardHeader } from "@/app/editor/bars/CardHeader";
import { TITLE_BAR_HEIGHT, type TitleBarProps } from "@/app/editor/bars/TitleBar";
import { CardCanvas } from "@/app/editor/canvas/CardCanvas";
import { useCanvasCamera, type CanvasCamera } from "@/app/editor/canvas/use-canvas-camera";
import { useEditorState } from "@/app/editor/EditorContext";
import { EditorPlayback } from "@/app/editor/EditorPlayback";
import { ToolMenu } from "@/app/editor/menu/ToolMenu";
import { Icon } from "@/component/Icon";
import { isDrawingClipped } from "@/src/domain/editor/camera";
import type { Size } from "@/src/types/card.types";

export const CARD_PAPER_ID = "card-paper";

function FitButton({ camera, limits, isFitted, fitCard }: CanvasCamera): ReactElement | null {
  const isClipped = useEditorState(({ card }) => isDrawingClipped(card, camera, limits.size));
  if (isFitted && !isClipped) return null;
  return (
    <Pressable
      role="button"
      aria-label="Show the whole card"
      onPress={fitCard}
      className="absolute bottom-2 right-2 h-11 w-11 items-center justify-center rounded-xl bg-header hover:opacity-90 active:opacity-70"
    >
      <Icon name="scan-outline" color="paper" />
    </Pressable>
  );
}

function PaperContent({ width, height }: Size): ReactElement {
  const canvasSize = useMemo(() => ({ width, height: height - TITLE_BAR_HEIGHT }), [width, height]);
  const canvasCamera = useCanvasCamera(canvasSize);
  const playbackTimeline = useEditorState((state) => state.playbackTimeline);
  if (playbackTimeline) return <EditorPlayback timeline={playbackTimeline} size={canvasSize} />;
  return (
    <>
      <CardCanvas canvasCamera={canvasCamera} />
      <CanvasHint />
      <FitButton {...canvasCamera} />
      <ToolMenu camera={canvasCamera.camera} canvasSize={canvasSize} />
    </>
  );
}

/** The card itself: title bar and field, and everything that floats over them. */
export function CardPaper(titleBarProps: TitleBarProps): ReactElement {
  const [size, setSize] = useState<Size>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.height > TITLE_BAR_HEIGHT) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      testID={CARD_PAPER_ID}
      onLayout={handleLayout}
      className="flex-1 overflow-hidden rounded-xl bg-paper"
    >
      <CardHeader {...titleBarProps} />
      {size && <PaperContent key={`${size.width}x${size.height}`} {...size} />}
    </View>
  );
}
