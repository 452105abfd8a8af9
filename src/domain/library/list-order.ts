/** Returns `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}

/**
 * Returns `items` with `item` inserted before the first one that matches `isSuccessor`, or at the
 * end. A position given by a neighbor stays right when the stored list has hidden or new items.
 */
export function insertBefore<Item>(
  items: readonly Item[],
  item: Item,
  isSuccessor: (candidate: Item) => boolean,
): Item[] {
  const index = items.findIndex(isSuccessor);
  return index === -1 ? [...items, item] : [...items.slice(0, index), item, ...items.slice(index)];
}
