import type { ReactElement } from "react";

import type { StepProps } from "@/app/new-card/step.types";
import { FormationGrid } from "@/component/lineup/FormationGrid";

export function FormationStep({ draft, request, onChoose, onSkip }: StepProps): ReactElement {
  return (
    <FormationGrid
      request={request}
      personnelId={draft.start === "offense" ? draft.personnelId : undefined}
      onSelect={(formationId) => onChoose({ formationId })}
      onSelectNone={onSkip}
    />
  );
}
