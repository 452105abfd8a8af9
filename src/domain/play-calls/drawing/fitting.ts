import { analyzeFormation, type FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import { getOppositeDirection } from "@/src/domain/card/flip-card";
import { mirrorPoint } from "@/src/domain/geometry/geometry.util";
import type { CalledSide, CallFindings, CallLayout } from "@/src/domain/play-calls/call.types";
import type { CardPlayer, Direction } from "@/src/types/document.types";

/** A layout while it is being filled in. */
export type Fitting = CallFindings & {
  layout: CallLayout;
  flipped: boolean;
  formationName: string;
};

/** Analyzes the offense with `side` on the right, as a concept's needs expect. */
export function analyzeToward({ layout }: Fitting, side: Direction): FormationAnalysis<CardPlayer> {
  return analyzeFormation(side === "right" ? layout.offense : layout.offense.map(mirrorPoint));
}

export function resolveSide(fitting: Fitting, side: CalledSide | undefined): Direction | undefined {
  if (side !== "strong" && side !== "weak") return side;
  const listedSide = fitting.flipped ? "left" : "right";
  const isListedSideStrong = analyzeToward(fitting, listedSide).runStrong.direction === "right";
  return isListedSideStrong === (side === "strong") ? listedSide : getOppositeDirection(listedSide);
}

export function findPlayerByLetter({ layout }: Fitting, letter: string): CardPlayer | undefined {
  return layout.offense.find((player) => player.letter.toUpperCase() === letter);
}
