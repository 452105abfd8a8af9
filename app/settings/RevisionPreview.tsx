import type { ReactElement } from "react";
import { View } from "react-native";

import { ScriptRevisionRows } from "@/app/settings/ScriptRevisionRows";
import { AppText } from "@/component/AppText";
import { CardDiagram } from "@/component/card/CardDiagram";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { CardDrawing } from "@/src/types/card.types";
import type { PlayerSlot, StoredDocument, Team } from "@/src/types/document.types";
import { formatCount, formatNameList } from "@/src/utils/format.util";

function createAlignmentDrawing(slots: PlayerSlot[], team: Team): CardDrawing {
  return {
    players: slots.map((slot) => ({ ...slot, team, shaded: "none" })),
    lines: [],
    zones: [],
  };
}

function getDrawing(document: StoredDocument): CardDrawing | undefined {
  switch (document.kind) {
    case "card":
      return document;
    case "formation":
      return createAlignmentDrawing(document.players, "offense");
    case "front":
      return createAlignmentDrawing(document.defaultAlignment, "defense");
    case "coverage":
      return {
        ...createAlignmentDrawing(document.defaultAlignment, "defense"),
        lines: document.lines,
        zones: document.zones,
      };
    default:
      return undefined;
  }
}

function getDocumentTitle(document: StoredDocument): string {
  if (document.kind === "termOverride") return document.displayName;
  if (document.kind === "termAlias") return document.token;
  return document.kind === "settings" ? "Settings" : document.name;
}

function describeContent(document: StoredDocument): string {
  switch (document.kind) {
    case "card":
      return document.notes;
    case "playbook":
      return formatNameList(
        document.sections.map(
          ({ title, cardIds }) => `${title}: ${formatCount(cardIds.length, "card")}`,
        ),
      );
    case "front":
      return formatCount(Object.keys(document.alignmentsByFormation).length, "alignment");
    case "coverage":
      return formatCount(Object.keys(document.alignments).length, "alignment");
    default:
      return "";
  }
}

/** What one version of a document holds: its picture, or its rows. */
export function RevisionPreview({ document }: { document: StoredDocument }): ReactElement {
  const { isShort } = useWindowLayout();
  const drawing = getDrawing(document);
  const description = describeContent(document);
  return (
    <View className="gap-2">
      <AppText variant="cardTitle" numberOfLines={2}>
        {getDocumentTitle(document)}
      </AppText>
      {drawing && (
        <View
          className={`w-full self-center overflow-hidden rounded-lg border border-border ${isShort ? "max-w-60" : "max-w-md"}`}
        >
          <CardDiagram
            drawing={drawing}
            aspectRatio={5 / 3}
            accessibilityLabel="Drawing of this version"
          />
        </View>
      )}
      {document.kind === "script" && <ScriptRevisionRows script={document} />}
      {description !== "" && (
        <AppText variant="bodySmall" tone="secondary" numberOfLines={4}>
          {description}
        </AppText>
      )}
    </View>
  );
}
