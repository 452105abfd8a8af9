import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyState } from "@/component/EmptyState";
import { Header } from "@/component/Header";
import { Screen } from "@/component/Screen";

/** The whole screen for a link whose target does not exist. `subject` is "card", "script"… */
export function NotFoundView({ subject }: { subject: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title="Not found" onBack={navigation.goBack} />}>
      <EmptyState
        tone="warning"
        icon="help-outline"
        title={`We could not find that ${subject}`}
        message="It may have been deleted, belong to another account, or not have synced to this device yet."
        action={{
          label: "Go to Library",
          onPress: () => navigation.dispatch(StackActions.popTo("Tabs")),
        }}
      />
    </Screen>
  );
}
