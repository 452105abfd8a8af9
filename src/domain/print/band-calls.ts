import { listEntries } from "@/src/domain/print/print-source";
import type { PrintEntry, PrintSource } from "@/src/domain/print/print.types";
import type { PlayCard } from "@/src/types/document.types";
import { normalizeText } from "@/src/utils/search.util";

/** The wristband number of each call key, as stored in a script's or playbook's `callNumbers`. */
export type CallNumbers = Record<string, number>;

/** `card` is absent for an "our call" that names none of the coach's cards. */
export type BandCall = { number: number; text: string; card?: PlayCard };

/** Identifies an entry's call: its "our call", whatever its case and spacing, else its card. */
export function getBandCallKey({ card, ownCall }: PrintEntry): string {
  return ownCall ? `call:${normalizeText(ownCall)}` : `card:${card.id}`;
}

export function listCallKeys(source: PrintSource): string[] {
  return [...new Set(listEntries(source).map(getBandCallKey))];
}

/**
 * Numbers the keys that have no number yet, after the highest in use. A removed call keeps its
 * number, so that an old band never shows it for another call.
 */
export function assignCallNumbers(callKeys: string[], callNumbers: CallNumbers): CallNumbers {
  const newKeys = callKeys.filter((key) => callNumbers[key] === undefined);
  const highestNumber = Math.max(0, ...Object.values(callNumbers));
  const newEntries = newKeys.map((key, index) => [key, highestNumber + index + 1]);
  return { ...callNumbers, ...Object.fromEntries(newEntries) };
}

/** Adds to `primary` the entries of `secondary` whose key and number it does not use. */
export function mergeCallNumbers(primary: CallNumbers, secondary: CallNumbers): CallNumbers {
  const usedNumbers = new Set(Object.values(primary));
  const freeEntries = Object.entries(secondary).filter(([, number]) => !usedNumbers.has(number));
  return { ...Object.fromEntries(freeEntries), ...primary };
}

/**
 * Lists each distinct call once, by number. The row's card shows the opponent's play, so an
 * "our call" takes its diagram from the card of that name in `libraryCards`.
 */
export function listBandCalls(
  source: PrintSource,
  callNumbers: CallNumbers,
  libraryCards: readonly PlayCard[],
): BandCall[] {
  const cardsByName = new Map(libraryCards.map((card) => [normalizeText(card.name), card]));
  const calls = new Map<string, BandCall>();
  for (const entry of listEntries(source)) {
    const key = getBandCallKey(entry);
    const number = callNumbers[key];
    if (number === undefined || calls.has(key)) continue;
    const card = entry.ownCall ? cardsByName.get(normalizeText(entry.ownCall)) : entry.card;
    calls.set(key, { number, text: entry.ownCall ?? entry.card.name, card });
  }
  return [...calls.values()].sort((first, second) => first.number - second.number);
}
