import { FlashList } from "@shopify/flash-list";
import { Fragment, useMemo, type ReactElement } from "react";

import { ChoiceRow } from "@/app/import/ChoiceRow";
import { Button } from "@/component/Button";
import { Sheet } from "@/component/modal/Sheet";
import { toggleIds } from "@/src/domain/library/selection";
import type { ImportTable, TableColumn } from "@/src/domain/play-calls/import/import.types";
import { listColumnValues, type ColumnValue } from "@/src/domain/play-calls/import/table";
import { formatCount } from "@/src/utils/format.util";

/** Up to this many values, the sheet is only as large as they need. */
const MAX_FITTED_OPTION_COUNT = 20;

/** The prefix keeps the key of a blank value from being empty. */
function getOptionKey({ value }: ColumnValue): string {
  return `value:${value}`;
}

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

/** Selects the values of one column whose rows are kept. */
export function FilterSheet(props: FilterSheetProps): ReactElement {
  const { table, column, values, onChange, onClose } = props;
  const options = useMemo(
    () => (column ? listColumnValues(table, column.index) : []),
    [table, column],
  );
  const isVirtualized = options.length > MAX_FITTED_OPTION_COUNT;

  function renderOption({ value, rowCount }: ColumnValue): ReactElement {
    return (
      <ChoiceRow
        role="checkbox"
        title={formatFilterValue(value)}
        subtitle={formatCount(rowCount, "row")}
        isChecked={values.includes(value)}
        onPress={() => onChange(toggleValue(values, value))}
      />
    );
  }

  return (
    <Sheet
      layout={isVirtualized ? "list" : "menu"}
      isVisible={column !== undefined}
      title={`Filter by “${column?.title}”`}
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
      {isVirtualized ? (
        <FlashList
          data={options}
          keyExtractor={getOptionKey}
          renderItem={({ item }) => renderOption(item)}
        />
      ) : (
        options.map((option) => (
          <Fragment key={getOptionKey(option)}>{renderOption(option)}</Fragment>
        ))
      )}
    </Sheet>
  );
}
