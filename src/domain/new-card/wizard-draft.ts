import { getConcept } from "@/src/domain/card/concepts";
import { getOppositeDirection } from "@/src/domain/card/flip-card";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { CARD_STARTS, listRequiredSteps, listSteps } from "@/src/domain/new-card/wizard-flow";
import type { CardRequest } from "@/src/types/card.types";
import type { Direction, Side } from "@/src/types/document.types";
import type { CardStart, WizardChoices, WizardDraft, WizardStep } from "@/src/types/new-card.types";

/** The choices that each step makes. `direction` belongs to no step: any of them may change it. */
const STEP_CHOICE_KEYS: Record<WizardStep, (keyof WizardChoices)[]> = {
  start: ["start"],
  personnel: ["personnelId"],
  formation: ["formationId"],
  play: ["conceptId", "playDirection"],
  front: ["frontId"],
  coverage: ["coverageId"],
  pressure: ["conceptId"],
  specialTeams: ["conceptId"],
};

const START_SIDES: Record<CardStart, Side> = {
  offense: "offense",
  defense: "defense",
  coverage: "defense",
  special: "special",
};

/** Moves to `step`, and drops the choices of the steps after it. */
export function goToStep(draft: WizardDraft, step: WizardStep): WizardDraft {
  const steps = listSteps(draft.start);
  const keptKeys = steps
    .slice(0, steps.indexOf(step) + 1)
    .flatMap((keptStep) => STEP_CHOICE_KEYS[keptStep]);
  const keptEntries = [...keptKeys, "direction" as const]
    .filter((key) => draft[key] !== undefined)
    .map((key) => [key, draft[key]]);
  return { ...Object.fromEntries(keptEntries), step };
}

/** Replaces the current step's choices with `choices`, and drops those of later steps. */
export function applyChoices(draft: WizardDraft, choices: WizardChoices): WizardDraft {
  const stepEntries = STEP_CHOICE_KEYS[draft.step].map((key) => [key, choices[key]]);
  return goToStep({ ...draft, ...Object.fromEntries(stepEntries) }, draft.step);
}

/** Sets the strength call. A run keeps its side relative to the formation. */
export function setDirection(draft: WizardDraft, direction: Direction): WizardDraft {
  if (direction === (draft.direction ?? "right")) return draft;
  const { playDirection } = draft;
  return {
    ...draft,
    direction,
    ...(playDirection && { playDirection: getOppositeDirection(playDirection) }),
  };
}

function findUnansweredStep(draft: WizardDraft): WizardStep | undefined {
  return listRequiredSteps(draft.start).find(
    (step) => step !== "personnel" && STEP_CHOICE_KEYS[step].every((key) => !draft[key]),
  );
}

export function canCreateCard(draft: WizardDraft): boolean {
  return findUnansweredStep(draft) === undefined;
}

export function getDraftRequest(draft: WizardDraft): CardRequest {
  const { start = "offense", formationId, direction, frontId, conceptId, playDirection } = draft;
  const hasPressure = start === "defense" && conceptId !== undefined;
  const coverageId = hasPressure ? undefined : draft.coverageId;
  const side = START_SIDES[start];
  return { side, formationId, direction, frontId, coverageId, conceptId, playDirection };
}

function parseDirection(value: string | undefined): Direction | undefined {
  return value === "left" || value === "right" ? value : undefined;
}

/**
 * Reads route parameters, which on the web come from the URL. Unknown values are dropped, and the
 * draft returns to the first required step that has no answer.
 */
export function parseDraft(parameters: Partial<WizardDraft>, catalog: Catalog): WizardDraft {
  const start = CARD_STARTS.find((knownStart) => knownStart === parameters.start);
  const side = start && START_SIDES[start];
  const personnel = catalog.getPersonnel(parameters.personnelId);
  const concept = getConcept(parameters.conceptId);
  const draft: WizardDraft = {
    step: "start",
    start,
    personnelId: personnel?.side === side ? personnel?.id : undefined,
    formationId: catalog.getFormation(parameters.formationId)?.id,
    frontId: catalog.getFront(parameters.frontId)?.id,
    coverageId: catalog.getCoverage(parameters.coverageId)?.id,
    conceptId: concept?.side === side ? concept?.id : undefined,
    direction: parseDirection(parameters.direction),
    playDirection: parseDirection(parameters.playDirection),
  };
  const steps = listSteps(start);
  const requestedStep = steps.find((step) => step === parameters.step) ?? "start";
  const unansweredStep = findUnansweredStep(draft);
  const firstStep = steps.find((step) => step === requestedStep || step === unansweredStep);
  return goToStep(draft, firstStep ?? "start");
}
