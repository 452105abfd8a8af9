import type { ReactElement } from "react";

import { StatusPill } from "@/component/StatusPill";

export function NeedsDrawingPill(): ReactElement {
  return <StatusPill label="Needs drawing" tone="warning" />;
}
