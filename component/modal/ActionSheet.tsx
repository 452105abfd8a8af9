import { useRef, type ReactElement } from "react";

import type { IconName } from "@/component/Icon";
import { ListRow } from "@/component/ListRow";
import { Sheet } from "@/component/modal/Sheet";

export type SheetAction = {
  title: string;
  subtitle?: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type ActionSheetProps = {
  isVisible: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
};

/** A menu. The chosen action runs once the sheet has closed, so it may present a system dialog. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const chosenAction = useRef<SheetAction>(null);

  function handleChoose(action: SheetAction): void {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function handleHidden(): void {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet layout="menu" onHidden={handleHidden} {...sheetProps}>
      {actions.map((action, index) => (
        <ListRow key={index} {...action} trailing={null} onPress={() => handleChoose(action)} />
      ))}
    </Sheet>
  );
}
