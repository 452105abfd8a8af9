/** Returns a getter that runs `computeValue` on its first call and caches the result. */
export function createLazyGetter<Value>(computeValue: () => Value): () => Value {
  let cache: { value: Value } | undefined;
  return () => (cache ??= { value: computeValue() }).value;
}
