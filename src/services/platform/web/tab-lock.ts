import { createStore, type StoreApi } from "zustand/vanilla";

const LOCK_NAME = "chalkdeck-database";

/** After a reload, the previous page of the same tab needs a moment to release the lock. */
const NOTICE_DELAY_MILLISECONDS = 1_000;

/** "unsupported": the page has no Web Locks, as over plain HTTP, where SQLite cannot open either. */
export type TabLockStatus = "waiting" | "held" | "heldElsewhere" | "unsupported";

/** The browser's SQLite files can be open in one tab only. Mount the app only while "held". */
export type TabLock = {
  status: StoreApi<TabLockStatus>;
  /** Moves the lock to this tab. The other tabs reload, and then report "heldElsewhere". */
  takeOver(): void;
};

function ignoreAbort(error: unknown): void {
  if (!(error instanceof DOMException && error.name === "AbortError")) throw error;
}

/**
 * In "heldElsewhere", a tab requests the lock only while it has the focus. A request from the
 * background would be granted during a reload of the tab in use.
 */
export function acquireTabLock(): TabLock {
  const status = createStore<TabLockStatus>(() => (navigator.locks ? "waiting" : "unsupported"));
  if (status.getState() === "unsupported") return { status, takeOver: () => undefined };

  const noticeTimer = setTimeout(showNotice, NOTICE_DELAY_MILLISECONDS);
  let request: AbortController | undefined;

  function showNotice(): void {
    status.setState("heldElsewhere");
    if (!document.hasFocus()) cancelRequest();
  }

  function holdUntilUnload(): Promise<never> {
    clearTimeout(noticeTimer);
    status.setState("held");
    return new Promise(() => undefined);
  }

  function requestLock(): void {
    if (request) return;
    request = new AbortController();
    navigator.locks
      .request(LOCK_NAME, { signal: request.signal }, holdUntilUnload)
      .catch(ignoreAbort);
  }

  function cancelRequest(): void {
    if (status.getState() !== "heldElsewhere") return;
    request?.abort();
    request = undefined;
  }

  requestLock();
  window.addEventListener("focus", requestLock);
  window.addEventListener("blur", cancelRequest);

  // Only unloading the page ends the SQLite worker and releases its file handles. A waiting tab
  // reloads too, which queues its request behind the sender's.
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.onmessage = () => location.reload();

  function takeOver(): void {
    requestLock();
    channel.postMessage("release");
  }

  return { status, takeOver };
}
