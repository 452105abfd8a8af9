/** Splits `items` into consecutive chunks of `chunkSize`. The last chunk may be shorter. */
export function chunkArray<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
