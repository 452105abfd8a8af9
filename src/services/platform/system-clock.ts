import type { Clock } from "@/src/types/services.types";

export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer(callback, delayMilliseconds) {
    const timer = setTimeout(callback, delayMilliseconds);
    return () => clearTimeout(timer);
  },
};
