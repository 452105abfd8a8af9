import { createStore, type StoreApi } from "zustand";

import { MAX_UNDO_STEP_COUNT } from "@/src/constants/editor.constants";
import type { AnimationTimeline } from "@/src/domain/animation/animation.types";
import { getTargetPosition } from "@/src/domain/editor/drag-target";
import { updateNeedsDrawing } from "@/src/domain/editor/needs-drawing";
import type { CardContent } from "@/src/types/card.types";
import type { Team } from "@/src/types/document.types";
import type { EditorTool, EditTarget, StrokeKind } from "@/src/types/editor.types";

export type EditorSheet =
  | "player"
  | "line"
  | "zone"
  | "field"
  | "details"
  | "more"
  | "copy"
  | "leave"
  | "lineup"
  | "formation"
  | "front"
  | "coverage"
  | "play"
  | "addPlayer"
  | "custom"
  | "newCustom"
  | "existingCustom";

export type EditorSource = {
  card: CardContent;
  /** The content that is stored on the device. `null` until a new card is first saved. */
  savedCard: CardContent | null;
  /** The `updatedAt` of the stored version that the edits started from. */
  baseUpdatedAt?: string;
  /** The team that is only a reference while a custom item is edited. Absent for a card. */
  lockedTeam?: Team;
};

type EditorData = EditorSource & {
  undoStack: CardContent[];
  redoStack: CardContent[];
  tool: EditorTool;
  strokeKind: StrokeKind;
  selection: EditTarget | null;
  /** The item that the drag overlay draws in place of the card's own drawing. */
  dragTarget: EditTarget | null;
  /** Whether the active tool's menu is open for the selected player. */
  isMenuOpen: boolean;
  /** True from picking a tool until it is first used. */
  isToolHintShown: boolean;
  openSheet: EditorSheet | null;
  /** Set while `card` is played in place of the canvas. An edit, a tool or a sheet ends that. */
  playbackTimeline: AnimationTimeline | null;
};

export type EditorState = EditorData & {
  /** Shows `editedCard` as one undo step. An edit that changes nothing adds no step. */
  commitEdit(editedCard: CardContent): void;
  undo(): void;
  redo(): void;
  /** Shows `savedCard` again, as one undo step. */
  revertToSavedCard(): void;
  /** Shows a version that was stored from elsewhere. It never enters the undo history. */
  loadSavedCard(card: CardContent, updatedAt: string): void;
  /** Treats the card as having nothing to save, so that the editor can close without it. */
  abandonChanges(): void;
  selectTool(tool: EditorTool): void;
  selectTarget(target: EditTarget | null): void;
  selectStrokeKind(kind: StrokeKind): void;
  closeMenu(): void;
  showSheet(sheet: EditorSheet): void;
  closeSheet(): void;
  showPlayback(timeline: AnimationTimeline): void;
  closePlayback(): void;
};

export type EditorStore = StoreApi<EditorState>;

export function hasUnsavedChanges(state: EditorData): boolean {
  return state.card !== state.savedCard;
}

/** Only an offensive player has a shade, and only a card stores it: a custom formation does not. */
export function canShadeTeam({ lockedTeam }: EditorData, team: Team | undefined): boolean {
  return team === "offense" && lockedTeam === undefined;
}

function isMenuTool(tool: EditorTool): boolean {
  return tool !== "select" && tool !== "draw";
}

/** Shows `card`, and drops a selection that it no longer holds, with that selection's sheet. */
function showCard(card: CardContent, { selection, openSheet }: EditorData): Partial<EditorData> {
  const shownCard = { card, dragTarget: null, playbackTimeline: null };
  if (!selection || getTargetPosition(card, selection)) return shownCard;
  const isSelectionSheet = openSheet === "player" || openSheet === "line" || openSheet === "zone";
  return { ...shownCard, selection: null, openSheet: isSelectionSheet ? null : openSheet };
}

function showCardAsUndoStep(card: CardContent, state: EditorData): Partial<EditorData> {
  const undoStack = [...state.undoStack, state.card].slice(-MAX_UNDO_STEP_COUNT);
  return { ...showCard(card, state), undoStack, redoStack: [], isToolHintShown: false };
}

/** Opens `card`. If it differs from `savedCard`, as a draft does, one undo returns to that. */
export function createEditorStore(source: EditorSource): EditorStore {
  const { card, savedCard } = source;
  return createStore<EditorState>((set) => ({
    ...source,
    undoStack: savedCard && savedCard !== card ? [savedCard] : [],
    redoStack: [],
    tool: "select",
    strokeKind: card.side === "defense" ? "coverage" : "route",
    selection: null,
    dragTarget: null,
    isMenuOpen: false,
    isToolHintShown: false,
    openSheet: null,
    playbackTimeline: null,

    commitEdit: (editedCard) =>
      set((state) => {
        if (JSON.stringify(editedCard) === JSON.stringify(state.card)) return state;
        return showCardAsUndoStep(updateNeedsDrawing(state.card, editedCard), state);
      }),

    undo: () =>
      set((state) => {
        const previousCard = state.undoStack.at(-1);
        if (!previousCard) return state;
        return {
          ...showCard(previousCard, state),
          undoStack: state.undoStack.slice(0, -1),
          redoStack: [...state.redoStack, state.card],
        };
      }),

    redo: () =>
      set((state) => {
        const nextCard = state.redoStack.at(-1);
        if (!nextCard) return state;
        return {
          ...showCard(nextCard, state),
          undoStack: [...state.undoStack, state.card],
          redoStack: state.redoStack.slice(0, -1),
        };
      }),

    revertToSavedCard: () =>
      set((state) =>
        state.savedCard && hasUnsavedChanges(state)
          ? showCardAsUndoStep(state.savedCard, state)
          : state,
      ),

    loadSavedCard: (loadedCard, baseUpdatedAt) =>
      set((state) => ({
        ...showCard(loadedCard, state),
        savedCard: loadedCard,
        baseUpdatedAt,
        undoStack: [],
        redoStack: [],
      })),

    abandonChanges: () => set((state) => ({ savedCard: state.card })),

    selectTool: (tool) =>
      set(({ selection }) => ({
        tool,
        selection: tool === "draw" ? null : selection,
        isMenuOpen: isMenuTool(tool),
        isToolHintShown: true,
        playbackTimeline: null,
      })),

    selectTarget: (selection) => set(({ tool }) => ({ selection, isMenuOpen: isMenuTool(tool) })),
    selectStrokeKind: (strokeKind) => set({ strokeKind }),
    closeMenu: () => set({ isMenuOpen: false }),
    showSheet: (openSheet) => set({ openSheet, playbackTimeline: null }),
    closeSheet: () => set({ openSheet: null }),
    showPlayback: (playbackTimeline) =>
      set({ playbackTimeline, selection: null, dragTarget: null }),
    closePlayback: () => set({ playbackTimeline: null }),
  }));
}
