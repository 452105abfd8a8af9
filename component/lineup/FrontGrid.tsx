import type { ReactElement } from "react";

import { CUSTOM_GROUP, LineupGrid, type LineupPickerProps } from "@/component/lineup/LineupGrid";
import { describeItem } from "@/src/domain/catalog/item-descriptions";
import { useCatalog } from "@/src/hooks/use-catalog";

type FrontGridProps = LineupPickerProps & { personnelId?: string };

/** Previews leave out the play and the coverage, whose lines would hide the alignment. */
export function FrontGrid({
  request,
  personnelId,
  onSelect,
  onSelectNone,
}: FrontGridProps): ReactElement {
  const catalog = useCatalog();
  const { formationId, direction } = request;
  const fronts = catalog.fronts.filter(
    (front) => personnelId === undefined || front.personnelId === personnelId,
  );
  return (
    <LineupGrid
      noneOption={{
        title: "No front",
        detail: "Offense only",
        preview: { ...request, frontId: undefined, coverageId: undefined },
        isSelected: request.frontId === undefined,
        onSelect: onSelectNone,
      }}
      options={fronts.map((front) => ({
        key: front.id,
        title: catalog.getDisplayName("front", front.id),
        detail: describeItem(catalog, "front", front.id),
        group: front.isCustom
          ? CUSTOM_GROUP
          : catalog.getDisplayName("personnel", front.personnelId),
        preview: { side: "offense", formationId, direction, frontId: front.id },
        isSelected: front.id === request.frontId,
        onSelect: () => onSelect(front.id),
      }))}
    />
  );
}
