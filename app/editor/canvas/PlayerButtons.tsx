import { memo } from "react";
import { Pressable, StyleSheet, type AccessibilityActionEvent } from "react-native";

import { useApplyEdit, useEditorState } from "@/app/editor/EditorContext";
import { GRID_STEP } from "@/src/constants/field.constants";
import { toScreenPoint } from "@/src/domain/editor/camera";
import { nudgeTarget } from "@/src/domain/editor/commit-drag";
import type { Size } from "@/src/types/card.types";
import type { CardPlayer } from "@/src/types/document.types";
import type { Camera } from "@/src/types/editor.types";

const BUTTON_SIZE = 24;

const NUDGE_ACTIONS = [
  { name: "left", label: "Move left", offset: { x: -GRID_STEP, y: 0 } },
  { name: "right", label: "Move right", offset: { x: GRID_STEP, y: 0 } },
  { name: "up", label: "Move up the card", offset: { x: 0, y: GRID_STEP } },
  { name: "down", label: "Move down the card", offset: { x: 0, y: -GRID_STEP } },
];

const ACCESSIBILITY_ACTIONS = NUDGE_ACTIONS.map(({ name, label }) => ({ name, label }));

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    pointerEvents: "none",
  },
});

/** Such as "Z, number 88, offense, 18 right, 2.5 deep". Distances are yards from the ball. */
function describePlayer({ letter, number, team, x, y, shaded }: CardPlayer): string {
  return [
    letter,
    ...(number === undefined ? [] : [`number ${number}`]),
    team,
    x === 0 ? "middle" : `${Math.abs(x)} ${x < 0 ? "left" : "right"}`,
    `${Math.abs(y)} deep`,
    ...(shaded === "none" ? [] : [`shaded ${shaded}`]),
  ].join(", ");
}

type ViewProps = { camera: Camera; size: Size };

const PlayerButton = memo(function PlayerButton({
  player,
  camera,
  size,
}: ViewProps & { player: CardPlayer }) {
  const selectTarget = useEditorState((state) => state.selectTarget);
  const isLocked = useEditorState((state) => state.lockedTeam === player.team);
  const applyEdit = useApplyEdit();
  const target = { type: "player", id: player.slotId } as const;
  const { x, y } = toScreenPoint(camera, size, player);
  // While zoomed in, a button outside the canvas would take the focus without being visible.
  if (x < 0 || x > size.width || y < 0 || y > size.height) return null;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = NUDGE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) applyEdit((card) => nudgeTarget(card, target, action.offset));
  }

  return (
    <Pressable
      role="button"
      aria-label={describePlayer(player)}
      disabled={isLocked}
      accessibilityActions={isLocked ? [] : ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={() => selectTarget(target)}
      style={[styles.button, { left: x - BUTTON_SIZE / 2, top: y - BUTTON_SIZE / 2 }]}
    />
  );
});

/** Exposes the players to screen readers and the keyboard. Touches pass through to the canvas. */
export const PlayerButtons = memo(function PlayerButtons(viewProps: ViewProps) {
  const players = useEditorState((state) => state.card.players);
  return players.map((player) => (
    <PlayerButton key={player.slotId} player={player} {...viewProps} />
  ));
});
