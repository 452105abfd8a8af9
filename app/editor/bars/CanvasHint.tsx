import type { ReactElement } from "react";
import { View } from "react-native";

import { TITLE_BAR_HEIGHT } from "@/app/editor/bars/TitleBar";
import { useEditorState } from "@/app/editor/EditorContext";
import { useSelectedPlayer } from "@/app/editor/use-selected-item";
import { AppText } from "@/component/AppText";
import { Icon, type IconName } from "@/component/Icon";
import { findFormationProblems } from "@/src/domain/alignment/formation-legality";
import { getToolMenu } from "@/src/domain/editor/assignment-menu";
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
      className={`max-w-full flex-row items-center gap-1.5 rounded-lg px-2 py-1 ${isWarning ? "bg-warningTint" : "bg-control"}`}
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

function useHint(): HintProps | undefined {
  const card = useEditorState((state) => state.card);
  const tool = useEditorState((state) => state.tool);
  const isToolHintShown = useEditorState((state) => state.isToolHintShown);
  const player = useSelectedPlayer();
  const toolHint = TOOL_HINTS[tool];
  // A selected player for whom the tool has no menu brings the hint back.
  const isToolHintNeeded = player ? !getToolMenu(tool, player.team) : isToolHintShown;
  if (toolHint && isToolHintNeeded) return { icon: "hand-left-outline", message: toolHint };
  if (card.needsDrawing) {
    return { icon: "pencil", message: "This card still needs drawing.", isWarning: true };
  }
  const [problem] = card.side === "special" ? [] : findFormationProblems(card.players, card.lines);
  return problem && { icon: "flag", message: problem.message, isWarning: problem.isIllegal };
}

/** One note under the title, where no player aligns. Touches pass through it. */
export function CanvasHint(): ReactElement | null {
  const hint = useHint();
  if (!hint) return null;
  return (
    <View
      className="pointer-events-none absolute inset-x-1.5 items-start"
      style={{ top: TITLE_BAR_HEIGHT + 6 }}
    >
      <Hint {...hint} />
    </View>
  );
}
