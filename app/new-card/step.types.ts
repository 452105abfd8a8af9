import type { CardRequest } from "@/src/types/card.types";
import type { WizardChoices, WizardDraft } from "@/src/types/new-card.types";

export type StepProps = {
  draft: WizardDraft;
  /** The card that `draft` describes. */
  request: CardRequest;
  /** Answers the step. An empty object answers "All" or "None". */
  onChoose: (choices: WizardChoices) => void;
  /** Passes over an optional step. Absent on a required one. */
  onSkip?: () => void;
};
