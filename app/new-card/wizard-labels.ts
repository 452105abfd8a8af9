import type { Catalog } from "@/src/domain/catalog/catalog";
import { getStepPosition } from "@/src/domain/new-card/wizard-flow";
import type { CardStart, WizardDraft, WizardStep } from "@/src/types/new-card.types";

export const START_LABELS: Record<CardStart, string> = {
  offense: "Offense",
  defense: "Defense",
  coverage: "Coverage",
  special: "Special Teams",
};

const STEP_SUBJECTS: Record<Exclude<WizardStep, "start">, string> = {
  personnel: "personnel",
  formation: "a formation",
  play: "a play",
  front: "a front",
  coverage: "a coverage",
  pressure: "a pressure",
  specialTeams: "a play",
};

/** The footer's button to an optional step that does not open by itself. */
export const CONTINUE_LABELS: Partial<Record<WizardStep, string>> = {
  play: "Add a play or a defense",
  formation: "Add a formation or a coverage",
  pressure: "Call a pressure instead",
};

export function getStepTitle(draft: WizardDraft): string {
  if (draft.step === "start") return "New Card";
  return `${getStepPosition(draft).isOptional ? "Add" : "Pick"} ${STEP_SUBJECTS[draft.step]}`;
}

/** Such as "Step 3 of 3 · Offense · 11 Personnel", or "Optional · Trips Rt Flood". */
export function getStepSubtitle(draft: WizardDraft, catalog: Catalog, cardName = ""): string {
  const { stepNumber, stepCount, isOptional } = getStepPosition(draft);
  if (isOptional) return `Optional · ${cardName}`;
  if (draft.step === "start" || !draft.start) return "Step 1 · What are you drawing?";
  const parts = [`Step ${stepNumber} of ${stepCount}`, START_LABELS[draft.start]];
  if (draft.step !== "personnel" && draft.personnelId) {
    parts.push(catalog.getDisplayName("personnel", draft.personnelId));
  }
  if (draft.start === "coverage" && draft.step !== "formation") {
    parts.push(`vs ${catalog.getDisplayName("formation", draft.formationId)}`);
  }
  return parts.join(" · ");
}
