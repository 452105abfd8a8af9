import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { listChangedRows } from "@/src/domain/scripts/row-details";
import { useCardSummariesById } from "@/src/hooks/use-card-summaries-by-id";
import { useDocument } from "@/src/hooks/use-documents";
import type { PlayScript, ScriptRow } from "@/src/types/document.types";
import { formatCount } from "@/src/utils/format.util";

const PREVIEW_ROW_COUNT = 8;

/** The text after the card's name. Each part starts with a separator. */
function formatRowDetails({ hash, situation, ownCall, notes }: ScriptRow): string {
  const parts = [hash, situation, ownCall && `Our call: ${ownCall}`, notes].filter(Boolean);
  return parts.map((part) => ` · ${part}`).join("");
}

/** The rows in which an earlier version differs from the current script, or else its first rows. */
export function ScriptRevisionRows({ script }: { script: PlayScript }): ReactElement {
  const cardsById = useCardSummariesById();
  const currentScript = useDocument("script", script.id).data;
  const changedRows = currentScript ? listChangedRows(script.rows, currentScript.rows) : [];
  const hasChanges = changedRows.length > 0;
  const previewRows = (hasChanges ? changedRows : script.rows).slice(0, PREVIEW_ROW_COUNT);
  return (
    <View className="gap-2">
      <AppText variant="labelSmall" tone="secondary">
        {formatCount(script.rows.length, "play")}
        {hasChanges && `, ${changedRows.length} different from now`}
      </AppText>
      {previewRows.map((row) => (
        <View key={row.id} className="border-t border-border pt-2">
          <AppText variant="bodySmall" tone="secondary" numberOfLines={3}>
            <AppText variant="labelSmall">
              {row.seq}. {cardsById.get(row.cardId)?.name ?? "Deleted card"}
            </AppText>
            {formatRowDetails(row)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
