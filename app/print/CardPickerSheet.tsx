import { useState, type ReactElement } from "react";

import { Button } from "@/component/Button";
import { CardPicker } from "@/component/library/CardPicker";
import { Sheet } from "@/component/modal/Sheet";
import { formatCount } from "@/src/utils/format.util";

type CardPickerSheetProps = {
  isVisible: boolean;
  /** The cards that are selected when the sheet opens. */
  cardIds: string[] | undefined;
  onSubmit: (cardIds: string[]) => void;
  onClose: () => void;
};

export function CardPickerSheet({
  isVisible,
  cardIds,
  onSubmit,
  onClose,
}: CardPickerSheetProps): ReactElement {
  const [changedIds, setChangedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedIds = changedIds ?? new Set(cardIds);
  return (
    <Sheet
      isVisible={isVisible}
      title="Choose cards"
      layout="list"
      onClose={onClose}
      onHidden={() => setChangedIds(null)}
      footer={
        <Button
          label={`Preview ${formatCount(selectedIds.size, "card")}`}
          className="flex-1"
          isDisabled={selectedIds.size === 0}
          onPress={() => onSubmit([...selectedIds])}
        />
      }
    >
      <CardPicker selectedIds={selectedIds} onChange={setChangedIds} />
    </Sheet>
  );
}
