import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement } from "react";

import { ChoiceRow } from "@/app/import/ChoiceRow";
import { Button } from "@/component/Button";
import { Sheet } from "@/component/modal/Sheet";
import { toggleIds } from "@/src/domain/library/selection";
import type { ImportTable, TableColumn } from "@/src/domain/play-calls/import/import.types";
import { listColumnValues } from "@/src/domain/play-calls/import/table";
import { formatCount } from "@/src/utils/format.util";

export function formatFilterValue(value: string): string {
  return value || "Blank";
}

export function toggleValue(values: string[], value: string): string[] {
  return [...toggleIds(new Set(values), [value])];
}

type FilterSheetProps = {
  table: ImportTable;
  /** The sheet is open while this is defined. */
  column: TableColumn | undefined;
  values: string[];
  onChange: (values: string[]) => void;
  onClose: () => void;
};

/** Ticks the values of one column whose rows are kept. */
export function FilterSheet(props: FilterSheetProps): ReactElement {
  const { table, column, values, onChange, onClose } = props;
  const options = useMemo(
    () => (column ? listColumnValues(table, column.index) : []),
    [table, column],
  );
  return (
    <Sheet
      layout="list"
      isVisible={column !== undefined}
      title={`Keep rows where “${column?.title}” is`}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label="Clear"
            isDisabled={values.length === 0}
            onPress={() => onChange([])}
          />
          <Button label="Done" onPress={onClose} className="flex-1" />
        </>
      }
    >
      <FlashList
        data={options}
        keyExtractor={({ value }) => `value:${value}`}
        renderItem={({ item: { value, rowCount } }) => (
          <ChoiceRow
            role="checkbox"
            title={formatFilterValue(value)}
            subtitle={formatCount(rowCount, "row")}
            isChecked={values.includes(value)}
            onPress={() => onChange(toggleValue(values, value))}
          />
        )}
      />
    </Sheet>
  );
}
