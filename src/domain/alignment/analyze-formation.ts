import { getOppositeDirection } from "@/src/domain/card/flip-card";
import type { Point } from "@/src/types/card.types";
import type { Direction, PlayerSlot } from "@/src/types/document.types";

type ReceiverAlignment = "tightEnd" | "wing" | "detached";

export type Receiver<Player extends PlayerSlot = PlayerSlot> = {
  player: Player;
  side: Direction;
  /** Counted from the sideline inward, starting at 1. */
  number: number;
  alignment: ReceiverAlignment;
  /** A detached receiver other than #1. */
  isSlot: boolean;
  /** False for a covered receiver: on the line, with a teammate on the line outside him. */
  isEligible: boolean;
};

export type FormationSide<Player extends PlayerSlot = PlayerSlot> = {
  direction: Direction;
  /** Multiplies a distance toward this side's sideline into an x offset. */
  sign: 1 | -1;
  /** Each list runs from the sideline inward. */
  receivers: Receiver<Player>[];
  slots: Receiver<Player>[];
  attached: Receiver<Player>[];
  detached: Receiver<Player>[];
  tightEnd?: Receiver<Player>;
  guardX: number;
  tackleX: number;
  /** The x of the outermost attached receiver, or of the tackle. */
  edgeX: number;
};

export type QuarterbackAlignment = "underCenter" | "pistol" | "shotgun";

export type FormationAnalysis<Player extends PlayerSlot = PlayerSlot> = {
  /** From left to right. */
  linemen: Player[];
  /** The x of the middle lineman, which is not the ball's x in an unbalanced line. */
  centerX: number;
  /** Takes the snap. A quarterback who is split out is a receiver if a back takes it instead. */
  quarterback?: Player;
  quarterbackAlignment: QuarterbackAlignment;
  /** Deepest first, without `quarterback`. */
  backs: Player[];
  /** The passing strength's receivers, then the other side's. */
  receivers: Receiver<Player>[];
  /** The receivers who are not covered, then the backs. */
  eligibles: Player[];
  left: FormationSide<Player>;
  right: FormationSide<Player>;
  passStrong: FormationSide<Player>;
  passWeak: FormationSide<Player>;
  runStrong: FormationSide<Player>;
  runWeak: FormationSide<Player>;
  /** Receiver counts with the passing strength first, such as "3x1". */
  family: string;
};

type InteriorLine = { centerX: number } & Record<Direction, { guardX: number; tackleX: number }>;

const STANDARD_LINE: InteriorLine = {
  centerX: 0,
  left: { guardX: -2, tackleX: -4 },
  right: { guardX: 2, tackleX: 4 },
};
const MAX_LINE_SPLIT = 3.5;
const MAX_ATTACHED_DISTANCE = 4;
const MIN_ON_LINE_Y = -1.5;
/** A player this deep is in the backfield, even if he is a little wider than the tackle. */
const DEEP_BACKFIELD_Y = -4.5;
const SHOTGUN_Y = -4;

export function isOnLine(point: Point): boolean {
  return point.y >= MIN_ON_LINE_Y;
}

export function isOffensiveLineman(player: PlayerSlot): boolean {
  return player.role === "center" || player.role === "guard" || player.role === "tackle";
}

export function getOffensivePlayers<Player extends PlayerSlot>(
  players: readonly Player[],
): Player[] {
  return players.filter((player) => !("team" in player) || player.team === "offense");
}

/** Follows the actual splits of five adjacent linemen. Any other line counts as standard. */
function locateInteriorLine(linemen: PlayerSlot[]): InteriorLine {
  const [leftTackle, leftGuard, center, rightGuard, rightTackle] = linemen;
  const hasWideSplit = linemen.some(
    (lineman, index) => lineman.x - (linemen[index - 1] ?? lineman).x > MAX_LINE_SPLIT,
  );
  if (!leftTackle || !leftGuard || !center || !rightGuard || !rightTackle) return STANDARD_LINE;
  if (hasWideSplit || Math.abs(center.x) > 2 * MAX_LINE_SPLIT) return STANDARD_LINE;
  return {
    centerX: center.x,
    left: { guardX: leftGuard.x, tackleX: leftTackle.x },
    right: { guardX: rightGuard.x, tackleX: rightTackle.x },
  };
}

function isInBackfield(player: PlayerSlot, line: InteriorLine): boolean {
  const margin = player.y <= DEEP_BACKFIELD_Y ? MAX_ATTACHED_DISTANCE : 0;
  return (
    (!isOnLine(player) || player.role === "quarterback") &&
    player.x >= line.left.tackleX - margin &&
    player.x <= line.right.tackleX + margin
  );
}

function analyzeSide<Player extends PlayerSlot>(
  direction: Direction,
  receiverPlayers: Player[],
  offense: Player[],
  line: InteriorLine,
): FormationSide<Player> {
  const sign = direction === "right" ? 1 : -1;
  const { guardX, tackleX } = line[direction];
  const lineEndWidth = Math.max(...offense.filter(isOnLine).map((player) => player.x * sign));
  const receivers = receiverPlayers
    .filter((player) => (player.x >= line.centerX ? "right" : "left") === direction)
    .sort((first, second) => (second.x - first.x) * sign || second.y - first.y)
    .map((player, index): Receiver<Player> => {
      const isDetached = (player.x - tackleX) * sign > MAX_ATTACHED_DISTANCE;
      const attachedAlignment = isOnLine(player) ? "tightEnd" : "wing";
      return {
        player,
        side: direction,
        number: index + 1,
        alignment: isDetached ? "detached" : attachedAlignment,
        isSlot: isDetached && index > 0,
        isEligible: !isOnLine(player) || player.x * sign >= lineEndWidth,
      };
    });
  const attached = receivers.filter((receiver) => receiver.alignment !== "detached");
  const outermostX = attached[0]?.player.x ?? tackleX;
  return {
    direction,
    sign,
    receivers,
    slots: receivers.filter((receiver) => receiver.isSlot),
    attached,
    detached: receivers.filter((receiver) => receiver.alignment === "detached"),
    tightEnd: attached.find((receiver) => receiver.alignment === "tightEnd"),
    guardX,
    tackleX,
    edgeX: (outermostX - tackleX) * sign > 0 ? outermostX : tackleX,
  };
}

function countTightEnds(side: FormationSide): number {
  return side.attached.filter((receiver) => receiver.alignment === "tightEnd").length;
}

function findStrengths(
  left: FormationSide,
  right: FormationSide,
): { pass: Direction; run: Direction } {
  const tightEndSurplus = countTightEnds(right) - countTightEnds(left);
  const passSurplus =
    right.receivers.length - left.receivers.length ||
    right.detached.length - left.detached.length ||
    tightEndSurplus;
  const runSurplus = right.attached.length - left.attached.length || tightEndSurplus || passSurplus;
  return { pass: passSurplus < 0 ? "left" : "right", run: runSurplus < 0 ? "left" : "right" };
}

function findQuarterback<Player extends PlayerSlot>(backfield: Player[]): Player | undefined {
  return (
    backfield.find((player) => player.role === "quarterback") ??
    [...backfield].sort(
      (first, second) => Math.abs(first.x) - Math.abs(second.x) || second.y - first.y,
    )[0]
  );
}

function getQuarterbackAlignment(
  quarterback: PlayerSlot | undefined,
  backs: PlayerSlot[],
): QuarterbackAlignment {
  if (!quarterback || quarterback.y > SHOTGUN_Y) return "underCenter";
  const hasBackBehind = backs.some(
    (back) => Math.abs(back.x - quarterback.x) <= 1 && back.y < quarterback.y,
  );
  return hasBackBehind ? "pistol" : "shotgun";
}

/** Reads any drawn offense by geometry and role. Defenders among `players` are ignored. */
export function analyzeFormation<Player extends PlayerSlot>(
  players: readonly Player[],
): FormationAnalysis<Player> {
  const offense = getOffensivePlayers(players);
  const linemen = offense.filter(isOffensiveLineman).sort((first, second) => first.x - second.x);
  const line = locateInteriorLine(linemen);
  const skillPlayers = offense.filter((player) => !isOffensiveLineman(player));
  const backfield = skillPlayers.filter((player) => isInBackfield(player, line));
  const quarterback =
    findQuarterback(backfield) ?? skillPlayers.find((player) => player.role === "quarterback");
  const receiverPlayers = skillPlayers.filter(
    (player) => player !== quarterback && !backfield.includes(player),
  );
  const backs = backfield
    .filter((player) => player !== quarterback)
    .sort((first, second) => first.y - second.y);
  const sides = {
    left: analyzeSide("left", receiverPlayers, offense, line),
    right: analyzeSide("right", receiverPlayers, offense, line),
  };
  const strengths = findStrengths(sides.left, sides.right);
  const passStrong = sides[strengths.pass];
  const passWeak = sides[getOppositeDirection(strengths.pass)];
  const receivers = [...passStrong.receivers, ...passWeak.receivers];
  return {
    linemen,
    centerX: line.centerX,
    quarterback,
    quarterbackAlignment: getQuarterbackAlignment(quarterback, backs),
    backs,
    receivers,
    eligibles: [
      ...receivers.filter((receiver) => receiver.isEligible).map((receiver) => receiver.player),
      ...backs,
    ],
    ...sides,
    passStrong,
    passWeak,
    runStrong: sides[strengths.run],
    runWeak: sides[getOppositeDirection(strengths.run)],
    family: `${passStrong.receivers.length}x${passWeak.receivers.length}`,
  };
}
