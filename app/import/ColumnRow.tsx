import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import { StatusPill } from "@/component/StatusPill";
import { COLUMN_ROLE_LABELS } from "@/src/domain/play-calls/import/column-roles";
import type { ColumnRole, TableColumn } from "@/src/domain/play-calls/import/import.types";

export function getRoleLabel(role: ColumnRole | null): string {
  return role ? COLUMN_ROLE_LABELS[role] : "Not used";
}

export function formatSampleValues(column: TableColumn): string {
  return column.sampleValues.join(", ") || "Empty";
}

type ColumnRowProps = { column: TableColumn; role: ColumnRole | null; onPress: () => void };

/** A column of the file: its title, its first values and what it is read as. */
export function ColumnRow({ column, role, onPress }: ColumnRowProps): ReactElement {
  const roleLabel = getRoleLabel(role);
  return (
    <Pressable
      role="button"
      aria-label={`${column.title}: ${roleLabel}`}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-2 py-2 pl-4 pr-3 hover:bg-background active:bg-primaryTint"
    >
      <View className="min-w-24 flex-1">
        <AppText variant="labelSmall" numberOfLines={1}>
          {column.title}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {formatSampleValues(column)}
        </AppText>
      </View>
      <StatusPill label={roleLabel} tone={role ? "info" : "neutral"} />
      <Icon name="chevron-down" size={18} color="muted" />
    </Pressable>
  );
}
