import { useState, type ReactElement } from "react";

import { useEditorStore, useSheetProps } from "@/app/editor/EditorContext";
import { NameSheet } from "@/component/modal/NameSheet";
import { Panel } from "@/component/Panel";
import { SwitchRow } from "@/component/SwitchRow";
import { useServices } from "@/src/context/ServicesContext";
import { createCustom } from "@/src/domain/customs/custom-items";
import type { CustomKind } from "@/src/domain/customs/custom.types";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { showToast } from "@/src/stores/toast.store";

type NewCustomSheetProps = {
  kind: CustomKind;
  onSaved: (id: string) => void;
  onHidden?: () => void;
};

/** Names the open card's formation, front or coverage, and stores it as a new custom. */
export function NewCustomSheet({ kind, onSaved, onHidden }: NewCustomSheetProps): ReactElement {
  const store = useEditorStore();
  const catalog = useCatalog();
  const documents = useDocumentStore();
  const { createId } = useServices();
  const [fillsAllFormations, setFillsAllFormations] = useState(true);

  async function handleSubmit(name: string): Promise<void> {
    const custom = createCustom(kind, {
      card: store.getState().card,
      name,
      catalog,
      fillsAllFormations,
    });
    const { id } = await documents.saveDocument({ ...custom, id: createId() });
    showToast({ message: `Saved “${name}” as a custom ${kind}.` });
    onSaved(id);
  }

  return (
    <NameSheet
      title={`New custom ${kind}`}
      submitLabel={`Save ${kind}`}
      initialName=""
      maxLength={MAX_NAME_LENGTH}
      onSubmit={handleSubmit}
      onHidden={onHidden}
      {...useSheetProps("newCustom")}
    >
      {kind !== "formation" && (
        <Panel>
          <SwitchRow
            title="Align it to every formation"
            subtitle="Your box is kept and set to the strength. The rest adjusts by rule."
            isOn={fillsAllFormations}
            onChange={setFillsAllFormations}
          />
        </Panel>
      )}
    </NameSheet>
  );
}
