import type { ReactElement } from "react";

import { SegmentedControl } from "@/component/SegmentedControl";
import type { Direction } from "@/src/types/document.types";

const DIRECTIONS = [
  { value: "left", label: "Left" },
  { value: "right", label: "Right" },
] as const;

type DirectionControlProps = { value?: Direction; onChange: (direction: Direction) => void };

/** The strength call of a formation. */
export function DirectionControl({
  value = "right",
  onChange,
}: DirectionControlProps): ReactElement {
  return (
    <SegmentedControl
      isCompact
      label="Strength"
      options={DIRECTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
