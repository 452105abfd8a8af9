import { useMemo, type ReactElement } from "react";

import { LineupGrid, type LineupPickerProps } from "@/component/lineup/LineupGrid";
import { DIRECTION_WORDS } from "@/src/domain/card/card-name";
import { listConcepts, PLAY_TYPE_NAMES, type AvailableConcept } from "@/src/domain/card/concepts";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { getPressure } from "@/src/domain/presets/pressures";
import { useCatalog } from "@/src/hooks/use-catalog";
import type { CardRequest } from "@/src/types/card.types";
import type { Direction } from "@/src/types/document.types";

export type PlaySelection = { conceptId: string; playDirection?: Direction };

type Play = AvailableConcept & { playDirection?: Direction };

/** Ordered by play type, with one entry for each side that a run can go to. */
function listPlays(request: CardRequest, catalog: Catalog): Play[] {
  const concepts = listConcepts(request, catalog);
  return Object.keys(PLAY_TYPE_NAMES)
    .flatMap((playType) => concepts.filter((concept) => concept.playType === playType))
    .flatMap((concept): Play[] =>
      concept.playDirections.length === 0
        ? [concept]
        : concept.playDirections.map((playDirection) => ({ ...concept, playDirection })),
    );
}

/** A pressure's coverage, a special-teams play's unit, or else the play type. */
function getPlayGroup(play: Play, catalog: Catalog): string {
  const pressure = getPressure(play.id);
  if (pressure) return catalog.getDisplayName("coverage", pressure.coverageId);
  return play.unitName ?? PLAY_TYPE_NAMES[play.playType];
}

/**
 * The plays that fit `request`: concepts on offense, pressures on defense and the kicking game on
 * special teams.
 */
export function PlayGrid({
  request,
  onSelect,
  onSelectNone,
}: LineupPickerProps<PlaySelection>): ReactElement {
  const catalog = useCatalog();
  const { side, formationId, direction, frontId } = request;
  const plays = useMemo(
    () => listPlays({ side, formationId, direction, frontId }, catalog),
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
      options={plays.map((play) => {
        const { id, name, playDirection, playDirections } = play;
        const group = getPlayGroup(play, catalog);
        return {
          key: `${id}|${playDirection}`,
          title: playDirection ? `${name} ${DIRECTION_WORDS[playDirection]}` : name,
          detail: group,
          group,
          preview: { ...request, conceptId: id, playDirection },
          isSelected:
            id === request.conceptId &&
            playDirection === (request.playDirection ?? playDirections[0]),
          onSelect: () => onSelect({ conceptId: id, playDirection }),
        };
      })}
    />
  );
}
