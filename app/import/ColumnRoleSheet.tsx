import type { ReactElement } from "react";
import { View } from "react-native";

import { formatSampleValues, getRoleLabel } from "@/app/import/ColumnRow";
import { AppText } from "@/component/AppText";
import { Chip } from "@/component/Chip";
import { Sheet } from "@/component/modal/Sheet";
import { COLUMN_ROLES } from "@/src/domain/play-calls/import/column-roles";
import type { ColumnRole, TableColumn } from "@/src/domain/play-calls/import/import.types";

const ROLE_OPTIONS = [null, ...COLUMN_ROLES];

type ColumnRoleSheetProps = {
  /** The sheet is open while this is defined. */
  column: TableColumn | undefined;
  role: ColumnRole | null;
  onChange: (role: ColumnRole | null) => void;
  onClose: () => void;
};

/** Asks what a column holds. The roles are chips, so that all of them fit a small phone. */
export function ColumnRoleSheet(props: ColumnRoleSheetProps): ReactElement {
  const { column, role, onChange, onClose } = props;

  function handleChoose(chosenRole: ColumnRole | null): void {
    if (chosenRole !== role) onChange(chosenRole);
    onClose();
  }

  return (
    <Sheet
      isVisible={column !== undefined}
      title={`What is in “${column?.title}”?`}
      onClose={onClose}
    >
      <AppText variant="bodySmall" tone="secondary" numberOfLines={2}>
        First values: {column && formatSampleValues(column)}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {ROLE_OPTIONS.map((option) => (
          <Chip
            key={getRoleLabel(option)}
            label={getRoleLabel(option)}
            isSelected={option === role}
            onPress={() => handleChoose(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
