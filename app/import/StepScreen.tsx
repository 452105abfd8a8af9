import type { ReactElement, ReactNode } from "react";

import { StepHeader } from "@/app/import/StepHeader";
import { useStepNavigation } from "@/app/import/use-step-navigation";
import { AppText } from "@/component/AppText";
import { Button, type ButtonProps } from "@/component/Button";
import { Screen } from "@/component/Screen";
import { StickyFooter } from "@/component/StickyFooter";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type StepScreenProps = {
  /** Follows the step number in the header. */
  summary?: string;
  /** Why the coach cannot go on yet. It shows in the footer, and disables the button. */
  problem?: string;
  /** Overrides parts of the main button, which by default opens the next step. */
  button?: Partial<ButtonProps>;
  /** Shown in the footer, above the button. */
  footerContent?: ReactNode;
  children: ReactNode;
};

/** The header and footer around an import step. A short window has the button in the header. */
export function StepScreen(props: StepScreenProps): ReactElement {
  const { summary, problem, button, footerContent, children } = props;
  const { step, goForward, goBack } = useStepNavigation();
  const { isShort } = useWindowLayout();
  const hasProblem = problem !== undefined;
  const hasFooter = !isShort || hasProblem || Boolean(footerContent);
  const mainButton = (
    <Button
      label="Continue"
      variant={isShort ? "night" : "primary"}
      isDisabled={hasProblem}
      onPress={goForward}
      {...button}
    />
  );
  return (
    <Screen
      header={
        <StepHeader step={step} summary={summary} actions={isShort && mainButton} onBack={goBack} />
      }
      footer={
        hasFooter && (
          <StickyFooter isStacked>
            {hasProblem && (
              <AppText
                aria-live="polite"
                variant="bodySmall"
                tone="warning"
                className="text-center"
              >
                {problem}
              </AppText>
            )}
            {footerContent}
            {!isShort && mainButton}
          </StickyFooter>
        )
      }
    >
      {children}
    </Screen>
  );
}
