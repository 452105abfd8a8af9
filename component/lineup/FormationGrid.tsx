import { useMemo, type ReactElement } from "react";

import { CUSTOM_GROUP, LineupGrid, type LineupPickerProps } from "@/component/lineup/LineupGrid";
import { describeItem, getFormationFamily } from "@/src/domain/catalog/item-descriptions";
import { useCatalog } from "@/src/hooks/use-catalog";

/** An offense alone is wide and shallow. */
export const OFFENSE_ASPECT_RATIO = 2.2;

type FormationGridProps = LineupPickerProps & { personnelId?: string };

export function FormationGrid({
  request,
  personnelId,
  onSelect,
  onSelectNone,
}: FormationGridProps): ReactElement {
  const catalog = useCatalog();
  const { side, direction, frontId, coverageId } = request;
  const formations = useMemo(
    () =>
      catalog.formations
        .filter((formation) => personnelId === undefined || formation.personnelId === personnelId)
        .map((formation) => ({
          id: formation.id,
          detail: describeItem(catalog, "formation", formation.id),
          group: formation.isCustom ? CUSTOM_GROUP : getFormationFamily(formation),
        })),
    [catalog, personnelId],
  );
  return (
    <LineupGrid
      aspectRatio={frontId === undefined ? OFFENSE_ASPECT_RATIO : undefined}
      noneOption={{
        title: "No formation",
        detail: "Defense only",
        preview: { side, direction, frontId, coverageId },
        isSelected: request.formationId === undefined,
        onSelect: onSelectNone,
      }}
      options={formations.map(({ id, detail, group }) => ({
        key: id,
        title: catalog.getDisplayName("formation", id),
        detail,
        group,
        preview: { side, direction, frontId, formationId: id },
        isSelected: id === request.formationId,
        onSelect: () => onSelect(id),
      }))}
    />
  );
}
