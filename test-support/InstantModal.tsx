import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Modal } from "react-native";

type InstantModalProps = {
  isVisible: boolean;
  onBackButtonPress: () => void;
  onModalHide: () => void;
  children: ReactNode;
};

/** react-native-modal without its animations, which run on real timers outside `act`. */
export function InstantModal({
  isVisible,
  onBackButtonPress,
  onModalHide,
  children,
}: InstantModalProps) {
  const notifyHidden = useEffectEvent(onModalHide);
  useEffect(() => {
    if (!isVisible) notifyHidden();
  }, [isVisible]);
  return (
    <Modal visible={isVisible} onRequestClose={onBackButtonPress}>
      {children}
    </Modal>
  );
}
