import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { View } from "react-native";

import { ScriptRowPreview } from "@/app/scripts/ScriptRowPreview";
import { AppText } from "@/component/AppText";
import { ChipBar } from "@/component/ChipBar";
import { FormTextField } from "@/component/FormTextField";
import { SegmentedControl } from "@/component/SegmentedControl";
import type { RowDetails } from "@/src/domain/scripts/row-details";
import {
  MAX_OWN_CALL_LENGTH,
  MAX_ROW_NOTES_LENGTH,
  MAX_SITUATION_LENGTH,
} from "@/src/generated/limits.gen";

const HASH_OPTIONS = [
  { value: "L", label: "Left" },
  { value: "M", label: "Middle" },
  { value: "R", label: "Right" },
] as const;

const COMMON_SITUATIONS = [
  "1st & 10",
  "2nd & 3",
  "2nd & 7",
  "3rd & 1",
  "3rd & 4",
  "3rd & 10",
  "4th & 1",
  "Red zone",
  "Goal line",
];

type QuickPicksProps = { texts: string[]; value: string; onChange: (text: string) => void };

/** Chips that fill the text field above them. */
function QuickPicks({ texts, value, onChange }: QuickPicksProps): ReactElement {
  const options = texts.map((text) => ({ value: text, label: text }));
  return (
    <View className="-mx-4 -mb-3 -mt-1">
      <ChipBar options={options} value={value} onChange={onChange} />
    </View>
  );
}

type ScriptRowFieldsProps = {
  cardId: string;
  control: Control<RowDetails>;
  /** Offered as chips under the "Our call" field. */
  ownCalls: string[];
  /** Return was pressed in the "Our call" field, which keeps the focus. */
  onSubmit: () => void;
  onOpenCard: () => void;
};

export function ScriptRowFields({
  cardId,
  control,
  ownCalls,
  onSubmit,
  onOpenCard,
}: ScriptRowFieldsProps): ReactElement {
  const hash = useController({ control, name: "hash" }).field;
  const situation = useController({ control, name: "situation" }).field;
  const ownCall = useController({ control, name: "ownCall" }).field;
  return (
    <>
      <ScriptRowPreview cardId={cardId} hash={hash.value} onOpenCard={onOpenCard} />
      <View className="gap-1.5">
        <AppText variant="labelSmall" tone="secondary">
          Hash
        </AppText>
        <SegmentedControl
          label="Hash"
          options={HASH_OPTIONS}
          value={hash.value}
          onChange={hash.onChange}
        />
      </View>
      <View>
        <FormTextField
          control={control}
          name="situation"
          label="Down and distance"
          placeholder="Type it or pick below"
          maxLength={MAX_SITUATION_LENGTH}
          autoCorrect={false}
        />
        <QuickPicks
          texts={COMMON_SITUATIONS}
          value={situation.value}
          onChange={situation.onChange}
        />
      </View>
      <View>
        <FormTextField
          control={control}
          name="ownCall"
          label="Our call"
          placeholder="What your unit runs"
          maxLength={MAX_OWN_CALL_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          // react-native-web ignores `submitBehavior`.
          blurOnSubmit={false}
          onSubmitEditing={onSubmit}
        />
        {ownCalls.length > 0 && (
          <QuickPicks texts={ownCalls} value={ownCall.value} onChange={ownCall.onChange} />
        )}
      </View>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        maxLength={MAX_ROW_NOTES_LENGTH}
        multiline
      />
    </>
  );
}
