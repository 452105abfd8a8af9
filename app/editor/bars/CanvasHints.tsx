import type { ReactElement } from "react";
import { View } from "react-native";

import { useEditorState } from "@/app/editor/EditorContext";
import { useSelectedPlayer } from "@/app/editor/use-selected-item";
import { AppText } from "@/component/AppText";
import { Icon, type IconName } from "@/component/Icon";
import { findFormationProblems } from "@/src/domain/alignment/formation-legality";
import { getToolMenu } from "@/src/domain/editor/assignment-menu";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import type { EditorTool } from "@/src/types/editor.types";

const TOOL_HINTS: Partial<Record<EditorTool, string>> = {
  route: "Tap a player for routes, motions or blitzes.",
  block: "Tap a player for blocks or stunts.",
  zone: "Tap a defender for zones or man.",
  draw: "Start on a player to give him the line.",
};

type HintProps = { message: string; icon: IconName; isWarning?: boolean };

function Hint({ message, icon, isWarning = false }: HintProps): ReactElement {
  const tone = isWarning ? "warning" : "secondary";
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-lg px-2 py-1 ${isWarning ? "bg-warningTint" : "bg-control"}`}
    >
      <Icon name={icon} size={14} color={tone} />
      <AppText
        aria-live="polite"
        variant="caption"
        tone={tone}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {message}
      </AppText>
    </View>
  );
}

/** Quiet notes in the corner of the field. They take no touches and block nothing. */
export function CanvasHints({ maxWidth }: { maxWidth: number }): ReactElement {
  const { canEdit } = useEntitlement();
  const card = useEditorState((state) => state.card);
  const tool = useEditorState((state) => state.tool);
  const player = useSelectedPlayer();
  const toolHint = player && getToolMenu(tool, player.team) ? undefined : TOOL_HINTS[tool];
  const [problem] = card.side === "special" ? [] : findFormationProblems(card.players, card.lines);
  return (
    <View
      className="pointer-events-none absolute bottom-2 left-2 items-start gap-1"
      style={{ maxWidth }}
    >
      {!canEdit && <Hint icon="lock-closed" message="View only. Editing needs a plan." />}
      {canEdit && toolHint !== undefined && <Hint icon="hand-left-outline" message={toolHint} />}
      {card.needsDrawing && (
        <Hint isWarning icon="pencil" message="This card still needs drawing." />
      )}
      {problem && <Hint isWarning={problem.isIllegal} icon="flag" message={problem.message} />}
    </View>
  );
}
