import type { ReactElement } from "react";

import { useApplyEdit, useEditorState, useSheetProps } from "@/app/editor/EditorContext";
import { FieldOptionsSection } from "@/component/FieldOptionsSection";
import { Sheet } from "@/component/modal/Sheet";

export function FieldSheet(): ReactElement {
  const fieldOptions = useEditorState((state) => state.card.fieldOptions);
  const applyEdit = useApplyEdit();
  return (
    <Sheet title="Field options" {...useSheetProps("field")}>
      <FieldOptionsSection
        value={fieldOptions}
        onChange={(value) => applyEdit((card) => ({ ...card, fieldOptions: value }))}
      />
    </Sheet>
  );
}
