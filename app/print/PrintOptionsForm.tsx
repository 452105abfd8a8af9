import type { ReactElement } from "react";
import { View } from "react-native";

import { OptionField } from "@/app/print/OptionField";
import type { PrintOptionsState } from "@/app/print/use-print-options";
import { WristbandOptionsForm } from "@/app/print/WristbandOptionsForm";
import type { Option } from "@/component/ChipBar";
import { ListSection } from "@/component/ListSection";
import { SegmentedControl } from "@/component/SegmentedControl";
import { SwitchRow } from "@/component/SwitchRow";
import type {
  CardsPerPage,
  Paper,
  PrintFormat,
  PrintSourceKind,
} from "@/src/domain/print/print.types";

const FORMAT_OPTIONS: Option<PrintFormat>[] = [
  { value: "cards", label: "Cards" },
  { value: "sheet", label: "Script sheet" },
  { value: "wristband", label: "Wristbands" },
];

const CARDS_PER_PAGE_OPTIONS: Option<CardsPerPage>[] = [
  { value: 1, label: "1" },
  { value: 2, label: "2" },
  { value: 4, label: "4" },
];

const PAPER_OPTIONS: Option<Paper>[] = [
  { value: "letter", label: "Letter" },
  { value: "a4", label: "A4" },
];

type PrintOptionsFormProps = PrintOptionsState & { sourceKind: PrintSourceKind };

function OptionSwitches({
  options,
  changeOptions,
  sourceKind,
}: PrintOptionsFormProps): ReactElement | null {
  const { format, hasSheetDiagrams, wristband } = options;
  const hasDiagrams = {
    cards: true,
    sheet: hasSheetDiagrams,
    wristband: wristband.content === "diagrams",
  }[format];
  if (format === "wristband" && !hasDiagrams) return null;
  return (
    <ListSection>
      {format === "cards" && sourceKind === "playbook" && (
        <SwitchRow
          title="Cover and contents"
          isOn={options.hasCover}
          onChange={(hasCover) => changeOptions({ hasCover })}
        />
      )}
      {format === "sheet" && (
        <SwitchRow
          title="Small diagrams"
          isOn={hasSheetDiagrams}
          onChange={(isOn) => changeOptions({ hasSheetDiagrams: isOn })}
        />
      )}
      {hasDiagrams && (
        <SwitchRow
          title="Scout-defense view"
          subtitle="Puts the defense at the bottom"
          isOn={options.isScoutDefense}
          onChange={(isScoutDefense) => changeOptions({ isScoutDefense })}
        />
      )}
      {hasDiagrams && (
        <SwitchRow
          title="Black and white"
          isOn={options.isBlackAndWhite}
          onChange={(isBlackAndWhite) => changeOptions({ isBlackAndWhite })}
        />
      )}
    </ListSection>
  );
}

export function PrintOptionsForm(props: PrintOptionsFormProps): ReactElement {
  const { options, changeOptions, sourceKind } = props;
  return (
    <>
      {sourceKind !== "cards" && (
        <SegmentedControl
          label="Print as"
          options={FORMAT_OPTIONS}
          value={options.format}
          onChange={(format) => changeOptions({ format })}
        />
      )}
      {options.format === "wristband" && (
        <WristbandOptionsForm
          wristband={options.wristband}
          onChange={(changes) => changeOptions({ wristband: { ...options.wristband, ...changes } })}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        {options.format === "cards" && (
          <OptionField
            label="Cards per page"
            options={CARDS_PER_PAGE_OPTIONS}
            value={options.cardsPerPage}
            onChange={(cardsPerPage) => changeOptions({ cardsPerPage })}
          />
        )}
        <OptionField
          label="Paper"
          options={PAPER_OPTIONS}
          value={options.paper}
          onChange={(paper) => changeOptions({ paper })}
        />
      </View>
      <OptionSwitches {...props} />
    </>
  );
}
