import type { ReactElement } from "react";

import { useApplyEdit, useSheetProps } from "@/app/editor/EditorContext";
import { ColorPicker } from "@/app/editor/sheets/ColorPicker";
import { LabeledControl } from "@/app/editor/sheets/LabeledControl";
import { Sheet } from "@/component/modal/Sheet";
import { SegmentedControl } from "@/component/SegmentedControl";
import { restyleLine } from "@/src/domain/card/edit-line";
import type { ActionLine } from "@/src/types/document.types";

const ENDS = [
  { value: "arrow", label: "Arrow" },
  { value: "tee", label: "Block" },
  { value: "none", label: "None" },
] as const;

/** Each choice applies at once, as an undo step of its own. */
export function LineSheet({ line }: { line: ActionLine }): ReactElement {
  const sheetProps = useSheetProps("line");
  const applyEdit = useApplyEdit();
  const styles = [
    { value: "solid", label: line.kind === "motion" ? "Zigzag" : "Solid" },
    { value: "dashed", label: "Dashed" },
  ] as const;

  function handleChange(changes: Parameters<typeof restyleLine>[2]): void {
    applyEdit((card) => restyleLine(card, line.id, changes));
  }

  return (
    <Sheet title="Line style" {...sheetProps}>
      <LabeledControl label="Line">
        <SegmentedControl
          label="Line"
          options={styles}
          value={line.style}
          onChange={(style) => handleChange({ style })}
        />
      </LabeledControl>
      <LabeledControl label="End">
        <SegmentedControl
          label="End"
          options={ENDS}
          value={line.end}
          onChange={(end) => handleChange({ end })}
        />
      </LabeledControl>
      <ColorPicker value={line.color} onChange={(color) => handleChange({ color })} />
    </Sheet>
  );
}
