import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { AppText } from "@/component/AppText";
import { Button } from "@/component/Button";
import { FormTextField } from "@/component/FormTextField";
import { useServices } from "@/src/context/ServicesContext";
import { useSession } from "@/src/context/SessionContext";
import { MAX_EMAIL_LENGTH } from "@/src/generated/limits.gen";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import { getPasskeySignInErrorMessage, getSignInErrorMessage } from "@/src/services/error-messages";

const emailFormSchema = z.object({
  email: z.string().trim().pipe(z.email("Enter an email address, like you@school.org.")),
});

type EmailStepProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { passkeys } = useServices();
  const { requestCode, signInWithPasskey } = useSession();
  const { isShort } = useWindowLayout();
  const passkeySignIn = useMutation({ mutationFn: signInWithPasskey });
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    passkeySignIn.reset();
    try {
      await requestCode(email);
      onCodeSent(email);
    } catch (error) {
      setError("email", { message: getSignInErrorMessage(error) });
    }
  });

  return (
    <View className={isShort ? "gap-2" : "gap-3"}>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        surface="night"
        icon="mail-outline"
        placeholder="you@school.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={MAX_EMAIL_LENGTH}
        onSubmitEditing={() => submitEmail()}
      />
      <Button
        variant="night"
        label="Email me a code"
        isBusy={formState.isSubmitting}
        onPress={submitEmail}
      />
      {passkeys.isAvailable() && (
        <Button
          variant="nightOutline"
          icon="finger-print"
          label="Use a passkey"
          isBusy={passkeySignIn.isPending}
          onPress={passkeySignIn.mutate}
        />
      )}
      {passkeySignIn.isError && (
        <AppText role="alert" aria-live="polite" variant="bodySmall" tone="nightDanger">
          {getPasskeySignInErrorMessage(passkeySignIn.error)}
        </AppText>
      )}
    </View>
  );
}
