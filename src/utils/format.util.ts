import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MAX_LISTED_NAMES = 3;

/** Formats `count` with its regular plural, such as "1 card" or "5,000 cards". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;
}

/** Formats quoted names as “A”, “B” and “C”, and counts the rest of a longer list. */
export function formatNameList(names: readonly string[]): string {
  const parts = names.slice(0, MAX_LISTED_NAMES).map((name) => `“${name}”`);
  if (names.length > parts.length) parts.push(`${names.length - parts.length} more`);
  const lastPart = parts.pop() ?? "";
  return parts.length === 0 ? lastPart : `${parts.join(", ")} and ${lastPart}`;
}

/**
 * Formats `time` relative to `now` (epoch milliseconds) for use inside a sentence: "just now",
 * "2 min ago", "3 hr ago", "yesterday", "Sep 14". A `time` in the future reads "just now".
 */
export function formatRelativeTime(time: string | number, now: number): string {
  const date = new Date(time);
  const minuteCount = Math.floor((now - date.getTime()) / MILLISECONDS_PER_MINUTE);
  if (minuteCount < 1) return "just now";
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} hr ago`;
  if (dayCount === 1) return "yesterday";
  return format(date, isSameYear(now, date) ? "MMM d" : "MMM d, yyyy");
}

/**
 * Keeps "4-3" on one line, with U+2011. Use it only for display in Inter: Barlow Condensed lacks
 * that glyph.
 */
export function preventNumberBreaks(text: string): string {
  return text.replace(/(\d)-(?=\d)/g, "$1\u2011");
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Cuts `text` to `maxLength` UTF-16 units, never between the halves of a surrogate pair. */
export function limitTextLength(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, "")
    .trim();
}
