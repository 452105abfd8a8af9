import { useMemo, type ReactElement } from "react";

import { CardDiagram } from "@/component/card/CardDiagram";
import { createCard } from "@/src/domain/card/create-card";
import { DEFAULT_CARD_ASPECT_RATIO } from "@/src/domain/scene/build-card-scene";
import type { Viewport } from "@/src/domain/scene/scene.types";
import { fitViewport, getDrawingBounds } from "@/src/domain/scene/viewport";
import { useCatalog } from "@/src/hooks/use-catalog";
import type { CardDrawing, CardRequest } from "@/src/types/card.types";

/** Alignments share this width where they fit in it, so that their splits can be compared. */
const ALIGNMENT_HALF_WIDTH = 20;

function getAlignmentViewport(drawing: CardDrawing, aspectRatio: number): Viewport {
  const bounds = getDrawingBounds(drawing);
  const halfWidth = Math.max(ALIGNMENT_HALF_WIDTH, -bounds.minX, bounds.maxX);
  return fitViewport({ ...bounds, minX: -halfWidth, maxX: halfWidth }, aspectRatio);
}

type LineupDiagramProps = { request: CardRequest; aspectRatio?: number };

/** The thumbnail of the card that `request` would create. It is redrawn only when a value changes. */
export function LineupDiagram({
  request,
  aspectRatio = DEFAULT_CARD_ASPECT_RATIO,
}: LineupDiagramProps): ReactElement {
  const catalog = useCatalog();
  const { side, formationId, direction, frontId, coverageId, conceptId, playDirection } = request;
  const card = useMemo(
    () =>
      createCard(
        { side, formationId, direction, frontId, coverageId, conceptId, playDirection },
        catalog,
      ),
    [side, formationId, direction, frontId, coverageId, conceptId, playDirection, catalog],
  );
  const viewport = useMemo(
    () => (card.lines.length === 0 ? getAlignmentViewport(card, aspectRatio) : undefined),
    [card, aspectRatio],
  );
  return (
    <CardDiagram drawing={card} variant="thumbnail" aspectRatio={aspectRatio} viewport={viewport} />
  );
}
