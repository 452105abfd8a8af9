import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";

import { useIsScreenFooterHidden } from "@/src/hooks/use-keyboard";
import { useScreenInsets } from "@/src/hooks/use-screen-insets";

type ScreenProps = { header: ReactNode; footer?: ReactNode; children: ReactNode };

/** A light screen: header, a body clear of the side insets and the keyboard, optional footer. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useScreenInsets();
  const isFooterHidden = useIsScreenFooterHidden();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      {header}
      <View className="flex-1" style={{ marginLeft: insets.left, marginRight: insets.right }}>
        {children}
      </View>
      {!isFooterHidden && footer}
    </KeyboardAvoidingView>
  );
}
