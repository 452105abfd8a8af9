import type { ReactElement } from "react";

import type { StepProps } from "@/app/new-card/step.types";
import { CoverageGrid } from "@/component/lineup/CoverageGrid";

export function CoverageStep({ request, onChoose, onSkip }: StepProps): ReactElement {
  return (
    <CoverageGrid
      request={request}
      onSelect={(coverageId) => onChoose({ coverageId })}
      onSelectNone={onSkip}
    />
  );
}
