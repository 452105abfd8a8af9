import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useCallback, useState, type ReactElement } from "react";

import { EMPTY_DRAFT, updateDraft } from "@/app/import/import-draft";
import { IMPORT_STEPS, STEP_TITLES, type ImportStep } from "@/app/import/import-steps";
import { MissingDraftScreen } from "@/app/import/MissingDraftScreen";
import type { StepProps } from "@/app/import/step.types";
import { StepHeader } from "@/app/import/StepHeader";
import { ColumnsStep } from "@/app/import/steps/columns-step";
import { FiltersStep } from "@/app/import/steps/filters-step";
import { PlaysStep } from "@/app/import/steps/plays-step";
import { SaveStep } from "@/app/import/steps/save-step";
import { SourceStep } from "@/app/import/steps/source-step";
import { WordsStep } from "@/app/import/steps/words-step";
import { useDraftResults } from "@/app/import/use-draft-results";
import { renderScreenFrame, STACK_PRESENTATION } from "@/app/navigation/covered-screens";
import { ErrorState } from "@/component/ErrorState";
import { Screen } from "@/component/Screen";
import { Skeleton } from "@/component/Skeleton";
import { useCallContext } from "@/src/hooks/use-call-context";
import type { ImportParamList, RootScreenProps } from "@/src/types/navigation.types";

const Stack = createNativeStackNavigator<ImportParamList>();

/** Each step is a route, so Android's Back, the iOS swipe and the browser's Back return one step. */
export function ImportScreen({ navigation }: RootScreenProps<"Import">): ReactElement {
  const { context, cards, isLoaded, isError, refetch } = useCallContext();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const results = useDraftResults(draft, context);
  const openScript = useCallback(
    (scriptId: string) => navigation.replace("Script", { scriptId }),
    [navigation],
  );

  if (!isLoaded) {
    return (
      <Screen header={<StepHeader step="Source" onBack={navigation.goBack} />}>
        {isError ? (
          <ErrorState title="Could not load your cards and words" onRetry={refetch} />
        ) : (
          <Skeleton shape="textRows" />
        )}
      </Screen>
    );
  }

  const stepProps: StepProps = {
    draft,
    results,
    context,
    cards,
    onChange: (changes) => setDraft((current) => updateDraft(current, changes)),
  };
  const stepElements: Record<ImportStep, ReactElement> = {
    Source: <SourceStep {...stepProps} />,
    Columns: <ColumnsStep {...stepProps} />,
    Filters: <FiltersStep {...stepProps} />,
    Words: <WordsStep {...stepProps} />,
    Plays: <PlaysStep {...stepProps} />,
    Save: <SaveStep {...stepProps} onSaved={openScript} />,
  };
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
      screenLayout={renderScreenFrame}
    >
      {IMPORT_STEPS.map((step) => (
        <Stack.Screen key={step} name={step} options={{ title: STEP_TITLES[step] }}>
          {() =>
            step !== "Source" && draft === EMPTY_DRAFT ? <MissingDraftScreen /> : stepElements[step]
          }
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
