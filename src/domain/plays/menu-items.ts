import { isOffensiveLineman, isOnLine } from "@/src/domain/alignment/analyze-formation";
import { isInBackfield } from "@/src/domain/plays/player-positions";
import { BLOCKS, type BlockId } from "@/src/domain/presets/blocks";
import { MOTIONS, type MotionId } from "@/src/domain/presets/motions";
import { ROUTES, type RouteId } from "@/src/domain/presets/routes";
import type { CardPlayer } from "@/src/types/document.types";

type OffenseMenu = "route" | "block" | "motion";

export type MenuChoice = (
  | { menu: "route"; itemId: RouteId }
  | { menu: "block"; itemId: BlockId }
  | { menu: "motion"; itemId: MotionId }
) & {
  /** Draws the item toward the side opposite the player's default, such as a swing to the left. */
  isReversed?: boolean;
};

export type MenuItem = { presetKey: string; name: string; group: string };

const MENUS: Record<OffenseMenu, Record<string, { name: string; group: string }>> = {
  route: ROUTES,
  block: BLOCKS,
  motion: MOTIONS,
};

const GROUP_NAMES: Record<string, string> = {
  quick: "Quick",
  medium: "Medium",
  deep: "Deep",
  back: "Back",
  screen: "Screen",
  line: "Line",
  pull: "Pull",
  other: "Other",
  receiver: "Receiver",
};

const PRESET_KEY_PATTERN = /^(route|block|motion):([a-z-]+)(:reversed)?$/;

export function formatPresetKey({ menu, itemId, isReversed }: MenuChoice): string {
  return `${menu}:${itemId}${isReversed ? ":reversed" : ""}`;
}

/** Returns undefined when `presetKey` names no item of the route, block or motion menu. */
export function parsePresetKey(presetKey: string | undefined): MenuChoice | undefined {
  const [, menu, itemId, reversedSuffix] = PRESET_KEY_PATTERN.exec(presetKey ?? "") ?? [];
  if (!menu || !itemId || !Object.keys(MENUS[menu as OffenseMenu]).includes(itemId)) {
    return undefined;
  }
  return { menu, itemId, isReversed: reversedSuffix !== undefined } as MenuChoice;
}

/** The key of the same menu item drawn toward the other side. */
export function reversePresetKey(presetKey: string): string {
  const choice = parsePresetKey(presetKey);
  return choice ? formatPresetKey({ ...choice, isReversed: !choice.isReversed }) : presetKey;
}

function isMotionAvailable(motionId: string, player: CardPlayer): boolean {
  if (isOffensiveLineman(player) || isOnLine(player)) return false;
  return (MENUS.motion[motionId]?.group === "back") === isInBackfield(player);
}

/** With `player`, the motion menu holds only the motions that he may run from his alignment. */
export function listMenuItems(menu: OffenseMenu, player?: CardPlayer): MenuItem[] {
  return Object.entries(MENUS[menu])
    .filter(([itemId]) => menu !== "motion" || !player || isMotionAvailable(itemId, player))
    .map(([itemId, { name, group }]) => ({
      presetKey: `${menu}:${itemId}`,
      name,
      group: GROUP_NAMES[group] ?? group,
    }));
}
