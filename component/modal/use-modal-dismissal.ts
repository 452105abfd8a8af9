import { useRef } from "react";
import { Platform } from "react-native";

type DismissalProps = { onShow: () => void; onModalHide: () => void; onDismiss: () => void };

/**
 * Returns the modal props that call `onDismissed` once another modal or a system dialog can open.
 * `onModalHide` fires when the animation ends, but iOS dismisses the view controller only after
 * that, and drops a presentation meanwhile. It reports the dismissal only of a modal that it showed.
 */
export function useModalDismissal(onDismissed: () => void): DismissalProps {
  const hasViewController = useRef(false);
  return {
    onShow() {
      hasViewController.current = Platform.OS === "ios";
    },
    onModalHide() {
      if (!hasViewController.current) onDismissed();
    },
    onDismiss() {
      if (hasViewController.current) onDismissed();
      hasViewController.current = false;
    },
  };
}
