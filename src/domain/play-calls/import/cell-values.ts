/** Each reader returns `null` for a cell that states nothing, and undefined for one it cannot read. */
import type { CalledSide } from "@/src/domain/play-calls/call.types";
import { normalizePhrase } from "@/src/domain/play-calls/parser/tokenize";
import type { Hash } from "@/src/types/document.types";

/** "field" is the wide side, away from the ball's hash, and "boundary" the short side. */
export type CellSide = CalledSide | "field" | "boundary";

const BLANK_PHRASES = ["", "n", "na", "n a", "none"];
const LEFT_PHRASES = ["l", "lt", "lft", "left"];
const RIGHT_PHRASES = ["r", "rt", "rgt", "right"];
const MIDDLE_PHRASES = ["m", "mid", "middle", "c", "center", "ctr"];
const MAX_CELL_LENGTH = 40;

function createReader<Value>(
  phrasesByValue: [Value, string[]][],
): (cell: string) => Value | null | undefined {
  const values = new Map<string, Value | null>([
    ...BLANK_PHRASES.map((phrase) => [phrase, null] as const),
    ...phrasesByValue.flatMap(([value, phrases]) =>
      phrases.map((phrase) => [phrase, value] as const),
    ),
  ]);
  return (cell) =>
    cell === "" ? null : values.get(normalizePhrase(cell.slice(0, MAX_CELL_LENGTH)));
}

export const readSide = createReader<CellSide | null>([
  ["left", LEFT_PHRASES],
  ["right", RIGHT_PHRASES],
  ["strong", ["s", "str", "strong"]],
  ["weak", ["w", "wk", "weak"]],
  ["field", ["f", "fld", "field"]],
  ["boundary", ["bnd", "bdry", "bndry", "boundary"]],
  [null, ["b", "bal", "balanced", "even", ...MIDDLE_PHRASES]],
]);

function listHashPhrases(phrases: string[]): string[] {
  return phrases.flatMap((phrase) => [phrase, `${phrase} hash`]);
}

export const readHash = createReader<Hash>([
  ["L", [...listHashPhrases(LEFT_PHRASES), "lh"]],
  ["R", [...listHashPhrases(RIGHT_PHRASES), "rh"]],
  ["M", [...listHashPhrases(MIDDLE_PHRASES), "mof", "lm", "rm", "ml", "mr"]],
]);

const readOdkLetter = createReader([
  ["O", ["o", "off", "offense"]],
  ["D", ["d", "def", "defense"]],
  ["K", ["k", "kick", "kicking"]],
]);

export function readOdk(cell: string): string | null {
  return readOdkLetter(cell) ?? (cell.toUpperCase() || null);
}

/** Down 0 and "P" (possession) both mark the first play of a drive. */
const DOWN_NAMES = ["1st", "1st", "2nd", "3rd", "4th"];
const DOWN_PATTERN = /^(?:0?([0-4])(?:st|nd|rd|th)?|p)$/i;
const SITUATION_PATTERN = /^([0-4](?:st|nd|rd|th)?|p)\s*(?:&|and|-|\/|\+)\s*(\w+)$/i;

function formatDistance(cell: string): string {
  return /^(g|gl|goal)$/i.test(cell) ? "Goal" : cell.replace(/^0+(?=\d)/, "");
}

/** Writes "1st & 10". A down or distance that is not a usual one stays as it was typed. */
export function formatSituation(down: string, distance: string): string {
  const match = DOWN_PATTERN.exec(down);
  const downText = match ? DOWN_NAMES[Number(match[1] ?? 0)]! : down;
  const distanceText = formatDistance(distance);
  if (downText === "") return distanceText && `${distanceText} to go`;
  return distanceText === "" ? downText : `${downText} & ${distanceText}`;
}

export function formatSituationCell(cell: string): string {
  const [, down, distance] = SITUATION_PATTERN.exec(cell) ?? [];
  return down && distance ? formatSituation(down, distance) : cell;
}
