import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/component/AppText";
import { RAISED_SHADOW } from "@/src/constants/theme.constants";
import { useIsScreenFooterHidden, useKeyboardHeight } from "@/src/hooks/use-keyboard";
import { useBottomControlsHeight } from "@/src/hooks/use-toast-clearance";
import { hideToast, useToastStore } from "@/src/stores/toast.store";

const MESSAGE_DURATION_MILLISECONDS = 3_000;
/** An error or an Undo offer needs time to read and to reach. */
const EXTENDED_DURATION_MILLISECONDS = 10_000;
const CONTROL_GAP = 12;

/** The keyboard raises a screen's footer, except in a short window, where it hides the footer. */
function useBottomOffset(): number {
  const insets = useSafeAreaInsets();
  const controlsHeight = useBottomControlsHeight();
  const keyboardHeight = useKeyboardHeight();
  const isFooterHidden = useIsScreenFooterHidden();
  return insets.bottom + keyboardHeight + (isFooterHidden ? 0 : controlsHeight) + CONTROL_GAP;
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const bottomOffset = useBottomOffset();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isExtended = toast.action !== undefined || toast.tone === "danger";
    const timer = setTimeout(
      hideToast,
      isExtended ? EXTENDED_DURATION_MILLISECONDS : MESSAGE_DURATION_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  return (
    <View
      testID="toast"
      pointerEvents={action ? "box-none" : "none"}
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottomOffset }}
    >
      <View
        style={RAISED_SHADOW}
        className={`min-h-12 max-w-full flex-row items-center rounded-xl ${tone === "danger" ? "bg-dangerStrong" : "bg-ink"}`}
      >
        <AppText
          role="alert"
          variant="bodySmall"
          tone="paper"
          className="max-w-md shrink px-4 py-3"
        >
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            className="min-h-12 justify-center px-4 active:opacity-60"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="labelSmall" tone={tone === "danger" ? "paper" : "accent"}>
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}
