import { useMemo, type ReactElement } from "react";

import { LineupGrid, type LineupPickerProps } from "@/component/lineup/LineupGrid";
import { DIRECTION_WORDS } from "@/src/domain/card/card-name";
import { listConcepts, PLAY_TYPE_NAMES } from "@/src/domain/card/concepts";
import { useCatalog } from "@/src/hooks/use-catalog";
import type { Direction } from "@/src/types/document.types";

export type PlaySelection = { conceptId: string; playDirection?: Direction };

/**
 * The plays that fit `request`: concepts on offense, pressures on defense and the kicking game on
 * special teams. A run has one tile for each side that it can go to.
 */
export function PlayGrid({
  request,
  onSelect,
  onSelectNone,
}: LineupPickerProps<PlaySelection>): ReactElement {
  const catalog = useCatalog();
  const { side, formationId, direction, frontId } = request;
  const plays = useMemo(
    () =>
      listConcepts({ side, formationId, direction, frontId }, catalog).flatMap((concept) => {
        const { playDirections } = concept;
        const directions = playDirections.length > 0 ? playDirections : [undefined];
        return directions.map((playDirection) => ({ ...concept, playDirection }));
      }),
    [side, formationId, direction, frontId, catalog],
  );
  return (
    <LineupGrid
      noneOption={{
        title: side === "defense" ? "No pressure" : "No play",
        detail: "Draw your own",
        preview: { ...request, conceptId: undefined, playDirection: undefined },
        isSelected: request.conceptId === undefined,
        onSelect: onSelectNone,
      }}
      options={plays.map(({ id, name, playType, unitName, playDirection, playDirections }) => ({
        key: `${id}|${playDirection}`,
        title: playDirection ? `${name} ${DIRECTION_WORDS[playDirection]}` : name,
        detail: unitName ?? PLAY_TYPE_NAMES[playType],
        group: unitName ?? PLAY_TYPE_NAMES[playType],
        preview: { ...request, conceptId: id, playDirection },
        isSelected:
          id === request.conceptId &&
          playDirection === (request.playDirection ?? playDirections[0]),
        onSelect: () => onSelect({ conceptId: id, playDirection }),
      }))}
    />
  );
}
