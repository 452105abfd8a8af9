import { DEFAULT_FIELD_OPTIONS } from "@/src/constants/field.constants";
import { validateDocument } from "@/src/services/storage/document-validation";
import type { CustomFront, PlayCard, PlayScript, StoredDocument } from "@/src/types/document.types";
import type { DocumentInput } from "@/src/types/storage.types";
import { FAKE_START_TIME } from "@/test-support/fakes/fake-clock";

/** Adds the fields that the store would assign, where `input` has none, and validates it. */
export function completeDocument(input: DocumentInput, updatedAt = FAKE_START_TIME) {
  const defaults = { schemaVersion: 1, deleted: false, thumbnail: "", createdAt: updatedAt };
  return validateDocument({ ...defaults, updatedAt, ...input } as StoredDocument);
}

/** An offensive card with one player. */
export function buildCard(fields: Partial<PlayCard> = {}) {
  const quarterback = { slotId: "Q", role: "quarterback", letter: "Q", x: 0, y: -5 };
  return completeDocument({
    id: "card-1",
    kind: "card",
    name: "Power Rt",
    side: "offense",
    needsDrawing: false,
    players: [{ ...quarterback, color: "#1E232C", shaded: "none", team: "offense" }],
    lines: [],
    zones: [],
    flipped: false,
    fieldOptions: DEFAULT_FIELD_OPTIONS,
    notes: "",
    tags: [],
    ...fields,
  }) as PlayCard;
}

/** Cards with the ids "card-1" to "card-COUNT". */
export function buildCards(count: number, fields: Partial<PlayCard> = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildCard({ id: `card-${index + 1}`, name: `Card ${index + 1}`, ...fields }),
  );
}

export function buildScript(fields: Partial<PlayScript> = {}) {
  const script = { id: "script-1", name: "Tuesday Team", rows: [], ...fields };
  return completeDocument({ ...script, kind: "script" }) as PlayScript;
}

export function buildFront(fields: Partial<CustomFront> = {}) {
  return completeDocument({
    id: "front-1",
    kind: "front",
    name: "Tiger",
    isCustom: true,
    personnelId: "personnel-4-3",
    defaultAlignment: [],
    alignmentsByFormation: {},
    ...fields,
  }) as CustomFront;
}
