import { createCard } from "@/src/domain/card/create-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import type { CardRequest } from "@/src/types/card.types";
import type { PlayCard } from "@/src/types/document.types";
import { createTestCard } from "@/test-support/drawing-fixtures";

/** A stored card with the id "card-1", by default Trips Rt without a play or a defense. */
export function createLineupCard(
  request: Partial<CardRequest> = {},
  fields: Partial<PlayCard> = {},
) {
  const content = createCard({ side: "offense", formationId: "trips", ...request }, PRESET_CATALOG);
  return createTestCard({ ...content, ...fields });
}

/** 22 players, and one line for each offensive player. */
export function createFloodCard(fields: Partial<PlayCard> = {}) {
  return createLineupCard({ conceptId: "flood", frontId: "4-3-over" }, fields);
}
