import { MAX_PLAYERS_PER_TEAM } from "@/src/constants/field.constants";
import {
  analyzeFormation,
  getOffensivePlayers,
  isOffensiveLineman,
  isOnLine,
} from "@/src/domain/alignment/analyze-formation";
import type { ActionLine, PlayerSlot } from "@/src/types/document.types";

type FormationProblem = {
  /** False for what draws no flag but is usually a mistake, such as a covered receiver. */
  isIllegal: boolean;
  message: string;
};

const MAX_BACKFIELD_COUNT = 4;
const MAX_SNAPPER_OFFSET = 0.5;

function findAlignmentFouls(offense: PlayerSlot[]): string[] {
  const backfieldCount = offense.filter((player) => !isOnLine(player)).length;
  const hasSnapper = offense.some(
    (player) => isOnLine(player) && Math.abs(player.x) <= MAX_SNAPPER_OFFSET,
  );
  const messages: string[] = [];
  if (backfieldCount > MAX_BACKFIELD_COUNT) {
    messages.push(`Illegal formation: ${backfieldCount} in the backfield. Only 4 are allowed.`);
  }
  if (!hasSnapper) messages.push("Illegal formation: nobody is over the ball to snap it.");
  for (const player of offense) {
    if (isOffensiveLineman(player) && !isOnLine(player)) {
      messages.push(`Illegal formation: lineman ${player.letter} is off the line.`);
    }
    if (player.y >= 0 && player.role !== "center") {
      messages.push(`Offside: ${player.letter} is in the neutral zone.`);
    }
  }
  return messages;
}

function findMotionFouls(offense: PlayerSlot[], lines: readonly ActionLine[]): string[] {
  const movingPlayers = offense.filter((player) =>
    lines.some((line) => line.kind === "motion" && line.playerSlotId === player.slotId),
  );
  const messages = movingPlayers
    .filter(isOnLine)
    .map((player) => `Illegal motion: ${player.letter} starts on the line.`);
  if (movingPlayers.length > 1) {
    messages.push(
      `Illegal motion: ${movingPlayers.length} men moving. Only one may move at the snap.`,
    );
  }
  return messages;
}

function findOversights(offense: PlayerSlot[]): string[] {
  const messages = analyzeFormation(offense)
    .receivers.filter((receiver) => !receiver.isEligible)
    .map(({ player }) => `${player.letter} is covered up and can't go out for a pass.`);
  if (offense.length < MAX_PLAYERS_PER_TEAM) messages.push(`Only ${offense.length} on offense.`);
  return messages;
}

/** Lists what is wrong with a scrimmage formation, fouls first. Empty without an offense. */
export function findFormationProblems(
  players: readonly PlayerSlot[],
  lines: readonly ActionLine[] = [],
): FormationProblem[] {
  const offense = getOffensivePlayers(players);
  if (offense.length === 0) return [];
  const fouls = [...findAlignmentFouls(offense), ...findMotionFouls(offense, lines)];
  return [
    ...fouls.map((message) => ({ isIllegal: true, message })),
    ...findOversights(offense).map((message) => ({ isIllegal: false, message })),
  ];
}
