import type { ReactElement, ReactNode } from "react";

import { IMPORT_STEPS, STEP_TITLES } from "@/app/import/import-steps";
import { useStepNavigation } from "@/app/import/use-step-navigation";
import { AppText } from "@/component/AppText";
import { Button, type ButtonProps } from "@/component/Button";
import { Header } from "@/component/Header";
import { Screen } from "@/component/Screen";
import { StepProgress } from "@/component/StepProgress";
import { StickyFooter } from "@/component/StickyFooter";

type StepScreenProps = {
  /** Follows the step number in the header. */
  summary?: string;
  /** Why the coach cannot go on yet. It shows above the button, and disables it. */
  problem?: string;
  /** Overrides parts of the footer's button, which by default opens the next step. */
  button?: Partial<ButtonProps>;
  /** Shown above the button. */
  footerContent?: ReactNode;
  children: ReactNode;
};

/** The header and footer around an import step. */
export function StepScreen(props: StepScreenProps): ReactElement {
  const { summary, problem, button, footerContent, children } = props;
  const { step, stepNumber, goForward, goBack } = useStepNavigation();
  const position = `Step ${stepNumber} of ${IMPORT_STEPS.length}`;
  return (
    <Screen
      header={
        <Header
          title={STEP_TITLES[step]}
          subtitle={summary ? `${position} · ${summary}` : position}
          onBack={goBack}
        >
          <StepProgress stepNumber={stepNumber} stepCount={IMPORT_STEPS.length} />
        </Header>
      }
      footer={
        <StickyFooter isStacked>
          {problem !== undefined && (
            <AppText aria-live="polite" variant="bodySmall" tone="warning" className="text-center">
              {problem}
            </AppText>
          )}
          {footerContent}
          <Button
            label="Continue"
            isDisabled={problem !== undefined}
            onPress={goForward}
            {...button}
          />
        </StickyFooter>
      }
    >
      {children}
    </Screen>
  );
}
