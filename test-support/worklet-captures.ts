/**
 * On a phone a worklet runs in another JavaScript runtime, with only what its closure captured.
 * Jest runs it in this one, so this module reads the closures that the Babel plugin produced.
 */
import { isSharedValue } from "react-native-reanimated";

/**
 * Lists, at any depth, captured functions that are not worklets and values that were captured
 * before their definition. `scheduledNames` are the functions that `scheduleOnRN` calls.
 */
export function findInvalidCaptures(
  value: unknown,
  path: string,
  scheduledNames: string[] = [],
): string[] {
  if (value === undefined) return [`${path} is undefined`];
  if (typeof value !== "function" || isSharedValue(value)) return [];
  const closure = (value as { __closure?: object }).__closure;
  if (!closure) return [`${path} is not a worklet`];
  return Object.entries(closure)
    .filter(([name]) => !scheduledNames.includes(name))
    .flatMap(([name, captured]) =>
      findInvalidCaptures(captured, `${path} > ${name}`, scheduledNames),
    );
}
