import { useMemo, type ReactElement } from "react";

import { CardDiagram } from "@/component/card/CardDiagram";
import { createCard } from "@/src/domain/card/create-card";
import { useCatalog } from "@/src/hooks/use-catalog";
import type { CardRequest } from "@/src/types/card.types";

type LineupDiagramProps = { request: CardRequest; aspectRatio?: number };

/** The thumbnail of the card that `request` would create. It is redrawn only when a value changes. */
export function LineupDiagram({ request, aspectRatio }: LineupDiagramProps): ReactElement {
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
  return <CardDiagram drawing={card} variant="thumbnail" aspectRatio={aspectRatio} />;
}
