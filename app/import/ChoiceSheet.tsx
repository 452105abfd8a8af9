import type { ReactElement } from "react";

import { ChoiceRow } from "@/app/import/ChoiceRow";
import { Sheet } from "@/component/modal/Sheet";

export type Choice<Value> = { value: Value; title: string; subtitle?: string };

type ChoiceSheetProps<Value> = {
  isVisible: boolean;
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A single choice from a short list. Choosing closes the sheet. */
export function ChoiceSheet<Value>(props: ChoiceSheetProps<Value>): ReactElement {
  const { choices, value, onChange, ...sheetProps } = props;

  function handleChoose(chosenValue: Value): void {
    if (chosenValue !== value) onChange(chosenValue);
    sheetProps.onClose();
  }

  return (
    <Sheet layout="menu" {...sheetProps}>
      {choices.map((choice, index) => (
        <ChoiceRow
          key={index}
          role="radio"
          title={choice.title}
          subtitle={choice.subtitle}
          isChecked={choice.value === value}
          onPress={() => handleChoose(choice.value)}
        />
      ))}
    </Sheet>
  );
}
