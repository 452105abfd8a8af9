import { flipCard } from "@/src/domain/card/flip-card";
import { appendNameSuffix, getCopyName } from "@/src/domain/library/copy-name";
import type { PlayCard } from "@/src/types/document.types";
import type { DocumentInput } from "@/src/types/storage.types";

type CardInput = DocumentInput<PlayCard>;

/** The copy has no `callKey`, so that an imported call keeps finding the original. */
function copyCard(card: PlayCard, id: string, name: string): CardInput {
  const { callKey, updatedAt, ...content } = card;
  return { ...content, id, name };
}

export function duplicateCard(card: PlayCard, id: string, usedNames: readonly string[]): CardInput {
  return copyCard(card, id, getCopyName(card.name, usedNames));
}

/** "Trips Rt" becomes "Trips Lt". A name without a direction gets the suffix "flipped". */
export function duplicateFlippedCard(
  card: PlayCard,
  id: string,
  usedNames: readonly string[],
): CardInput {
  const flippedCard = flipCard(card);
  const name =
    flippedCard.name === card.name ? appendNameSuffix(card.name, " flipped") : flippedCard.name;
  return copyCard(flippedCard, id, usedNames.includes(name) ? getCopyName(name, usedNames) : name);
}
