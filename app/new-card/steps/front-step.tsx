import type { ReactElement } from "react";

import type { StepProps } from "@/app/new-card/step.types";
import { FrontGrid } from "@/component/lineup/FrontGrid";

export function FrontStep({ draft, request, onChoose, onSkip }: StepProps): ReactElement {
  return (
    <FrontGrid
      request={request}
      personnelId={draft.start === "defense" ? draft.personnelId : undefined}
      onSelect={(frontId) => onChoose({ frontId })}
      onSelectNone={onSkip}
    />
  );
}
