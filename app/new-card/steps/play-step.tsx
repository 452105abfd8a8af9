import type { ReactElement } from "react";

import type { StepProps } from "@/app/new-card/step.types";
import { PlayGrid } from "@/component/lineup/PlayGrid";

/** Picks the offensive concept, the pressure or the special-teams play, by the side of the card. */
export function PlayStep({ request, onChoose, onSkip }: StepProps): ReactElement {
  return <PlayGrid request={request} onSelect={onChoose} onSelectNone={onSkip} />;
}
