import { createStore, type StoreApi } from "zustand/vanilla";

const LOCK_NAME = "chalkdeck-database";

/** After a reload, the previous page of the same tab needs a moment to release the lock. */
const NOTICE_DELAY_MILLISECONDS = 1_000;

/** The request stays pending in "heldElsewhere", so "held" follows once the lock is free. */
export type TabLockStatus = "waiting" | "held" | "heldElsewhere";

/** The browser's SQLite files can be open in one tab only. Mount the app only while "held". */
export type TabLock = {
  status: StoreApi<TabLockStatus>;
  /** Moves the lock to this tab. The other tabs reload, and then report "heldElsewhere". */
  takeOver(): void;
};

export function acquireTabLock(): TabLock {
  const status = createStore<TabLockStatus>(() => "waiting");
  const noticeTimer = setTimeout(() => status.setState("heldElsewhere"), NOTICE_DELAY_MILLISECONDS);

  function holdUntilUnload(): Promise<never> {
    clearTimeout(noticeTimer);
    status.setState("held");
    return new Promise(() => undefined);
  }
  void navigator.locks.request(LOCK_NAME, holdUntilUnload);

  // Only unloading the page ends the SQLite worker and releases its file handles. A waiting tab
  // reloads too, which queues its request behind the sender's.
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.onmessage = () => location.reload();

  return { status, takeOver: () => channel.postMessage("release") };
}
