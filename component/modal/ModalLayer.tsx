import { memo, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NestedModalQueue, useModalQueue } from "@/component/modal/modal-queue";
import { useModalDismissal } from "@/component/modal/use-modal-dismissal";

const PLACEMENTS = {
  bottom: { classes: "justify-end", animationIn: "slideInUp", animationOut: "slideOutDown" },
  side: { classes: "items-end", animationIn: "slideInRight", animationOut: "slideOutRight" },
  center: {
    classes: "items-center justify-center p-4",
    animationIn: "fadeIn",
    animationOut: "fadeOut",
  },
} as const;

const ANIMATION_DURATION_MILLISECONDS = 180;
const FILL_STYLE = { flex: 1, margin: 0 };

export type ModalPlacement = keyof typeof PLACEMENTS;

type ModalLayerProps = {
  label: string;
  isVisible: boolean;
  placement: ModalPlacement;
  onClose: () => void;
  onHidden?: () => void;
  children: ReactNode;
};

/** Keeps the last visible content on screen while the modal closes. */
const ModalContent = memo(
  function ModalContent({ children }: { isClosing: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_, nextProps) => nextProps.isClosing,
);

/** The native modal under every sheet and dialog. Its content is mounted only while it is open. */
export function ModalLayer({
  label,
  isVisible,
  placement,
  onClose,
  onHidden,
  children,
}: ModalLayerProps): ReactElement | null {
  const { isFirst, dequeue } = useModalQueue(isVisible);
  const dismissalProps = useModalDismissal(() => {
    dequeue();
    onHidden?.();
  });
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const duration = useReducedMotion() ? 1 : ANIMATION_DURATION_MILLISECONDS;
  if (!isFirst) return null;

  const { classes, animationIn, animationOut } = PLACEMENTS[placement];
  // A sheet at an edge extends under the system bars and pads its own content.
  const safeArea = placement === "center" && { marginTop: insets.top, marginBottom: insets.bottom };
  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      {...dismissalProps}
      animationIn={animationIn}
      animationOut={animationOut}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={1}
      // The default backdrop reads `element.ref` in a browser, which React 19 reports as an error.
      customBackdrop={<View className="flex-1 bg-night" />}
      backdropOpacity={0.5}
      deviceWidth={width}
      deviceHeight={height}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      statusBarTranslucent
      style={FILL_STYLE}
    >
      <GestureHandlerRootView style={FILL_STYLE}>
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <View className={`flex-1 ${classes}`} style={safeArea} onAccessibilityEscape={onClose}>
            <View
              className="absolute inset-0"
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
            />
            <NestedModalQueue>
              <ModalContent isClosing={!isVisible}>{children}</ModalContent>
            </NestedModalQueue>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
