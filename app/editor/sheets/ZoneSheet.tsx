import { useEffect, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import { useApplyEdit, useSheetProps } from "@/app/editor/EditorContext";
import { Button } from "@/component/Button";
import { FormTextField } from "@/component/FormTextField";
import { Sheet } from "@/component/modal/Sheet";
import { updateZone } from "@/src/domain/card/edit-zone";
import { MAX_ZONE_LABEL_LENGTH } from "@/src/generated/limits.gen";
import type { Zone } from "@/src/types/document.types";

export function ZoneSheet({ zone }: { zone: Zone }): ReactElement {
  const { isVisible, onClose } = useSheetProps("zone");
  const applyEdit = useApplyEdit();
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: { label: zone.label },
  });

  useEffect(() => {
    if (isVisible) reset({ label: zone.label });
  }, [isVisible, zone.label, reset]);

  const submitLabel = handleSubmit(({ label }) => {
    onClose();
    applyEdit((card) => updateZone(card, zone.id, { label: label.trim() }));
  });

  return (
    <Sheet
      isVisible={isVisible}
      title="Zone label"
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label="Done" onPress={submitLabel} className="flex-1" />}
    >
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder="None"
        maxLength={MAX_ZONE_LABEL_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitLabel()}
      />
    </Sheet>
  );
}
