/** Joins the offensive and the defensive menus into the ones that the editor's tools open. */
import { listDefenseMenuItems, setDefenseAssignment } from "@/src/domain/alignment/defense-menus";
import { listMenuItems, reversePresetKey, type MenuItem } from "@/src/domain/plays/menu-items";
import { setMenuLine } from "@/src/domain/plays/menu-lines";
import type { CardContent } from "@/src/types/card.types";
import type { CardPlayer, Team } from "@/src/types/document.types";
import type { EditorTool } from "@/src/types/editor.types";

export type AssignmentMenu = "route" | "block" | "blitz" | "stunt" | "zone";

const TOOL_MENUS: Record<Team, Partial<Record<EditorTool, AssignmentMenu>>> = {
  offense: { route: "route", block: "block" },
  defense: { route: "blitz", block: "stunt", zone: "zone" },
};

/** The menu that `tool` opens for a player of `team`, if it has one for him. */
export function getToolMenu(tool: EditorTool, team: Team): AssignmentMenu | undefined {
  return TOOL_MENUS[team][tool];
}

/** The route menu also holds the motions, and the zone menu the man assignments. */
export function listAssignments(
  card: CardContent,
  player: CardPlayer,
  menu: AssignmentMenu,
): MenuItem[] {
  switch (menu) {
    case "route":
      return [
        ...listMenuItems("route"),
        ...listMenuItems("motion", player).map((item) => ({ ...item, group: "Motion" })),
      ];
    case "block":
      return listMenuItems("block");
    case "zone":
      return [
        ...listDefenseMenuItems("zone", card, player.slotId),
        ...listDefenseMenuItems("man", card, player.slotId),
      ];
    default:
      return listDefenseMenuItems(menu, card, player.slotId);
  }
}

export function setAssignment(
  card: CardContent,
  player: CardPlayer,
  presetKey: string,
): CardContent {
  const setLine = player.team === "offense" ? setMenuLine : setDefenseAssignment;
  return setLine(card, player.slotId, presetKey);
}

/** True if `player` runs the menu item `presetKey`, toward either side. */
export function hasAssignment(card: CardContent, player: CardPlayer, presetKey: string): boolean {
  const keys = [presetKey, reversePresetKey(presetKey)];
  return card.lines.some(
    (line) => line.playerSlotId === player.slotId && keys.includes(line.presetKey ?? ""),
  );
}
