import { MAX_PLAYERS_PER_TEAM, MIN_PLAYER_DISTANCE } from "@/src/constants/field.constants";
import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import { omitLineTarget } from "@/src/domain/card/edit-line";
import { snapPlayerPosition } from "@/src/domain/card/field-bounds";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { CardPlayer, Shade, Team } from "@/src/types/document.types";

type PlayerProperties = Pick<CardPlayer, "letter" | "number" | "color" | "shaded">;

const NEXT_SHADES: Record<Shade, Shade> = { none: "left", left: "right", right: "none" };

const NEW_PLAYERS: Record<Team, Pick<CardPlayer, "role" | "letter" | "x" | "y">> = {
  offense: { role: "wideReceiver", letter: "W", x: 8, y: -5 },
  defense: { role: "linebacker", letter: "D", x: 0, y: 7 },
};

export function findPlayer(card: CardDrawing, slotId: string | undefined): CardPlayer | undefined {
  return card.players.find((player) => player.slotId === slotId);
}

/** Lines that have the player's color take his new one. An undefined `number` removes his number. */
export function updatePlayer<T extends CardDrawing>(
  card: T,
  slotId: string,
  { number, ...properties }: PlayerProperties,
): T {
  const player = findPlayer(card, slotId);
  if (!player) return card;
  const updatedPlayer = { ...player, ...properties, number };
  if (number === undefined) delete updatedPlayer.number;
  return {
    ...card,
    players: card.players.map((other) => (other === player ? updatedPlayer : other)),
    lines: card.lines.map((line) =>
      line.playerSlotId === slotId && line.color === player.color
        ? { ...line, color: properties.color }
        : line,
    ),
  };
}

/** Steps through none, left and right. */
export function cycleShade<T extends CardDrawing>(card: T, slotId: string): T {
  const players = card.players.map((player) =>
    player.slotId === slotId ? { ...player, shaded: NEXT_SHADES[player.shaded] } : player,
  );
  return { ...card, players };
}

/** Removes a player's lines and zones. */
export function clearAssignments<T extends CardDrawing>(card: T, slotId: string): T {
  return {
    ...card,
    lines: card.lines.filter((line) => line.playerSlotId !== slotId),
    zones: card.zones.filter((zone) => zone.playerSlotId !== slotId),
  };
}

/** Removes a player with his assignments. Lines that ran to him stay where they are. */
export function removePlayer<T extends CardDrawing>(card: T, slotId: string): T {
  const clearedCard = clearAssignments(card, slotId);
  return {
    ...clearedCard,
    players: card.players.filter((player) => player.slotId !== slotId),
    lines: clearedCard.lines.map((line) =>
      line.targetSlotId === slotId ? omitLineTarget(line) : line,
    ),
  };
}

export function canAddPlayer(card: CardDrawing, team: Team): boolean {
  return card.players.filter((player) => player.team === team).length < MAX_PLAYERS_PER_TEAM;
}

/** Steps from the player's position toward the far sideline until no marker is in the way. */
function findOpenPosition(card: CardDrawing, player: CardPlayer): Point {
  const step = player.x > 0 ? -MIN_PLAYER_DISTANCE : MIN_PLAYER_DISTANCE;
  const positions = Array.from({ length: card.players.length + 1 }, (_, index) =>
    snapPlayerPosition(player.team, { x: player.x + index * step, y: player.y }),
  );
  const isOpen = (position: Point): boolean =>
    card.players.every((other) => getDistance(other, position) >= MIN_PLAYER_DISTANCE);
  return positions.find(isOpen) ?? positions[0]!;
}

/** Changes nothing if the player's team is full or his slot is taken. */
export function addPlayer<T extends CardDrawing>(card: T, player: CardPlayer): T {
  if (!canAddPlayer(card, player.team) || findPlayer(card, player.slotId)) return card;
  return { ...card, players: [...card.players, { ...player, ...findOpenPosition(card, player) }] };
}

/** Creates a player who belongs to no formation or front, with a slot id that `card` lacks. */
export function createExtraPlayer(card: CardDrawing, team: Team): CardPlayer {
  let index = 1;
  while (findPlayer(card, `${team}-${index}`)) index += 1;
  const slotId = `${team}-${index}`;
  return { ...NEW_PLAYERS[team], slotId, team, color: PLAYER_COLORS.black, shaded: "none" };
}
