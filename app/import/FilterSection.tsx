import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";

import { formatSampleValues } from "@/app/import/ColumnRow";
import { FilterSheet, formatFilterValue, toggleValue } from "@/app/import/FilterSheet";
import { getFilterValues, setFilterValues } from "@/app/import/import-draft";
import type { StepProps } from "@/app/import/step.types";
import { AppText } from "@/component/AppText";
import { Chip } from "@/component/Chip";
import { IconButton } from "@/component/IconButton";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { ActionSheet } from "@/component/modal/ActionSheet";
import type { ImportTable, TableColumn } from "@/src/domain/play-calls/import/import.types";
import { listColumnValues } from "@/src/domain/play-calls/import/table";
import { formatNameList } from "@/src/utils/format.util";

/** A real ODK column has about four values. One with more is filtered like any other column. */
const MAX_CHIP_COUNT = 8;

/** The ODK column's values as chips, then one row for each other filtered column. */
export function FilterSection({ draft, onChange }: StepProps): ReactElement {
  const { table, mapping, filters } = draft;
  const [isChoosingColumn, setIsChoosingColumn] = useState(false);
  const [editedColumn, setEditedColumn] = useState<TableColumn>();
  const chipColumn = useMemo(
    () =>
      table.columns.find(
        ({ index }) =>
          mapping[index] === "odk" && listColumnValues(table, index).length <= MAX_CHIP_COUNT,
      ),
    [table, mapping],
  );
  const otherColumns = table.columns.filter((column) => column !== chipColumn);
  const getValues = (column: TableColumn): string[] => getFilterValues(filters, column.index);
  const setValues = (column: TableColumn, values: string[]): void =>
    onChange({ filters: setFilterValues(filters, column.index, values) });

  function renderFilter(column: TableColumn): ReactElement {
    return (
      <ListRow
        key={column.index}
        icon="funnel"
        title={column.title}
        subtitle={formatNameList(getValues(column).map(formatFilterValue))}
        onPress={() => setEditedColumn(column)}
        trailing={
          <IconButton
            icon="close"
            label={`Remove the ${column.title} filter`}
            onPress={() => setValues(column, [])}
          />
        }
      />
    );
  }

  return (
    <>
      <ListSection title="Which rows?">
        {chipColumn && (
          <ValueChips
            table={table}
            column={chipColumn}
            values={getValues(chipColumn)}
            onChange={(values) => setValues(chipColumn, values)}
          />
        )}
        {otherColumns.filter((column) => getValues(column).length > 0).map(renderFilter)}
        <ListRow
          icon="funnel-outline"
          title="Filter by a column"
          subtitle="Such as the opponent or the down"
          onPress={() => setIsChoosingColumn(true)}
        />
      </ListSection>
      <ActionSheet
        isVisible={isChoosingColumn}
        title="Filter by"
        onClose={() => setIsChoosingColumn(false)}
        actions={otherColumns.map((column) => ({
          icon: "funnel-outline",
          title: column.title,
          subtitle: formatSampleValues(column),
          onPress: () => setEditedColumn(column),
        }))}
      />
      <FilterSheet
        table={table}
        column={editedColumn}
        values={editedColumn ? getValues(editedColumn) : []}
        onChange={(values) => editedColumn && setValues(editedColumn, values)}
        onClose={() => setEditedColumn(undefined)}
      />
    </>
  );
}

type ValueChipsProps = {
  table: ImportTable;
  column: TableColumn;
  values: string[];
  onChange: (values: string[]) => void;
};

function ValueChips({ table, column, values, onChange }: ValueChipsProps): ReactElement {
  const options = useMemo(() => listColumnValues(table, column.index), [table, column]);
  return (
    <View className="gap-2 px-4 py-3">
      <AppText variant="label" numberOfLines={1}>
        {column.title}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          role="checkbox"
          label="All"
          isSelected={values.length === 0}
          onPress={() => onChange([])}
        />
        {options.map(({ value, rowCount }) => (
          <Chip
            key={value}
            role="checkbox"
            label={`${formatFilterValue(value)} (${rowCount})`}
            isSelected={values.includes(value)}
            onPress={() => onChange(toggleValue(values, value))}
          />
        ))}
      </View>
    </View>
  );
}
