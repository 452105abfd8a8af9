import type { Playbook, ScriptRow } from "@/src/types/document.types";
import { FAKE_START_TIME } from "@/test-support/fakes/fake-clock";
import { buildCard, buildScript, completeDocument } from "@/test-support/fakes/sample-documents";

/** Cards whose id is their name in lower case, the first being the most recently updated. */
export function buildNamedCards(...names: string[]) {
  return names.map((name, index) => {
    const updatedAt = new Date(Date.parse(FAKE_START_TIME) - index).toISOString();
    return buildCard({ id: name.toLowerCase(), name, updatedAt });
  });
}

/** Rows with the ids "row-1", "row-2"… */
export function buildRows(cardIds: string[], fields: Partial<ScriptRow> = {}): ScriptRow[] {
  return cardIds.map((cardId, index) => ({
    id: `row-${index + 1}`,
    seq: index + 1,
    cardId,
    hash: "M",
    situation: "",
    notes: "",
    ...fields,
  }));
}

export function listIds(documents: { id: string }[]) {
  return documents.map(({ id }) => id);
}

/** The script "script-1", with a row for each of `cardIds`. */
export function buildScriptOfCards(...cardIds: string[]) {
  return buildScript({ rows: buildRows(cardIds) });
}

/** One section per key, whose id is its title in lower case. */
export function buildPlaybook(cardIdsByTitle: Record<string, string[]> = {}) {
  const sections = Object.entries(cardIdsByTitle).map(([title, cardIds]) => ({
    id: title.toLowerCase(),
    title,
    cardIds,
  }));
  return completeDocument({
    id: "playbook-1",
    kind: "playbook",
    name: "Varsity",
    sections,
  }) as Playbook;
}

export function listSections(playbook: Pick<Playbook, "sections"> | undefined) {
  return playbook?.sections.map(({ title, cardIds }) => `${title}: ${cardIds.join(" ")}`.trim());
}
