import { toCardPlayer } from "@/src/domain/card/card-player";
import type { CardDrawing } from "@/src/types/card.types";
import type { PlayerSlot, StoredDocument, Team } from "@/src/types/document.types";
import { formatCount } from "@/src/utils/format.util";

function createAlignmentDrawing(slots: PlayerSlot[], team: Team): CardDrawing {
  return {
    players: slots.map((slot) => toCardPlayer(slot, team)),
    lines: [],
    zones: [],
  };
}

export function getDrawing(document: StoredDocument): CardDrawing | undefined {
  switch (document.kind) {
    case "card":
      return document;
    case "formation":
      return createAlignmentDrawing(document.players, "offense");
    case "front":
      return createAlignmentDrawing(document.defaultAlignment, "defense");
    case "coverage":
      return {
        ...createAlignmentDrawing(document.defaultAlignment, "defense"),
        lines: document.lines,
        zones: document.zones,
      };
    default:
      return undefined;
  }
}

export function getDocumentTitle(document: StoredDocument): string {
  if (document.kind === "termOverride") return document.displayName;
  if (document.kind === "termAlias") return document.token;
  return document.kind === "settings" ? "Settings" : document.name;
}

export function describeContent(document: StoredDocument): string {
  switch (document.kind) {
    case "card":
      return document.notes;
    case "playbook":
      return document.sections
        .map(({ title, cardIds }) => `${title}: ${formatCount(cardIds.length, "card")}`)
        .join(" · ");
    case "front":
      return formatCount(Object.keys(document.alignmentsByFormation).length, "alignment");
    case "coverage":
      return formatCount(Object.keys(document.alignments).length, "alignment");
    default:
      return "";
  }
}
