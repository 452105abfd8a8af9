import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { TITLE_BAR_HEIGHT } from "@/app/editor/bars/TitleBar";
import { useEditorState } from "@/app/editor/EditorContext";
import { MenuPanel } from "@/app/editor/menu/MenuPanel";
import { MAX_TILE_FONT_SCALE } from "@/app/editor/menu/MenuTile";
import { useSelectedPlayer } from "@/app/editor/use-selected-item";
import { RAISED_SHADOW } from "@/src/constants/theme.constants";
import { getToolMenu, type AssignmentMenu } from "@/src/domain/editor/assignment-menu";
import { toScreenPoint } from "@/src/domain/editor/camera";
import { getMenuFrame } from "@/src/domain/editor/menu-placement";
import { clampValue } from "@/src/domain/geometry/geometry.util";
import type { Size } from "@/src/types/card.types";
import type { Camera } from "@/src/types/editor.types";

/** Fits the longest word of a tile's name at a font scale of 1. */
const MIN_TILE_WIDTH = 74;
/** The sum of the padding at the left and the right of the tiles. */
const GRID_PADDING_WIDTH = 26;

/** The menu that is open for the selected player, if any. */
export function useOpenMenu(): AssignmentMenu | undefined {
  const team = useSelectedPlayer()?.team;
  return useEditorState(({ tool, isMenuOpen }) =>
    isMenuOpen && team ? getToolMenu(tool, team) : undefined,
  );
}

type ToolMenuProps = { camera: Camera; canvasSize: Size };

/** Covers the side of the card away from the selected player, title bar included. */
export function ToolMenu({ camera, canvasSize }: ToolMenuProps): ReactElement | null {
  const player = useSelectedPlayer();
  const menu = useOpenMenu();
  const { fontScale } = useWindowDimensions();
  if (!player || !menu) return null;

  const { x, y } = toScreenPoint(camera, canvasSize, player);
  const paperSize = { width: canvasSize.width, height: canvasSize.height + TITLE_BAR_HEIGHT };
  const frame = getMenuFrame(paperSize, { x, y: y + TITLE_BAR_HEIGHT });
  const tileWidth = MIN_TILE_WIDTH * clampValue(fontScale, 1, MAX_TILE_FONT_SCALE);
  const columnCount = Math.max(2, Math.floor((frame.width - GRID_PADDING_WIDTH) / tileWidth));
  return (
    <View className="absolute bg-paper" style={[frame, RAISED_SHADOW]}>
      <MenuPanel
        key={`${menu}-${player.slotId}`}
        menu={menu}
        player={player}
        columnCount={columnCount}
      />
    </View>
  );
}
