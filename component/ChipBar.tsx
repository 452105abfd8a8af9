import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";

import { Chip } from "@/component/Chip";

export type Option<Value> = { value: Value; label: string };

type ChipBarProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Further chips after the options. */
  children?: ReactNode;
};

/** A scrolling row of single-choice chips that spans the screen gutter. */
export function ChipBar<Value>({
  options,
  value,
  onChange,
  children,
}: ChipBarProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4 py-3"
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ScrollView>
  );
}
