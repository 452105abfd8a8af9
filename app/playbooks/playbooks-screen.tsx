import type { ReactElement } from "react";

import { CollectionsTab } from "@/component/library/CollectionsTab";

export function PlaybooksScreen(): ReactElement {
  return <CollectionsTab kind="playbook" />;
}
