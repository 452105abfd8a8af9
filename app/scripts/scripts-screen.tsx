import type { ReactElement } from "react";

import { CollectionsTab } from "@/component/library/CollectionsTab";

export function ScriptsScreen(): ReactElement {
  return <CollectionsTab kind="script" />;
}
