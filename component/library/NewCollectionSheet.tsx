import type { ReactElement } from "react";

import { COLLECTION_LABELS } from "@/component/library/collection-labels";
import { NameSheet } from "@/component/modal/NameSheet";
import type { CollectionKind } from "@/src/domain/library/collections";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { getSaveErrorMessage } from "@/src/hooks/use-save-change";

type NewCollectionSheetProps = {
  kind: CollectionKind;
  isVisible: boolean;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
};

export function NewCollectionSheet({ kind, ...sheetProps }: NewCollectionSheetProps): ReactElement {
  return (
    <NameSheet
      title={`New ${kind}`}
      initialName=""
      placeholder={COLLECTION_LABELS[kind].namePlaceholder}
      maxLength={MAX_NAME_LENGTH}
      submitLabel="Create"
      describeError={getSaveErrorMessage}
      {...sheetProps}
    />
  );
}
