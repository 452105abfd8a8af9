import type { CardContent, CardRequest } from "@/src/types/card.types";

const CALL_FIELDS = ["formationId", "frontId", "coverageId", "conceptId", "playDirection"] as const;

export type CardCall = Pick<CardRequest, (typeof CALL_FIELDS)[number]>;

/** Gives `card` exactly the ids of `call`. An id that `call` lacks is absent from the result. */
export function setCardCall<T extends CardContent>(card: T, call: CardCall): T {
  const updatedCard = { ...card };
  for (const field of CALL_FIELDS) {
    if (call[field] === undefined) delete updatedCard[field];
    else Object.assign(updatedCard, { [field]: call[field] });
  }
  return updatedCard;
}
