import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { ListSection } from "@/component/ListSection";
import { SegmentedControl } from "@/component/SegmentedControl";
import { SwitchRow } from "@/component/SwitchRow";
import type { FieldOptions } from "@/src/types/document.types";

const TOGGLES = [
  { key: "hashMarks", title: "Hash marks" },
  { key: "yardLines", title: "Yard lines" },
  { key: "numbers", title: "Numbers" },
  { key: "cardInfo", title: "Card info" },
] as const;

const HASH_LEVELS = [
  { value: "hs", label: "High school" },
  { value: "college", label: "College" },
  { value: "pro", label: "Pro" },
] as const;

type FieldOptionsSectionProps = {
  title?: string;
  footnote?: string;
  value: FieldOptions;
  onChange: (value: FieldOptions) => void;
};

export function FieldOptionsSection({
  title,
  footnote,
  value,
  onChange,
}: FieldOptionsSectionProps): ReactElement {
  return (
    <ListSection title={title} footnote={footnote}>
      {TOGGLES.map(({ key, title: toggleTitle }) => (
        <SwitchRow
          key={key}
          title={toggleTitle}
          isOn={value[key]}
          onChange={(isOn) => onChange({ ...value, [key]: isOn })}
        />
      ))}
      <View className="gap-2 px-4 py-3">
        <AppText variant="label">Hash width</AppText>
        <SegmentedControl
          label="Hash width"
          options={HASH_LEVELS}
          value={value.hashLevel}
          onChange={(hashLevel) => onChange({ ...value, hashLevel })}
        />
      </View>
    </ListSection>
  );
}
