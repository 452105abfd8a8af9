import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { Header } from "@/component/Header";
import { HeaderButton } from "@/component/HeaderButton";
import { COLLECTION_LABELS } from "@/component/library/collection-labels";
import { CollectionMenu } from "@/component/library/CollectionMenu";
import { useCollectionNavigation } from "@/component/library/use-collection-navigation";
import type { Collection } from "@/src/domain/library/collections";

type CollectionHeaderProps = {
  collection: Collection;
  subtitle: string;
  /** Buttons before Print. */
  actions: ReactNode;
};

/** The header of an open script or playbook, with Print and its menu. */
export function CollectionHeader(props: CollectionHeaderProps): ReactElement {
  const { collection, subtitle, actions } = props;
  const { id, kind, name } = collection;
  const navigation = useNavigation();
  const { printCollection } = useCollectionNavigation(kind);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useEffect(() => navigation.setOptions({ title: name }), [navigation, name]);

  return (
    <>
      <Header
        title={name}
        subtitle={subtitle}
        onBack={navigation.goBack}
        actions={
          <>
            {actions}
            <HeaderButton icon="print-outline" label="Print" onPress={() => printCollection(id)} />
            <HeaderButton
              icon="ellipsis-horizontal"
              label={`${COLLECTION_LABELS[kind].title} actions`}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <CollectionMenu
        kind={kind}
        collection={isMenuOpen ? collection : undefined}
        onClose={() => setIsMenuOpen(false)}
        onDelete={navigation.goBack}
      />
    </>
  );
}
