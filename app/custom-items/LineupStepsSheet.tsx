import { useState, type ReactElement } from "react";

import { Button } from "@/component/Button";
import { CoverageGrid } from "@/component/lineup/CoverageGrid";
import { FormationGrid } from "@/component/lineup/FormationGrid";
import { FrontGrid } from "@/component/lineup/FrontGrid";
import { Sheet } from "@/component/modal/Sheet";
import type { CardRequest } from "@/src/types/card.types";

const GRIDS = { formationId: FormationGrid, frontId: FrontGrid, coverageId: CoverageGrid };

export type LineupIds = Pick<CardRequest, keyof typeof GRIDS>;
type LineupStep = { key: keyof LineupIds; title: string };
export type LineupSteps = [LineupStep, ...LineupStep[]];

type LineupStepsSheetProps = {
  steps: LineupSteps;
  /** What every preview shows besides the answers. */
  baseRequest: CardRequest;
  /** Runs once the sheet has closed. `answers` is undefined when the coach cancelled. */
  onHidden: (answers: LineupIds | undefined) => void;
};

/** Opens when it mounts, and asks for one part of a lineup after another. */
export function LineupStepsSheet({
  steps,
  baseRequest,
  onHidden,
}: LineupStepsSheetProps): ReactElement {
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [isCancelled, setIsCancelled] = useState(false);
  const answers: LineupIds = Object.fromEntries(
    steps.slice(0, chosenIds.length).map(({ key }, index) => [key, chosenIds[index]]),
  );
  const isComplete = chosenIds.length === steps.length;
  const step = steps[chosenIds.length] ?? steps[0];
  const Grid = GRIDS[step.key];
  return (
    <Sheet
      layout="list"
      isVisible={!isCancelled && !isComplete}
      title={step.title}
      onClose={() => setIsCancelled(true)}
      onHidden={() => onHidden(isComplete ? answers : undefined)}
      footer={
        chosenIds.length > 0 && (
          <Button
            variant="secondary"
            icon="arrow-back"
            label="Previous step"
            onPress={() => setChosenIds(chosenIds.slice(0, -1))}
          />
        )
      }
    >
      <Grid
        request={{ ...baseRequest, ...answers }}
        onSelect={(id) => setChosenIds([...chosenIds, id])}
      />
    </Sheet>
  );
}
