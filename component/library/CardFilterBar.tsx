import type { ReactElement } from "react";

import { ChipBar, type Option } from "@/component/ChipBar";
import { SIDE_OPTIONS } from "@/component/library/side-options";
import type { CardFilter } from "@/src/domain/library/card-search";
import type { CardSearch } from "@/src/hooks/use-card-search";

const ALL_OPTION: Option<CardFilter> = { value: "all", label: "All" };

export function CardFilterBar({ search }: { search: CardSearch }): ReactElement {
  const { filter, needsDrawingCount, setFilter } = search;
  const needsDrawingOptions: Option<CardFilter>[] =
    needsDrawingCount > 0 || filter === "needsDrawing"
      ? [{ value: "needsDrawing", label: `Needs drawing (${needsDrawingCount})` }]
      : [];
  return (
    <ChipBar
      options={[ALL_OPTION, ...needsDrawingOptions, ...SIDE_OPTIONS]}
      value={filter}
      onChange={setFilter}
    />
  );
}
