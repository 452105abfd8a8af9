import type { ReactElement } from "react";

import { Button } from "@/component/Button";
import { useCollectionNavigation } from "@/component/library/use-collection-navigation";
import { StickyFooter } from "@/component/StickyFooter";
import type { Collection } from "@/src/domain/library/collections";
import { useEditGuard } from "@/src/hooks/use-edit-guard";

type CollectionFooterProps = {
  collection: Collection;
  hasCards: boolean;
  addLabel: string;
  /** Called only with a plan. */
  onAdd: () => void;
};

/** The main actions of an open script or playbook. Practice needs no plan. */
export function CollectionFooter(props: CollectionFooterProps): ReactElement {
  const { collection, hasCards, addLabel, onAdd } = props;
  const { practiceCollection } = useCollectionNavigation(collection.kind);
  const guardEdit = useEditGuard();
  return (
    <StickyFooter>
      <Button
        variant="secondary"
        icon="add"
        label={addLabel}
        onPress={() => guardEdit(onAdd)}
        className="flex-1 self-stretch"
      />
      <Button
        icon="play"
        label="Practice"
        isDisabled={!hasCards}
        onPress={() => practiceCollection(collection.id)}
        className="flex-1 self-stretch"
      />
    </StickyFooter>
  );
}
