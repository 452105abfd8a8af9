import { createStore, type StoreApi } from "zustand/vanilla";

const LOCK_NAME = "chalkdeck-database";

/** After a reload, the previous page of the same tab needs a moment to release the lock. */
const LOCK_TIMEOUT_MILLISECONDS = 1_000;

export type TabLockStatus = "waiting" | "held" | "heldElsewhere";

/** The browser's SQLite files can be open in one tab only. Mount the app only while "held". */
export type TabLock = {
  status: StoreApi<TabLockStatus>;
  /** Moves the lock to this tab. The other tab reloads, and then reports "heldElsewhere". */
  takeOver(): void;
};

export function acquireTabLock(): TabLock {
  const status = createStore<TabLockStatus>(() => "waiting");
  const channel = new BroadcastChannel(LOCK_NAME);

  function holdUntilUnload(): Promise<never> {
    // Only unloading the page ends the SQLite worker and releases its file handles.
    channel.onmessage = () => location.reload();
    status.setState("held");
    return new Promise(() => undefined);
  }

  navigator.locks
    .request(LOCK_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MILLISECONDS) }, holdUntilUnload)
    .catch(() => status.setState("heldElsewhere"));

  return {
    status,
    takeOver() {
      void navigator.locks.request(LOCK_NAME, holdUntilUnload);
      channel.postMessage("release");
    },
  };
}
