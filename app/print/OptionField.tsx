import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import type { Option } from "@/component/ChipBar";
import { SegmentedControl } from "@/component/SegmentedControl";

type OptionFieldProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A segmented control under a visible label. */
export function OptionField<Value>(props: OptionFieldProps<Value>): ReactElement {
  return (
    <View className="grow gap-1.5">
      <AppText aria-hidden variant="labelSmall" tone="secondary" className="px-1">
        {props.label}
      </AppText>
      <SegmentedControl {...props} />
    </View>
  );
}
