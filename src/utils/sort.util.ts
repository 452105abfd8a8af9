import { normalizeText } from "@/src/utils/search.util";

const PADDED_NUMBER_LENGTH = 8;

/**
 * Pads numbers so that "Cover 2" precedes "Cover 10". Plain keys replace `localeCompare`, which
 * calls into native code for each comparison on Hermes.
 */
export function getNameSortKey(name: string): string {
  return normalizeText(name).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_NUMBER_LENGTH, "0"),
  );
}

export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  direction: 1 | -1 = 1,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => {
      if (first.key === second.key) return 0;
      return first.key < second.key ? -direction : direction;
    })
    .map(({ item }) => item);
}
