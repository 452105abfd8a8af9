import type { ReactElement } from "react";

import { NotFoundView } from "@/component/NotFoundView";

export function NotFoundScreen(): ReactElement {
  return <NotFoundView subject="page" />;
}
