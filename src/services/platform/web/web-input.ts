import type { KeyboardShortcuts, MouseWheel } from "@/src/types/services.types";

/** Browsers report a trackpad pinch as a wheel event with `ctrlKey` and a much smaller delta. */
const PINCH_DELTA_FACTOR = 5;
const PIXELS_PER_LINE = 16;

function isTextField(target: EventTarget | null): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

export const webKeyboardShortcuts: KeyboardShortcuts = {
  subscribe(listener) {
    function handleKeyDown(event: KeyboardEvent): void {
      if (isTextField(event.target)) return;
      const isConsumed = listener({
        key: event.key.length === 1 ? event.key.toLowerCase() : event.key,
        hasCommandKey: event.ctrlKey || event.metaKey,
        hasShiftKey: event.shiftKey,
      });
      if (isConsumed) event.preventDefault();
    }
    window.addEventListener("keydown", handleKeyDown);
    return () => window.removeEventListener("keydown", handleKeyDown);
  },
};

export const webMouseWheel: MouseWheel = {
  subscribe(view, listener) {
    if (!(view instanceof HTMLElement)) throw new TypeError("view must be a mounted View.");
    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = view.getBoundingClientRect();
      const pixels =
        event.deltaY * (event.deltaMode === event.DOM_DELTA_LINE ? PIXELS_PER_LINE : 1);
      const deltaY = event.ctrlKey ? pixels * PINCH_DELTA_FACTOR : pixels;
      listener({ x: event.clientX - left, y: event.clientY - top, deltaY });
    };
    view.addEventListener("wheel", handleWheel, { passive: false });
    return () => view.removeEventListener("wheel", handleWheel);
  },
};
