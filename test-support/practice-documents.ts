import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { createCard } from "@/src/domain/card/create-card";
import { listPresetCards } from "@/src/domain/presets/preset-cards";
import type { CardRequest } from "@/src/types/card.types";
import { buildCard, buildScript } from "@/test-support/fakes/sample-documents";
import { buildPlaybook, buildRows } from "@/test-support/library-fixtures";

/** Draws the first preset whose id matches `pattern`, with `changes` to its call. */
export function drawPreset(pattern: RegExp, changes: Partial<CardRequest> = {}) {
  const { request } = listPresetCards().find(({ id }) => pattern.test(id))!;
  return createCard({ ...request, ...changes }, PRESET_CATALOG);
}

export function drawPresetAgainst(pattern: RegExp, frontName: string, coverageName: string) {
  return drawPreset(pattern, {
    frontId: PRESET_CATALOG.fronts.find(({ name }) => name === frontName)!.id,
    coverageId: PRESET_CATALOG.coverages.find(({ name }) => name === coverageName)!.id,
  });
}

export function drawMeshAgainstCoverOne() {
  return drawPresetAgainst(/doubles.*mesh/, "Nickel Over", "Cover 1");
}

/** A run, a pass, a blitz and a kickoff, in the script "script-1" and the playbook "playbook-1". */
export function buildPracticeDocuments() {
  const cards = [
    buildCard({ ...drawPreset(/i-pro.*power$/), id: "run", name: "I Rt Power" }),
    buildCard({ ...drawMeshAgainstCoverOne(), id: "pass", name: "Doubles Mesh" }),
    buildCard({ ...drawPreset(/strong-fire/), id: "blitz", name: "Strong Fire" }),
    buildCard({ ...drawPreset(/kickoff-deep/), id: "kickoff", name: "Kickoff Deep" }),
  ];
  const [run, pass, ...otherRows] = buildRows(cards.map(({ id }) => id));
  const script = buildScript({
    rows: [
      { ...run!, hash: "L", situation: "1st & 10", notes: "Guard stays tight" },
      { ...pass!, situation: "3rd & 4", ownCall: "Cobra" },
      ...otherRows,
    ],
  });
  const playbook = buildPlaybook({ Runs: ["run"], Passes: ["pass"] });
  return { cards, script, playbook, documents: [...cards, script, playbook] };
}
