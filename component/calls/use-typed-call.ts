import { useMemo } from "react";

import { useServices } from "@/src/context/ServicesContext";
import type { CallContext, ParsedCall } from "@/src/domain/play-calls/call.types";
import { createCardFinder } from "@/src/domain/play-calls/find-card";
import { buildPlannedCard } from "@/src/domain/play-calls/import/import-plan";
import { parseCall } from "@/src/domain/play-calls/parse-call";
import { useCallContext } from "@/src/hooks/use-call-context";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useSettings } from "@/src/hooks/use-settings";

export type TypedCall = {
  text: string;
  call: ParsedCall;
  context: CallContext;
  /** The card that the coach already has for this call. */
  existingCardId: string | undefined;
  /** Resolves with `existingCardId`, or with the id of a newly saved card. */
  findOrCreateCard: () => Promise<string>;
};

/** Parses `text` on each change. Returns `undefined` for text without words, and while loading. */
export function useTypedCall(text: string): TypedCall | undefined {
  const { createId } = useServices();
  const { defaultFieldOptions } = useSettings();
  const { context, cards, isLoaded } = useCallContext();
  const store = useDocumentStore();
  const call = useMemo(() => parseCall(text, context), [text, context]);
  const hasWords = call.words.length > 0;
  const findCard = useMemo(
    () => (hasWords ? createCardFinder(cards, context) : undefined),
    [hasWords, cards, context],
  );
  if (!isLoaded || !findCard) return undefined;

  const existingCardId = findCard(call);

  async function findOrCreateCard(): Promise<string> {
    if (existingCardId !== undefined) return existingCardId;
    const card = buildPlannedCard({ id: createId(), call }, defaultFieldOptions, context);
    return (await store.saveDocument(card)).id;
  }

  return { text, call, context, existingCardId, findOrCreateCard };
}
