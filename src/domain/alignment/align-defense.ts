import { alignFront, getCustomFrontPlayers } from "@/src/domain/alignment/align-front";
import { applyCoverage } from "@/src/domain/alignment/apply-coverage";
import { drawDefenders } from "@/src/domain/alignment/assignment-lines";
import { placeCustomCoverage } from "@/src/domain/alignment/custom-coverage-placement";
import { toCardDefender, type FrontAlignment } from "@/src/domain/alignment/defender";
import { analyzeOpponent } from "@/src/domain/alignment/reference-formation";
import {
  isPresetCoverage,
  isPresetFront,
  type Coverage,
  type Front,
} from "@/src/domain/catalog/catalog";
import {
  COVER_0,
  COVER_3_SKY,
  COVER_4,
  type CoverageDefinition,
} from "@/src/domain/presets/coverages";
import type { Pressure } from "@/src/domain/presets/pressures";
import type { CardDrawing } from "@/src/types/card.types";
import type { PlayerSlot } from "@/src/types/document.types";

type DefenseRequest = {
  /** Unflipped, because customs are stored unflipped. Empty for a card without an offense. */
  offense: readonly PlayerSlot[];
  /** Selects the stored alignment of a custom front or coverage. */
  formationId?: string;
  front: Front;
  coverage?: Coverage;
  /** Brings its own coverage, which replaces `coverage`. */
  pressure?: Pressure;
  /** Draws each defender's rush, zone or man. A front without a coverage has none to draw. */
  hasAssignments: boolean;
};

/** The coverage whose alignment a front shows when none is called. */
function getBaseCoverage(front: FrontAlignment): CoverageDefinition {
  if (front.isGoalLine) return COVER_0;
  return front.isSafetyDown ? COVER_3_SKY : COVER_4;
}

function alignByRule(request: DefenseRequest, coverage?: CoverageDefinition): CardDrawing {
  const formation = analyzeOpponent(request.offense);
  const front = alignFront(formation, request.front, request.formationId);
  applyCoverage(formation, front, coverage ?? getBaseCoverage(front), request.pressure);
  if (request.hasAssignments && coverage) {
    return drawDefenders(formation, front.defenders, request.offense);
  }
  return { players: front.defenders.map(toCardDefender), lines: [], zones: [] };
}

function alignWithoutCoverage(request: DefenseRequest): CardDrawing {
  const { front, formationId } = request;
  if (isPresetFront(front)) return alignByRule(request);
  const players = getCustomFrontPlayers(front, formationId).map(toCardDefender);
  return { players, lines: [], zones: [] };
}

/** Returns the defenders, with their lines and zones. The offense is not part of the result. */
export function alignDefense(request: DefenseRequest): CardDrawing {
  const { offense, formationId, front, coverage, pressure } = request;
  if (pressure) return alignByRule(request, pressure.coverage);
  if (!coverage) return alignWithoutCoverage(request);
  if (isPresetCoverage(coverage)) return alignByRule(request, coverage);
  const frontPlayers = alignWithoutCoverage(request).players;
  const drawing = placeCustomCoverage({
    coverage,
    formationId,
    frontId: front.id,
    offense,
    frontPlayers,
  });
  return request.hasAssignments ? drawing : { players: drawing.players, lines: [], zones: [] };
}
