import { getDirectedKey } from "@/src/domain/play-calls/call-key";
import type { CallContext } from "@/src/domain/play-calls/call.types";
import { drawCall } from "@/src/domain/play-calls/draw-call";
import { createCardFinder } from "@/src/domain/play-calls/find-card";
import type {
  ImportPlan,
  PlannedCard,
  ScriptItem,
} from "@/src/domain/play-calls/import/import.types";
import {
  MAX_NAME_LENGTH,
  MAX_ROW_NOTES_LENGTH,
  MAX_SITUATION_LENGTH,
} from "@/src/generated/limits.gen";
import type { FieldOptions, PlayCard, ScriptRow } from "@/src/types/document.types";
import type { CardSummary, DocumentInput } from "@/src/types/storage.types";
import { groupByKey } from "@/src/utils/array.util";
import { limitTextLength } from "@/src/utils/format.util";

type PlanRequest = {
  items: readonly ScriptItem[];
  scriptName: string;
  /** The coach's cards that are not deleted. */
  cards: readonly CardSummary[];
  createId: () => string;
};

/** Gives each item a script row. Equal calls share a card, which is new only if the coach has none. */
export function planImport(
  { items, scriptName, cards, createId }: PlanRequest,
  context: CallContext,
): ImportPlan {
  const findCardId = createCardFinder(cards, context);
  const cardIdsByKey = new Map<string, string>();
  const newCards: PlannedCard[] = [];
  const reusedCardIds = new Set<string>();
  for (const [key, equalItems] of groupByKey(items, ({ call }) => getDirectedKey(call))) {
    const { call } = equalItems[0]!;
    const existingId = findCardId(call);
    const id = existingId ?? createId();
    if (existingId) reusedCardIds.add(id);
    else newCards.push({ id, call });
    cardIdsByKey.set(key, id);
  }
  const rows = items.map(({ call, hash, situation, notes }, index): ScriptRow => ({
    id: createId(),
    seq: index + 1,
    cardId: cardIdsByKey.get(getDirectedKey(call))!,
    hash,
    situation: limitTextLength(situation, MAX_SITUATION_LENGTH),
    notes: limitTextLength(notes, MAX_ROW_NOTES_LENGTH),
  }));
  const scriptId = createId();
  return {
    script: {
      id: scriptId,
      kind: "script",
      name: limitTextLength(scriptName, MAX_NAME_LENGTH),
      rows,
    },
    newCards,
    reusedCardIds: [...reusedCardIds],
    createdIds: [scriptId, ...newCards.map(({ id }) => id)],
  };
}

export function buildPlannedCard(
  { id, call }: PlannedCard,
  fieldOptions: FieldOptions,
  context: CallContext,
): DocumentInput<PlayCard> {
  return { ...drawCall(call, context), id, kind: "card", fieldOptions };
}

/** Yields the new cards, each drawn only when it is read, and then the script. */
export function* generatePlanDocuments(
  { newCards, script }: ImportPlan,
  fieldOptions: FieldOptions,
  context: CallContext,
): Generator<DocumentInput> {
  for (const card of newCards) yield buildPlannedCard(card, fieldOptions, context);
  yield script;
}
