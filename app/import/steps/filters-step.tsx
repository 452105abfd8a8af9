import type { ReactElement } from "react";
import { View } from "react-native";

import { ChoiceRow } from "@/app/import/ChoiceRow";
import type { Choice } from "@/app/import/ChoiceSheet";
import { FilterSection } from "@/app/import/FilterSection";
import { RowPreview } from "@/app/import/RowPreview";
import type { StepProps } from "@/app/import/step.types";
import { StepScreen } from "@/app/import/StepScreen";
import { AppText } from "@/component/AppText";
import type { Option } from "@/component/ChipBar";
import { ListSection } from "@/component/ListSection";
import { ScrollContent } from "@/component/ScrollContent";
import { SegmentedControl } from "@/component/SegmentedControl";
import { useSaveChange } from "@/src/hooks/use-save-change";
import { useSettings } from "@/src/hooks/use-settings";
import type { Team } from "@/src/types/document.types";
import { formatCount } from "@/src/utils/format.util";

const SIDE_QUESTION = "Which side do the cards show?";

const SIDE_OPTIONS: Option<Team | undefined>[] = [
  { value: "offense", label: "Offense" },
  { value: "defense", label: "Defense" },
  { value: undefined, label: "As called" },
];

const PERSPECTIVE_CHOICES: Choice<Team>[] = [
  { value: "offense", title: "The offense's left", subtitle: "As the quarterback sees it" },
  { value: "defense", title: "The defense's left", subtitle: "As a linebacker sees it" },
];

function findProblem(rowCount: number, perspective: Team | undefined): string | undefined {
  if (rowCount === 0) return "No row passes these filters.";
  return perspective ? undefined : "Say whose left the file means.";
}

export function FiltersStep(props: StepProps): ReactElement {
  const { draft, results, onChange } = props;
  const { importPerspective, updateSettings } = useSettings();
  const saveChange = useSaveChange();
  const rowCount = results.filteredTable.rows.length;
  return (
    <StepScreen
      summary={`${rowCount.toLocaleString("en-US")} of ${formatCount(draft.table.rows.length, "row")}`}
      problem={findProblem(rowCount, importPerspective)}
    >
      <ScrollContent>
        <ListSection title="Whose left does the file mean?" footnote="Kept for your next import.">
          {PERSPECTIVE_CHOICES.map(({ value, title, subtitle }) => (
            <ChoiceRow
              key={value}
              role="radio"
              title={title}
              subtitle={subtitle}
              isChecked={value === importPerspective}
              onPress={() => void saveChange(() => updateSettings({ importPerspective: value }))}
            />
          ))}
        </ListSection>
        <FilterSection {...props} />
        <View className="gap-2">
          <AppText role="heading" variant="labelSmall" tone="secondary" className="px-1">
            {SIDE_QUESTION}
          </AppText>
          <SegmentedControl
            label={SIDE_QUESTION}
            options={SIDE_OPTIONS}
            value={draft.scoutedSide}
            onChange={(scoutedSide) => onChange({ scoutedSide })}
          />
        </View>
        <RowPreview {...props} />
      </ScrollContent>
    </StepScreen>
  );
}
