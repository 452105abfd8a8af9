import { useMemo, type ReactElement } from "react";
import { Pressable } from "react-native";

import { ChoiceMark } from "@/app/import/ChoiceRow";
import { PlayOptions } from "@/app/import/PlayOptions";
import { getPlayTitle, PlaySummary } from "@/app/import/PlaySummary";
import type { StepProps } from "@/app/import/step.types";
import { StepList } from "@/app/import/StepList";
import { StepScreen } from "@/app/import/StepScreen";
import { Panel } from "@/component/Panel";
import { createCardFinder } from "@/src/domain/play-calls/find-card";
import type { ScriptItem } from "@/src/domain/play-calls/import/import.types";
import { formatCount } from "@/src/utils/format.util";

const MAX_WARNING_COUNT = 3;

function describeOrigin({ id, rows }: ScriptItem): string {
  return rows.length === 1 ? `Row ${id}` : formatCount(rows.length, "time");
}

function listWarnings({ rows }: ScriptItem): string[] {
  return [...new Set(rows.flatMap((row) => row.warnings))].slice(0, MAX_WARNING_COUNT);
}

export function PlaysStep(props: StepProps): ReactElement {
  const { results, context, cards, onChange } = props;
  const items = results.getItems();
  const selectedIds = new Set(results.getSelectedItems().map((item) => item.id));
  const findCard = useMemo(() => createCardFinder(cards, context), [cards, context]);

  function toggleItem(id: number): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    onChange({ selectedIds: nextIds });
  }

  function renderRow(item: ScriptItem): ReactElement {
    const isChecked = selectedIds.has(item.id);
    const origin = describeOrigin(item);
    return (
      <Panel>
        <Pressable
          role="checkbox"
          aria-label={`${getPlayTitle(item)}, ${origin}`}
          aria-checked={isChecked}
          accessibilityHint={[...item.call.issues, ...item.call.assumptions].join(" ")}
          onPress={() => toggleItem(item.id)}
          className="hover:bg-background active:bg-primaryTint"
        >
          <PlaySummary
            play={{ ...item, warnings: listWarnings(item) }}
            origin={origin}
            context={context}
            existingCardId={item.isEmpty ? undefined : findCard(item.call)}
            trailing={<ChoiceMark role="checkbox" isChecked={isChecked} />}
          />
        </Pressable>
      </Panel>
    );
  }

  return (
    <StepScreen
      summary={`${selectedIds.size.toLocaleString("en-US")} of ${formatCount(items.length, "play")}`}
      problem={selectedIds.size === 0 ? "Tick at least one play." : undefined}
    >
      <StepList items={items} renderRow={renderRow} header={<PlayOptions {...props} />} />
    </StepScreen>
  );
}
