import { getCardRequest } from "@/src/domain/card/card-name";
import { createCard } from "@/src/domain/card/create-card";
import { canAddPlayer, findPlayer } from "@/src/domain/card/edit-player";
import type { Catalog } from "@/src/domain/catalog/catalog";
import type { CardContent } from "@/src/types/card.types";
import type { CardPlayer } from "@/src/types/document.types";

/** The players of the card's formation and front who were removed, if their team is not full. */
export function listRemovedPlayers(card: CardContent, catalog: Catalog): CardPlayer[] {
  const { players } = createCard(getCardRequest(card, catalog), catalog);
  return players.filter(
    (player) => !findPlayer(card, player.slotId) && canAddPlayer(card, player.team),
  );
}
