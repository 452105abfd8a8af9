import {
  analyzeFormation,
  getOffensivePlayers,
  type FormationAnalysis,
} from "@/src/domain/alignment/analyze-formation";
import { PRESET_FORMATIONS } from "@/src/domain/presets/formations";
import type { PlayerSlot } from "@/src/types/document.types";

/** A defense that is drawn without an offense aligns as it would against this formation. */
const REFERENCE_FORMATION_ID = "i-pro";

const REFERENCE_PLAYERS = PRESET_FORMATIONS.filter(
  (formation) => formation.id === REFERENCE_FORMATION_ID,
).flatMap((formation) => formation.players);

/** Analyzes the offense among `players`, or the reference formation if there is none. */
export function analyzeOpponent(players: readonly PlayerSlot[]): FormationAnalysis {
  const offense = getOffensivePlayers(players);
  return analyzeFormation(offense.length > 0 ? offense : REFERENCE_PLAYERS);
}
