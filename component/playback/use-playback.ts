import { useCallback, useEffect, useState } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { clampValue } from "@/src/domain/geometry/geometry.util";

export type Playback = {
  isPlaying: boolean;
  /** The time at which playback last stopped. It does not follow the frames. */
  pausedSeconds: number;
  /** At the end of the play, it starts again. */
  togglePlaying: () => void;
  /** Records that `elapsedSeconds` has stopped at `seconds`. */
  markPaused: (seconds: number) => void;
  stepBy: (seconds: number) => void;
};

/**
 * Runs `elapsedSeconds` to `durationSeconds` on the UI thread, from the moment of mounting.
 * React renders only at the start and the stop. Unmounting rewinds.
 */
export function usePlayback(
  elapsedSeconds: SharedValue<number>,
  durationSeconds: number,
  speed: number,
): Playback {
  const [isPlaying, setIsPlaying] = useState(true);
  const [pausedSeconds, setPausedSeconds] = useState(0);

  const markPaused = useCallback((seconds: number) => {
    setIsPlaying(false);
    setPausedSeconds(seconds);
  }, []);

  useEffect(() => {
    if (!isPlaying) return undefined;
    // Reading and writing on the UI thread keeps both in order with a scrub and a cancellation.
    scheduleOnUI(() => {
      "worklet";
      if (elapsedSeconds.get() >= durationSeconds) elapsedSeconds.set(0);
      const config = {
        duration: (1000 * (durationSeconds - elapsedSeconds.get())) / speed,
        easing: Easing.linear,
        // The movement is the content that the coach asked for, not decoration.
        reduceMotion: ReduceMotion.Never,
      };
      elapsedSeconds.set(
        withTiming(durationSeconds, config, (isFinished) => {
          "worklet";
          if (isFinished) scheduleOnRN(markPaused, durationSeconds);
        }),
      );
    });
    return () => cancelAnimation(elapsedSeconds);
  }, [isPlaying, speed, durationSeconds, elapsedSeconds, markPaused]);

  useEffect(() => () => elapsedSeconds.set(0), [elapsedSeconds]);

  function stepBy(seconds: number): void {
    const nextSeconds = clampValue(elapsedSeconds.get() + seconds, 0, durationSeconds);
    elapsedSeconds.set(nextSeconds);
    markPaused(nextSeconds);
  }

  function togglePlaying(): void {
    if (isPlaying) markPaused(elapsedSeconds.get());
    else setIsPlaying(true);
  }

  return {
    isPlaying,
    pausedSeconds: Math.min(pausedSeconds, durationSeconds),
    togglePlaying,
    markPaused,
    stepBy,
  };
}
