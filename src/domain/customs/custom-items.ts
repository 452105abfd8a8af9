import { getCoverageKey } from "@/src/domain/alignment/custom-coverage-placement";
import { isDefensiveLineman } from "@/src/domain/alignment/defender";
import { readDrawnFront } from "@/src/domain/alignment/drawn-front";
import { analyzeOpponent } from "@/src/domain/alignment/reference-formation";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { splitCard, type CardSides, type DefenseDrawing } from "@/src/domain/customs/card-sides";
import { fillAlignments, isWithinAlignmentLimits } from "@/src/domain/customs/custom-alignments";
import type {
  CoverageContent,
  CustomContent,
  CustomKind,
  FormationContent,
  FrontContent,
  SourceCard,
} from "@/src/domain/customs/custom.types";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import { DEFENSIVE_PERSONNELS, OFFENSIVE_PERSONNELS } from "@/src/domain/presets/personnels";
import type { PlayerRole } from "@/src/types/card.types";
import type { PlayerSlot } from "@/src/types/document.types";

type CustomRequest = {
  card: SourceCard;
  name: string;
  catalog: Catalog;
  /** Derives a front's or coverage's alignment for every formation of `catalog` from the card. */
  fillsAllFormations?: boolean;
};

/** Why `card` cannot be saved as a custom of `kind`, in the coach's words. */
export function findSaveProblem(kind: CustomKind, card: SourceCard): string | undefined {
  if (card.side === "special") return `A special-teams card can't be saved as a ${kind}.`;
  const team = kind === "formation" ? "offense" : "defense";
  if (card.players.some((player) => player.team === team)) return undefined;
  return kind === "formation"
    ? "Add a formation to this card first."
    : "Add a front to this card first.";
}

function countRole(players: PlayerSlot[], role: PlayerRole): number {
  return players.filter((player) => player.role === role).length;
}

function findOffensivePersonnelId(players: PlayerSlot[]): string {
  const nearest = findLowestCost(
    OFFENSIVE_PERSONNELS,
    ({ runningBacks, tightEnds }) =>
      Math.abs(runningBacks.length - countRole(players, "runningBack")) +
      Math.abs(tightEnds.length - countRole(players, "tightEnd")),
  );
  return nearest?.id ?? "";
}

function findDefensivePersonnelId(players: PlayerSlot[]): string {
  const nearest = findLowestCost(
    DEFENSIVE_PERSONNELS,
    ({ linemanCount, linebackerCount }) =>
      Math.abs(linemanCount - countRole(players, "defensiveLineman")) +
      Math.abs(linebackerCount - countRole(players, "linebacker")),
  );
  return nearest?.id ?? "";
}

/** Leaves out the four rushers unless they cover, since each front brings its own. */
function selectCoveragePlayers({ offense, defense }: CardSides): DefenseDrawing {
  const { players, lines, zones } = defense;
  const isCovering = ({ slotId }: PlayerSlot): boolean =>
    zones.some((zone) => zone.playerSlotId === slotId) ||
    lines.some((line) => line.playerSlotId === slotId && line.kind === "coverage");
  const rusherIds = new Set<string | undefined>(
    readDrawnFront(analyzeOpponent(offense), players, true)
      .defenders.filter(
        (player) => (player.isRushing || isDefensiveLineman(player)) && !isCovering(player),
      )
      .map((player) => player.slotId),
  );
  return {
    players: players.filter((player) => !rusherIds.has(player.slotId)),
    lines: lines.filter((line) => !rusherIds.has(line.playerSlotId)),
    zones,
  };
}

function getFormationFields(card: SourceCard): Pick<FormationContent, "players" | "personnelId"> {
  const players = splitCard(card).offense;
  return { players, personnelId: findOffensivePersonnelId(players) };
}

function getCoverageDefaults(
  card: SourceCard,
): Pick<CoverageContent, "defaultAlignment" | "lines" | "zones"> {
  const { players, lines, zones } = selectCoveragePlayers(splitCard(card));
  return { defaultAlignment: players, lines, zones };
}

function getFrontUpdate(front: FrontContent, card: SourceCard): Partial<FrontContent> {
  const { players } = splitCard(card).defense;
  if (card.formationId === undefined) return { defaultAlignment: players };
  return { alignmentsByFormation: { ...front.alignmentsByFormation, [card.formationId]: players } };
}

function getCoverageUpdate(coverage: CoverageContent, card: SourceCard): Partial<CoverageContent> {
  const { players, lines, zones } = splitCard(card).defense;
  if (card.formationId === undefined) return getCoverageDefaults(card);
  const key = getCoverageKey(card.formationId, card.frontId);
  return {
    alignments: { ...coverage.alignments, [key]: players },
    assignments: { ...coverage.assignments, [key]: { lines, zones } },
  };
}

/**
 * Saves `card` onto an existing custom. A formation takes its players. A front or coverage takes
 * its alignment for the card's formation, or its default alignment if the card has no formation.
 * Throws a RangeError if the result would be too large to sync.
 */
export function updateCustom<Custom extends CustomContent>(
  custom: Custom,
  card: SourceCard,
): Custom {
  if (custom.kind === "formation") return { ...custom, ...getFormationFields(card) };
  const update =
    custom.kind === "front" ? getFrontUpdate(custom, card) : getCoverageUpdate(custom, card);
  const updated = { ...custom, ...update };
  if (!isWithinAlignmentLimits(updated)) {
    throw new RangeError(`This ${custom.kind} is full. Remove one of its alignments first.`);
  }
  return updated;
}

function createDefensiveCustom(
  kind: "front" | "coverage",
  name: string,
  card: SourceCard,
): FrontContent | CoverageContent {
  const { defense } = splitCard(card);
  if (kind === "coverage") {
    const defaults = getCoverageDefaults(card);
    return { kind, name, ...defaults, alignments: {}, assignments: {}, isCustom: true };
  }
  return {
    kind,
    name,
    personnelId: findDefensivePersonnelId(defense.players),
    defaultAlignment: defense.players,
    alignmentsByFormation: {},
    isCustom: true,
  };
}

export function createCustom(kind: CustomKind, request: CustomRequest): CustomContent {
  const { card, catalog, fillsAllFormations } = request;
  const name = request.name.trim();
  if (kind === "formation") return { kind, name, ...getFormationFields(card), isCustom: true };
  const custom = updateCustom(createDefensiveCustom(kind, name, card), card);
  return fillsAllFormations ? fillAlignments(custom, card, catalog) : custom;
}
