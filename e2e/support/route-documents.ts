import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_ROW_NOTES_LENGTH,
  MAX_SITUATION_LENGTH,
} from "@/src/generated/limits.gen";
import type { StoredDocument } from "@/src/types/document.types";
import { buildCard, buildScript } from "@/test-support/fakes/sample-documents";
import { buildPlaybook, buildRows } from "@/test-support/library-fixtures";
import { buildCustom, buildTermOverride } from "@/test-support/sample-customs";
import { buildSampleCards } from "@/test-support/sample-library";

const FILLER_TEXT = " Unbalanced Weak With Motion Check Wide Nine";

/** The documents that the paths of `ROUTES` name. `hasLongText` fills each text to its limit. */
export function buildRouteDocuments({ hasLongText = false } = {}): StoredDocument[] {
  const fillText = (text: string, maxLength = MAX_NAME_LENGTH) =>
    hasLongText ? text.padEnd(maxLength, FILLER_TEXT).trim() : text;

  const cards = buildSampleCards(6).map((card) => ({
    ...card,
    name: fillText(card.name),
    notes: fillText(card.notes, MAX_NOTES_LENGTH),
  }));
  const cardIds = cards.map(({ id }) => id);
  const rows = buildRows(cardIds, {
    hash: "L",
    situation: fillText("3rd & 4", MAX_SITUATION_LENGTH),
    notes: fillText("Guard stays tight", MAX_ROW_NOTES_LENGTH),
  });
  const playbook = buildPlaybook({
    [fillText("Runs")]: cardIds.slice(0, 2),
    [fillText("Passes")]: cardIds.slice(2),
  });
  const now = new Date().toISOString();
  return [
    ...cards,
    ...[
      buildCard({ id: "deleted-card", name: fillText("Week 1 Toss"), deleted: true }),
      buildScript({ name: fillText("Tuesday Team"), rows }),
      { ...playbook, name: fillText("Varsity") },
      { ...buildCustom("formation", "Rhino"), name: fillText("Rhino") },
      { ...buildCustom("front", "Tiger"), name: fillText("Tiger") },
      buildTermOverride("formation", "trips", fillText("Trey")),
      buildTermOverride("personnel", "personnel-11", fillText("Zebra")),
    ].map((document) => ({ ...document, updatedAt: now })),
  ];
}
