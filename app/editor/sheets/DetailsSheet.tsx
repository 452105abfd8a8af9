import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useApplyEdit, useEditorStore, useSheetProps } from "@/app/editor/EditorContext";
import { Button } from "@/component/Button";
import { FormTextField } from "@/component/FormTextField";
import { Sheet } from "@/component/modal/Sheet";
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TAG_LENGTH,
  MAX_TAGS,
} from "@/src/generated/limits.gen";
import { useEntitlement } from "@/src/hooks/use-entitlement";

function splitTags(text: string): string[] {
  const tags = text.split(",").map((tag) => tag.trim());
  return [...new Set(tags.filter((tag) => tag !== ""))];
}

const detailsFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Enter a name.")
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  notes: z.string().trim().max(MAX_NOTES_LENGTH, `Use at most ${MAX_NOTES_LENGTH} characters.`),
  tags: z
    .string()
    .transform(splitTags)
    .refine((tags) => tags.length <= MAX_TAGS, `Use at most ${MAX_TAGS} tags.`)
    .refine(
      (tags) => tags.every((tag) => tag.length <= MAX_TAG_LENGTH),
      `Keep each tag to ${MAX_TAG_LENGTH} characters, with commas between them.`,
    ),
});

/** Without a plan the sheet still opens, since it is where a card's notes are read. */
export function DetailsSheet(): ReactElement {
  const store = useEditorStore();
  const { isVisible, onClose } = useSheetProps("details");
  const { canEdit } = useEntitlement();
  const applyEdit = useApplyEdit();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(detailsFormSchema),
    defaultValues: { name: "", notes: "", tags: "" },
  });

  useEffect(() => {
    const { name, notes, tags } = store.getState().card;
    if (isVisible) reset({ name, notes, tags: tags.join(", ") });
  }, [isVisible, store, reset]);

  const submitDetails = handleSubmit((details) => {
    onClose();
    applyEdit((card) => ({ ...card, ...details }));
  });

  return (
    <Sheet
      isVisible={isVisible}
      title="Name, notes and tags"
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button label={canEdit ? "Done" : "Edit"} onPress={submitDetails} className="flex-1" />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        readOnly={!canEdit}
        enterKeyHint="done"
        onSubmitEditing={() => submitDetails()}
      />
      <FormTextField
        control={control}
        name="tags"
        label="Tags"
        placeholder="red zone, 3rd and long"
        autoCapitalize="none"
        readOnly={!canEdit}
        enterKeyHint="done"
        onSubmitEditing={() => submitDetails()}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Reads, checks and coaching points"
        maxLength={MAX_NOTES_LENGTH}
        readOnly={!canEdit}
        multiline
      />
    </Sheet>
  );
}
