import type { CardStart, WizardDraft, WizardStep } from "@/src/types/new-card.types";

type WizardFlow = { requiredSteps: WizardStep[]; optionalSteps: WizardStep[] };

const FLOWS: Record<CardStart, WizardFlow> = {
  offense: {
    requiredSteps: ["start", "personnel", "formation"],
    optionalSteps: ["play", "front", "coverage"],
  },
  defense: {
    requiredSteps: ["start", "personnel", "front"],
    optionalSteps: ["formation", "coverage", "pressure"],
  },
  coverage: { requiredSteps: ["start", "formation", "front", "coverage"], optionalSteps: [] },
  special: { requiredSteps: ["start", "specialTeams"], optionalSteps: [] },
};

export const CARD_STARTS = Object.keys(FLOWS) as CardStart[];

type StepPosition = {
  /** Counts required steps from 1. An optional step has the number of the last required one. */
  stepNumber: number;
  stepCount: number;
  isOptional: boolean;
  previousStep?: WizardStep;
  nextStep?: WizardStep;
  /** Whether a choice opens `nextStep` at once, instead of waiting for the footer's buttons. */
  advancesOnChoice: boolean;
};

/** Until a start is chosen, progress is counted as for the most common one. */
function getFlow(start: CardStart = "offense"): WizardFlow {
  return FLOWS[start];
}

export function listRequiredSteps(start: CardStart | undefined): WizardStep[] {
  return getFlow(start).requiredSteps;
}

export function listSteps(start: CardStart | undefined): WizardStep[] {
  const { requiredSteps, optionalSteps } = getFlow(start);
  return [...requiredSteps, ...optionalSteps];
}

export function getStepPosition({ start, step, frontId }: WizardDraft): StepPosition {
  const steps = listSteps(start);
  const stepIndex = steps.indexOf(step);
  const stepCount = listRequiredSteps(start).length;
  // A coverage is drawn over a front, so an offense without one ends at the front step.
  const isWithoutDefense = start === "offense" && step === "front" && frontId === undefined;
  const nextStep = isWithoutDefense ? undefined : steps[stepIndex + 1];
  const isLastRequiredStep = stepIndex === stepCount - 1;
  return {
    stepNumber: Math.min(stepIndex + 1, stepCount),
    stepCount,
    isOptional: stepIndex >= stepCount,
    previousStep: steps[stepIndex - 1],
    nextStep,
    // A pressure replaces the coverage, so choosing a coverage must not lead on to it.
    advancesOnChoice: nextStep !== undefined && nextStep !== "pressure" && !isLastRequiredStep,
  };
}
