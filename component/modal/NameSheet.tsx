import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/component/Button";
import { FormTextField } from "@/component/FormTextField";
import { Sheet } from "@/component/modal/Sheet";
import { getErrorMessage } from "@/src/services/error-messages";

const nameFormSchema = z.object({ name: z.string().trim().min(1, "Enter a name.") });

type NameSheetProps = {
  isVisible: boolean;
  title: string;
  initialName: string;
  maxLength: number;
  submitLabel?: string;
  placeholder?: string;
  /** The sheet closes when this resolves, and shows an error when it rejects. */
  onSubmit: (name: string) => Promise<unknown> | void;
  describeError?: (error: unknown) => string;
  onClose: () => void;
  onHidden?: () => void;
  children?: ReactNode;
};

/** Asks for one name, to create or rename something. */
export function NameSheet({
  isVisible,
  title,
  initialName,
  maxLength,
  submitLabel = "Save",
  placeholder,
  onSubmit,
  describeError = getErrorMessage,
  onClose,
  onHidden,
  children,
}: NameSheetProps): ReactElement {
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: initialName },
  });

  useEffect(() => {
    if (isVisible) reset({ name: initialName });
  }, [isVisible, initialName, reset]);

  const submitName = handleSubmit(async ({ name }) => {
    try {
      await onSubmit(name);
      onClose();
    } catch (error) {
      setError("name", { message: describeError(error) });
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={onHidden}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          label={submitLabel}
          isBusy={formState.isSubmitting}
          onPress={submitName}
          className="flex-1"
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={placeholder}
        maxLength={maxLength}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
      {children}
    </Sheet>
  );
}
