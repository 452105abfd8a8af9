import type { ReactElement, ReactNode } from "react";

import { ChipBar, type Option } from "@/component/ChipBar";
import { SIDE_LABELS } from "@/component/SidePill";
import type { CardFilter } from "@/src/domain/library/card-search";
import type { CardSearch } from "@/src/hooks/use-card-search";

const ALL_OPTION: Option<CardFilter> = { value: "all", label: "All" };
const SIDE_OPTIONS = (["offense", "defense", "special"] as const).map((side) => ({
  value: side,
  label: SIDE_LABELS[side],
}));

type CardFilterBarProps = { search: CardSearch; children?: ReactNode };

export function CardFilterBar({ search, children }: CardFilterBarProps): ReactElement {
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
    >
      {children}
    </ChipBar>
  );
}
