import { GRID_STEP, MAX_PLAYER_X, MIN_PLAYER_DISTANCE } from "@/src/constants/field.constants";
import { clampValue, getDistance, snapToGrid } from "@/src/domain/geometry/geometry.util";
import type { PlayerSlot } from "@/src/types/document.types";

/** Snaps `defenders` into bounds, then deepens each one until he clears all the earlier ones. */
export function separateDefenders(defenders: PlayerSlot[], fixedPlayers: PlayerSlot[] = []): void {
  const placed = [...fixedPlayers];
  for (const defender of defenders) {
    defender.x = clampValue(snapToGrid(defender.x), -MAX_PLAYER_X, MAX_PLAYER_X);
    while (placed.some((other) => getDistance(other, defender) < MIN_PLAYER_DISTANCE)) {
      defender.y += GRID_STEP;
    }
    placed.push(defender);
  }
}
