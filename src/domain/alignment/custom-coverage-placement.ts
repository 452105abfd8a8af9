import { drawDefenders } from "@/src/domain/alignment/assignment-lines";
import { isDefensiveLineman, toCardDefender, type Defender } from "@/src/domain/alignment/defender";
import { isManLine, redrawDefensiveLine } from "@/src/domain/alignment/defensive-assignments";
import { analyzeOpponent } from "@/src/domain/alignment/reference-formation";
import { assignRushGaps } from "@/src/domain/alignment/rush-gaps";
import { separateDefenders } from "@/src/domain/alignment/separate-defenders";
import { toCardPlayer } from "@/src/domain/card/card-player";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import type { CardDrawing } from "@/src/types/card.types";
import type {
  ActionLine,
  CardPlayer,
  CustomCoverage,
  PlayerSlot,
} from "@/src/types/document.types";

export type CustomCoverageRequest = {
  coverage: CustomCoverage;
  formationId?: string;
  frontId: string;
  offense: readonly PlayerSlot[];
  frontPlayers: CardPlayer[];
};

export function getCoverageKey(formationId = "", frontId = ""): string {
  return `${formationId}|${frontId}`;
}

/** Maps the slot id of each of `storedPlayers` to the player of the front who takes his place. */
function matchToFront(
  storedPlayers: PlayerSlot[],
  frontPlayers: CardPlayer[],
): Map<string, CardPlayer> {
  const matches = new Map<string, CardPlayer>();
  for (const stored of storedPlayers) {
    const samePlayer = frontPlayers.find((player) => player.slotId === stored.slotId);
    if (samePlayer) matches.set(stored.slotId, toCardDefender(stored));
  }
  let substitutes = frontPlayers.filter((player) => !matches.has(player.slotId));
  for (const stored of storedPlayers.filter(({ slotId }) => !matches.has(slotId))) {
    const substitute = findLowestCost(
      substitutes.filter((player) => !isDefensiveLineman(player)),
      (player) => getDistance(player, stored),
    );
    if (!substitute) break;
    matches.set(stored.slotId, { ...substitute, x: stored.x, y: stored.y });
    substitutes = substitutes.filter((player) => player !== substitute);
  }
  return matches;
}

/** Hands each line or zone to its owner's match. One whose owner has no match is dropped. */
function reassign<Item extends { playerSlotId?: string }>(
  items: Item[],
  matches: Map<string, CardPlayer>,
): Item[] {
  return items.flatMap((item) => {
    if (item.playerSlotId === undefined) return [item];
    const owner = matches.get(item.playerSlotId);
    return owner ? [{ ...item, playerSlotId: owner.slotId }] : [];
  });
}

/** Follows the receivers of this card; a line never names a player who is not on it. */
function followTarget(line: ActionLine, players: CardPlayer[]): ActionLine {
  const { targetSlotId, ...untargetedLine } = line;
  if (!isManLine(line)) return line;
  const hasTarget = players.some((player) => player.slotId === targetSlotId);
  return redrawDefensiveLine(line, players) ?? (hasTarget ? line : untargetedLine);
}

/** The players of the front whom `defaultAlignment` does not place are its rushers. */
function placeDefaultAlignment(request: CustomCoverageRequest): CardDrawing {
  const { coverage, offense, frontPlayers } = request;
  const matches = matchToFront(coverage.defaultAlignment, frontPlayers);
  const coveragePlayers = [...matches.values()];
  const rushers = frontPlayers
    .filter(({ slotId }) => !coveragePlayers.some((player) => player.slotId === slotId))
    .map((player): Defender => ({ ...player, unit: "rusher", isRushing: true }));
  separateDefenders([...coveragePlayers, ...rushers]);
  const formation = analyzeOpponent(offense);
  assignRushGaps(formation, rushers);
  const rush = drawDefenders(formation, rushers, [...offense, ...coveragePlayers]);
  return {
    players: [...rush.players, ...coveragePlayers],
    lines: [...rush.lines, ...reassign(coverage.lines, matches)],
    zones: reassign(coverage.zones, matches),
  };
}

/** The alignment stored for this formation and front, else `defaultAlignment`. */
export function placeCustomCoverage(request: CustomCoverageRequest): CardDrawing {
  const { coverage, offense } = request;
  const key = getCoverageKey(request.formationId, request.frontId);
  const storedPlayers = coverage.alignments[key]?.map(toCardDefender);
  const drawing = storedPlayers
    ? { players: storedPlayers, lines: [], zones: [], ...coverage.assignments[key] }
    : placeDefaultAlignment(request);
  const players = [...offense.map((player) => toCardPlayer(player, "offense")), ...drawing.players];
  return { ...drawing, lines: drawing.lines.map((line) => followTarget(line, players)) };
}
