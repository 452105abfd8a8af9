import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { createCallContext } from "@/src/domain/play-calls/call-context";
import { drawCall } from "@/src/domain/play-calls/draw-call";
import { parseCall } from "@/src/domain/play-calls/parse-call";
import type { PlayCard } from "@/src/types/document.types";
import { buildCard } from "@/test-support/fakes/sample-documents";

/** The stored card that typing `text` creates. */
export function buildTypedCard(text: string, fields: Partial<PlayCard> = {}) {
  const context = createCallContext(PRESET_CATALOG, []);
  return buildCard({ ...drawCall(parseCall(text, context), context), ...fields });
}
