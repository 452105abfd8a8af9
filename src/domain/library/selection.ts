/** False for an empty `ids`. */
export function areAllSelected(selectedIds: ReadonlySet<string>, ids: readonly string[]): boolean {
  return ids.length > 0 && ids.every((id) => selectedIds.has(id));
}

/** Deselects `ids` if all are selected, else appends the missing ones, keeping selection order. */
export function toggleIds(selectedIds: ReadonlySet<string>, ids: readonly string[]): Set<string> {
  if (!areAllSelected(selectedIds, ids)) return new Set([...selectedIds, ...ids]);
  const remainingIds = new Set(selectedIds);
  ids.forEach((id) => remainingIds.delete(id));
  return remainingIds;
}
