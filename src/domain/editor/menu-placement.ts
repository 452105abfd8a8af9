import type { Point, Size } from "@/src/types/card.types";

type MenuFrame = Size & { left: number; top: number };

const MAX_MENU_WIDTH = 340;
const MAX_MENU_HEIGHT = 400;
/** The title, the groups and two rows of tiles. */
const MIN_MENU_HEIGHT = 240;
const BACKFIELD_HEIGHT_RATIO = 0.3;
const MAX_WIDTH_RATIO = 0.5;
const MAX_HEIGHT_RATIO = 0.55;
/** Screen points kept between the menu and the player's center. */
const PLAYER_CLEARANCE = 24;

/** Puts a menu on the side of `size` away from the player, who is at `playerPoint` in it. */
export function getMenuFrame(size: Size, playerPoint: Point): MenuFrame {
  if (size.width >= size.height) {
    const availableWidth = Math.max(playerPoint.x, size.width - playerPoint.x) - PLAYER_CLEARANCE;
    const width = Math.min(MAX_MENU_WIDTH, size.width * MAX_WIDTH_RATIO, availableWidth);
    const left = playerPoint.x >= size.width / 2 ? 0 : size.width - width;
    return { left, top: 0, width, height: size.height };
  }
  // The backfield is mostly empty, and the routes and zones are above it.
  const backfieldMenuHeight = Math.max(MIN_MENU_HEIGHT, size.height * BACKFIELD_HEIGHT_RATIO);
  const backfieldMenuTop = size.height - backfieldMenuHeight;
  if (backfieldMenuTop >= playerPoint.y + PLAYER_CLEARANCE) {
    return { left: 0, top: backfieldMenuTop, width: size.width, height: backfieldMenuHeight };
  }
  const availableHeight = Math.max(playerPoint.y, size.height - playerPoint.y) - PLAYER_CLEARANCE;
  const height = Math.min(MAX_MENU_HEIGHT, size.height * MAX_HEIGHT_RATIO, availableHeight);
  const top = playerPoint.y >= size.height / 2 ? 0 : size.height - height;
  return { left: 0, top, width: size.width, height };
}
