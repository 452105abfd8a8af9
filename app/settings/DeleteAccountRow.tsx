import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { ListRow } from "@/component/ListRow";
import { Dialog } from "@/component/modal/Dialog";
import { TextField } from "@/component/TextField";
import { useSession } from "@/src/context/SessionContext";
import { getErrorMessage } from "@/src/services/error-messages";

const CONFIRMATION_WORD = "DELETE";

export function DeleteAccountRow(): ReactElement {
  const { deleteAccount } = useSession();
  const deletion = useMutation({ mutationFn: deleteAccount });
  const [isConfirming, setIsConfirming] = useState(false);
  const [typedWord, setTypedWord] = useState("");

  function handleOpen(): void {
    deletion.reset();
    setTypedWord("");
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title="Delete account"
        isDestructive
        trailing={null}
        onPress={handleOpen}
      />
      <Dialog
        isVisible={isConfirming}
        tone="danger"
        title="Delete your account?"
        message="Every card, script and playbook is erased for good. A store subscription must be cancelled separately."
        onClose={() => setIsConfirming(false)}
        actions={[
          {
            label: "Delete everything",
            variant: "danger",
            isDisabled: typedWord.trim().toUpperCase() !== CONFIRMATION_WORD,
            isBusy: deletion.isPending,
            onPress: deletion.mutate,
          },
          { label: "Keep my account", variant: "secondary", onPress: () => setIsConfirming(false) },
        ]}
      >
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={typedWord}
          onChangeText={setTypedWord}
          autoCapitalize="characters"
          autoCorrect={false}
          errorMessage={
            deletion.isError ? `Nothing was deleted. ${getErrorMessage(deletion.error)}` : undefined
          }
        />
      </Dialog>
    </>
  );
}
