import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

import { useWindowLayout } from "@/src/hooks/use-window-layout";

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

/** Returns 0 while the keyboard is hidden. On Android, the height excludes the bottom inset. */
export function useKeyboardHeight(): number {
  // react-native-web has no `metrics`, and never reports a visible keyboard.
  return useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
}

/** On a phone in landscape, the header, the footer and the keyboard would leave the body no height. */
export function useIsScreenFooterHidden(): boolean {
  const { isShort } = useWindowLayout();
  return useIsKeyboardVisible() && isShort;
}
