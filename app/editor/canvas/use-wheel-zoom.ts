import { useEffect, type RefObject } from "react";
import type { View } from "react-native";

import type { CanvasCamera } from "@/app/editor/canvas/use-canvas-camera";
import { useServices } from "@/src/context/ServicesContext";
import { moveCamera } from "@/src/domain/editor/camera";

const PIXELS_PER_ZOOM_DOUBLING = 400;
/** A wheel sends no end event, so the zoom ends after this long without a wheel event. */
const WHEEL_IDLE_MILLISECONDS = 150;

/** Zooms around the mouse pointer while the wheel turns over `viewRef`. */
export function useWheelZoom(
  viewRef: RefObject<View | null>,
  { liveCamera, limits, startMoving, stopMoving }: CanvasCamera,
): void {
  const { mouseWheel, clock } = useServices();
  useEffect(() => {
    let cancelTimer: (() => void) | undefined;
    const unsubscribe = mouseWheel.subscribe(viewRef.current, ({ x, y, deltaY }) => {
      const zoomFactor = 2 ** (-deltaY / PIXELS_PER_ZOOM_DOUBLING);
      liveCamera.set(
        moveCamera(liveCamera.get(), limits, { from: { x, y }, to: { x, y }, zoomFactor }),
      );
      startMoving();
      cancelTimer?.();
      cancelTimer = clock.startTimer(stopMoving, WHEEL_IDLE_MILLISECONDS);
    });
    return () => {
      cancelTimer?.();
      unsubscribe();
    };
  }, [mouseWheel, clock, viewRef, liveCamera, limits, startMoving, stopMoving]);
}
