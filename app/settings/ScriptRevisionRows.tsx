import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { listChangedRows } from "@/src/domain/scripts/row-details";
import { useCardSummariesById } from "@/src/hooks/use-card-summaries-by-id";
import { useDocument } from "@/src/hooks/use-documents";
import type { PlayScript, ScriptRow } from "@/src/types/document.types";
import { formatCount } from "@/src/utils/format.util";

const PREVIEW_ROW_COUNT = 8;

function describeRow(
  { seq, hash, situation, ownCall, notes }: ScriptRow,
  cardName: string,
): string {
  const parts = [cardName, hash, situation, ownCall && `Our call: ${ownCall}`, notes];
  return `${seq}. ${parts.filter(Boolean).join(" · ")}`;
}

/** The rows in which an earlier version differs from the current script, or else its first rows. */
export function ScriptRevisionRows({ script }: { script: PlayScript }): ReactElement {
  const cardsById = useCardSummariesById();
  const currentScript = useDocument("script", script.id).data;
  const changedRows = currentScript ? listChangedRows(script.rows, currentScript.rows) : [];
  const hasChanges = changedRows.length > 0;
  const previewRows = (hasChanges ? changedRows : script.rows).slice(0, PREVIEW_ROW_COUNT);
  return (
    <View className="gap-1">
      <AppText variant="labelSmall" tone="secondary">
        {formatCount(script.rows.length, "play")}
        {hasChanges && `, ${changedRows.length} different from now`}
      </AppText>
      {previewRows.map((row) => (
        <AppText key={row.id} variant="bodySmall" tone="secondary" numberOfLines={3}>
          {describeRow(row, cardsById.get(row.cardId)?.name ?? "Deleted card")}
        </AppText>
      ))}
    </View>
  );
}
