import * as fc from "fast-check";

import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { getOffense } from "@/test-support/defense-cards";

const playerEdit = fc.record({
  playerIndex: fc.nat(10),
  x: fc.integer({ min: -53, max: 53 }).map((steps) => steps / 2),
  y: fc.constantFrom(-1, -1, -2.5, -2.5, -5, -8),
  isRemoved: fc.nat(4).map((value) => value === 0),
});

/** A preset formation in which a coach has moved or removed up to ten players, linemen included. */
export const randomOffense = fc
  .tuple(
    fc.constantFrom(...PRESET_CATALOG.formations.map((formation) => formation.id)),
    fc.array(playerEdit, { maxLength: 10 }),
  )
  .map(([formationId, edits]) =>
    getOffense(formationId).flatMap((player, index) => {
      const edit = edits.find(({ playerIndex }) => playerIndex === index);
      if (!edit) return [player];
      return edit.isRemoved ? [] : [{ ...player, x: edit.x, y: edit.y }];
    }),
  );

export const randomFront = fc.constantFrom(...PRESET_CATALOG.fronts);
export const randomCoverage = fc.constantFrom(...PRESET_CATALOG.coverages);
