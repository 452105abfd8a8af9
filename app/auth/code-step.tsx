import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { Button } from "@/component/Button";
import { TextField } from "@/component/TextField";
import { useSession } from "@/src/context/SessionContext";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from "@/src/generated/limits.gen";
import { interceptAndroidBack } from "@/src/hooks/use-android-back";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import { getSignInErrorMessage } from "@/src/services/error-messages";

type CodeStepProps = { email: string; onChangeEmail: () => void };

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { requestCode, signInWithCode } = useSession();
  const { isShort } = useWindowLayout();
  const [code, setCode] = useState("");
  const verification = useMutation({
    mutationFn: (digits: string) => signInWithCode(email, digits),
  });
  const resend = useMutation({ mutationFn: () => requestCode(email) });
  const error = verification.error ?? resend.error;

  // Sign-in is outside the navigator, so Android's Back would otherwise leave the app.
  useEffect(() => interceptAndroidBack(onChangeEmail), [onChangeEmail]);

  function submitCode(digits: string): void {
    if (digits.length < SIGN_IN_CODE_LENGTH || verification.isPending) return;
    resend.reset();
    verification.mutate(digits);
  }

  // The field has no maxLength, which would cut a pasted "246 810" before its space is removed.
  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    submitCode(digits);
  }

  function handleResend(): void {
    setCode("");
    verification.reset();
    resend.mutate();
  }

  return (
    <View className={isShort ? "gap-2" : "gap-3"}>
      <View aria-live="polite">
        <AppText tone="headerMuted">
          We sent {resend.isSuccess ? "a new code" : "a code"} to
        </AppText>
        <AppText variant="label" tone="paper">
          {email}
        </AppText>
      </View>
      <TextField
        label="Six-digit code"
        surface="night"
        variant="code"
        value={code}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitCode(code)}
        errorMessage={error ? getSignInErrorMessage(error) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {!error && (
        <AppText variant="bodySmall" tone="headerMuted">
          The code works for {SIGN_IN_CODE_MINUTES} minutes.
        </AppText>
      )}
      <Button
        variant="night"
        label="Sign in"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isBusy={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <View className="flex-row flex-wrap justify-between">
        <Button
          variant="nightText"
          label="Resend code"
          isBusy={resend.isPending}
          onPress={handleResend}
        />
        <Button variant="nightText" label="Change email" onPress={onChangeEmail} />
      </View>
    </View>
  );
}
