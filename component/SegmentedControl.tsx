import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText, MAX_BAR_FONT_SCALE } from "@/component/AppText";
import type { Option } from "@/component/ChipBar";

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Set it in a row beside other controls: there, Yoga would give growing segments the whole row. */
  isCompact?: boolean;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-control p-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        const container = isSelected ? "border-border bg-paper" : "border-transparent";
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 shrink items-center justify-center rounded-[10px] border active:opacity-70 ${container} ${isCompact ? "px-3" : "grow px-1"}`}
          >
            <AppText
              variant="labelSmall"
              tone={isSelected ? "primary" : "secondary"}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
