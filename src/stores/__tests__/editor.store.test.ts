import { removePlayer } from "@/src/domain/card/edit-player";
import { flipCard } from "@/src/domain/card/flip-card";
import { setMenuLine } from "@/src/domain/plays/menu-lines";
import { createEditorStore, hasUnsavedChanges } from "@/src/stores/editor.store";
import { createLineupCard } from "@/test-support/editor-cards";

function openCard(card = createLineupCard()) {
  const store = createEditorStore({ card, savedCard: card });
  return { ...store.getState(), getState: store.getState };
}

it("has nothing to save once every edit is undone", () => {
  const { card, commitEdit, undo, getState } = openCard();
  commitEdit(flipCard(card));
  undo();
  expect(hasUnsavedChanges(getState())).toBe(false);
});

it("adds no undo step for an edit that changes nothing", () => {
  const { card, commitEdit, getState } = openCard();
  commitEdit({ ...card });
  expect(getState().undoStack).toEqual([]);
});

it("forgets the redo steps at a new edit", () => {
  const { card, commitEdit, undo, getState } = openCard();
  commitEdit(flipCard(card));
  undo();
  commitEdit({ ...card, notes: "Hot" });
  expect(getState().redoStack).toEqual([]);
});

it("drops the selection when its item is gone", () => {
  const { card, commitEdit, selectTarget, getState } = openCard();
  selectTarget({ type: "player", id: "X" });
  commitEdit(removePlayer(card, "X"));
  expect(getState().selection).toBeNull();
});

it("closes the sheet of a player whom a version from another device lacks", () => {
  const { card, loadSavedCard, selectTarget, showSheet, getState } = openCard();
  selectTarget({ type: "player", id: "X" });
  showSheet("player");
  loadSavedCard(removePlayer(card, "X"), "2026-09-02T12:00:00.000Z");
  expect(getState().openSheet).toBeNull();
});

it("undoes a restored draft back to the saved card", () => {
  const savedCard = createLineupCard();
  const store = createEditorStore({ card: flipCard(savedCard), savedCard });
  store.getState().undo();
  expect(store.getState().card).toBe(savedCard);
});

describe("a card that needs drawing", () => {
  const undrawnCard = createLineupCard({}, { needsDrawing: true });

  it("stops needing it when the coach draws", () => {
    const { commitEdit, getState } = openCard(undrawnCard);
    commitEdit(setMenuLine(undrawnCard, "X", "route:slant"));
    expect(getState().card.needsDrawing).toBe(false);
  });

  it("still needs it after a flip", () => {
    const { commitEdit, getState } = openCard(undrawnCard);
    commitEdit(flipCard(undrawnCard));
    expect(getState().card.needsDrawing).toBe(true);
  });
});
