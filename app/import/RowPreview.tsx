import { useMemo, type ReactElement } from "react";

import { PlaySummary } from "@/app/import/PlaySummary";
import type { StepProps } from "@/app/import/step.types";
import { ListSection } from "@/component/ListSection";
import { parseRows } from "@/src/domain/play-calls/import/parse-rows";
import { useSettings } from "@/src/hooks/use-settings";

const PREVIEW_ROW_COUNT = 2;
/** A breakdown opens with a kickoff, so the preview looks this far for rows that have a call. */
const PARSED_ROW_COUNT = 20;

/** The first plays of the file, read with the answers so far. */
export function RowPreview({ draft, results, context }: StepProps): ReactElement | null {
  const { mapping, scoutedSide } = draft;
  const { filteredTable } = results;
  const { importPerspective: perspective = "offense" } = useSettings();
  const rows = useMemo(() => {
    const firstRows = { ...filteredTable, rows: filteredTable.rows.slice(0, PARSED_ROW_COUNT) };
    return parseRows(firstRows, { mapping, perspective, scoutedSide }, context)
      .filter((row) => !row.isEmpty)
      .slice(0, PREVIEW_ROW_COUNT);
  }, [filteredTable, mapping, perspective, scoutedSide, context]);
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
