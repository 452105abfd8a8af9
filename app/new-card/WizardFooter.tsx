import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { CONTINUE_LABELS } from "@/app/new-card/wizard-labels";
import { Button } from "@/component/Button";
import { DirectionControl } from "@/component/lineup/DirectionControl";
import { StickyFooter } from "@/component/StickyFooter";
import { canCreateCard } from "@/src/domain/new-card/wizard-draft";
import { getStepPosition } from "@/src/domain/new-card/wizard-flow";
import type { Direction } from "@/src/types/document.types";
import type { WizardDraft } from "@/src/types/new-card.types";

const SINGLE_ROW_MIN_WIDTH = 600;

type WizardFooterProps = {
  draft: WizardDraft;
  onChangeDirection: (direction: Direction) => void;
  onContinue: () => void;
  onCreate: () => void;
};

export function WizardFooter({
  draft,
  onChangeDirection,
  onContinue,
  onCreate,
}: WizardFooterProps): ReactElement {
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_MIN_WIDTH;
  const isIncomplete = !canCreateCard(draft);
  const { nextStep, advancesOnChoice } = getStepPosition(draft);
  const continueLabel = nextStep && !advancesOnChoice ? CONTINUE_LABELS[nextStep] : undefined;
  const continueButton = continueLabel !== undefined && (
    <Button
      variant="secondary"
      icon="add"
      label={continueLabel}
      isDisabled={isIncomplete}
      onPress={onContinue}
      className="shrink"
    />
  );
  return (
    <StickyFooter isStacked>
      <View className="gap-2">
        {!isSingleRow && continueButton}
        <View className="flex-row items-center gap-2">
          <DirectionControl value={draft.direction} onChange={onChangeDirection} />
          {isSingleRow && continueButton}
          <Button label="Create" isDisabled={isIncomplete} onPress={onCreate} className="grow" />
        </View>
      </View>
    </StickyFooter>
  );
}
