import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";

import { Dialog } from "@/component/modal/Dialog";

/** Asks before the coach leaves the first step with text in its field. */
export function DiscardTextDialog({ hasText }: { hasText: boolean }): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const confirmedAction = useRef<NavigationAction>(undefined);
  const closeDialog = (): void => setBlockedAction(undefined);

  usePreventRemove(hasText && isFocused, ({ data }) => setBlockedAction(data.action));

  function handleDiscard(): void {
    confirmedAction.current = blockedAction;
    closeDialog();
  }

  return (
    <Dialog
      isVisible={blockedAction !== undefined}
      tone="warning"
      title="Discard these calls?"
      message="They have not been imported yet."
      onClose={closeDialog}
      onHidden={() => confirmedAction.current && navigation.dispatch(confirmedAction.current)}
      actions={[
        { label: "Keep editing", onPress: closeDialog },
        { label: "Discard", variant: "secondary", onPress: handleDiscard },
      ]}
    />
  );
}
