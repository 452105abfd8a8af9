import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";

const COPY_SUFFIX = / copy( \d+)?$/;
const WEEK_NUMBER = /\b(week|wk)(\.? ?#?)(\d{1,2})\b/i;

/** Shortens `name` by whole code points until `suffix` fits within the name limit. */
export function appendNameSuffix(name: string, suffix: string): string {
  const characters = [...name];
  while (characters.join("").length + suffix.length > MAX_NAME_LENGTH) characters.pop();
  return characters.join("").trimEnd() + suffix;
}

/** Returns the first of "NAME copy", "NAME copy 2"… that is not in `usedNames`. */
export function getCopyName(name: string, usedNames: readonly string[]): string {
  const baseName = name.replace(COPY_SUFFIX, "");
  const usedNameSet = new Set(usedNames);
  for (let copyNumber = 1; ; copyNumber += 1) {
    const copyName = appendNameSuffix(baseName, copyNumber === 1 ? " copy" : ` copy ${copyNumber}`);
    if (!usedNameSet.has(copyName)) return copyName;
  }
}

/** Turns "Week 3 Tuesday" into "Week 4 Tuesday". Any other name gets a copy name. */
export function getNextWeekName(name: string, usedNames: readonly string[]): string {
  const nextName = name.replace(
    WEEK_NUMBER,
    (_, word: string, separator: string, week: string) =>
      word + separator + String(Number(week) + 1).padStart(week.length, "0"),
  );
  const isUsable =
    nextName !== name && nextName.length <= MAX_NAME_LENGTH && !usedNames.includes(nextName);
  return isUsable ? nextName : getCopyName(name, usedNames);
}
