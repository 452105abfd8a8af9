import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

type ScreenProps = { header: ReactNode; footer?: ReactNode; children: ReactNode };

/** A light screen: header, a body clear of the side insets and the keyboard, optional footer. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      {header}
      <View className="flex-1" style={{ marginLeft: insets.left, marginRight: insets.right }}>
        {children}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}
