import type { CardContent } from "@/src/types/card.types";
import type { PlayCard } from "@/src/types/document.types";

/** Removes the fields that the document store assigns. */
export function toCardContent(card: PlayCard): CardContent {
  const { id, kind, schemaVersion, createdAt, updatedAt, deleted, thumbnail, ...content } = card;
  return content;
}
