import {
  createDropLine,
  createManLine,
  createRushLine,
  createZone,
  type AssignmentDrawing,
} from "@/src/domain/alignment/assignment-lines";
import {
  findManTarget,
  isAssignmentLine,
  parseRushKey,
  parseZoneKey,
} from "@/src/domain/alignment/defensive-assignments";
import { getSideAt } from "@/src/domain/alignment/landmarks";
import { analyzeOpponent } from "@/src/domain/alignment/reference-formation";
import { planStunt } from "@/src/domain/alignment/stunts";
import { mirrorDrawing } from "@/src/domain/card/flip-card";
import type { MenuItem } from "@/src/domain/plays/menu-items";
import {
  DEFENSE_MENU_ITEMS,
  STUNTS,
  type DefenseMenu,
  type StuntId,
} from "@/src/domain/presets/defense-menu-items";
import type { CardDrawing } from "@/src/types/card.types";
import type { CardPlayer } from "@/src/types/document.types";

type DefenseCard = CardDrawing & { flipped?: boolean };

const NO_ASSIGNMENT: AssignmentDrawing = { lines: [], zones: [] };

/** Differs from the id of a line that a coverage drew, so that a new lineup can keep this one. */
function getPickedLineId(slotId: string): string {
  return `${slotId}-pick`;
}

function drawMenuItem(players: CardPlayer[], slotId: string, presetKey: string): AssignmentDrawing {
  const teammates = players.filter((player) => player.team === "defense");
  const defender = teammates.find((player) => player.slotId === slotId);
  if (!defender) return NO_ASSIGNMENT;
  const formation = analyzeOpponent(players);
  const context = { formation, players };
  const side = getSideAt(formation, defender.x);
  const id = getPickedLineId(slotId);

  const zoneId = parseZoneKey(presetKey);
  if (zoneId) {
    const zone = createZone(context, defender, { type: "zone", side, zoneId });
    return { lines: [createDropLine(id, defender, zone, presetKey)], zones: [zone] };
  }
  const target = findManTarget(formation, defender, side, presetKey);
  if (target) {
    return { lines: [createManLine(context, { id, defender, target, presetKey })], zones: [] };
  }
  const rush = parseRushKey(formation, side, presetKey);
  if (rush) {
    return { lines: [createRushLine(context, { id, defender, rush, kind: "blitz" })], zones: [] };
  }
  const stuntId = (Object.keys(STUNTS) as StuntId[]).find((key) => presetKey === `stunt:${key}`);
  const calls = stuntId ? planStunt(stuntId, { formation, side, defender, teammates }) : [];
  const lines = calls.map((call) =>
    createRushLine(context, { ...call, id: getPickedLineId(call.defender.slotId), kind: "stunt" }),
  );
  return { lines, zones: [] };
}

/** Strength ties resolve to the right, so a flipped card is drawn unflipped and then mirrored. */
function drawOnCard(card: DefenseCard, slotId: string, presetKey: string): AssignmentDrawing {
  if (!card.flipped) return drawMenuItem(card.players, slotId, presetKey);
  const { players } = mirrorDrawing({ players: card.players, ...NO_ASSIGNMENT });
  return mirrorDrawing({ players: [], ...drawMenuItem(players, slotId, presetKey) });
}

/** With `card` and `slotId`, lists only what that defender can do from his alignment. */
export function listDefenseMenuItems(
  menu: DefenseMenu,
  card?: DefenseCard,
  slotId?: string,
): MenuItem[] {
  const items = DEFENSE_MENU_ITEMS[menu];
  if (!card || slotId === undefined) return items;
  return items.filter(({ presetKey }) => drawOnCard(card, slotId, presetKey).lines.length > 0);
}

/**
 * Gives `slotId` the menu item `presetKey` in place of his assignment, and likewise his partners
 * in a stunt. Returns `card` itself if he cannot run that item.
 */
export function setDefenseAssignment<Card extends DefenseCard>(
  card: Card,
  slotId: string,
  presetKey: string,
): Card {
  const { lines, zones } = drawOnCard(card, slotId, presetKey);
  if (lines.length === 0) return card;
  const slotIds = new Set(lines.map((line) => line.playerSlotId));
  const lineIds = new Set(lines.map((line) => line.id));
  const keptLines = card.lines.filter(
    (line) => !lineIds.has(line.id) && !(slotIds.has(line.playerSlotId) && isAssignmentLine(line)),
  );
  return {
    ...card,
    lines: [...keptLines, ...lines],
    zones: [...card.zones.filter((zone) => !slotIds.has(zone.playerSlotId)), ...zones],
  };
}
