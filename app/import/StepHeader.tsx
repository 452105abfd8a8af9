import type { ReactElement, ReactNode } from "react";

import { IMPORT_STEPS, STEP_TITLES, type ImportStep } from "@/app/import/import-steps";
import { Header } from "@/component/Header";
import { StepProgress } from "@/component/StepProgress";

type StepHeaderProps = {
  step: ImportStep;
  /** Follows the step number. */
  summary?: string;
  actions?: ReactNode;
  onBack: () => void;
};

export function StepHeader({ step, summary, actions, onBack }: StepHeaderProps): ReactElement {
  const stepNumber = IMPORT_STEPS.indexOf(step) + 1;
  const position = `Step ${stepNumber} of ${IMPORT_STEPS.length}`;
  return (
    <Header
      title={STEP_TITLES[step]}
      subtitle={summary ? `${position} · ${summary}` : position}
      actions={actions}
      onBack={onBack}
    >
      <StepProgress stepNumber={stepNumber} stepCount={IMPORT_STEPS.length} />
    </Header>
  );
}
