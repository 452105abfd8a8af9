import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { useApplyEdit, useEditorState, useSheetProps } from "@/app/editor/EditorContext";
import { ColorPicker } from "@/app/editor/sheets/ColorPicker";
import { LabeledControl } from "@/app/editor/sheets/LabeledControl";
import { Button } from "@/component/Button";
import { FormTextField } from "@/component/FormTextField";
import { Sheet } from "@/component/modal/Sheet";
import { SegmentedControl } from "@/component/SegmentedControl";
import { updatePlayer } from "@/src/domain/card/edit-player";
import { MAX_LETTER_LENGTH, MAX_PLAYER_NUMBER } from "@/src/generated/limits.gen";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import { canShadeTeam } from "@/src/stores/editor.store";
import type { CardPlayer } from "@/src/types/document.types";

const SHADES = [
  { value: "left", label: "Left" },
  { value: "none", label: "None" },
  { value: "right", label: "Right" },
] as const;

const LETTER_MESSAGE = "Enter 1 or 2 characters.";

const playerFormSchema = z.object({
  letter: z.string().trim().min(1, LETTER_MESSAGE).max(MAX_LETTER_LENGTH, LETTER_MESSAGE),
  number: z
    .string()
    .trim()
    .refine(
      (text) => /^\d*$/.test(text) && Number(text) <= MAX_PLAYER_NUMBER,
      `Enter 0 to ${MAX_PLAYER_NUMBER}, or nothing.`,
    )
    .transform((text) => (text === "" ? undefined : Number(text))),
  color: z.string(),
  shaded: z.enum(["none", "left", "right"]),
});

function toFormValues({
  letter,
  number,
  color,
  shaded,
}: CardPlayer): z.input<typeof playerFormSchema> {
  return { letter, number: String(number ?? ""), color, shaded };
}

export function PlayerSheet({ player }: { player: CardPlayer }): ReactElement {
  const { isVisible, onClose } = useSheetProps("player");
  const applyEdit = useApplyEdit();
  const canShade = useEditorState((state) => canShadeTeam(state, player.team));
  const { isShort, isLargeFont } = useWindowLayout();
  const isShadeInFirstRow = isShort && !isLargeFont;
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(playerFormSchema),
    defaultValues: toFormValues(player),
  });

  useEffect(() => {
    if (isVisible) reset(toFormValues(player));
  }, [isVisible, player, reset]);

  const submitPlayer = handleSubmit((properties) => {
    onClose();
    applyEdit((card) => updatePlayer(card, player.slotId, properties));
  });

  const shadeField = canShade && (
    <Controller
      control={control}
      name="shaded"
      render={({ field }) => (
        <LabeledControl label="Shade">
          <SegmentedControl
            label="Shade"
            options={SHADES}
            value={field.value}
            onChange={field.onChange}
          />
        </LabeledControl>
      )}
    />
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={`Edit ${player.letter}`}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label="Done" onPress={submitPlayer} className="flex-1" />}
    >
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormTextField
            control={control}
            name="letter"
            label="Letter"
            maxLength={MAX_LETTER_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            enterKeyHint="done"
            onSubmitEditing={() => submitPlayer()}
          />
        </View>
        <View className="flex-1">
          <FormTextField
            control={control}
            name="number"
            label="Number"
            placeholder="None"
            maxLength={String(MAX_PLAYER_NUMBER).length}
            inputMode="numeric"
            selectTextOnFocus
            enterKeyHint="done"
            onSubmitEditing={() => submitPlayer()}
          />
        </View>
        {isShadeInFirstRow && shadeField && <View className="flex-[2.4]">{shadeField}</View>}
      </View>
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
      {!isShadeInFirstRow && shadeField}
    </Sheet>
  );
}
