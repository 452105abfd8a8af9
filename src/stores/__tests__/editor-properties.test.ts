import * as fc from "fast-check";

import { flipCard } from "@/src/domain/card/flip-card";
import { getSnapPosition } from "@/src/domain/plays/menu-lines";
import { validateDocument } from "@/src/services/storage/document-validation";
import { createEditorStore } from "@/src/stores/editor.store";
import type { CardContent } from "@/src/types/card.types";
import { createTestCard } from "@/test-support/drawing-fixtures";
import {
  applyRandomEdit,
  buildStartCard,
  editsArbitrary,
  presetArbitrary,
} from "@/test-support/editor-arbitraries";

const PARAMETERS = { seed: 4, numRuns: 60 };

function assertAfterEdits(check: (card: CardContent) => void) {
  const property = fc.property(presetArbitrary, editsArbitrary, (preset, edits) =>
    check(edits.reduce(applyRandomEdit, buildStartCard(preset))),
  );
  fc.assert(property, PARAMETERS);
}

it("leaves a card that the API accepts", () => {
  assertAfterEdits((card) => expect(() => validateDocument(createTestCard(card))).not.toThrow());
});

it("keeps every player on the grid, in bounds and on his side of the ball", () => {
  assertAfterEdits(({ players }) => {
    const misplacedPlayers = players.filter(
      ({ x, y, team }) =>
        x % 0.5 !== 0 ||
        y % 0.5 !== 0 ||
        Math.abs(x) > 26.5 ||
        (team === "offense" ? y > 0 : y < 0),
    );
    expect(misplacedPlayers).toEqual([]);
  });
});

it("keeps every line in bounds", () => {
  assertAfterEdits(({ lines }) => {
    expect(lines.filter((line) => line.points.some(({ x }) => Math.abs(x) > 26.5))).toEqual([]);
  });
});

it("keeps line ids unique", () => {
  assertAfterEdits(({ lines }) =>
    expect(new Set(lines.map(({ id }) => id)).size).toBe(lines.length),
  );
});

it("leaves no line or zone that names a missing player", () => {
  assertAfterEdits(({ players, lines, zones }) => {
    const knownIds = [undefined, ...players.map(({ slotId }) => slotId)];
    const namedIds = [...lines, ...zones].map((item) => item.playerSlotId);
    const targetIds = lines.map((line) => line.targetSlotId);
    expect([...namedIds, ...targetIds].filter((id) => !knownIds.includes(id))).toEqual([]);
  });
});

it("starts every player's line on him or at the end of his motion", () => {
  assertAfterEdits(({ players, lines }) => {
    const detachedLines = lines.filter((line) => {
      const player = players.find(({ slotId }) => slotId === line.playerSlotId);
      if (!player || line.purpose === "ballFlight") return false;
      const start = line.kind === "motion" ? player : getSnapPosition(lines, player);
      return Math.hypot(start.x - line.points[0]!.x, start.y - line.points[0]!.y) > 0.02;
    });
    expect(detachedLines).toEqual([]);
  });
});

it("restores the card exactly when it is flipped twice", () => {
  assertAfterEdits((card) => expect(flipCard(flipCard(card))).toEqual(card));
});

it("restores the original when every edit is undone, and the result when all are redone", () => {
  const property = fc.property(presetArbitrary, editsArbitrary, (preset, edits) => {
    const store = createEditorStore({ card: buildStartCard(preset), savedCard: null });
    const { commitEdit, undo, redo } = store.getState();
    edits.forEach((edit) => commitEdit(applyRandomEdit(store.getState().card, edit)));
    const editedCard = store.getState().card;

    edits.forEach(undo);
    expect(store.getState().card).toEqual(buildStartCard(preset));
    edits.forEach(redo);
    expect(store.getState().card).toBe(editedCard);
  });
  fc.assert(property, PARAMETERS);
});
