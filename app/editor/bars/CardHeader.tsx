import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { SelectionBar } from "@/app/editor/bars/SelectionBar";
import { StrokeKindBar } from "@/app/editor/bars/StrokeKindBar";
import { TITLE_BAR_HEIGHT, TitleBar, type TitleBarProps } from "@/app/editor/bars/TitleBar";
import { useSelectionActions } from "@/app/editor/bars/use-selection-actions";
import { useEditorState } from "@/app/editor/EditorContext";
import { useOpenMenu } from "@/app/editor/menu/ToolMenu";

/** From this window width, the selection bar fits beside the title. */
const SHARED_ROW_MIN_WIDTH = 560;

function HeaderContent(titleBarProps: TitleBarProps): ReactElement {
  const isPlaying = useEditorState((state) => Boolean(state.playbackTimeline));
  const isDrawToolActive = useEditorState((state) => state.tool === "draw");
  const isMenuOpen = useOpenMenu() !== undefined;
  const actions = useSelectionActions();
  const isRowShared = useWindowDimensions().width >= SHARED_ROW_MIN_WIDTH;

  if (isDrawToolActive && !isPlaying) return <StrokeKindBar />;
  if (actions.length === 0 || isMenuOpen || isPlaying) return <TitleBar {...titleBarProps} />;
  return (
    <>
      {isRowShared && <TitleBar {...titleBarProps} info="" />}
      <SelectionBar actions={actions} isFullWidth={!isRowShared} />
    </>
  );
}

/** The row above the field. It also holds the active controls, so that they cover no player. */
export function CardHeader(titleBarProps: TitleBarProps): ReactElement {
  return (
    <View className="flex-row" style={{ height: TITLE_BAR_HEIGHT }}>
      <HeaderContent {...titleBarProps} />
    </View>
  );
}
