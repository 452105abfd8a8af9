import {
  analyzeFormation,
  isOnLine,
  type FormationAnalysis,
  type FormationSide,
} from "@/src/domain/alignment/analyze-formation";
import { getDistance, snapToGrid } from "@/src/domain/geometry/geometry.util";
import type { Point } from "@/src/types/card.types";
import type { PlayerSlot } from "@/src/types/document.types";

type Move = [player: PlayerSlot, position: Point];

/** Returns undefined when the formation lacks the players that the modifier moves. */
type ListMoves = (formation: FormationAnalysis) => Move[] | undefined;

const ON_LINE_Y = -1;
const OFF_LINE_Y = -2.5;
const MIN_SPACING = 1.5;
const TIGHT_SPLIT = 2.5;
/** The narrowest split from the tackle at which a receiver still counts as detached. */
const MIN_DETACHED_SPLIT = 4.5;
const WIDE_X = 23;

function listPlayers(receivers: FormationSide["receivers"]): PlayerSlot[] {
  return receivers.map(({ player }) => player);
}

/** The position `split` yards outside the tackle of `side`. */
function getSplitPosition(side: FormationSide, split: number, y: number): Point {
  return { x: side.tackleX + split * side.sign, y };
}

function listMovesOfBothSides(
  { left, right }: FormationAnalysis,
  listSideMoves: (side: FormationSide) => Move[],
): Move[] | undefined {
  const moves = [left, right].flatMap(listSideMoves);
  return moves.length > 0 ? moves : undefined;
}

/** Closes each split to `TIGHT_SPLIT` at most, so that a stack or a bunch keeps its shape. */
function tightenSide(side: FormationSide): Move[] {
  const minWidth = Math.abs(side.tackleX) + MIN_DETACHED_SPLIT;
  let oldWidth = Math.abs(side.edgeX);
  let newWidth = oldWidth;
  return listPlayers(side.detached)
    .reverse()
    .map((player) => {
      const split = Math.min(Math.abs(player.x) - oldWidth, TIGHT_SPLIT);
      newWidth = Math.max(newWidth + split, minWidth);
      oldWidth = Math.abs(player.x);
      return [player, { x: newWidth * side.sign, y: player.y }];
    });
}

function widenSide(side: FormationSide): Move[] {
  const players = listPlayers(side.detached);
  const offset = Math.max(0, WIDE_X - Math.abs(players[0]?.x ?? 0)) * side.sign;
  return players.map((player) => [player, { x: player.x + offset, y: player.y }]);
}

/** The receiver on the line is the point. A fourth receiver stands behind him. */
function bunchReceivers({ passStrong }: FormationAnalysis): Move[] | undefined {
  const players = listPlayers(passStrong.receivers);
  const [point, secondOnLine] = players.filter(isOnLine);
  const offLinePlayers = players.filter((player) => !isOnLine(player));
  if (!point || secondOnLine || players.length < 3 || players.length > 4) return undefined;
  const positions = [
    getSplitPosition(passStrong, 8, OFF_LINE_Y),
    getSplitPosition(passStrong, 5, OFF_LINE_Y),
    getSplitPosition(passStrong, 6.5, -4),
  ];
  return [
    [point, getSplitPosition(passStrong, 6.5, ON_LINE_Y)],
    ...offLinePlayers.map((player, index): Move => [player, positions[index]!]),
  ];
}

function stackSide(side: FormationSide): Move[] {
  const pair = listPlayers(side.detached).slice(0, 2);
  const [front, back] = pair.sort((first, second) => second.y - first.y);
  if (!front || !back || isOnLine(back)) return [];
  const x = snapToGrid((front.x + back.x) / 2);
  return [
    [front, { x, y: front.y }],
    [back, { x, y: front.y - 2 }],
  ];
}

/** The tight end steps off and the widest receiver on. Without a tight end, Y comes in to the wing. */
function moveTightEndOff({ runStrong, receivers }: FormationAnalysis): Move[] | undefined {
  const wingPosition = getSplitPosition(runStrong, 1.5, OFF_LINE_Y);
  const tightEnd = runStrong.tightEnd?.player;
  if (!tightEnd) {
    const slot = receivers.find(({ player, side }) => {
      return player.slotId === "Y" && side === runStrong.direction && !isOnLine(player);
    });
    return slot && [[slot.player, wingPosition]];
  }
  const flanker = listPlayers(runStrong.receivers).find((player) => !isOnLine(player));
  if (!flanker) return undefined;
  return [
    [tightEnd, wingPosition],
    [flanker, { x: flanker.x, y: ON_LINE_Y }],
  ];
}

function flexTightEnd({ runStrong }: FormationAnalysis): Move[] | undefined {
  const tightEnd = runStrong.tightEnd?.player;
  return tightEnd && [[tightEnd, getSplitPosition(runStrong, 5.5, ON_LINE_Y)]];
}

/** `backPositions[n - 1]` aligns `n` backs. Backs take them deepest first, then from left to right. */
function createBackfield(
  alignment: FormationAnalysis["quarterbackAlignment"],
  quarterbackY: number,
  backPositions: [x: number, y: number][][],
): ListMoves {
  return ({ quarterback, quarterbackAlignment, backs }) => {
    if (quarterbackAlignment === alignment) return [];
    const positions = backs.length === 0 ? [] : backPositions[backs.length - 1];
    if (!quarterback || !positions || (alignment === "pistol" && backs.length === 0)) {
      return undefined;
    }
    const orderedBacks = [...backs].sort(
      (first, second) => first.y - second.y || first.x - second.x,
    );
    // A fullback who is offset to the left, as in Weak I, stays on the left.
    const isLeadOnLeft = backs.length === 2 && orderedBacks[1]!.x < orderedBacks[0]!.x;
    return [
      [quarterback, { x: 0, y: quarterbackY }],
      ...positions.map(([x, y], index): Move => [
        orderedBacks[index]!,
        { x: isLeadOnLeft ? 0 - x : x, y },
      ]),
    ];
  };
}

// prettier-ignore
const BACKFIELDS = {
  gun: createBackfield("shotgun", -5, [[[-2, -5]], [[-2, -5], [2, -5]], [[-2, -5], [2, -5], [3.5, -3]]]),
  pistol: createBackfield("pistol", -4.5, [[[0, -7.5]], [[0, -7.5], [3, -4.5]], [[0, -7.5], [-3, -4.5], [3, -4.5]]]),
  under: createBackfield("underCenter", -2.5, [[[0, -7]], [[0, -7], [0, -4.5]], [[0, -7], [0, -4.5], [3, -4.5]]]),
};

/** In the order of application, so that the order of a call's words changes nothing. */
export const FORMATION_MODIFIERS: Record<string, { name: string; listMoves: ListMoves }> = {
  gun: { name: "Gun", listMoves: BACKFIELDS.gun },
  pistol: { name: "Pistol", listMoves: BACKFIELDS.pistol },
  under: { name: "Under", listMoves: BACKFIELDS.under },
  off: { name: "Off", listMoves: moveTightEndOff },
  flex: { name: "Flex", listMoves: flexTightEnd },
  bunch: { name: "Bunch", listMoves: bunchReceivers },
  stack: { name: "Stack", listMoves: (formation) => listMovesOfBothSides(formation, stackSide) },
  tight: { name: "Tight", listMoves: (formation) => listMovesOfBothSides(formation, tightenSide) },
  wide: { name: "Wide", listMoves: (formation) => listMovesOfBothSides(formation, widenSide) },
};

/** Of the modifiers in one group, a call can have only one. */
export const EXCLUSIVE_MODIFIER_GROUPS = [
  ["gun", "pistol", "under"],
  ["off", "flex"],
  ["bunch", "stack"],
  ["tight", "wide"],
];

/**
 * Returns `players` itself when the formation already is as `modifierId` says, and undefined when
 * the modifier does not fit it.
 */
export function applyModifier<Player extends PlayerSlot>(
  players: Player[],
  modifierId: string,
): Player[] | undefined {
  const moves = FORMATION_MODIFIERS[modifierId]?.listMoves(analyzeFormation(players));
  if (!moves) return undefined;
  if (moves.every(([player, position]) => getDistance(player, position) === 0)) return players;
  const positions = new Map(moves);
  const movedPlayers = players.map((player) => ({ ...player, ...positions.get(player) }));
  const hasOverlap = movedPlayers.some(
    (player, index) =>
      positions.has(players[index]!) &&
      movedPlayers.some((other) => other !== player && getDistance(player, other) < MIN_SPACING),
  );
  return hasOverlap ? undefined : movedPlayers;
}

/** Steps `player` off the line and a receiver of his side onto it, so that he may go in motion. */
export function stepOffLine<Player extends PlayerSlot>(
  players: Player[],
  player: Player,
): Player[] | undefined {
  const side = analyzeFormation(players)[player.x < 0 ? "left" : "right"];
  const teammate = listPlayers(side.receivers).find((other) => !isOnLine(other));
  if (!teammate) return undefined;
  return players.map((other) => {
    if (other === player) return { ...other, y: teammate.y };
    return other === teammate ? { ...other, y: player.y } : other;
  });
}
