import type { ReactElement } from "react";

import { CardEditor } from "@/app/editor/CardEditor";
import { getCardSource } from "@/app/editor/editor-source";
import { EditorLoader } from "@/app/editor/EditorLoader";
import { useDocument } from "@/src/hooks/use-documents";
import type { RootScreenProps } from "@/src/types/navigation.types";

export function EditorScreen({ route }: RootScreenProps<"Editor">): ReactElement {
  const { cardId } = route.params;
  const cardQuery = useDocument("card", cardId);
  return (
    <EditorLoader
      key={cardId}
      cardId={cardId}
      subject="card"
      documentQuery={cardQuery}
      getSource={(draft) => getCardSource(cardQuery.data ?? null, draft)}
    >
      <CardEditor cardId={cardId} />
    </EditorLoader>
  );
}
