import type { FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import {
  drawDefenders,
  reassignOwner,
  retargetManLine,
} from "@/src/domain/alignment/assignment-lines";
import { isDefensiveLineman, toCardDefender, type Defender } from "@/src/domain/alignment/defender";
import { isManLine, redrawDefensiveLine } from "@/src/domain/alignment/defensive-assignments";
import { readDrawnFront } from "@/src/domain/alignment/drawn-front";
import { analyzeOpponent } from "@/src/domain/alignment/reference-formation";
import { assignRushGaps } from "@/src/domain/alignment/rush-gaps";
import { separateDefenders } from "@/src/domain/alignment/separate-defenders";
import { toCardPlayer } from "@/src/domain/card/card-player";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import type { CardDrawing } from "@/src/types/card.types";
import type {
  ActionLine,
  CardPlayer,
  CustomCoverage,
  PlayerSlot,
  Zone,
} from "@/src/types/document.types";
import { solveAssignment } from "@/src/utils/assignment.util";

type CustomCoverageRequest = {
  coverage: CustomCoverage;
  formationId?: string;
  frontId: string;
  offense: readonly PlayerSlot[];
  frontPlayers: CardPlayer[];
};

/** In square yards, like the distance that a substitute moves. */
const OTHER_SLOT_COST = 300;
const RUSHER_COST = 2000;
const LINEMAN_COST_PER_YARD = 100;

export function getCoverageKey(formationId = "", frontId = ""): string {
  return `${formationId}|${frontId}`;
}

/** A rusher covers only if nobody else is left, and a lineman takes the shallowest position. */
function getSubstitutionCost(stored: PlayerSlot, defender: Defender): number {
  if (stored.slotId === defender.slotId) return 0;
  return (
    getDistance(stored, defender) ** 2 +
    OTHER_SLOT_COST +
    (defender.isRushing ? RUSHER_COST : 0) +
    (isDefensiveLineman(defender) ? stored.y * LINEMAN_COST_PER_YARD : 0)
  );
}

/** Maps the slot id of each of `storedPlayers` to the defender who takes his position. */
function matchToFront(storedPlayers: PlayerSlot[], defenders: Defender[]): Map<string, CardPlayer> {
  const matchedPlayers = storedPlayers.slice(Math.max(0, storedPlayers.length - defenders.length));
  const defenderIndexes = solveAssignment(
    matchedPlayers.map((stored) =>
      defenders.map((defender) => getSubstitutionCost(stored, defender)),
    ),
  );
  return new Map(
    matchedPlayers.map((stored, index) => {
      const defender = defenders[defenderIndexes[index] ?? -1] ?? stored;
      const player =
        defender.slotId === stored.slotId ? stored : { ...defender, x: stored.x, y: stored.y };
      return [stored.slotId, toCardDefender(player)];
    }),
  );
}

/** Hands each line or zone to its owner's match. One whose owner has no match is dropped. */
function reassignToMatches<Item extends ActionLine | Zone>(
  items: Item[],
  matches: Map<string, CardPlayer>,
): Item[] {
  return items.flatMap((item) => {
    if (item.playerSlotId === undefined) return [item];
    const owner = matches.get(item.playerSlotId);
    return owner ? [reassignOwner(item, owner.slotId)] : [];
  });
}

/** Pairs the man defenders, who do not move, with the nearest eligibles of this formation. */
function rematchManLines(
  formation: FormationAnalysis,
  lines: ActionLine[],
  players: PlayerSlot[],
): ActionLine[] {
  const owners = players.filter(({ slotId }) =>
    lines.some((line) => line.playerSlotId === slotId && isManLine(line)),
  );
  const targets = formation.eligibles.slice(0, owners.length);
  const ownerIndexes = solveAssignment(
    targets.map((target) => owners.map((owner) => (owner.x - target.x) ** 2)),
  );
  return lines.flatMap((line) => {
    const ownerIndex = owners.findIndex((owner) => owner.slotId === line.playerSlotId);
    const owner = owners[ownerIndex];
    if (!owner || !isManLine(line)) return [line];
    const target = targets[ownerIndexes.indexOf(ownerIndex)];
    return target ? [retargetManLine({ formation, players }, line, owner, target)] : [];
  });
}

/** The players of the front whom `defaultAlignment` does not place are its rushers. */
function placeDefaultAlignment(request: CustomCoverageRequest): CardDrawing {
  const { coverage, offense, frontPlayers } = request;
  const formation = analyzeOpponent(offense);
  const { defenders } = readDrawnFront(formation, frontPlayers, true);
  const matches = matchToFront(coverage.defaultAlignment, defenders);
  const coveragePlayers = [...matches.values()];
  const rushers = defenders
    .filter(({ slotId }) => !coveragePlayers.some((player) => player.slotId === slotId))
    .map((defender) => ({ ...defender, isRushing: true }));
  separateDefenders(rushers, coveragePlayers);
  assignRushGaps(formation, rushers);
  const otherPlayers = [...offense, ...coveragePlayers];
  const rush = drawDefenders(formation, rushers, otherPlayers);
  const lines = reassignToMatches(coverage.lines, matches);
  return {
    players: [...rush.players, ...coveragePlayers],
    lines: [...rush.lines, ...rematchManLines(formation, lines, [...otherPlayers, ...rushers])],
    zones: reassignToMatches(coverage.zones, matches),
  };
}

/** The coach may have moved or removed receivers on this card since the line was stored. */
function followTarget(line: ActionLine, players: CardPlayer[]): ActionLine {
  if (!isManLine(line)) return line;
  const { targetSlotId, ...untargetedLine } = line;
  const hasTarget = players.some((player) => player.slotId === targetSlotId);
  return redrawDefensiveLine(line, players) ?? (hasTarget ? line : untargetedLine);
}

/** The alignment stored for this formation and front, else `defaultAlignment`. */
export function placeCustomCoverage(request: CustomCoverageRequest): CardDrawing {
  const { coverage, offense } = request;
  const key = getCoverageKey(request.formationId, request.frontId);
  const defenders = coverage.alignments[key]?.map(toCardDefender);
  if (!defenders) return placeDefaultAlignment(request);
  const { lines = [], zones = [] } = coverage.assignments[key] ?? {};
  const players = [...offense.map((player) => toCardPlayer(player, "offense")), ...defenders];
  return { players: defenders, lines: lines.map((line) => followTarget(line, players)), zones };
}
