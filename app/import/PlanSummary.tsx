import type { ReactElement } from "react";

import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import type { ImportPlan } from "@/src/domain/play-calls/import/import.types";
import { formatCount } from "@/src/utils/format.util";

type PlanSummaryProps = {
  plan: ImportPlan;
  filteredOutRowCount: number;
  unselectedRowCount: number;
};

function describeOmittedRows({
  filteredOutRowCount,
  unselectedRowCount,
}: PlanSummaryProps): string {
  if (unselectedRowCount === 0) return "By your filters";
  if (filteredOutRowCount === 0) return "Not selected";
  return `${formatCount(filteredOutRowCount, "row")} by your filters, the rest not selected`;
}

/** What the import will create, and how many rows of the file it leaves out. */
export function PlanSummary(props: PlanSummaryProps): ReactElement {
  const { plan, filteredOutRowCount, unselectedRowCount } = props;
  const { script, newCards, reusedCardIds } = plan;
  const undrawnCount = newCards.filter((card) => card.call.needsDrawing).length;
  const omittedRowCount = filteredOutRowCount + unselectedRowCount;
  return (
    <ListSection title="What you get" footnote="You can undo the whole import afterward.">
      <ListRow
        icon="list-outline"
        title={formatCount(script.rows.length, "play")}
        subtitle="In one script, ready to print"
      />
      {newCards.length > 0 && (
        <ListRow
          icon="albums-outline"
          title={formatCount(newCards.length, "new card")}
          subtitle="Repeated calls share a card"
        />
      )}
      {undrawnCount > 0 && (
        <ListRow
          icon="pencil-outline"
          title={`${formatCount(undrawnCount, "card")} to finish`}
          subtitle="Marked “Needs drawing”, with what is known already placed"
        />
      )}
      {reusedCardIds.length > 0 && (
        <ListRow
          icon="repeat-outline"
          title={`${formatCount(reusedCardIds.length, "card")} reused`}
          subtitle="From your library, as you drew them"
        />
      )}
      {omittedRowCount > 0 && (
        <ListRow
          icon="funnel-outline"
          title={`${formatCount(omittedRowCount, "row")} left out`}
          subtitle={describeOmittedRows(props)}
        />
      )}
    </ListSection>
  );
}
