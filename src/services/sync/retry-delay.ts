import {
  FIRST_RETRY_DELAY_MILLISECONDS,
  MAX_RETRY_DELAY_MILLISECONDS,
} from "@/src/config/network.config";

/** Exponential backoff. The jitter spreads the devices that one server outage disconnected. */
export function getRetryDelay(failureCount: number, jitter = Math.random()): number {
  const delay = FIRST_RETRY_DELAY_MILLISECONDS * 2 ** (failureCount - 1);
  return Math.min(delay, MAX_RETRY_DELAY_MILLISECONDS) * (1 - jitter / 4);
}
