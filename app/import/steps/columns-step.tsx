import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { ColumnRoleSheet } from "@/app/import/ColumnRoleSheet";
import { ColumnRow } from "@/app/import/ColumnRow";
import { RowPreview } from "@/app/import/RowPreview";
import type { StepProps } from "@/app/import/step.types";
import { StepScreen } from "@/app/import/StepScreen";
import { TableSection } from "@/app/import/TableSection";
import { ListSection } from "@/component/ListSection";
import { ScrollContent } from "@/component/ScrollContent";
import {
  findMappingProblem,
  listUnusedColumns,
  setColumnRole,
} from "@/src/domain/play-calls/import/column-mapping";
import type { ColumnRole, TableColumn } from "@/src/domain/play-calls/import/import.types";
import { guessScoutedSide } from "@/src/domain/play-calls/import/scouted-side";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import { formatCount } from "@/src/utils/format.util";

export function ColumnsStep(props: StepProps): ReactElement {
  const { draft, onChange } = props;
  const { table, mapping } = draft;
  const { isLandscape } = useWindowLayout();
  const paneClass = isLandscape ? "flex-1" : "";
  const [editedColumn, setEditedColumn] = useState<TableColumn>();
  const getRole = (column: TableColumn): ColumnRole | null => mapping[column.index] ?? null;
  const usedColumns = table.columns.filter(getRole);
  const unusedColumns = listUnusedColumns(table, mapping);

  function changeRole(column: TableColumn, role: ColumnRole | null): void {
    const nextMapping = setColumnRole(mapping, column.index, role);
    const isSideGuessed = draft.scoutedSide === guessScoutedSide(mapping);
    const scoutedSide = isSideGuessed ? guessScoutedSide(nextMapping) : draft.scoutedSide;
    onChange({ mapping: nextMapping, scoutedSide });
  }

  function renderColumn(column: TableColumn): ReactElement {
    return (
      <ColumnRow
        key={column.index}
        column={column}
        role={getRole(column)}
        onPress={() => setEditedColumn(column)}
      />
    );
  }

  return (
    <StepScreen
      summary={`${formatCount(table.rows.length, "row")} · ${draft.source.fileName ?? "Pasted"}`}
      problem={findMappingProblem(mapping)}
    >
      <ScrollContent>
        <View className={`gap-5 ${isLandscape ? "flex-row-reverse" : ""}`}>
          <View className={paneClass}>
            <RowPreview {...props} />
          </View>
          <View className={`gap-5 ${paneClass}`}>
            {usedColumns.length > 0 && (
              <ListSection title="Columns in use">{usedColumns.map(renderColumn)}</ListSection>
            )}
            {unusedColumns.length > 0 && (
              <ListSection title="Unused columns" footnote="You can still filter by these, next.">
                {unusedColumns.map(renderColumn)}
              </ListSection>
            )}
            <TableSection {...props} />
          </View>
        </View>
      </ScrollContent>
      <ColumnRoleSheet
        column={editedColumn}
        role={editedColumn ? getRole(editedColumn) : null}
        onChange={(role) => editedColumn && changeRole(editedColumn, role)}
        onClose={() => setEditedColumn(undefined)}
      />
    </StepScreen>
  );
}
