import { useState, type ReactElement } from "react";

import { ChoiceSheet, type Choice } from "@/app/import/ChoiceSheet";
import { createDraft, type TableChoice } from "@/app/import/import-draft";
import { getImportErrorMessage } from "@/app/import/import-errors";
import type { StepProps } from "@/app/import/step.types";
import { Banner } from "@/component/Banner";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { MAX_HEADER_ROW_COUNT } from "@/src/domain/play-calls/import/import-limits";
import type { Sheet, SheetRow } from "@/src/domain/play-calls/import/import.types";
import { formatCount } from "@/src/utils/format.util";

const MAX_LISTED_ROW_COUNT = 10;
const NO_HEADER: Choice<null> = { value: null, title: "None", subtitle: "Every row is a play" };

function listHeaderChoices(sheet: Sheet): Choice<number | null>[] {
  const rowChoices = sheet.rows.slice(0, MAX_HEADER_ROW_COUNT).map((row, index) => ({
    value: index,
    title: `Row ${row.rowNumber}`,
    subtitle: row.cells.filter(Boolean).join(", "),
  }));
  return [NO_HEADER, ...rowChoices];
}

function describeSkippedRows(rows: SheetRow[]): string | undefined {
  if (rows.length === 0) return undefined;
  const rowNumbers = rows.slice(0, MAX_LISTED_ROW_COUNT).map((row) => row.rowNumber);
  const ellipsis = rows.length > rowNumbers.length ? "…" : ".";
  return `Titles, units and repeated headers are not plays: row ${rowNumbers.join(", ")}${ellipsis}`;
}

/** Which sheet and which header row are read. A change guesses the columns again. */
export function TableSection({ draft, context, onChange }: StepProps): ReactElement {
  const { source, sheet, table } = draft;
  const [openPicker, setOpenPicker] = useState<"sheet" | "header">();
  const [errorMessage, setErrorMessage] = useState<string>();
  const closePicker = (): void => setOpenPicker(undefined);
  const headerRow = table.headerIndex === null ? undefined : sheet.rows[table.headerIndex];

  function changeTable(choice: TableChoice): void {
    try {
      onChange({ ...createDraft(source, context, choice), scriptName: draft.scriptName });
      setErrorMessage(undefined);
    } catch (error) {
      setErrorMessage(getImportErrorMessage(error));
    }
  }

  return (
    <>
      <ListSection footnote={describeSkippedRows(table.skippedRows)}>
        {source.sheets.length > 1 && (
          <ListRow
            icon="copy-outline"
            title="Sheet"
            subtitle={sheet.name}
            onPress={() => setOpenPicker("sheet")}
          />
        )}
        <ListRow
          icon="grid-outline"
          title="Header row"
          subtitle={headerRow ? `Row ${headerRow.rowNumber}` : "None: every row is a play"}
          onPress={() => setOpenPicker("header")}
        />
      </ListSection>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <ChoiceSheet
        isVisible={openPicker === "sheet"}
        title="Which sheet has the plays?"
        choices={source.sheets.map((value) => ({
          value,
          title: value.name,
          subtitle: formatCount(value.rows.length, "row"),
        }))}
        value={sheet}
        onChange={(chosenSheet) => changeTable({ sheet: chosenSheet })}
        onClose={closePicker}
      />
      <ChoiceSheet
        isVisible={openPicker === "header"}
        title="Which row names the columns?"
        choices={listHeaderChoices(sheet)}
        value={table.headerIndex}
        onChange={(headerIndex) => changeTable({ sheet, headerIndex })}
        onClose={closePicker}
      />
    </>
  );
}
