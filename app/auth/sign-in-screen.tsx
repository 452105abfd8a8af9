import { useState, type ReactElement } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { CodeStep } from "@/app/auth/code-step";
import { EmailStep } from "@/app/auth/email-step";
import { SignInArtwork } from "@/app/auth/SignInArtwork";
import { AppText, MAX_BAR_FONT_SCALE } from "@/component/AppText";
import { Logo } from "@/component/Logo";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

const FILL_STYLE = { flex: 1 };

export function SignInScreen({ wasExpired }: { wasExpired: boolean }): ReactElement {
  const { isLandscape, isShort } = useWindowLayout();
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);

  const formWidth = isLandscape ? "w-3/5" : "w-full";
  const formSpacing = isShort ? "gap-2 px-6 py-3" : "gap-4 p-6";

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <SafeAreaView style={FILL_STYLE}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          <View className={`w-full max-w-6xl grow self-center ${isLandscape ? "flex-row" : ""}`}>
            <View className="flex-1">
              <View className="absolute inset-0">
                <SignInArtwork />
              </View>
            </View>
            <View className={`max-w-md self-center ${formWidth} ${formSpacing}`}>
              <View className="flex-row items-center gap-2">
                <Logo size={isShort ? 40 : 48} />
                <AppText
                  role="heading"
                  variant="hero"
                  tone="paper"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  Chalkdeck
                </AppText>
              </View>
              {isCodeSent ? (
                <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
              ) : (
                <>
                  <AppText tone="headerMuted">
                    {wasExpired
                      ? "Please sign in again. Your changes are safe on this device and will sync."
                      : "Draw the play. Script the practice.\nPrint the cards."}
                  </AppText>
                  <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
                </>
              )}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
