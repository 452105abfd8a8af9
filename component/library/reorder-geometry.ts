/** The distance from the viewport's edge within which a dragged row scrolls the list. */
const AUTO_SCROLL_MARGIN = 56;
/** In points per second, with the row at the edge. */
const AUTO_SCROLL_BASE_SPEED = 600;
/** The speed grows by this multiple of the base speed each second, so long lists stay reachable. */
const AUTO_SCROLL_ACCELERATION = 1.5;
const AUTO_SCROLL_MAX_SPEED = 4_000;

/** The part of a row's height that is margin, border and padding. */
const ROW_SPACING = 24;

export const LIST_PADDING = 8;

type DraggedRowPosition = {
  /** The row's top edge, relative to the viewport. */
  rowTop: number;
  /** The pointer's vertical distance from the start of the drag. */
  translationY: number;
  rowHeight: number;
  viewportHeight: number;
};

/** Returns the height of a row at `fontScale`. Its text grows, and its spacing does not. */
export function getRowHeight(baseRowHeight: number, fontScale: number): number {
  return Math.round(ROW_SPACING + (baseRowHeight - ROW_SPACING) * fontScale);
}

export function getRowOffset(index: number, rowHeight: number): number {
  "worklet";
  return LIST_PADDING + index * rowHeight;
}

/** Returns the index nearest to a row whose top edge is `rowOffset` points into the content. */
export function getDropIndex(
  rowOffset: number,
  rowHeight: number,
  minIndex: number,
  maxIndex: number,
): number {
  "worklet";
  const nearestIndex = Math.round((rowOffset - LIST_PADDING) / rowHeight);
  return Math.max(minIndex, Math.min(maxIndex, nearestIndex));
}

/** Returns by how many rows the row at `index` moves while another goes from `fromIndex` to `toIndex`. */
export function getRowShift(index: number, fromIndex: number, toIndex: number): number {
  "worklet";
  if (index > fromIndex && index <= toIndex) return -1;
  if (index < fromIndex && index >= toIndex) return 1;
  return 0;
}

/**
 * Returns the scroll direction and intensity, from -1 (up) to 1 (down). Only the edge toward which
 * the pointer has moved counts, so that picking up a row beside an edge does not scroll.
 */
export function getAutoScrollIntensity(position: DraggedRowPosition): number {
  "worklet";
  const { rowTop, translationY, rowHeight, viewportHeight } = position;
  if (translationY === 0) return 0;
  const edgeDistance = translationY < 0 ? rowTop : viewportHeight - rowTop - rowHeight;
  if (edgeDistance >= AUTO_SCROLL_MARGIN) return 0;
  return Math.sign(translationY) * Math.min(1, 1 - edgeDistance / AUTO_SCROLL_MARGIN);
}

/** Returns the signed speed in points per second after `elapsedSeconds` of continuous scrolling. */
export function getAutoScrollSpeed(intensity: number, elapsedSeconds: number): number {
  const speed = AUTO_SCROLL_BASE_SPEED * (1 + AUTO_SCROLL_ACCELERATION * elapsedSeconds);
  return intensity * Math.min(AUTO_SCROLL_MAX_SPEED, speed);
}
