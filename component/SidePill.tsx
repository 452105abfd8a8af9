import type { ReactElement } from "react";

import { StatusPill } from "@/component/StatusPill";
import type { Tone } from "@/component/tone-styles";
import type { Side } from "@/src/types/document.types";

export const SIDE_LABELS: Record<Side, string> = {
  offense: "Offense",
  defense: "Defense",
  special: "Special",
};

const SIDE_TONES: Record<Side, Tone> = { offense: "info", defense: "danger", special: "success" };

export function SidePill({ side }: { side: Side }): ReactElement {
  return <StatusPill label={SIDE_LABELS[side]} tone={SIDE_TONES[side]} />;
}
