import type { Catalog } from "@/src/domain/catalog/catalog";
import type { PlayCard } from "@/src/types/document.types";

type CardLineup = Pick<PlayCard, "side" | "formationId" | "frontId" | "coverageId">;

function joinTerms(terms: string[], separator: string): string {
  return terms.filter((term) => term !== "").join(separator);
}

/**
 * Describes a card's lineup in the team's terminology, its own side first, such as
 * "10 Personnel · Trips vs 4-3 Over · Cover 3 Sky". Empty for a card without a lineup.
 */
export function getCardInfo(card: CardLineup, catalog: Catalog): string {
  const formation = catalog.getDisplayName("formation", card.formationId);
  const front = catalog.getDisplayName("front", card.frontId);
  const coverage = catalog.getDisplayName("coverage", card.coverageId);
  const isDefense = card.side === "defense";
  const lineup = isDefense
    ? catalog.getFront(card.frontId)
    : catalog.getFormation(card.formationId);
  const personnel = catalog.getDisplayName("personnel", lineup?.personnelId);

  // A front such as "4-3 Over" already names its personnel.
  const sides = isDefense
    ? [[front.startsWith(personnel) ? "" : personnel, front, coverage], [formation]]
    : [
        [personnel, formation],
        [front, coverage],
      ];
  return joinTerms(
    sides.map((terms) => joinTerms(terms, " · ")),
    " vs ",
  );
}
