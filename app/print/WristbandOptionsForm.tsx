import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { CustomSizeSheet } from "@/app/print/CustomSizeSheet";
import { OptionField } from "@/app/print/OptionField";
import { AppText } from "@/component/AppText";
import type { Option } from "@/component/ChipBar";
import { IconButton } from "@/component/IconButton";
import { ListRow } from "@/component/ListRow";
import { Panel } from "@/component/Panel";
import { MAX_WRISTBAND_COPY_COUNT, WRISTBAND_SIZES } from "@/src/domain/print/print-options";
import type { PanelCount, WristbandOptions, WristbandSize } from "@/src/domain/print/print.types";

const PANEL_OPTIONS: Option<PanelCount>[] = [
  { value: 1, label: "1" },
  { value: 2, label: "2" },
  { value: 3, label: "3" },
];

const CONTENT_OPTIONS: Option<WristbandOptions["content"]>[] = [
  { value: "calls", label: "Calls" },
  { value: "diagrams", label: "Diagrams" },
];

type WristbandOptionsFormProps = {
  wristband: WristbandOptions;
  onChange: (changes: Partial<WristbandOptions>) => void;
};

function formatSize({ widthInches, heightInches }: WristbandSize): string {
  return `${widthInches} × ${heightInches}`;
}

function CopyCountRow({
  wristband: { copyCount },
  onChange,
}: WristbandOptionsFormProps): ReactElement {
  const stepper = (
    <View className="flex-row items-center">
      <IconButton
        icon="remove-circle-outline"
        label="Fewer bands"
        color="primary"
        isDisabled={copyCount <= 1}
        onPress={() => onChange({ copyCount: copyCount - 1 })}
      />
      <AppText aria-live="polite" variant="label" className="min-w-8 text-center">
        {copyCount}
      </AppText>
      <IconButton
        icon="add-circle-outline"
        label="More bands"
        color="primary"
        isDisabled={copyCount >= MAX_WRISTBAND_COPY_COUNT}
        onPress={() => onChange({ copyCount: copyCount + 1 })}
      />
    </View>
  );
  return (
    <Panel>
      <ListRow title="Bands to print" trailing={stepper} />
    </Panel>
  );
}

export function WristbandOptionsForm({
  wristband,
  onChange,
}: WristbandOptionsFormProps): ReactElement {
  const [isEditingSize, setIsEditingSize] = useState(false);
  const commonSize = WRISTBAND_SIZES.find((size) => formatSize(size) === formatSize(wristband));
  // The custom size is the option without a value.
  const sizeOptions: Option<WristbandSize | undefined>[] = [
    ...WRISTBAND_SIZES.map((size) => ({ value: size, label: formatSize(size) })),
    { value: undefined, label: commonSize ? "Custom" : formatSize(wristband) },
  ];
  return (
    <>
      <OptionField
        label="Insert size in inches"
        options={sizeOptions}
        value={commonSize}
        onChange={(size) => (size ? onChange(size) : setIsEditingSize(true))}
      />
      <View className="flex-row flex-wrap gap-3">
        <OptionField
          label="Panels"
          options={PANEL_OPTIONS}
          value={wristband.panelCount}
          onChange={(panelCount) => onChange({ panelCount })}
        />
        <OptionField
          label="Show"
          options={CONTENT_OPTIONS}
          value={wristband.content}
          onChange={(content) => onChange({ content })}
        />
      </View>
      <CopyCountRow wristband={wristband} onChange={onChange} />
      <CustomSizeSheet
        isVisible={isEditingSize}
        size={wristband}
        onSubmit={onChange}
        onClose={() => setIsEditingSize(false)}
      />
    </>
  );
}
