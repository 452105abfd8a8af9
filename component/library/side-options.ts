import type { Option } from "@/component/ChipBar";
import { SIDE_LABELS } from "@/component/SidePill";
import type { Side } from "@/src/types/document.types";

const SIDES: Side[] = ["offense", "defense", "special"];

export const SIDE_OPTIONS: Option<Side>[] = SIDES.map((side) => ({
  value: side,
  label: SIDE_LABELS[side],
}));
