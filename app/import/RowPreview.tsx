import { useMemo, type ReactElement } from "react";

import { PlaySummary } from "@/app/import/PlaySummary";
import type { StepProps } from "@/app/import/step.types";
import { ListSection } from "@/component/ListSection";
import { parseRows } from "@/src/domain/play-calls/import/parse-rows";
import { useSettings } from "@/src/hooks/use-settings";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

/** A breakdown opens with a kickoff, so the preview looks this far for rows that have a call. */
const PARSED_ROW_COUNT = 20;

/** The first plays of the file, read with the answers so far. */
export function RowPreview({ draft, results, context }: StepProps): ReactElement | null {
  const { mapping, scoutedSide } = draft;
  const { filteredTable } = results;
  const { importPerspective: perspective = "offense" } = useSettings();
  const { isWide } = useWindowLayout();
  // On a phone, more rows would push the step's own controls out of view.
  const previewRowCount = isWide ? 3 : 1;
  const rows = useMemo(() => {
    const firstRows = { ...filteredTable, rows: filteredTable.rows.slice(0, PARSED_ROW_COUNT) };
    return parseRows(firstRows, { mapping, perspective, scoutedSide }, context)
      .filter((row) => !row.isEmpty)
      .slice(0, previewRowCount);
  }, [filteredTable, mapping, perspective, scoutedSide, context, previewRowCount]);
  if (rows.length === 0) return null;

  return (
    <ListSection title="Preview">
      {rows.map((row) => (
        <PlaySummary
          key={row.rowNumber}
          play={row}
          origin={`Row ${row.rowNumber}`}
          context={context}
        />
      ))}
    </ListSection>
  );
}
