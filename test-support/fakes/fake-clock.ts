import { setImmediate } from "node:timers/promises";

import type { Clock } from "@/src/types/services.types";

export const FAKE_START_TIME = "2026-09-01T12:00:00.000Z";

/** Time stands still, and no timer fires, until `advance`. */
export type FakeClock = Clock & { advance(milliseconds: number): Promise<void> };

/** Every fake answers in microtasks, so all work that needs no timer ends within one macrotask. */
export async function flushPromises() {
  await setImmediate();
}

export function createFakeClock(startTime = Date.parse(FAKE_START_TIME)): FakeClock {
  let currentTime = startTime;
  const timers = new Set<{ dueTime: number; callback: () => void }>();

  return {
    now: () => currentTime,
    startTimer(callback, delayMilliseconds) {
      const timer = { dueTime: currentTime + delayMilliseconds, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(milliseconds) {
      const endTime = currentTime + milliseconds;
      while (true) {
        await flushPromises();
        const [timer] = [...timers].sort((first, second) => first.dueTime - second.dueTime);
        if (!timer || timer.dueTime > endTime) break;
        timers.delete(timer);
        currentTime = Math.ceil(timer.dueTime);
        timer.callback();
      }
      currentTime = endTime;
    },
  };
}
