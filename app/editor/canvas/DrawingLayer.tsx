import { memo, useMemo, type ReactElement } from "react";
import { G } from "react-native-svg";

import { useEditorState } from "@/app/editor/EditorContext";
import { ScenePrimitives } from "@/component/card/ScenePrimitives";
import { SceneSvg } from "@/component/card/SceneSvg";
import { findPlayer } from "@/src/domain/card/edit-player";
import { getDraggedItems } from "@/src/domain/editor/drag-target";
import {
  buildHandlePrimitives,
  buildHighlightPrimitives,
} from "@/src/domain/editor/selection-primitives";
import { buildCardScene } from "@/src/domain/scene/build-card-scene";
import type { SceneGroup, Viewport } from "@/src/domain/scene/scene.types";

const LOCKED_TEAM_OPACITY = 0.4;

type DrawingLayerProps = { region: Viewport; scale: number };

function renderGroups(groups: SceneGroup[], hiddenIds: string[] = []): ReactElement[] {
  return groups
    .filter((group) => !hiddenIds.includes(group.id))
    .map((group) => <ScenePrimitives key={group.id} primitives={group.primitives} />);
}

/** The card's zones, lines and players with the selection. It omits what a drag is moving. */
export const DrawingLayer = memo(function DrawingLayer({ region, scale }: DrawingLayerProps) {
  const card = useEditorState((state) => state.card);
  const lockedTeam = useEditorState((state) => state.lockedTeam);
  const dragTarget = useEditorState((state) => state.dragTarget);
  const selection = useEditorState((state) => (state.dragTarget ? null : state.selection));
  const scene = useMemo(() => buildCardScene(card, { viewport: region }), [card, region]);
  const dragged = dragTarget && getDraggedItems(card, dragTarget);
  const lockedPlayers = scene.players.filter(({ id }) => findPlayer(card, id)?.team === lockedTeam);
  const editablePlayers = scene.players.filter((player) => !lockedPlayers.includes(player));

  return (
    <SceneSvg viewBox={scene.viewBox}>
      {lockedTeam && <G opacity={LOCKED_TEAM_OPACITY}>{renderGroups(lockedPlayers)}</G>}
      {renderGroups(
        scene.zones,
        dragged?.zones.map((zone) => zone.id),
      )}
      {selection && (
        <ScenePrimitives primitives={buildHighlightPrimitives(card, selection, scale)} />
      )}
      {renderGroups(
        scene.lines,
        dragged?.lines.map((line) => line.id),
      )}
      {renderGroups(
        editablePlayers,
        dragged?.players.map((player) => player.slotId),
      )}
      {selection && <ScenePrimitives primitives={buildHandlePrimitives(card, selection, scale)} />}
    </SceneSvg>
  );
});
