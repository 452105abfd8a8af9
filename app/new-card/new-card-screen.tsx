import { useMemo, type ComponentType, type ReactElement } from "react";
import { View } from "react-native";

import { PreviewPane } from "@/app/new-card/PreviewPane";
import type { StepProps } from "@/app/new-card/step.types";
import { CoverageStep } from "@/app/new-card/steps/coverage-step";
import { FormationStep } from "@/app/new-card/steps/formation-step";
import { FrontStep } from "@/app/new-card/steps/front-step";
import { PersonnelStep } from "@/app/new-card/steps/personnel-step";
import { PlayStep } from "@/app/new-card/steps/play-step";
import { StartStep } from "@/app/new-card/steps/start-step";
import { useWizardNavigation } from "@/app/new-card/use-wizard-navigation";
import { getStepSubtitle, getStepTitle } from "@/app/new-card/wizard-labels";
import { WizardFooter } from "@/app/new-card/WizardFooter";
import { Header } from "@/component/Header";
import { HeaderButton } from "@/component/HeaderButton";
import { Screen } from "@/component/Screen";
import { StepProgress } from "@/component/StepProgress";
import { createCard } from "@/src/domain/card/create-card";
import { getDraftRequest } from "@/src/domain/new-card/wizard-draft";
import { getStepPosition } from "@/src/domain/new-card/wizard-flow";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useOpenNewCard } from "@/src/hooks/use-open-new-card";
import { useSettings } from "@/src/hooks/use-settings";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { RootScreenProps } from "@/src/types/navigation.types";
import type { WizardStep } from "@/src/types/new-card.types";

const STEP_COMPONENTS: Record<WizardStep, ComponentType<StepProps>> = {
  start: StartStep,
  personnel: PersonnelStep,
  formation: FormationStep,
  play: PlayStep,
  front: FrontStep,
  coverage: CoverageStep,
  pressure: PlayStep,
  specialTeams: PlayStep,
};

export function NewCardScreen(props: RootScreenProps<"NewCard">): ReactElement {
  const { draft, answerStep, changeDirection, goForward, goBack } = useWizardNavigation(props);
  const catalog = useCatalog();
  const { defaultFieldOptions } = useSettings();
  const openNewCard = useOpenNewCard();
  const guardEdit = useEditGuard();
  const { isWide, isShort } = useWindowLayout();

  const request = useMemo(() => getDraftRequest(draft), [draft]);
  const card = useMemo(() => {
    if (!request.formationId && !request.frontId && !request.conceptId) return undefined;
    return { ...createCard(request, catalog), fieldOptions: defaultFieldOptions };
  }, [request, catalog, defaultFieldOptions]);

  const Step = STEP_COMPONENTS[draft.step];
  const { stepNumber, stepCount, isOptional, advancesOnChoice } = getStepPosition(draft);
  const skipStep = (): void => answerStep({});
  const isLineupStep = draft.step !== "start" && draft.step !== "personnel";

  return (
    <Screen
      header={
        <Header
          title={getStepTitle(draft)}
          subtitle={getStepSubtitle(draft, catalog, card?.name)}
          onBack={goBack}
          actions={
            isOptional &&
            advancesOnChoice && (
              <HeaderButton
                isLabelVisible
                icon="play-skip-forward"
                label="Skip"
                onPress={skipStep}
              />
            )
          }
        >
          <StepProgress stepNumber={stepNumber} stepCount={stepCount} />
        </Header>
      }
      footer={
        isLineupStep && (
          <WizardFooter
            draft={draft}
            onChangeDirection={changeDirection}
            onContinue={goForward}
            onCreate={() => guardEdit(() => card && openNewCard(card))}
          />
        )
      }
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <Step
            draft={draft}
            request={request}
            onChoose={answerStep}
            onSkip={isOptional ? skipStep : undefined}
          />
        </View>
        {isLineupStep && isWide && !isShort && <PreviewPane card={card} />}
      </View>
    </Screen>
  );
}
