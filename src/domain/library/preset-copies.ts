import type { CardContent, CardDrawing } from "@/src/types/card.types";
import type { PlayCard } from "@/src/types/document.types";
import type { CardSummary } from "@/src/types/storage.types";

const LINEUP_FIELDS = [
  "side",
  "conceptId",
  "formationId",
  "frontId",
  "coverageId",
  "flipped",
] as const;

/** Sorts object keys, because a stored card does not keep the order in which they were built. */
function serializeDrawing({ players, lines, zones }: CardDrawing): string {
  return JSON.stringify([players, lines, zones], (_, value: unknown) =>
    typeof value === "object" && value !== null && !Array.isArray(value)
      ? Object.entries(value)
          .filter(([, field]) => field !== undefined)
          .sort(([first], [second]) => (first < second ? -1 : 1))
      : value,
  );
}

/** Narrows the search for a copy of `preset` by summary, so that few drawings have to be read. */
export function hasPresetLineup(card: CardSummary, preset: CardContent): boolean {
  return LINEUP_FIELDS.every((field) => card[field] === preset[field]);
}

/** Finds a card with the lineup and the drawing of `preset`, under any name. */
export function findPresetCopy(
  cards: readonly PlayCard[],
  preset: CardContent,
): PlayCard | undefined {
  const presetDrawing = serializeDrawing(preset);
  return cards.find(
    (card) => hasPresetLineup(card, preset) && serializeDrawing(card) === presetDrawing,
  );
}
