import type { IconName } from "@/component/Icon";
import type { SheetAction } from "@/component/modal/ActionSheet";

type MoveAction = { title: string; icon: IconName; toIndex: number };

/** Returns the moves that change the position of the item at `index`: the alternative to a drag. */
export function getMoveActions(
  index: number,
  { minIndex, maxIndex }: { minIndex: number; maxIndex: number },
  onMove: (toIndex: number) => void,
): SheetAction[] {
  const actions: MoveAction[] = [
    { title: "Move to top", icon: "arrow-up-circle-outline", toIndex: minIndex },
    { title: "Move up", icon: "arrow-up", toIndex: index - 1 },
    { title: "Move down", icon: "arrow-down", toIndex: index + 1 },
    { title: "Move to bottom", icon: "arrow-down-circle-outline", toIndex: maxIndex },
  ];
  return actions
    .filter(({ toIndex }) => toIndex !== index && toIndex >= minIndex && toIndex <= maxIndex)
    .map(({ title, icon, toIndex }) => ({ title, icon, onPress: () => onMove(toIndex) }));
}
