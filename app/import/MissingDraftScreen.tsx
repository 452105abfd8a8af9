import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { STEP_TITLES } from "@/app/import/import-steps";
import { EmptyState } from "@/component/EmptyState";
import { Header } from "@/component/Header";
import { Screen } from "@/component/Screen";
import type { ImportParamList } from "@/src/types/navigation.types";

/** Replaces a later step after a reload or a link, since the draft lives in memory. */
export function MissingDraftScreen(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<ImportParamList>>();
  const openFirstStep = (): void => navigation.popTo("Source");
  return (
    <Screen header={<Header title={STEP_TITLES.Source} onBack={openFirstStep} />}>
      <EmptyState
        icon="document-text-outline"
        title="No file is open"
        message="Choose it again to go on. The words that you answered are kept."
        action={{ label: "Start the import", onPress: openFirstStep }}
      />
    </Screen>
  );
}
