import { useEffect, useEffectEvent } from "react";

import { getAutoScrollSpeed } from "@/component/library/reorder-geometry";

/** Limits the jump after a stalled frame. */
const MAX_FRAME_SECONDS = 0.05;

type AutoScrollOptions = {
  isEnabled: boolean;
  /** From -1 (up) to 1 (down), read on each frame. */
  getIntensity: () => number;
  getOffset: () => number;
  /** Scrolls as near to `offset` as the content allows, and returns that position. */
  scrollTo: (offset: number) => number;
};

/** Runs on the JavaScript thread, which also renders the rows, so scrolling never outruns them. */
export function useAutoScroll(options: AutoScrollOptions): void {
  const getIntensity = useEffectEvent(options.getIntensity);
  const getOffset = useEffectEvent(options.getOffset);
  const scrollTo = useEffectEvent(options.scrollTo);

  useEffect(() => {
    if (!options.isEnabled) return undefined;
    // Scroll events arrive frames late, so each step continues from the last requested offset.
    let scroll: { startTime: number; time: number; offset: number } | undefined;

    function handleFrame(time: number): void {
      frameId = requestAnimationFrame(handleFrame);
      const intensity = getIntensity();
      if (intensity === 0) {
        scroll = undefined;
        return;
      }
      scroll ??= { startTime: time, time, offset: getOffset() };
      const speed = getAutoScrollSpeed(intensity, (time - scroll.startTime) / 1000);
      const frameSeconds = Math.min(MAX_FRAME_SECONDS, (time - scroll.time) / 1000);
      scroll = { ...scroll, time, offset: scrollTo(scroll.offset + speed * frameSeconds) };
    }

    let frameId = requestAnimationFrame(handleFrame);
    return () => cancelAnimationFrame(frameId);
  }, [options.isEnabled]);
}
