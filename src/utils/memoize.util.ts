/** Caches the results of `compute` by the JSON of its argument, for the life of the returned function. */
export function memoizeByKey<Argument, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new Map<string, Result>();
  return (argument) => {
    const key = typeof argument === "string" ? argument : JSON.stringify(argument);
    if (!results.has(key)) results.set(key, compute(argument));
    return results.get(key)!;
  };
}
