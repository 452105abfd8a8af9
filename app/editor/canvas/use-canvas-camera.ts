import { useCallback, useMemo, useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";

import { useEditorStore } from "@/app/editor/EditorContext";
import { getFittedCamera, type CameraLimits } from "@/src/domain/editor/camera";
import type { Size } from "@/src/types/card.types";
import type { Camera } from "@/src/types/editor.types";

export type CanvasCamera = {
  /** Follows a pinch or a pan on the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** Where the camera last stopped. The drawing is rendered for this one, so that it is sharp. */
  camera: Camera;
  limits: CameraLimits;
  isMoving: boolean;
  isFitted: boolean;
  startMoving: () => void;
  stopMoving: () => void;
  /** Returns to 1× zoom around the current drawing. */
  fitCard: () => void;
};

/** `size` must not change. A resized canvas mounts again, and so starts from 1× zoom. */
export function useCanvasCamera(size: Size): CanvasCamera {
  const store = useEditorStore();
  const [fittedCamera, setFittedCamera] = useState(() =>
    getFittedCamera(store.getState().card, size),
  );
  const [camera, setCamera] = useState(fittedCamera);
  const [isMoving, setIsMoving] = useState(false);
  const liveCamera = useSharedValue(fittedCamera);
  const limits = useMemo(() => ({ size, minScale: fittedCamera.scale }), [size, fittedCamera]);

  const startMoving = useCallback(() => setIsMoving(true), []);

  const stopMoving = useCallback(() => {
    setCamera(liveCamera.get());
    setIsMoving(false);
  }, [liveCamera]);

  function fitCard(): void {
    const nextCamera = getFittedCamera(store.getState().card, size);
    liveCamera.set(nextCamera);
    setFittedCamera(nextCamera);
    setCamera(nextCamera);
  }

  const isFitted = camera === fittedCamera;
  return { liveCamera, camera, limits, isMoving, isFitted, startMoving, stopMoving, fitCard };
}
