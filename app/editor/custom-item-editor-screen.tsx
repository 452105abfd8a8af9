import type { ReactElement } from "react";

import { CustomItemEditor } from "@/app/editor/CustomItemEditor";
import { getCustomItemSource } from "@/app/editor/editor-source";
import { EditorLoader } from "@/app/editor/EditorLoader";
import { NotFoundView } from "@/component/NotFoundView";
import { CUSTOM_KINDS } from "@/src/domain/customs/custom.types";
import { getCustomItemCardId } from "@/src/domain/editor/custom-item-card";
import { useCatalog } from "@/src/hooks/use-catalog";
import type { RootScreenProps } from "@/src/types/navigation.types";

/** Draws a custom formation, front or coverage, or one alignment of it, in the card editor. */
export function CustomItemEditorScreen({
  route: { params: request },
}: RootScreenProps<"CustomItemEditor">): ReactElement {
  const catalog = useCatalog();
  // A link can hold any text as its `kind`.
  if (!CUSTOM_KINDS.includes(request.kind)) return <NotFoundView subject="custom item" />;
  const cardId = getCustomItemCardId(request);
  return (
    <EditorLoader
      key={cardId}
      cardId={cardId}
      subject="custom item"
      getSource={(draft) => getCustomItemSource(request, catalog, draft)}
    >
      <CustomItemEditor cardId={cardId} request={request} />
    </EditorLoader>
  );
}
