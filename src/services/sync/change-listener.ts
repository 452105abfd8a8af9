import { getRetryDelay } from "@/src/services/sync/retry-delay";
import type { Services } from "@/src/types/services.types";

type ChangeListener = { reconnect(): void; stop(): void };

/** Keeps the event socket open, with backoff, and calls `onChange` for each of its messages. */
export function listenForServerChanges(
  { api, clock }: Pick<Services, "api" | "clock">,
  getToken: () => string,
  onChange: () => void,
): ChangeListener {
  let failureCount = 0;
  /** Closes the socket, or cancels the timer that would open the next one. */
  let disconnect: (() => void) | undefined;

  function connect(): void {
    disconnect?.();
    disconnect = api.openEventSocket(getToken(), {
      onMessage() {
        failureCount = 0;
        onChange();
      },
      onClose() {
        failureCount += 1;
        disconnect = clock.startTimer(connect, getRetryDelay(failureCount));
      },
    });
  }

  connect();
  return { reconnect: connect, stop: () => disconnect?.() };
}
