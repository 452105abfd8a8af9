import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context";

import { AppText } from "@/component/AppText";
import { IconButton } from "@/component/IconButton";
import { Dialog } from "@/component/modal/Dialog";
import { ModalLayer, type ModalPlacement } from "@/component/modal/ModalLayer";
import { useIsKeyboardVisible } from "@/src/hooks/use-keyboard";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

const PANEL_CLASSES: Record<ModalPlacement, { fitted: string; large: string }> = {
  bottom: { fitted: "shrink rounded-t-3xl", large: "flex-1 rounded-t-3xl" },
  side: {
    fitted: "w-[420px] max-w-full flex-1 rounded-l-3xl",
    large: "w-[85%] flex-1 rounded-l-3xl",
  },
  center: {
    fitted: "w-[480px] shrink rounded-3xl",
    large: "max-h-[760px] w-[860px] flex-1 rounded-3xl",
  },
};

function getPanelInsets(placement: ModalPlacement, insets: EdgeInsets): ViewStyle {
  if (placement === "bottom") return { marginTop: insets.top + 24, paddingBottom: insets.bottom };
  if (placement === "center") return {};
  return { paddingTop: insets.top, paddingRight: insets.right, paddingBottom: insets.bottom };
}

function useSheetPlacement(): ModalPlacement {
  const { isWide, isLandscape, isShort } = useWindowLayout();
  if (isWide && !isShort) return "center";
  return isLandscape ? "side" : "bottom";
}

type SheetProps = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  onHidden?: () => void;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** "form" scrolls and pads its content, "menu" only scrolls it, "list" leaves both to the child. */
  layout?: "form" | "menu" | "list";
  /** Makes closing ask before typed text is discarded. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
};

/** A bottom sheet in portrait, a side sheet in landscape and a dialog on wide windows. */
export function Sheet({
  isVisible,
  title,
  onClose,
  onHidden,
  footer,
  layout = "form",
  hasUnsavedChanges = false,
  children,
}: SheetProps): ReactElement {
  const placement = useSheetPlacement();
  const { isShort } = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const windowInsets = useSafeAreaInsets();
  const insets = isKeyboardVisible ? { ...windowInsets, bottom: 0 } : windowInsets;
  // On a phone in landscape, the keyboard leaves no room for both a field and the footer.
  const isFooterHidden = isKeyboardVisible && placement === "side";
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isDiscardConfirmed, setIsDiscardConfirmed] = useState(false);
  const handleClose = hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose;

  function handleDiscard(): void {
    setIsDiscardConfirmed(true);
    setIsConfirmingDiscard(false);
  }

  function handleConfirmationHidden(): void {
    setIsDiscardConfirmed(false);
    if (isDiscardConfirmed) onClose();
  }

  return (
    <ModalLayer
      label={title}
      isVisible={isVisible}
      placement={placement}
      onClose={handleClose}
      onHidden={onHidden}
    >
      <View
        className={`overflow-hidden bg-paper ${PANEL_CLASSES[placement][layout === "list" ? "large" : "fitted"]}`}
        style={getPanelInsets(placement, insets)}
      >
        <View className="flex-row items-center pb-1 pl-4 pr-2 pt-2">
          <AppText role="heading" variant="heading" numberOfLines={2} className="flex-1">
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={handleClose} />
        </View>
        {layout === "list" ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={layout === "form" ? "gap-4 px-4 pb-4 pt-1" : "pb-3"}
          >
            {children}
          </ScrollView>
        )}
        {footer && !isFooterHidden ? (
          <View
            className={`flex-row gap-2 border-t border-border px-4 ${isShort ? "py-1.5" : "py-3"}`}
          >
            {footer}
          </View>
        ) : null}
      </View>
      <Dialog
        isVisible={isConfirmingDiscard}
        tone="warning"
        title="Discard your changes?"
        message="What you entered here has not been saved."
        onClose={() => setIsConfirmingDiscard(false)}
        onHidden={handleConfirmationHidden}
        actions={[
          { label: "Keep editing", onPress: () => setIsConfirmingDiscard(false) },
          { label: "Discard", variant: "secondary", onPress: handleDiscard },
        ]}
      />
    </ModalLayer>
  );
}
