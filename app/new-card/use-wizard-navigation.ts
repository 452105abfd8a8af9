import { useMemo } from "react";

import {
  applyChoices,
  goToStep,
  parseDraft,
  setDirection,
} from "@/src/domain/new-card/wizard-draft";
import { getStepPosition } from "@/src/domain/new-card/wizard-flow";
import { useCatalog } from "@/src/hooks/use-catalog";
import type { Direction } from "@/src/types/document.types";
import type { RootScreenProps } from "@/src/types/navigation.types";
import type { WizardChoices, WizardDraft } from "@/src/types/new-card.types";

type WizardNavigation = {
  draft: WizardDraft;
  answerStep: (choices: WizardChoices) => void;
  changeDirection: (direction: Direction) => void;
  goForward: () => void;
  goBack: () => void;
};

/**
 * Keeps the draft in the route's parameters and pushes one route per step, so that Android's Back,
 * the iOS swipe and the browser's Back each return one step.
 */
export function useWizardNavigation({
  navigation,
  route,
}: RootScreenProps<"NewCard">): WizardNavigation {
  const catalog = useCatalog();
  const draft = useMemo(() => parseDraft(route.params ?? {}, catalog), [route.params, catalog]);

  function pushNextStep(currentDraft: WizardDraft): void {
    const { nextStep } = getStepPosition(currentDraft);
    // A second tap can arrive before the pushed screen covers this one.
    if (nextStep && navigation.isFocused()) {
      navigation.push("NewCard", goToStep(currentDraft, nextStep));
    }
  }

  function answerStep(choices: WizardChoices): void {
    const nextDraft = applyChoices(draft, choices);
    navigation.replaceParams(nextDraft);
    if (getStepPosition(nextDraft).advancesOnChoice) pushNextStep(nextDraft);
  }

  function goBack(): void {
    const { previousStep } = getStepPosition(draft);
    // After a reload or a link, the routes of the earlier steps are not in the stack.
    const hasPreviousRoute = navigation.getState().routes.at(-2)?.name === "NewCard";
    if (previousStep && !hasPreviousRoute) navigation.replaceParams(goToStep(draft, previousStep));
    else navigation.goBack();
  }

  return {
    draft,
    answerStep,
    changeDirection: (direction) => navigation.replaceParams(setDirection(draft, direction)),
    goForward: () => pushNextStep(draft),
    goBack,
  };
}
