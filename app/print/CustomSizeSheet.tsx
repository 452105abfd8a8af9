import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { AppText } from "@/component/AppText";
import { Button } from "@/component/Button";
import { FormTextField } from "@/component/FormTextField";
import { Sheet } from "@/component/modal/Sheet";
import { wristbandSizeSchema } from "@/src/domain/print/print-options";
import type { WristbandSize } from "@/src/domain/print/print.types";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

/** A decimal keypad offers a comma in many regions. */
const decimalTextSchema = z.string().transform((text) => Number(text.replace(",", ".")));

const formSchema = z.object({
  widthInches: decimalTextSchema.pipe(wristbandSizeSchema.shape.widthInches),
  heightInches: decimalTextSchema.pipe(wristbandSizeSchema.shape.heightInches),
});

type CustomSizeSheetProps = {
  isVisible: boolean;
  size: WristbandSize;
  onSubmit: (size: WristbandSize) => void;
  onClose: () => void;
};

export function CustomSizeSheet({
  isVisible,
  size,
  onSubmit,
  onClose,
}: CustomSizeSheetProps): ReactElement {
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    values: { widthInches: String(size.widthInches), heightInches: String(size.heightInches) },
  });
  const submitSize = handleSubmit((newSize) => {
    onSubmit(newSize);
    onClose();
  });
  const fieldClasses = useWindowLayout().isLargeFont ? "w-full" : "flex-1";
  const fieldProps = {
    control,
    inputMode: "decimal",
    maxLength: 5,
    selectTextOnFocus: true,
  } as const;
  return (
    <Sheet
      isVisible={isVisible}
      title="Insert size"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      onHidden={() => reset()}
      footer={<Button label="Use this size" className="flex-1" onPress={submitSize} />}
    >
      <AppText variant="bodySmall" tone="secondary">
        Measure one window of the wristband.
      </AppText>
      <View className="flex-row flex-wrap gap-3">
        <View className={fieldClasses}>
          <FormTextField {...fieldProps} name="widthInches" label="Width in inches" />
        </View>
        <View className={fieldClasses}>
          <FormTextField
            {...fieldProps}
            name="heightInches"
            label="Height in inches"
            onSubmitEditing={submitSize}
          />
        </View>
      </View>
    </Sheet>
  );
}
