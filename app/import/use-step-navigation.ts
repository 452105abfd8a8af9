import { useNavigation, useRoute, type RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import { IMPORT_STEPS, type ImportStep } from "@/app/import/import-steps";
import type { ImportParamList } from "@/src/types/navigation.types";

type StepNavigation = {
  step: ImportStep;
  goForward: () => void;
  goBack: () => void;
};

export function useStepNavigation(): StepNavigation {
  const navigation = useNavigation<NativeStackNavigationProp<ImportParamList>>();
  const step = useRoute<RouteProp<ImportParamList>>().name;
  const nextStep = IMPORT_STEPS[IMPORT_STEPS.indexOf(step) + 1];
  return {
    step,
    goForward: () => nextStep && navigation.navigate(nextStep),
    goBack: () => navigation.goBack(),
  };
}
