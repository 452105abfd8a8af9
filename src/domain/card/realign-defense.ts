import { getCardRequest } from "@/src/domain/card/card-name";
import { listTeamPlayers } from "@/src/domain/card/card-player";
import { placeDefense, placeOffense } from "@/src/domain/card/place-lineup";
import type { Catalog } from "@/src/domain/catalog/catalog";
import type { CardContent, CardDrawing } from "@/src/types/card.types";
import type { ActionLine } from "@/src/types/document.types";

/** The players, lines and zones that the ids of `card` give before the coach edits anything. */
export function getDefaultDrawing(card: CardContent, catalog: Catalog): CardDrawing {
  const request = getCardRequest(card, catalog);
  const offense = placeOffense(request, catalog);
  const defense = placeDefense(offense, request, catalog, true);
  return { ...defense, players: [...offense.players, ...defense.players] };
}

/** `drawing` without the lines and zones that came from its coverage or pressure. */
export function removeCalledAssignments(drawing: CardDrawing, defaults: CardDrawing): CardDrawing {
  // A preset coverage's line has a key, which it loses when the coach reshapes it.
  const isCalledLine = (line: ActionLine): boolean =>
    defaults.lines.some(
      ({ id, presetKey }) => id === line.id && Boolean(presetKey) === Boolean(line.presetKey),
    );
  const lines = drawing.lines.filter((line) => !isCalledLine(line));
  const zones = drawing.zones.filter(
    (zone) =>
      defaults.zones.every(({ id }) => id !== zone.id) ||
      lines.some(
        (line) => line.playerSlotId !== undefined && line.playerSlotId === zone.playerSlotId,
      ),
  );
  return { players: drawing.players, lines, zones };
}

/** Adds the lines and zones of `defense`, but none for a defender whom the coach has assigned. */
export function addCalledAssignments(drawing: CardDrawing, defense: CardDrawing): CardDrawing {
  const assignedSlotIds = new Set(
    [...drawing.lines, ...drawing.zones].flatMap(({ playerSlotId }) => playerSlotId ?? []),
  );
  const isUnassigned = ({ playerSlotId = "" }: { playerSlotId?: string }): boolean =>
    !assignedSlotIds.has(playerSlotId);
  const defenders = listTeamPlayers(drawing.players, "defense");
  const lines = defense.lines.filter(isUnassigned).map((line) => {
    const defender = defenders.find(({ slotId }) => slotId === line.playerSlotId);
    const defaultDefender = defense.players.find(({ slotId }) => slotId === line.playerSlotId);
    return defender && defender.color !== defaultDefender?.color
      ? { ...line, color: defender.color }
      : line;
  });
  const zones = defense.zones.filter(
    (zone) => isUnassigned(zone) && drawing.zones.every(({ id }) => id !== zone.id),
  );
  return {
    players: drawing.players,
    lines: [...drawing.lines, ...lines],
    zones: [...drawing.zones, ...zones],
  };
}
