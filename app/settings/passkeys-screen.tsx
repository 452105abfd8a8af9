import { useState, type ReactElement } from "react";

import { Banner } from "@/component/Banner";
import { Button } from "@/component/Button";
import { EmptyState } from "@/component/EmptyState";
import { ErrorState } from "@/component/ErrorState";
import { Header } from "@/component/Header";
import { IconButton } from "@/component/IconButton";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { Dialog } from "@/component/modal/Dialog";
import { NameSheet } from "@/component/modal/NameSheet";
import { Screen } from "@/component/Screen";
import { ScrollContent } from "@/component/ScrollContent";
import { Skeleton } from "@/component/Skeleton";
import { StickyFooter } from "@/component/StickyFooter";
import { useServices } from "@/src/context/ServicesContext";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { useAddPasskey, usePasskeys, useRemovePasskey } from "@/src/hooks/use-passkeys";
import { isRequestError } from "@/src/services/api/api-errors";
import { getErrorMessage } from "@/src/services/error-messages";
import { showErrorToast } from "@/src/stores/toast.store";
import type { Passkey } from "@/src/types/account.types";
import type { RootScreenProps } from "@/src/types/navigation.types";
import { formatDate } from "@/src/utils/date.util";

function describeAddError(error: unknown): string {
  if (isRequestError(error)) return getErrorMessage(error);
  return "This device could not create the passkey. It may already have one.";
}

function describePasskey({ createdAt, lastUsedAt }: Passkey): string {
  return lastUsedAt ? `Last used ${formatDate(lastUsedAt)}` : `Added ${formatDate(createdAt)}`;
}

export function PasskeysScreen({ navigation }: RootScreenProps<"Passkeys">): ReactElement {
  const isAvailable = useServices().passkeys.isAvailable();
  const addition = useAddPasskey();
  const [isNaming, setIsNaming] = useState(false);
  return (
    <Screen
      header={<Header title="Passkeys" onBack={navigation.goBack} />}
      footer={
        <StickyFooter isStacked>
          {isAvailable ? (
            <Button icon="add" label="Add a passkey" onPress={() => setIsNaming(true)} />
          ) : (
            <Banner message="This device cannot create passkeys." />
          )}
        </StickyFooter>
      }
    >
      <PasskeyList />
      <NameSheet
        isVisible={isNaming}
        title="New passkey"
        initialName="My passkey"
        submitLabel="Continue"
        maxLength={MAX_NAME_LENGTH}
        onSubmit={(name) => addition.mutateAsync(name)}
        describeError={describeAddError}
        onClose={() => setIsNaming(false)}
      />
    </Screen>
  );
}

function PasskeyList(): ReactElement {
  const passkeys = usePasskeys();
  const removal = useRemovePasskey();
  const [passkeyToRemove, setPasskeyToRemove] = useState<Passkey | null>(null);

  function handleRemove(): void {
    if (!passkeyToRemove) return;
    removal.mutate(passkeyToRemove.id, { onError: showErrorToast });
    setPasskeyToRemove(null);
  }

  if (passkeys.isPending) return <Skeleton shape="textRows" count={2} />;
  if (passkeys.isError) {
    return (
      <ErrorState
        title="Could not load your passkeys"
        message={getErrorMessage(passkeys.error)}
        onRetry={passkeys.refetch}
      />
    );
  }
  if (passkeys.data.length === 0) {
    return (
      <EmptyState
        icon="finger-print"
        title="No passkeys yet"
        message="Sign in with your face, fingerprint or screen lock instead of an email code."
      />
    );
  }
  return (
    <ScrollContent>
      <ListSection footnote="You can always sign in with an email code as well.">
        {passkeys.data.map((passkey) => (
          <ListRow
            key={passkey.id}
            icon="key-outline"
            title={passkey.name}
            subtitle={describePasskey(passkey)}
            trailing={
              <IconButton
                icon="trash-outline"
                label={`Remove ${passkey.name}`}
                onPress={() => setPasskeyToRemove(passkey)}
              />
            }
          />
        ))}
      </ListSection>
      <Dialog
        isVisible={passkeyToRemove !== null}
        tone="danger"
        title={`Remove “${passkeyToRemove?.name}”?`}
        message="It will no longer sign you in to Chalkdeck."
        onClose={() => setPasskeyToRemove(null)}
        actions={[
          { label: "Remove", variant: "danger", onPress: handleRemove },
          { label: "Keep it", variant: "secondary", onPress: () => setPasskeyToRemove(null) },
        ]}
      />
    </ScrollContent>
  );
}
