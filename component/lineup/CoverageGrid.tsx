import type { ReactElement } from "react";

import { CUSTOM_GROUP, LineupGrid, type LineupPickerProps } from "@/component/lineup/LineupGrid";
import { isPresetCoverage, type Coverage } from "@/src/domain/catalog/catalog";
import { describeItem } from "@/src/domain/catalog/item-descriptions";
import { SAMPLE_FRONT_ID } from "@/src/domain/catalog/item-preview";
import { useCatalog } from "@/src/hooks/use-catalog";

function getCoverageGroup(coverage: Coverage): string {
  if (!isPresetCoverage(coverage)) return CUSTOM_GROUP;
  return coverage.underZones ? "Zone" : "Man";
}

/** Previews are defensive cards, because those draw each defender's zone or man. */
export function CoverageGrid({ request, onSelect, onSelectNone }: LineupPickerProps): ReactElement {
  const catalog = useCatalog();
  const { formationId, direction, frontId = SAMPLE_FRONT_ID } = request;
  return (
    <LineupGrid
      noneOption={{
        title: "No coverage",
        detail: "The front's base look",
        preview: { ...request, coverageId: undefined },
        isSelected: request.coverageId === undefined,
        onSelect: onSelectNone,
      }}
      options={catalog.coverages.map((coverage) => ({
        key: coverage.id,
        title: catalog.getDisplayName("coverage", coverage.id),
        detail: describeItem(catalog, "coverage", coverage.id),
        group: getCoverageGroup(coverage),
        preview: { side: "defense", formationId, direction, frontId, coverageId: coverage.id },
        isSelected: coverage.id === request.coverageId,
        onSelect: () => onSelect(coverage.id),
      }))}
    />
  );
}
