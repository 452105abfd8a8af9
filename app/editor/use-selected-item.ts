import { useEditorState } from "@/app/editor/EditorContext";
import { findLine } from "@/src/domain/card/edit-line";
import { findPlayer } from "@/src/domain/card/edit-player";
import type { ActionLine, CardPlayer, Zone } from "@/src/types/document.types";

export function useSelectedPlayer(): CardPlayer | undefined {
  return useEditorState(({ card, selection }) =>
    selection?.type === "player" ? findPlayer(card, selection.id) : undefined,
  );
}

/** Also the line whose point is selected. */
export function useSelectedLine(): ActionLine | undefined {
  return useEditorState(({ card, selection }) =>
    selection?.type === "line" || selection?.type === "linePoint"
      ? findLine(card, selection.id)
      : undefined,
  );
}

export function useSelectedZone(): Zone | undefined {
  return useEditorState(({ card, selection }) =>
    selection?.type === "zone" ? card.zones.find((zone) => zone.id === selection.id) : undefined,
  );
}
