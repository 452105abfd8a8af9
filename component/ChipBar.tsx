import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Chip } from "@/component/Chip";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

export type Option<Value> = { value: Value; label: string };

type ChipBarProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Further chips after the options. */
  children?: ReactNode;
};

/** A row of single-choice chips that spans the screen gutter, and scrolls or wraps. */
export function ChipBar<Value>({
  options,
  value,
  onChange,
  children,
}: ChipBarProps<Value>): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  const chips = (
    <>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </>
  );
  // A wide window may have only a mouse, whose wheel does not scroll sideways.
  if (isWide && !isShort) {
    return <View className="flex-row flex-wrap items-center gap-2 px-4 py-3">{chips}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4 py-3"
    >
      {chips}
    </ScrollView>
  );
}
