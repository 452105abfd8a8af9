import type { ReactElement } from "react";
import { View } from "react-native";

import type { StepProps } from "@/app/import/step.types";
import { Chip } from "@/component/Chip";
import { Panel } from "@/component/Panel";
import { SegmentedControl } from "@/component/SegmentedControl";
import { SwitchRow } from "@/component/SwitchRow";
import { selectTopItems, TOP_ITEM_COUNT } from "@/src/domain/play-calls/import/script-items";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

const GROUPING_OPTIONS = [
  { value: "distinctCalls", label: "Each call once" },
  { value: "everyRow", label: "Every row" },
] as const;

/** How the file's rows become plays, and shortcuts that select many at once. */
export function PlayOptions({ draft, results, onChange }: StepProps): ReactElement {
  const { isLandscape } = useWindowLayout();
  const paneClass = isLandscape ? "flex-1" : "";
  const items = results.getItems();
  const callIds = items.filter((item) => !item.isEmpty).map((item) => item.id);
  const isGrouped = draft.grouping === "distinctCalls";

  function renderShortcut(label: string, getIds: () => Iterable<number>): ReactElement {
    const selectItems = (): void => onChange({ selectedIds: new Set(getIds()) });
    return <Chip role="button" isSelected={false} label={label} onPress={selectItems} />;
  }

  return (
    <View className="gap-3 py-1">
      <View className={`gap-3 ${isLandscape ? "flex-row items-center" : ""}`}>
        <View className={paneClass}>
          <SegmentedControl
            label="Plays in the script"
            options={GROUPING_OPTIONS}
            value={draft.grouping}
            onChange={(grouping) => grouping !== draft.grouping && onChange({ grouping })}
          />
        </View>
        {isGrouped && (
          <Panel className={paneClass}>
            <SwitchRow
              title="Merge mirror images"
              subtitle="Left and right count as one call"
              isOn={draft.mergesMirrorImages}
              onChange={(mergesMirrorImages) => onChange({ mergesMirrorImages })}
            />
          </Panel>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {callIds.length > TOP_ITEM_COUNT &&
          renderShortcut(`${isGrouped ? "Top" : "First"} ${TOP_ITEM_COUNT}`, () =>
            selectTopItems(items),
          )}
        {renderShortcut("Select all", () => callIds)}
        {renderShortcut("Select none", () => [])}
      </View>
    </View>
  );
}
