import type { ReactElement } from "react";
import { View } from "react-native";

import { describeContent, getDocumentTitle, getDrawing } from "@/app/settings/revision-content";
import { ScriptRevisionRows } from "@/app/settings/ScriptRevisionRows";
import { AppText } from "@/component/AppText";
import { Button } from "@/component/Button";
import { CardDiagram } from "@/component/card/CardDiagram";
import { Panel } from "@/component/Panel";
import { StatusPill } from "@/component/StatusPill";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { DocumentRevision } from "@/src/services/sync/revisions";
import { formatDateTime } from "@/src/utils/date.util";

const DIAGRAM_ASPECT_RATIO = 5 / 3;

type RevisionPanelProps = {
  revision: DocumentRevision;
  isRestoring: boolean;
  onRestore: () => void;
};

/** One earlier version. In landscape its drawing is beside the text, so that all of it is in view. */
export function RevisionPanel({
  revision,
  isRestoring,
  onRestore,
}: RevisionPanelProps): ReactElement {
  const { document, reason } = revision;
  const { isLandscape } = useWindowLayout();
  const drawing = getDrawing(document);
  const description = describeContent(document);
  const diagram = drawing && (
    <View className="w-full max-w-md self-center overflow-hidden rounded-lg border border-border">
      <CardDiagram
        drawing={drawing}
        aspectRatio={DIAGRAM_ASPECT_RATIO}
        accessibilityLabel="Drawing of this version"
      />
    </View>
  );
  return (
    <Panel className="mb-4 w-full max-w-3xl flex-row gap-4 self-center p-4">
      {isLandscape && diagram && <View className="flex-1">{diagram}</View>}
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="labelSmall" tone="secondary">
            {formatDateTime(document.updatedAt)}
          </AppText>
          {reason === "superseded" && <StatusPill label="Lost to a newer edit" tone="warning" />}
          {document.deleted && <StatusPill label="Deleted" tone="danger" />}
        </View>
        <AppText variant="cardTitle" numberOfLines={2}>
          {getDocumentTitle(document)}
        </AppText>
        {!isLandscape && diagram}
        {document.kind === "script" && <ScriptRevisionRows script={document} />}
        {description !== "" && (
          <AppText variant="bodySmall" tone="secondary" numberOfLines={4}>
            {description}
          </AppText>
        )}
        {!document.deleted && (
          <View className="grow justify-end pt-1">
            <Button
              variant="secondary"
              icon="arrow-undo-outline"
              label="Restore this version"
              isBusy={isRestoring}
              onPress={onRestore}
            />
          </View>
        )}
      </View>
    </Panel>
  );
}
