import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { createStore, useStore, type StoreApi } from "zustand";

/** The ids of the modals that are open or waiting. The first one is on screen. */
type ModalQueue = StoreApi<string[]>;

function createModalQueue(): ModalQueue {
  return createStore<string[]>(() => []);
}

const ModalQueueContext = createContext(createModalQueue());

/** Starts a queue for the modals that open on top of the enclosing one. */
export function NestedModalQueue({ children }: { children: ReactNode }): ReactElement {
  const [queue] = useState(createModalQueue);
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

/**
 * iOS drops a modal that is presented while a sibling is open or closing, so siblings queue.
 * The modal on screen calls `dequeue` when it has finished closing.
 */
export function useModalQueue(isRequested: boolean): { isFirst: boolean; dequeue: () => void } {
  const id = useId();
  const queue = useContext(ModalQueueContext);
  const isQueued = useStore(queue, (ids) => ids.includes(id));
  const isFirst = useStore(queue, (ids) => ids[0] === id);
  const hasOpened = useRef(false);

  const dequeue = useCallback(
    () => queue.setState((ids) => ids.filter((queuedId) => queuedId !== id), true),
    [queue, id],
  );

  useEffect(() => {
    if (isRequested && !isQueued) queue.setState((ids) => [...ids, id], true);
    if (!isRequested && isQueued && !hasOpened.current) dequeue();
    hasOpened.current = isFirst && (isRequested || hasOpened.current);
  }, [isRequested, isQueued, isFirst, queue, id, dequeue]);

  useEffect(() => dequeue, [dequeue]);

  return { isFirst, dequeue };
}
